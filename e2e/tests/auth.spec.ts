import { expect, signIn, test } from '../support/fixtures.ts';
import { pressButton } from '../support/locators.ts';

test('stays signed in after a restart', async ({ page }) => {
  await signIn(page);

  await page.goto('/more');

  await expect(page.getByText('Anna Petrova')).toBeVisible();
});

test('sets a password with the e-mailed code', async ({ page, backend }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('pavel.gromov@example.com');
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const [code] = (await backend.smtp.waitForMail('pavel.gromov@example.com')).text.match(/\d{6}/);

  await page.getByRole('textbox', { name: 'Code from the e-mail' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('a-new-password');
  await pressButton(page, 'Save and sign in');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Pavel Gromov')).toBeVisible();
});

test('keeps the chosen language after sign-out and a restart', async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('tab', { name: 'Русский' }).click();
  await pressButton(page, 'Выйти');
  const signOutResponse = page.waitForResponse('**/auth/sign-out');
  await pressButton(page.getByRole('dialog'), 'Выйти');
  await signOutResponse;

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Вход' })).toBeVisible();
});

test('asks before unsaved edits are dropped', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('unsaved');

  await pressButton(page, 'Back');
  await pressButton(page.getByRole('dialog'), 'Discard');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
