import { expect, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';

async function openRequest(page, clientName: string) {
  await signIn(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, new RegExp(`^${clientName} №`));
}

test('matches open over their request without a second tab bar, also after a change of filter', async ({
  page,
}) => {
  await openRequest(page, 'Maria Kuznetsova');

  await pressButton(page, 'Matches');
  await pressButton(page, /^Change the filter/);
  await pressButton(page, /^Find/);

  await expect(page.getByText('For Maria Kuznetsova')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Maria Kuznetsova' })).toBeVisible();
});

test("opening an application from the broker's start screen marks its update as read", async ({ page }) => {
  await signIn(page, 'broker');
  await expect(getButton(page, 'Updates, 1 unread')).toBeVisible();

  await pressButton(page, /^Sergei Antonov/);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Updates')).toBeVisible();
});

test('a closed request leads to the showings that are still scheduled', async ({ page }) => {
  await openRequest(page, 'Andrei Voronin');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Mark as done');
  await pressButton(page.getByRole('dialog', { name: 'Mark the request as done?' }), 'Mark as done');

  await pressButton(page, /^1 showing is still scheduled/);
  await pressButton(page, /4 Sosnovaya St/);

  await expect(getButton(page, 'Cancel')).toBeVisible();
});
