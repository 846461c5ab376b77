import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test as base } from '../support/screenshot-fixtures.ts';

const test = base.extend({
  /** Presses the last control of `role` whose name starts with the text of the variant's language. */
  press: ({ page, localize }, provide) =>
    provide((english, russian = english, role = 'button') =>
      page
        .getByRole(role, { name: new RegExp(`^${localize(english, russian)}`) })
        .last()
        .click(),
    ),
  openRequest: ({ page, backend }, provide) =>
    provide(async (clientName, subpath = '') => {
      const query = backend.database
        .selectFrom('clientRequests')
        .select('id')
        .where('clientName', '=', clientName);
      await navigateTo(page, `/requests/${(await query.executeTakeFirstOrThrow()).id}${subpath}`);
    }),
});

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the request list', async ({ page, capture, press }) => {
  const restoreLoading = await holdRequests(page, /client-requests/);
  await signIn(page);
  await press('Requests', 'Заявки', 'tab');
  await capture('01-list-loading');
  await restoreLoading();
  await expect(page.getByText('Pyotr Lebedev').first()).toBeVisible();
  await capture('02-list');
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 620);
  await capture('03-list-scrolled');
  await press('Postponed', 'Отложены', 'tab');
  await capture('04-list-postponed');
  await press('Closed', 'Закрыты', 'tab');
  await capture('05-list-closed');

  await page.getByRole('searchbox').last().fill('8 916 555-01-42');
  await capture('06-list-match-in-another-group');
  await page.getByRole('searchbox').last().fill('');
  await press('Filters', 'Фильтры');
  await press('Rent', 'Снять', 'checkbox');
  await press('Created from', 'Созданы с');
  await press('Created from', 'Созданы с');
  await press('Created up to', 'Созданы по');
  await page.locator('input[type=date]').fill('2026-01-01');
  await press('Created up to', 'Созданы по');
  await capture('07-filter-reversed-dates');
});

test('an empty account and the request form', async ({ page, capture, press, localize }) => {
  const restoreNetwork = await dropRequests(page, /sync/);
  await signIn(page, 'new-agent');
  await press('Requests', 'Заявки', 'tab');
  await expect(page.getByRole('button', { name: localize('Try again', 'Повторить') })).toBeVisible();
  await capture('08-list-never-downloaded');
  await restoreNetwork();
  await page.reload();
  await expect(page.getByText(localize('No requests yet', 'Заявок пока нет'))).toBeVisible();
  await capture('09-list-empty');

  await press('Create a request', 'Создать заявку');
  await capture('10-form-buy');
  await page.getByRole('textbox', { name: localize('Phone', 'Телефон') }).fill('12345');
  await press('Create request', 'Создать заявку');
  await capture('11-form-invalid');
  await page
    .getByRole('textbox', { name: localize('Client name', 'Имя клиента') })
    .fill('Константин Константинопольский-Фёдоров');
  await page.getByRole('textbox', { name: localize('Phone', 'Телефон') }).fill('8 916 555-02-57');
  await press('Let', 'Сдать', 'tab');
  await expect(page.getByText('Olga Sokolova')).toBeVisible();
  await capture('12-form-let-known-client');

  await dropRequests(page);
  await press('Create request', 'Создать заявку');
  await page
    .getByRole('textbox', { name: localize('Add a comment', 'Добавить комментарий') })
    .fill('Keys on Friday.');
  await press('Send comment', 'Отправить комментарий');
  await capture('13-detail-created-offline');
  await press('Back', 'Назад');
  await capture('14-list-offline');
});

test('request detail and its sheets', async ({ page, capture, press, openRequest }) => {
  await signIn(page);
  await openRequest('Maria Kuznetsova');
  await expect(page.getByText('Wants a school')).toBeVisible();
  await capture('15-detail');
  await press('More actions', 'Другие действия');
  await capture('16-menu');
  await press('Refuse', 'Закрыть отказом');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture('17-refuse');
  await closeSheet(page);

  await press('More actions', 'Другие действия');
  await press('Transfer', 'Передать');
  await page.getByRole('radio', { name: 'Alina Frolova' }).click();
  await capture('18-transfer');
  await press('Back', 'Назад');

  await press('Selections', 'Подборки', 'tab');
  await capture('19-detail-selections');
  await press('More actions', 'Другие действия');
  await press('Postpone', 'Отложить');
  await press('In a week', 'На неделю', 'radio');
  await capture('19-postpone');
  await press('Save', 'Сохранить');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('20-detail-postponed');
});

test('other requests and their forms', async ({ page, capture, press, openRequest, localize }) => {
  await signIn(page);
  await openRequest('Pyotr Lebedev');
  await expect(page.getByText('Met at the flat')).toBeVisible();
  await capture('21-detail-sell');
  await press('Sign the agency agreement');
  await capture('22-follow-up');
  await openRequest('Sergei Antonov');
  await capture('23-detail-transferred');
  await press('Edit', 'Править');
  await capture('24-form-edit');
  await openRequest('Leonid Yudin');
  await capture('25-detail-closed');
  await openRequest('Leonid Yudin', '/edit');
  await capture('26-form-closed');

  const restoreLoading = await holdRequests(page, /^\/requests\//);
  await openRequest('Svetlana Gracheva');
  await capture('27-detail-loading');
  await restoreLoading();
  await expect(page.getByText(localize('Not found', 'Не найдено'))).toBeVisible();
  await capture('28-detail-not-found');
});

test("a manager's view", async ({ page, capture, press, backend, localize }) => {
  await backend.database
    .updateTable('staff')
    .set({ isActive: false })
    .where('email', '=', 'colleague@example.com')
    .execute();
  const retryButton = page.getByRole('button', { name: localize('Try again', 'Повторить') });
  await signIn(page, 'manager');
  await press('Requests', 'Заявки', 'tab');
  await capture('29-office-list');
  await press('Clients', 'Клиенты');
  await expect(page.getByText('Pyotr Lebedev').last()).toBeVisible();
  await capture('30-agency-list');
  await press('Former staff', 'Бывшие сотрудники', 'checkbox');
  await expect(page.getByText('Maxim Loginov')).toBeVisible();
  await capture('31-agency-former-staff');
  await press('Svetlana Gracheva');
  await expect(page.getByText('Prefers a brick building')).toBeVisible();
  await capture('32-detail-manager');
  await press('Back', 'Назад');

  await press('Closed', 'Закрыты', 'tab');
  await expect(page.getByText(localize('Nothing found', 'Ничего не найдено'))).toBeVisible();
  await capture('33-agency-no-results');
  const restoreServer = await failRequests(page, /^\/requests$/);
  await press('Postponed', 'Отложены', 'tab');
  await expect(retryButton).toBeVisible();
  await capture('34-agency-error');
  await restoreServer();
  await dropRequests(page);
  await retryButton.click();
  await expect(page.getByText(localize('need a connection', 'нужна связь'))).toBeVisible();
  await capture('35-agency-offline');
});
