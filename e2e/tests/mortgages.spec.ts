import type { Page } from '@playwright/test';
import { findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { pressButton } from '../support/locators.ts';
import { dropRequests, holdRequests } from '../support/network-faults.ts';

async function openCalculator(page: Page) {
  await signIn(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Mortgage calculator' }).click();
  await expect(page.getByRole('textbox', { name: 'Price', exact: true })).toBeVisible();
}

async function enterTerms(page: Page, downPayment = '2000000') {
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('10000000');
  await page.getByRole('textbox', { name: 'Down payment', exact: true }).fill(downPayment);
  await page.getByRole('textbox', { name: 'Term, years' }).fill('20');
}

function getStandardProgram(page: Page) {
  return page.getByRole('button', { name: 'Standard 12% · Northern Bank' });
}

async function fillApplicationForm(page: Page) {
  await openCalculator(page);
  await enterTerms(page);
  await getStandardProgram(page).click();
  await pressButton(page, 'Apply');
  await pressButton(page, /^Client:/);
  await page.getByRole('radio', { name: 'Daria Belova' }).click();
}

test('acceptance check 5: 10 000 000 with 2 000 000 down for 20 years at 12% is 88 087 a month', async ({
  page,
}) => {
  await openCalculator(page);

  await enterTerms(page);

  await expect(getStandardProgram(page)).toContainText('88 087 ₽');
});

test('acceptance check 6: paying 20 000 more shows the new term and the saving', async ({ page }) => {
  await openCalculator(page);
  await enterTerms(page);
  await getStandardProgram(page).click();

  await page.getByRole('slider', { name: 'Extra monthly payment' }).fill('20000');

  await expect(page.getByText('11 yr 4 mo')).toBeVisible();
  await expect(page.getByText('6 501 871 ₽')).toBeVisible();
});

test('after a restart with no signal, the calculator still gives its reasons', async ({ page }) => {
  await openCalculator(page);
  await dropRequests(page);
  await page.reload();

  await enterTerms(page, '1600000');

  await expect(getStandardProgram(page)).toContainText('Needs 20% down: 400 000 ₽ more');
});

test("a broker approves an application, and the agent's open screen shows it", async ({
  page,
  openDevice,
}) => {
  await fillApplicationForm(page);
  await pressButton(page, 'Send to a broker');
  await expect(page.getByText('Waiting for a broker')).toBeVisible();

  const brokerPage = await openDevice();
  await signIn(brokerPage, 'broker');
  await brokerPage.getByRole('tab', { name: 'Requests' }).click();
  await brokerPage.getByRole('button', { name: 'Daria Belova' }).click();
  await pressButton(brokerPage, 'Approve');
  await brokerPage.getByRole('textbox', { name: 'Note' }).fill('Valid for 90 days');
  await pressButton(brokerPage.getByRole('dialog'), 'Approve');

  await expect(page.getByText('Approved by Irina Alekseeva')).toBeVisible();
  await expect(page.getByText('Valid for 90 days')).toBeVisible();
});

test('an application at an outdated rate is refused, and the form shows the new payment', async ({
  page,
  backend,
}) => {
  await fillApplicationForm(page);
  const releaseRequests = await holdRequests(page, /^\/mortgage-applications$/);
  await pressButton(page, 'Send to a broker');

  await backend.database.updateTable('mortgagePrograms').set({ rate: 14 }).execute();
  await releaseRequests();

  await expect(page.getByRole('alert')).toContainText('The rate has changed');
  await expect(page.getByText('99 482 ₽').filter({ visible: true })).toBeVisible();
});

test("marking a request as done takes its application out of a broker's open queue", async ({
  page,
  backend,
  openDevice,
}) => {
  const brokerPage = await openDevice();
  await signIn(brokerPage, 'broker');
  await expect(brokerPage.getByText('Kirill Yermakov')).toBeVisible();
  await signIn(page);
  await navigateTo(page, `/requests/${await findRequestId(backend, 'Kirill Yermakov')}`);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Mark as done');
  await pressButton(page.getByRole('dialog').filter({ hasText: 'will be withdrawn' }), 'Mark as done');

  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect(brokerPage.getByText('Kirill Yermakov')).toBeHidden();
});

test('one Back leads from a sent application to the request that it began from', async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await page.getByRole('searchbox', { name: 'Name, phone or number' }).fill('Belova');
  await pressButton(page, /^Daria Belova/);
  await pressButton(page, 'Calculate a mortgage');
  await enterTerms(page);
  await getStandardProgram(page).click();
  await pressButton(page, 'Apply');
  await pressButton(page, 'Send to a broker');
  await expect(page.getByText('Waiting for a broker')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Northern Bank.*Waiting/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL(/\/requests$/);
});

test('a rejection returns the broker to the queue', async ({ page }) => {
  await signIn(page, 'broker');
  await pressButton(page, /^Kirill Yermakov/);
  await pressButton(page, 'Reject');
  await page.getByRole('textbox', { name: 'Reason' }).fill('The income is not confirmed');

  await pressButton(page.getByRole('dialog'), 'Reject');

  await expect(page.getByRole('tab', { name: 'Waiting 2', selected: true })).toBeVisible();
});

test('an agent without requests creates one from the client picker and returns to the form', async ({
  page,
}) => {
  await signIn(page, 'new-agent');
  await navigateTo(page, '/mortgage');
  await enterTerms(page);
  await getStandardProgram(page).click();
  await pressButton(page, 'Apply');
  await pressButton(page, /^Client:/);

  await pressButton(page, 'Create a request');
  await page.getByRole('textbox', { name: 'Client name' }).fill('Ilya Smirnov');
  await page.getByRole('textbox', { name: 'Phone' }).fill('8 (912) 345-67-89');
  await pressButton(page, 'Create request');
  await expect(page.getByRole('heading', { name: 'Request № 1' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Client:/);

  await expect(page.getByRole('radio', { name: 'Ilya Smirnov' })).toBeVisible();
});
