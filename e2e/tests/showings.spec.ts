import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { dropRequests } from '../support/network-faults.ts';
import { pickShowingStart } from '../support/showing-form.ts';

const MINUTE_MS = 60_000;

/** Puts the page's clock on a whole minute, and returns a function that gives the time some minutes after it. */
async function installClock(page: Page) {
  const startMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  await page.clock.install({ time: startMs });
  return (minutes: number) => new Date(startMs + minutes * MINUTE_MS);
}

async function openNewShowing(page: Page) {
  await page.getByRole('tab', { name: 'Showings' }).click();
  await pressButton(page, 'New showing');
}

test('acceptance check 8: a showing 70 minutes ahead reminds 10 minutes later', async ({ page }) => {
  const getTimeAfter = await installClock(page);
  const reminder = getButton(page, /^Showing · .*8 Lesnaya St/);
  await signIn(page, 'new-agent');
  await openNewShowing(page);
  await page.getByRole('textbox', { name: 'Address' }).fill('8 Lesnaya St');
  await pickShowingStart(page, getTimeAfter(70));
  await expect(page.getByRole('radio', { name: '1 h' })).toBeChecked();
  await pressButton(page, 'Book showing');
  await expect(getButton(page, 'Share confirmation')).toBeVisible();
  await pressButton(page, 'Back');

  await page.clock.pauseAt(getTimeAfter(9.9));
  await page.clock.runFor(5000);
  await expect(reminder).toBeHidden();
  await page.clock.runFor(2000);
  await expect(reminder).toBeVisible();

  await page.clock.resume();
  await reminder.click();
  await expect(getButton(page, 'Share confirmation')).toBeVisible();
});

test('a showing and its result that were saved offline survive a restart and reach the server', async ({
  page,
  backend,
}) => {
  const getTimeAfter = await installClock(page);
  await signIn(page);
  await page.getByRole('tab', { name: 'Showings' }).click();
  await expect(getButton(page, 'Record result')).toBeVisible();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('Pyotr Lebedev').first()).toBeVisible();
  const restoreNetwork = await dropRequests(page);

  await openNewShowing(page);
  await pressButton(page, /^Client/);
  await page.getByRole('radio', { name: /Kirill Yermakov/ }).click();
  await pressButton(page, /^Property/);
  await page.getByRole('searchbox', { name: 'Address, number or metro' }).fill('efremova 10');
  await pressButton(page, /^10 Efremova St/);
  await pickShowingStart(page, getTimeAfter(20));
  await pressButton(page, 'Book showing');
  await expect(getButton(page, 'Call Seller')).toBeVisible();

  await page.clock.fastForward(30 * MINUTE_MS);
  backend.advanceClock(30 * MINUTE_MS);
  await pressButton(page, 'Record result');
  await page.getByRole('radio', { name: 'Offer made' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Offers 14.5M');
  await pressButton(page, 'Save result');
  await pressButton(page, 'Not now');
  await expect(page).toHaveURL(/\/showings\/[^/]+$/);
  await page.reload();
  await expect(page.getByText('Offers 14.5M')).toBeVisible();
  await expect(page.getByText('Pending')).toBeVisible();

  await restoreNetwork();
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText('Pending')).toBeHidden();
  const savedShowings = await backend.database
    .selectFrom('showings')
    .select(['address', 'outcome'])
    .where('resultNote', '=', 'Offers 14.5M')
    .execute();
  expect(savedShowings).toEqual([{ address: '10 Efremova St', outcome: 'offer_made' }]);
});

test("a colleague's comment arrives live as an update that opens its request", async ({ page, backend }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, /^Updates, \d+ unread/);
  await pressButton(page, 'Mark all as read');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  const { database } = backend;
  await database
    .insertInto('requestComments')
    .values({
      requestId: database.selectFrom('clientRequests').select('id').where('clientName', '=', 'Pyotr Lebedev'),
      authorId: database.selectFrom('staff').select('id').where('email', '=', 'manager@example.com'),
      text: 'Bring two copies of the agreement',
    })
    .execute();

  await pressButton(page, /Bring two copies of the agreement.*Unread/);
  await expect(page.getByRole('heading', { name: /127/ })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Updates')).toBeVisible();
});

test('a recorded result offers a follow-up on its request', async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Showings' }).click();
  await pressButton(page, 'Record result');
  await page.getByRole('radio', { name: 'Liked', exact: true }).click();
  await pressButton(page, 'Save result');

  await pressButton(page, 'Set a follow-up');

  await expect(page).toHaveURL(/\/requests\/.+\/follow-up$/);
  await expect(page.getByText('In 3 days')).toBeVisible();
});
