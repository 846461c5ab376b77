import { deactivateColleague, findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { dropRequests } from '../support/network-faults.ts';

const DAY_MS = 86_400_000;

const getCard = (page, clientName) => page.getByRole('button', { name: new RegExp(`^${clientName}.*№`) });
const openGroup = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** The date in the browser's time zone, as a date input takes it. */
function formatDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Europe/Moscow' });
}

async function openRequestsTab(page, account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Requests' }).click();
}

async function openRequest(page, clientName) {
  await openRequestsTab(page, 'agent');
  await getCard(page, clientName).click();
}

async function pickMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

test('acceptance check 1: the first request of an empty account is active with number 1', async ({
  page,
}) => {
  await openRequestsTab(page, 'new-agent');
  await pressButton(page, 'Create a request');

  await page.getByRole('textbox', { name: 'Client name' }).fill('Ilya Smirnov');
  await page.getByRole('textbox', { name: 'Phone' }).fill('8 (912) 345-67-89');
  await pressButton(page, 'Create request');
  await expect(page.getByRole('heading', { name: 'Request № 1' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Active 1', selected: true })).toBeVisible();
  await expect(getCard(page, 'Ilya Smirnov')).toContainText(/№\s1Buy/);

  await test.step('the next form is blank', async () => {
    await pressButton(page, 'New request');
    await expect(page.getByRole('textbox', { name: 'Client name' })).toHaveValue('');
  });
});

test('acceptance check 2: postponing refuses yesterday and accepts tomorrow', async ({ page }) => {
  await openRequest(page, 'Maria Kuznetsova');
  await pickMenuAction(page, 'Postpone');
  await pressButton(page, 'Postpone until: Choose');
  const dateInput = page.getByRole('textbox', { name: 'Postpone until' });

  await dateInput.fill(formatDateInDays(-1));
  await pressButton(page, 'Save');
  await expect(page.getByText('Pick today or a later date')).toBeVisible();

  await dateInput.fill(formatDateInDays(1));
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Active 11' })).toBeVisible();
  await openGroup(page, 'Postponed');
  await expect(getCard(page, 'Maria Kuznetsova')).toContainText('Postponed until');
});

test('acceptance check 3: refusing needs a reason, and closes the request for editing', async ({ page }) => {
  await openRequest(page, 'Maria Kuznetsova');
  await pickMenuAction(page, 'Refuse');
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.getByRole('radio', { name: 'Went to another agency' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openGroup(page, 'Closed');
  await expect(getCard(page, 'Maria Kuznetsova')).toContainText('Refused · Went to another agency');
  await getCard(page, 'Maria Kuznetsova').click();

  await expect(page.getByText('This request is read-only')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await expect(getButton(page, 'More actions')).toBeHidden();
});

test("acceptance check 4: a transferred request moves to the colleague's list", async ({
  page,
  openDevice,
}) => {
  const colleaguePage = await openDevice();
  await openRequestsTab(colleaguePage, 'colleague');
  await expect(getCard(colleaguePage, 'Svetlana Gracheva')).toBeVisible();
  await openRequest(page, 'Maria Kuznetsova');

  await pickMenuAction(page, 'Transfer');
  await page.getByRole('searchbox', { name: 'Name or department' }).fill('olga');
  await page.getByRole('radio', { name: 'Olga Sokolova' }).click();
  await pressButton(page, 'Transfer to Olga Sokolova');

  await expect(page.getByRole('tab', { name: 'Active 11' })).toBeVisible();
  await expect(getCard(page, 'Maria Kuznetsova')).toBeHidden();
  await getCard(colleaguePage, 'Maria Kuznetsova').click();
  await expect(colleaguePage.getByText('Transferred from Anna Petrova')).toBeVisible();
});

test("a manager transfers a departed agent's request", async ({ page, backend }) => {
  await deactivateColleague(backend);
  await openRequestsTab(page, 'manager');
  await pressButton(page, 'Clients');
  await page.getByRole('checkbox', { name: 'Former staff' }).click();
  await getCard(page, 'Svetlana Gracheva').click();

  await pressButton(page, 'Transfer');
  await page.getByRole('radio', { name: 'Anna Petrova' }).click();
  await pressButton(page, 'Transfer to Anna Petrova');

  await expect(page.getByText('Transferred from Olga Sokolova to Anna Petrova')).toBeVisible();
});

test('a postponed request returns by itself on an offline phone', async ({ page }) => {
  await page.clock.install();
  await openRequestsTab(page, 'agent');
  await expect(page.getByRole('tab', { name: 'Postponed 3' })).toBeVisible();
  await dropRequests(page);

  await page.clock.fastForward(7 * DAY_MS);

  await expect(page.getByRole('tab', { name: 'Active 13' })).toBeVisible();
});

test('a follow-up that was set offline appears under Today on its day', async ({ page }) => {
  await page.clock.install();
  await openRequest(page, 'Maria Kuznetsova');
  await dropRequests(page);
  await pickMenuAction(page, 'Set a follow-up');
  await page.getByRole('textbox', { name: 'Next step' }).fill('Ask about the school');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Ask about the school.*Tomorrow, 10:00/)).toBeVisible();
  await pressButton(page, 'Back');

  await page.clock.fastForward(DAY_MS);

  await expect(getButton(page, /^Ask about the school.*Today, 10:00.*Maria/)).toBeVisible();
});

test('a resumed request can be marked as done', async ({ page }) => {
  await openRequestsTab(page, 'agent');
  await openGroup(page, 'Postponed');
  await getCard(page, 'Nikolai Fomin').click();
  await pickMenuAction(page, 'Resume');
  await expect(page.getByText('Resumed · Today')).toBeVisible();

  await pickMenuAction(page, 'Mark as done');
  await page.locator('dialog').getByRole('button', { name: 'Mark as done' }).click();

  await expect(page.getByText('The deal is closed. This request is read-only.')).toBeVisible();
});

test("the client's name stays in view on a request's lower tabs", async ({ page, backend }) => {
  await signIn(page);
  await navigateTo(page, `/requests/${await findRequestId(backend, 'Maria Kuznetsova')}`);

  await page.getByRole('tab', { name: 'Selections' }).click();

  const nameHeadings = page.getByRole('heading', { name: 'Maria Kuznetsova' });
  await expect(nameHeadings.last()).not.toBeInViewport();
  await expect(nameHeadings.first()).toBeInViewport();
});

test('removing one filter with its chip keeps the others', async ({ page }) => {
  await openRequestsTab(page, 'agent');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Sell' }).click();
  await pressButton(page, 'Created from: Choose');
  await page.getByRole('textbox', { name: 'Created from' }).fill(formatDateInDays(1));
  await pressButton(page, 'Apply');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await pressButton(page, /^Remove filter: From/);

  await expect(getCard(page, 'Pyotr Lebedev')).toBeVisible();
  await expect(getCard(page, 'Maria Kuznetsova')).toBeHidden();
});
