import { findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';
import { pressSelectionBar, selectListings } from '../support/selections.ts';

test('Send selection', async ({ page, backend, capture, localize, getButton, pressButton }) => {
  const sendByEmail = () => pressButton('Send to client by e-mail', 'Отправить по почте');
  await signIn(page);
  await navigateTo(page, '/selection');
  await capture('01-send-empty');

  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  await navigateTo(page, `/requests/${requestId}`);
  await pressButton('Matches', 'Подбор');
  await selectListings(page, 3);
  await capture('02-selection-bar');

  await pressSelectionBar(page);
  await page
    .getByRole('textbox', { name: localize('Message', 'Сообщение') })
    .fill(
      localize(
        'Maria, here are three more flats close to the school.',
        'Мария, вот ещё три квартиры у школы.',
      ),
    );
  await page.getByRole('heading', { name: localize('Send selection', 'Подборка') }).click();
  await capture('03-send');

  backend.smtp.fault = 550;
  await sendByEmail();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('04-send-refused');

  await pressButton('Change the address', 'Изменить адрес');
  await page.getByRole('textbox', { name: localize('Client’s e-mail', 'Эл. почта клиента') }).fill('maria@');
  await pressButton('Save and send', 'Сохранить и отправить');
  await capture('05-address-invalid');

  backend.smtp.fault = null;
  const releaseRequests = await holdRequests(page, /\/email$/);
  await page
    .getByRole('textbox', { name: localize('Client’s e-mail', 'Эл. почта клиента') })
    .fill('maria@example.com');
  await pressButton('Save and send', 'Сохранить и отправить');
  await expect(getButton('To myself', 'Себе')).toBeDisabled();
  await capture('06-sending');

  await releaseRequests();
  await expect(
    page.getByText(localize('Sent by e-mail', 'Отправлена по почте'), { exact: true }),
  ).toHaveCount(2);
  await capture('07-sent');
});

test("a request's selections", async ({ page, backend, capture, localize, pressButton }) => {
  async function openTab(clientName) {
    await page.goto(`/requests/${await findRequestId(backend, clientName)}?tab=selections`);
    await page
      .getByRole('tab', { name: localize('Selections', 'Подборки') })
      .evaluate((tab) => tab.scrollIntoView());
  }
  await signIn(page);
  await openTab('Maria Kuznetsova');
  await capture('08-tab');
  await openTab('Sergei Antonov');
  await capture('09-tab-revoked');
  await openTab('Kirill Yermakov');
  await capture('10-tab-empty');

  await pressButton('Find listings', 'Подобрать объекты');
  await selectListings(page, 2);
  await openTab('Kirill Yermakov');
  await capture('11-tab-draft');
});

test('Sent selections', async ({ page, backend, capture, localize, getButton }) => {
  const retryButton = getButton('Try again', 'Повторить');
  await signIn(page);
  const stopFailing = await failRequests(page, /^\/selections$/);
  await navigateTo(page, '/selections');
  await expect(retryButton).toBeVisible();
  await capture('12-list-error');
  await stopFailing();

  const restoreNetwork = await dropRequests(page, /^\/selections$/);
  await retryButton.click();
  await expect(page.getByRole('heading', { name: localize('You’re offline', 'Нет сети') })).toBeVisible();
  await capture('13-list-offline');
  await restoreNetwork();

  const releaseRequests = await holdRequests(page, /^\/selections$/);
  await retryButton.click();
  await capture('14-list-loading');
  await releaseRequests();
  await expect(page.getByText('Maria Kuznetsova')).toBeVisible();
  await capture('15-list');

  await backend.database.deleteFrom('selections').execute();
  await page.reload();
  await expect(page.getByText(localize('No selections yet', 'Подборок пока нет'))).toBeVisible();
  await capture('16-list-empty');
});
