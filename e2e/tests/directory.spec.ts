import { expect, signIn, test } from '../support/fixtures.ts';
import { pressButton } from '../support/locators.ts';

async function openDirectory(page, account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Directory' }).click();
  await expect(page.getByText('Irina Alekseeva')).toBeVisible();
}

test('acceptance check 11: the Favourites filter shows only starred contacts', async ({ page }) => {
  await openDirectory(page, 'new-agent');

  await page.getByRole('checkbox', { name: 'Favourite: Irina Alekseeva' }).click();
  await page.getByRole('radio', { name: 'Favourites' }).click();

  await expect(page.getByRole('checkbox', { name: /^Favourite:/ })).toHaveCount(1);
  await expect(page.getByRole('checkbox', { name: 'Favourite: Irina Alekseeva' })).toBeChecked();
});

test('a star set offline reaches another device after reconnecting', async ({
  page,
  context,
  openDevice,
}) => {
  const otherDevice = await openDevice();
  await openDirectory(otherDevice, 'new-agent');
  await openDirectory(page, 'new-agent');
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Favourite: Irina Alekseeva' }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite: Irina Alekseeva' })).toBeChecked();

  await context.setOffline(false);

  await expect(otherDevice.getByRole('checkbox', { name: 'Favourite: Irina Alekseeva' })).toBeChecked();
});

test('finds a colleague offline by part of a national number, and calls them', async ({
  page,
  context,
  backend,
}) => {
  await backend.database
    .updateTable('staff')
    .set({ phone: '+79123456789' })
    .where('fullName', '=', 'Yulia Titova')
    .execute();
  await openDirectory(page, 'agent');
  await context.setOffline(true);

  await page.getByRole('searchbox', { name: 'Name, department' }).fill('8 912 345');
  await page.getByRole('button', { name: 'Yulia Titova' }).click();
  await pressButton(page, 'Call');

  await expect(page.getByRole('dialog')).toContainText('tel:+79123456789');
});
