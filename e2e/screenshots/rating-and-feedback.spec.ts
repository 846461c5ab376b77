import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('rating', async ({ page, capture, localize, backend, pressButton }) => {
  await signIn(page);
  const restoreNetwork = await dropRequests(page, /^\/ratings\/mine/);
  await navigateTo(page, '/rating');
  await expect(page.getByRole('heading', { name: localize('You’re offline', 'Нет сети') })).toBeVisible();
  await capture('01-rating-offline');
  await restoreNetwork();

  const restoreServer = await failRequests(page, /^\/ratings\/mine/);
  await pressButton('Try again', 'Повторить');
  await expect(page.getByText(localize('Couldn’t load', 'Не удалось загрузить'))).toBeVisible();
  await capture('02-rating-error');
  await restoreServer();

  const releaseRequests = await holdRequests(page, /^\/ratings/);
  await pressButton('Try again', 'Повторить');
  await capture('03-rating-loading');
  await releaseRequests();
  await expect(page.getByText('55 / 100')).toBeVisible();
  await capture('04-rating-yellow');

  await pressButton(/Sort specialists/, /Сортировка/);
  await capture('05-rating-sort');

  await backend.database.deleteFrom('ratings').where('score', 'in', [42, 58]).execute();
  await backend.database.updateTable('ratings').set({ score: 38 }).where('score', '=', 55).execute();
  await page.reload();
  await expect(page.getByText('38 / 100')).toBeVisible();
  await capture('06-rating-red-with-gaps');

  await backend.database.updateTable('ratings').set({ score: 100 }).where('score', '=', 38).execute();
  await page.reload();
  await expect(page.getByText('100 / 100')).toBeVisible();
  await capture('07-rating-green');
});

test('rating of a new agent', async ({ page, capture, localize, backend }) => {
  await signIn(page, 'new-agent');
  await navigateTo(page, '/rating');
  await expect(page.getByText('Olga Sokolova')).toBeVisible();
  await capture('08-not-rated');

  await backend.database.deleteFrom('ratings').execute();
  await page.reload();
  await expect(page.getByText(localize('No one has been rated', 'ни у кого нет'))).toBeVisible();
  await capture('09-nobody-rated');
});

test('feedback', async ({ page, capture, localize, backend, openDevice, pressButton }) => {
  await signIn(page);
  await page.getByRole('tab', { name: localize('More', 'Ещё') }).click();
  await pressButton(/Feedback/, /Обратная связь/);
  await capture('10-feedback');

  await pressButton(/^Send feedback/, /^Отправить/);
  await capture('11-feedback-invalid');

  await page.getByRole('radio').nth(1).click();
  await page.getByRole('textbox').fill('Show search results on a map, so that I can plan a route.');
  const restoreNetwork = await dropRequests(page, /^\/feedback/);
  await pressButton(/^Send feedback/, /^Отправить/);
  await expect(page.getByText(localize('No connection.', 'Нет связи.'))).toBeVisible();
  await capture('12-feedback-offline');

  await restoreNetwork();
  await pressButton(/^Send feedback/, /^Отправить/);
  await expect(page.getByText(localize('Thank you!', 'Спасибо!'))).toBeVisible();
  await capture('13-feedback-sent');

  const inbox = await openDevice();
  await inbox.setContent((await backend.smtp.waitForMail('product@example.com')).html);
  await capture('14-feedback-mail', inbox);
});
