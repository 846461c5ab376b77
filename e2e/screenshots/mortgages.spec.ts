import { findRequestId, UNKNOWN_ID } from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('calculator, program and application form', async ({ page, capture, localize, pressButton }) => {
  const downPayment = page.getByRole('textbox', {
    name: localize('Down payment', 'Первый взнос'),
    exact: true,
  });
  await signIn(page);
  await navigateTo(page, '/mortgage');
  await expect(downPayment).toBeVisible();
  await capture('01-calculator-blank');

  await page.getByRole('textbox', { name: localize('Price', 'Стоимость'), exact: true }).fill('10000000');
  await capture('02-calculator');
  await downPayment.fill('12000000');
  await capture('03-calculator-invalid');
  await downPayment.fill('500000');
  await capture('04-calculator-no-match');
  await pressButton(/Standard 12%/);
  await capture('05-program-mismatch');
  await pressButton('Change the terms', 'Изменить условия');

  await downPayment.fill('2000000');
  await pressButton(/Standard 12%/);
  await page.getByRole('slider').fill('20000');
  await capture('06-program');
  await pressButton('Share', 'Поделиться');
  await capture('07-program-share');
  await page.keyboard.press('Escape');

  await pressButton('Apply', 'Подать заявку');
  await pressButton('Send to a broker', 'Отправить брокеру');
  await downPayment.fill('1600000');
  await capture('08-application-form-invalid');
  await downPayment.fill('2000000');
  await pressButton(/Client:/, /Клиент:/);
  await page.getByRole('radio', { name: 'Daria Belova' }).click();
  const restoreNetwork = await dropRequests(page);
  await pressButton('Send to a broker', 'Отправить брокеру');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('09-application-form-offline');
  await restoreNetwork();
  await pressButton('Send to a broker', 'Отправить брокеру');
  await expect(page.getByText(localize('Waiting for a broker', 'Ожидает брокера'))).toBeVisible();
  await capture('10-application-sent');
});

test('applications of an agent and of a broker', async ({ page, capture, localize, openDevice }) => {
  await signIn(page);
  const releaseRequests = await holdRequests(page, /^\/mortgage-applications/);
  await navigateTo(page, '/mortgage/applications');
  await capture('11-applications-loading');
  await releaseRequests();
  await expect(page.getByText('Kirill Yermakov')).toBeVisible();
  await capture('12-applications');
  await page.getByRole('tab', { name: localize('Rejected', 'Отказы') }).click();
  await page.getByRole('button', { name: 'Daria Belova' }).click();
  await capture('13-application-rejected');
  await page.getByRole('button', { name: /^Daria Belova №/ }).click();
  await page.getByText(localize('Calculate a mortgage', 'Рассчитать ипотеку')).scrollIntoViewIfNeeded();
  await capture('13b-application-on-request');

  const brokerPage = await openDevice();
  await signIn(brokerPage, 'broker');
  await navigateTo(brokerPage, '/requests');
  await expect(brokerPage.getByText('Kirill Yermakov')).toBeVisible();
  await capture('14-broker-queue', brokerPage);
  await brokerPage.getByRole('button', { name: 'Kirill Yermakov' }).click();
  await capture('15-broker-application', brokerPage);
  await brokerPage.getByText(localize('Agent', 'Агент'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('16-broker-application-end', brokerPage);
  const rejectButton = { name: localize('Reject', 'Отклонить'), exact: true };
  await brokerPage.getByRole('button', rejectButton).click();
  await brokerPage.getByRole('dialog').getByRole('button', rejectButton).click();
  await capture('17-broker-reject-invalid', brokerPage);
});

test('empty and failed states of mortgages', async ({ page, capture, backend, getButton }) => {
  const retryButton = getButton('Try again', 'Повторить');
  await backend.database.deleteFrom('mortgagePrograms').execute();
  let restoreNetwork = await dropRequests(page, /mortgage/);
  await signIn(page, 'new-agent');
  await navigateTo(page, '/mortgage');
  await expect(retryButton).toBeVisible();
  await capture('18-calculator-never-downloaded');
  await restoreNetwork();
  // The sync loop retries by itself, so a click on the retry button would race with it.
  await expect(getButton('Check again', 'Проверить снова')).toBeVisible({ timeout: 60_000 });
  await capture('19-calculator-no-programs');
  await navigateTo(page, `/mortgage/programs/${UNKNOWN_ID}?price=10000000`);
  await capture('20-program-not-found');

  restoreNetwork = await dropRequests(page, /^\/mortgage-applications/);
  await navigateTo(page, '/mortgage/applications');
  await expect(retryButton).toBeVisible();
  await capture('21-applications-offline');
  await restoreNetwork();
  restoreNetwork = await failRequests(page, /^\/mortgage-applications/);
  await retryButton.click();
  await capture('22-applications-error');
  await restoreNetwork();
  await retryButton.click();
  await capture('23-applications-empty');
  await navigateTo(page, `/mortgage/applications/${UNKNOWN_ID}`);
  await capture('24-application-not-found');
});

test('an application that is withdrawn with its request', async ({
  page,
  capture,
  backend,
  pressButton,
  pressControl,
}) => {
  await signIn(page);
  await navigateTo(page, `/requests/${await findRequestId(backend, 'Kirill Yermakov')}`);
  await pressButton('More actions', 'Другие действия');
  await pressButton('Refuse', 'Закрыть отказом');
  await page.getByRole('radio').first().click();
  await capture('25-refusal-with-application');
  await pressButton('Save', 'Сохранить');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('26-request-with-withdrawn-application');

  await navigateTo(page, '/mortgage/applications');
  await pressControl('tab', /^Withdrawn/, /^Отозваны/);
  await expect(page.getByRole('button', { name: 'Kirill Yermakov' })).toBeVisible();
  await capture('27-applications-withdrawn');
  await pressButton(/^Kirill Yermakov/);
  await capture('28-application-withdrawn');
});
