import {
  deactivateColleague,
  findRequestId,
  transferToColleague,
  updateRequest,
} from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test as base } from '../support/screenshot-fixtures.ts';

const test = base.extend({
  openRequest: ({ page, backend }, provide) =>
    provide(async (clientName, subpath = '') => {
      await navigateTo(page, `/requests/${await findRequestId(backend, clientName)}${subpath}`);
    }),
});

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the request list', async ({ page, capture, pressControl }) => {
  const restoreLoading = await holdRequests(page, /client-requests/);
  await signIn(page);
  await pressControl('tab', /^Requests/, /^Заявки/);
  await capture('01-list-loading');
  await restoreLoading();
  await expect(page.getByText('Pyotr Lebedev').first()).toBeVisible();
  await capture('02-list');
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 620);
  await capture('03-list-scrolled');
  await pressControl('tab', /^Postponed/, /^Отложены/);
  await capture('04-list-postponed');
  await pressControl('tab', /^Closed/, /^Закрыты/);
  await capture('05-list-closed');

  await page.getByRole('searchbox').last().fill('8 916 555-01-42');
  await capture('06-list-match-in-another-group');
  await page.getByRole('searchbox').last().fill('');
  await pressControl('button', /^Filters/, /^Фильтры/);
  await pressControl('checkbox', /^Rent/, /^Снять/);
  await pressControl('button', /^Created from/, /^Созданы с/);
  await pressControl('button', /^Created from/, /^Созданы с/);
  await pressControl('button', /^Created up to/, /^Созданы по/);
  await page.locator('input[type=date]').fill('2026-01-01');
  await pressControl('button', /^Created up to/, /^Созданы по/);
  await capture('07-filter-reversed-dates');
  await pressControl('button', /^Created from/, /^Созданы с/);
  await page.locator('input[type=date]').fill('2025-12-01');
  await pressControl('button', /^Apply/, /^Применить/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('07-filter-chips');
});

test('an empty account and the request form', async ({
  page,
  capture,
  localize,
  getButton,
  pressControl,
}) => {
  const restoreNetwork = await dropRequests(page, /sync/);
  await signIn(page, 'new-agent');
  await pressControl('tab', /^Requests/, /^Заявки/);
  await expect(getButton('Try again', 'Повторить')).toBeVisible();
  await capture('08-list-never-downloaded');
  await restoreNetwork();
  await page.reload();
  await expect(page.getByText(localize('No requests yet', 'Заявок пока нет'))).toBeVisible();
  await capture('09-list-empty');

  await pressControl('button', /^Create a request/, /^Создать заявку/);
  await capture('10-form-buy');
  await page.getByRole('textbox', { name: localize('Phone', 'Телефон') }).fill('12345');
  await pressControl('button', /^Create request/, /^Создать заявку/);
  await capture('11-form-invalid');
  await page
    .getByRole('textbox', { name: localize('Client name', 'Имя клиента') })
    .fill('Константин Константинопольский-Фёдоров');
  await page.getByRole('textbox', { name: localize('Phone', 'Телефон') }).fill('8 916 555-02-57');
  await pressControl('tab', /^Let/, /^Сдать/);
  await expect(page.getByText('Olga Sokolova')).toBeVisible();
  await capture('12-form-let-known-client');

  await dropRequests(page);
  await pressControl('button', /^Create request/, /^Создать заявку/);
  await page
    .getByRole('textbox', { name: localize('Add a comment', 'Добавить комментарий') })
    .fill('Keys on Friday.');
  await pressControl('button', /^Send comment/, /^Отправить комментарий/);
  await capture('13-detail-created-offline');
  await pressControl('button', /^Back/, /^Назад/);
  await capture('14-list-offline');
});

test('request detail and its sheets', async ({ page, capture, openRequest, pressControl }) => {
  await signIn(page);
  await openRequest('Maria Kuznetsova');
  await expect(page.getByText('Wants a school')).toBeVisible();
  await capture('15-detail');
  await pressControl('button', /^More actions/, /^Другие действия/);
  await capture('16-menu');
  await pressControl('button', /^Refuse/, /^Закрыть отказом/);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture('17-refuse');
  await closeSheet(page);

  await pressControl('button', /^More actions/, /^Другие действия/);
  await pressControl('button', /^Transfer/, /^Передать/);
  await page.getByRole('radio', { name: 'Alina Frolova' }).click();
  await capture('18-transfer');
  await pressControl('button', /^Back/, /^Назад/);

  await pressControl('tab', /^Selections/, /^Подборки/);
  await capture('19-detail-selections');
  await pressControl('button', /^More actions/, /^Другие действия/);
  await pressControl('button', /^Postpone/, /^Отложить/);
  await pressControl('radio', /^In a week/, /^На неделю/);
  await capture('19-postpone');
  await pressControl('button', /^Save/, /^Сохранить/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('20-detail-postponed');
});

test('other requests and their forms', async ({ page, capture, openRequest, localize, pressControl }) => {
  await signIn(page);
  await openRequest('Pyotr Lebedev');
  await expect(page.getByText('Met at the flat')).toBeVisible();
  await capture('21-detail-sell');
  await pressControl('button', /^Sign the agency agreement/);
  await capture('22-follow-up');
  await openRequest('Sergei Antonov');
  await capture('23-detail-transferred');
  await pressControl('button', /^Edit/, /^Править/);
  await capture('24-form-edit');
  await openRequest('Leonid Yudin');
  await capture('25-detail-closed');
  await openRequest('Andrei Voronin');
  await pressControl('button', /^More actions/, /^Другие действия/);
  await pressControl('button', /^Mark as done/, /сделк/);
  await page.getByRole('dialog', { name: /\?$/ }).getByRole('button').last().click();
  await expect(page.getByText(/still scheduled|назначенный показ/)).toBeVisible();
  await capture('25-detail-closed-with-showing');
  await openRequest('Leonid Yudin', '/edit');
  await capture('26-form-closed');

  const restoreLoading = await holdRequests(page, /^\/requests\//);
  await openRequest('Svetlana Gracheva');
  await capture('27-detail-loading');
  await restoreLoading();
  await expect(page.getByText(localize('Not found', 'Не найдено'))).toBeVisible();
  await capture('28-detail-not-found');
});

test("a manager's view", async ({ page, capture, backend, localize, getButton, pressControl }) => {
  await deactivateColleague(backend);
  const retryButton = getButton('Try again', 'Повторить');
  await signIn(page, 'manager');
  await pressControl('tab', /^Requests/, /^Заявки/);
  await capture('29-office-list');
  await pressControl('button', /^Clients/, /^Клиенты/);
  await expect(page.getByText('Pyotr Lebedev').last()).toBeVisible();
  await capture('30-agency-list');
  await pressControl('checkbox', /^Former staff/, /^Бывшие сотрудники/);
  await expect(page.getByText('Maxim Loginov')).toBeVisible();
  await capture('31-agency-former-staff');
  await pressControl('button', /^Svetlana Gracheva/);
  await expect(page.getByText('Prefers a brick building')).toBeVisible();
  await capture('32-detail-manager');
  await pressControl('button', /^Back/, /^Назад/);

  await pressControl('tab', /^Closed/, /^Закрыты/);
  await expect(page.getByText(localize('Nothing found', 'Ничего не найдено'))).toBeVisible();
  await capture('33-agency-no-results');
  const restoreServer = await failRequests(page, /^\/requests$/);
  await pressControl('tab', /^Postponed/, /^Отложены/);
  await expect(retryButton).toBeVisible();
  await capture('34-agency-error');
  await restoreServer();
  await dropRequests(page);
  await retryButton.click();
  await expect(page.getByText(localize('need a connection', 'нужна связь'))).toBeVisible();
  await capture('35-agency-offline');
});

test('a comment that can no longer be sent', async ({ page, capture, backend, getButton, localize }) => {
  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  await signIn(page);
  await navigateTo(page, `/requests/${requestId}`);
  await page
    .getByRole('textbox', { name: localize('Add a comment', 'Добавить комментарий') })
    .fill('She can view on Saturday after 14:00, and asks whether the parking space is included.');

  await updateRequest(backend, requestId, { status: 'done' });
  await expect(getButton('Copy text', 'Копировать текст')).toBeVisible();
  await capture('36-unsent-comment-closed');

  await transferToColleague(backend, requestId);
  await expect(getButton('Go back', 'Вернуться')).toBeVisible();
  await capture('37-unsent-comment-transferred');
});

test('the client picker without requests', async ({ page, capture, getButton, pressButton }) => {
  await signIn(page, 'new-agent');
  await navigateTo(page, '/showings/new');
  await pressButton(/^Client/, /^Клиент/);
  await expect(getButton('Create a request', 'Создать заявку')).toBeVisible();
  await capture('38-client-picker-empty');
});
