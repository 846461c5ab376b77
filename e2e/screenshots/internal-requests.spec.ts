import { chooseFiles, getDemoImagePath } from '../support/choose-files.ts';
import { UNKNOWN_ID } from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

const API_PATH_PATTERN = /^\/internal-requests/;

test("an agent's internal requests", async ({ page, capture, localize, getButton, pressButton }) => {
  await signIn(page);
  const releaseRequests = await holdRequests(page, API_PATH_PATTERN);
  await navigateTo(page, '/internal-requests');
  await capture('01-list-loading');
  await releaseRequests();
  await expect(page.getByText('8 Mantulinskaya St')).toBeVisible();
  await capture('02-list');
  await page.getByRole('tab', { name: localize('In progress', 'В работе') }).click();
  await pressButton(/inherited/);
  await capture('03-legal-check-in-progress');
  await pressButton('Back', 'Назад');
  await page.getByRole('tab', { name: localize('Done', 'Готовы') }).click();
  await pressButton(/10 Efremova St/);
  await capture('04-redraw-done');
  await pressButton('Add to listing', 'Добавить к объекту');
  await expect(page.getByText(localize('Added to the listing', 'Добавлена к объекту'))).toBeVisible();
  await capture('05-redraw-added');
  await pressButton('Back', 'Назад');

  await pressButton('New internal request', 'Новая внутренняя заявка');
  await pressButton('Send to the office', 'Отправить в офис');
  await capture('06-form-invalid');
  await page.getByRole('radio', { name: localize('Plan redraw', 'Планировка') }).click();
  await pressButton(/Property:/, /Объект:/);
  await capture('07-property-picker');
  await page.getByRole('searchbox').fill('nowhere');
  await expect(page.getByText(localize('Nothing found', 'Ничего не найдено'))).toBeVisible();
  await capture('08-property-picker-no-results');
  await page.getByRole('searchbox').fill('alabyana');
  await pressButton(/5 Alabyana St/);
  await page.getByRole('textbox').fill('Add the balcony');
  await pressButton('Send to the office', 'Отправить в офис');
  await capture('09-redraw-form-no-source');
  await page.getByRole('radio', { name: localize('Plan 1', 'Планировка 1') }).click();
  await capture('10-redraw-form');
  await pressButton('Send to the office', 'Отправить в офис');
  await expect(getButton('Withdraw', 'Отозвать')).toBeVisible();
  await capture('11-redraw-waiting');
});

test("a drafter's queue", async ({ page, capture, localize, getButton, pressButton }) => {
  await signIn(page, 'drafter');
  await navigateTo(page, '/requests');
  await capture('12-queue');
  await page.getByRole('button', { name: '8 Mantulinskaya St' }).click();
  await capture('13-request-to-take');
  await pressButton('Take it', 'Взять в работу');
  await capture('14-request-taken');
  await pressButton('Finish', 'Завершить');
  await pressButton('Send the result', 'Отправить результат');
  await capture('15-finish-invalid');

  const restoreNetwork = await dropRequests(page, /^\/media/);
  await pressButton('Attach the plan', 'Приложить планировку');
  await chooseFiles(
    getButton('Choose from library', 'Выбрать из галереи'),
    getDemoImagePath('plans/plan-3-rooms.png'),
  );
  await expect(getButton('Retry', 'Повторить')).toBeVisible();
  await capture('16-finish-upload-failed');
  await restoreNetwork();
  await pressButton('Retry', 'Повторить');
  await expect(page.getByText(localize('Uploaded', 'Загружен'))).toBeVisible();
  await capture('17-finish');
});

test('empty and failed states of internal requests', async ({ page, capture, getButton }) => {
  const retryButton = getButton('Try again', 'Повторить');
  await signIn(page, 'new-agent');
  let restoreNetwork = await dropRequests(page, API_PATH_PATTERN);
  await navigateTo(page, '/internal-requests');
  await expect(retryButton).toBeVisible();
  await capture('18-list-offline');
  await restoreNetwork();
  restoreNetwork = await failRequests(page, API_PATH_PATTERN);
  await retryButton.click();
  await capture('19-list-error');
  await restoreNetwork();
  await retryButton.click();
  await capture('20-list-empty');
  await navigateTo(page, `/internal-requests/${UNKNOWN_ID}`);
  await capture('21-not-found');
});
