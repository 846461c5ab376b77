import type { TestBackend } from '@realtor/server/test/test-backend';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';
import { pickShowingStart } from '../support/showing-form.ts';

const MINUTE_MS = 60_000;

function findShowing(
  { database }: TestBackend,
  clientName: string,
  status: 'scheduled' | 'done' = 'scheduled',
) {
  return database
    .selectFrom('showings')
    .selectAll()
    .where('status', '=', status)
    .where(
      'requestId',
      'in',
      database.selectFrom('clientRequests').select('id').where('clientName', '=', clientName),
    )
    .orderBy('startsAt', 'desc')
    .executeTakeFirstOrThrow();
}

test('the list, a showing and its result', async ({ page, backend, capture, localize, pressButton }) => {
  const nextShowing = await findShowing(backend, 'Elena Volkova');
  await page.clock.install({ time: Date.parse(nextShowing.startsAt) - 62 * MINUTE_MS });
  await signIn(page);
  await page.getByRole('tab', { name: localize('Showings', 'Показы') }).click();
  await expect(page.getByText(/Elena Volkova/)).toBeVisible();
  await capture('01-scheduled');
  await page.getByRole('tab', { name: localize('Completed', 'Завершённые') }).click();
  await capture('02-completed');

  await page.clock.fastForward(2 * MINUTE_MS);
  await expect(page.getByRole('button', { name: /^(Showing|Показ) ·/ })).toBeVisible();
  await page.clock.setFixedTime(Date.parse(nextShowing.startsAt) - 39 * MINUTE_MS);
  await capture('03-reminder');

  const ownListingShowing = await findShowing(backend, 'Maria Kuznetsova');
  await navigateTo(page, `/showings/${nextShowing.id}`);
  await expect(page.getByRole('button', { name: /^(Showing|Показ) ·/ })).toBeHidden();
  await capture('04-colleague-listing');
  await pressButton('Share confirmation', 'Отправить подтверждение');
  await capture('05-confirmation');
  await page.keyboard.press('Escape');
  await navigateTo(page, `/showings/${ownListingShowing.id}`);
  await capture('06-own-listing');
  await pressButton('Cancel', 'Отменить');
  await capture('07-cancel-question');
  await page.keyboard.press('Escape');
  await navigateTo(page, `/requests/${ownListingShowing.requestId}?tab=showings`);
  await capture('08-request-tab');

  await navigateTo(page, `/showings/${(await findShowing(backend, 'Daria Belova')).id}`);
  await pressButton('Record result', 'Записать результат');
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox').fill('Wants to come back with her mother on Saturday.');
  await capture('09-result');
  await dropRequests(page, /showings/);
  await pressButton('Save result', 'Сохранить результат');
  await capture('10-follow-up-offer');
  await pressButton('Not now', 'Не сейчас');
  await capture('11-done-pending');
  await navigateTo(page, `/showings/${nextShowing.id}/result`);
  await capture('12-result-too-early');
  await navigateTo(page, '/showings/unknown');
  await capture('13-not-found');
});

test('the form', async ({ page, backend, capture, localize, pressButton }) => {
  const showing = await findShowing(backend, 'Maria Kuznetsova');
  await signIn(page);
  await page.goto('/showings/new');
  await pickShowingStart(page, new Date(Date.now() - 60 * MINUTE_MS));
  await pressButton('Book showing', 'Назначить показ');
  await capture('14-form-invalid');

  await pressButton(/^(Property|Объект)/);
  await expect(page.getByRole('button', { name: /^10 Efremova St/ })).toBeVisible();
  await capture('15-picker');
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(localize('Nothing found', 'Ничего не найдено'))).toBeVisible();
  await capture('16-picker-no-results');
  const restoreNetwork = await failRequests(page, /lookup/);
  await page.getByRole('searchbox').fill('alabyana');
  await expect(page.getByText(/saved on this phone|сохранённые в телефоне/)).toBeVisible();
  await capture('17-picker-offline');
  await restoreNetwork();
  await page.getByRole('searchbox').fill('stromynka');
  await pressButton(/^2 Stromynka St/);
  await pickShowingStart(page, new Date(Date.now() + 20 * MINUTE_MS));
  await page.getByText(/reminder time has passed|напоминания уже прошло/).scrollIntoViewIfNeeded();
  await capture('18-form-reminder-passed');
  await pressButton('Book showing', 'Назначить показ');
  await expect(page.getByText(localize('Showing booked', 'Показ назначен'))).toBeVisible();

  await page.goto(`/showings/new?requestId=${showing.requestId}&propertyId=${showing.propertyId}`);
  await pickShowingStart(page, new Date(Date.parse(showing.startsAt) + 15 * MINUTE_MS));
  await capture('19-form-nearby');
  await page.goto(`/showings/${showing.id}/edit`);
  await expect(page.getByRole('textbox').first()).toHaveValue('10 Efremova St');
  await capture('20-edit');
});

test('loading, failed and empty lists', async ({ page, capture, localize }) => {
  await page.addInitScript(
    `localStorage.setItem('notification-permissions', '{"canScheduleExactly":false}')`,
  );
  const releaseRequests = await holdRequests(page, /^\/sync\//);
  await signIn(page, 'new-agent');
  await page.getByRole('tab', { name: localize('Showings', 'Показы') }).click();
  await capture('21-loading-inexact-alarms');
  const restoreNetwork = await dropRequests(page, /^\/sync\//);
  await page.reload();
  await expect(page.getByRole('heading', { name: localize('You’re offline', 'Нет сети') })).toBeVisible();
  await capture('22-never-downloaded');
  await releaseRequests();
  await restoreNetwork();

  await page.addInitScript(`localStorage.setItem('notification-permissions', '{"status":"denied"}')`);
  await page.reload();
  await expect(page.getByText(localize('No showings scheduled', 'Показов в плане нет'))).toBeVisible();
  await capture('23-empty-notifications-denied');
  await page.goto('/updates');
  await expect(page.getByText(localize('No updates yet', 'Событий пока нет'))).toBeVisible();
  await capture('24-updates-empty');
});

test('a listing that is off the market', async ({ page, backend, capture, localize }) => {
  const showing = await findShowing(backend, 'Maria Kuznetsova');
  await backend.database
    .updateTable('properties')
    .set({ status: 'sold' })
    .where('id', '=', showing.propertyId)
    .execute();
  const badge = page.getByText(localize('Off the market', 'Объект снят')).filter({ visible: true });
  await signIn(page);
  await page.getByRole('tab', { name: localize('Showings', 'Показы') }).click();
  await badge.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('28-off-market-list');
  await badge.click();
  await expect(page.getByRole('heading', { name: localize('Showing', 'Показ'), exact: true })).toBeVisible();
  await capture('29-off-market');
});

test('Updates', async ({ page, capture, openDevice }) => {
  await signIn(page);
  await page.goto('/updates');
  await expect(page.getByText(/Northern Bank/)).toBeVisible();
  await capture('25-updates');
  await page.context().setOffline(true);
  await page
    .getByText(/Olga Sokolova/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture('26-updates-offline');

  const brokerPage = await openDevice();
  await signIn(brokerPage, 'broker');
  await brokerPage.goto('/updates');
  await expect(brokerPage.getByText(/Northern Bank/)).toBeVisible();
  await capture('27-updates-broker', brokerPage);
});
