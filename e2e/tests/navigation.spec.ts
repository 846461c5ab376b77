import { expect, signIn, test } from '../support/fixtures.ts';

const getButton = (page, name) => page.getByRole('button', { name });

async function openRequest(page, clientName: string) {
  await signIn(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await getButton(page, new RegExp(`^${clientName} №`)).click();
}

test('matches open over their request without a second tab bar, also after a change of filter', async ({
  page,
}) => {
  await openRequest(page, 'Maria Kuznetsova');

  await getButton(page, 'Matches').click();
  await getButton(page, /^Change the filter/).click();
  await getButton(page, /^Find/).click();

  await expect(page.getByText('For Maria Kuznetsova')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Maria Kuznetsova' })).toBeVisible();
});

test("opening an application from the broker's start screen marks its update as read", async ({ page }) => {
  await signIn(page, 'broker');
  await expect(getButton(page, 'Updates, 1 unread')).toBeVisible();

  await getButton(page, /^Sergei Antonov/).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Updates$/)).toBeVisible();
});

test('a closed request leads to the showings that are still scheduled', async ({ page }) => {
  await openRequest(page, 'Andrei Voronin');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark as done').click();
  await getButton(page.getByRole('dialog', { name: 'Mark the request as done?' }), 'Mark as done').click();

  await getButton(page, /^1 showing is still scheduled/).click();
  await getButton(page, /4 Sosnovaya St/).click();

  await expect(getButton(page, /^Cancel$/)).toBeVisible();
});
