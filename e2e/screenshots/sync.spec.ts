import { findRequestId, transferToColleague, updateRequest } from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests } from '../support/network-faults.ts';
import { addComment, editNotes, enterReadOnlyMode, waitUntilSynced } from '../support/offline-actions.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('pending, failed and conflicting changes', async ({ page, backend, capture, localize, pressButton }) => {
  const mariaId = await findRequestId(backend, 'Maria Kuznetsova');
  const pyotrId = await findRequestId(backend, 'Pyotr Lebedev');
  await signIn(page);
  await waitUntilSynced(page);
  await capture('01-synced');

  await page.context().setOffline(true);
  await capture('02-offline-empty');

  await navigateTo(page, `/requests/${pyotrId}`);
  await addComment(page, 'Agreed to lower the price by 500 000 if the buyer pays in cash this month.');
  await editNotes(page, mariaId, 'Needs a lift and a school within walking distance.');
  await navigateTo(page, '/requests');
  await capture('03-offline-banner');
  await pressButton(/2 changes waiting/, /2 в очереди/);
  await capture('04-pending');

  await transferToColleague(backend, pyotrId);
  await updateRequest(backend, mariaId, { notes: 'Not the ground floor. Can view after 18:00.' });
  await page.context().setOffline(false);
  const toast = page.getByText(localize('The later edit was kept', 'Сохранена более поздняя'));
  await expect(toast).toBeVisible();
  await capture('05-conflict-toast');
  await expect(toast).toBeHidden();
  await capture('06-failed-and-conflict');

  await pressButton('Discard', 'Удалить');
  await capture('07-discard-question');
  await page.keyboard.press('Escape');
  await pressButton('Back', 'Назад');
  await capture('08-failed-banner');
});

test('a refused request with a change that waits for it', async ({
  page,
  capture,
  localize,
  getButton,
  pressButton,
}) => {
  await signIn(page);
  await waitUntilSynced(page);
  await failRequests(page, /^\/requests$/);
  await navigateTo(page, '/requests/new');
  await page
    .getByRole('textbox', { name: localize('Client name', 'Имя клиента') })
    .fill('Konstantin Preobrazhensky-Ivanov');
  await page.getByRole('textbox', { name: localize('Phone', 'Телефон') }).fill('8 912 345-67-89');
  await pressButton('Create request', 'Создать заявку');
  await addComment(page, 'Call back on Friday.');
  await navigateTo(page, '/sync');
  await capture('09-server-error');

  await expect(page.getByText(localize('Needs your attention', 'Требуют внимания'))).toBeVisible();
  await capture('10-failed-create');
  await getButton('Discard', 'Удалить').last().scrollIntoViewIfNeeded();
  await capture('11-blocked-change');
});

test('a failing pull', async ({ page, capture, pressButton }) => {
  await signIn(page);
  await waitUntilSynced(page);
  await failRequests(page, /manifest$/);
  await pressButton('Sync now', 'Синхронизировать');
  await capture('12-pull-error');
});

test('read-only mode', async ({ page, backend, capture, localize, pressButton }) => {
  await signIn(page);
  await waitUntilSynced(page);
  await dropRequests(page, /\/comments$/);
  await navigateTo(page, `/requests/${await findRequestId(backend, 'Maria Kuznetsova')}`);
  await addComment(page, 'Bank approved 12M.');
  await enterReadOnlyMode(page, backend);
  await page.getByRole('tab', { name: localize('Requests', 'Заявки') }).click();
  await capture('13-read-only-banner');
  await pressButton(/Read-only/, /Только просмотр/);
  await capture('14-read-only');
});
