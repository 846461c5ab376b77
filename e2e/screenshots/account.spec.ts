import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('sign-in and password reset', async ({ page, capture, localize, backend, openDevice, pressButton }) => {
  await page.goto('/');
  await expect(page.getByRole('heading')).toBeVisible();
  await capture('01-sign-in');

  await page.getByRole('textbox').first().fill('agent@example.com');
  await page.getByRole('textbox').last().fill('wrong-password');
  await pressButton('Sign in', 'Войти');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('02-sign-in-wrong-password');

  const restoreNetwork = await dropRequests(page);
  await pressButton('Sign in', 'Войти');
  await expect(page.getByText(localize('Cannot sign in', 'Не удаётся войти'))).toBeVisible();
  await capture('03-sign-in-unreachable');
  await restoreNetwork();

  await pressButton('Forgot password?', 'Забыли пароль?');
  await capture('04-reset-request');
  await pressButton('Send code', 'Отправить код');
  await pressButton('Save and sign in', 'Сохранить и войти');
  await capture('05-reset-code-invalid');

  const inbox = await openDevice();
  await inbox.setContent((await backend.smtp.waitForMail('agent@example.com')).html);
  await capture('06-reset-mail', inbox);
});

test('More and Settings', async ({ page, capture, localize, pressButton }) => {
  await signIn(page);
  await page.getByRole('tab', { name: localize('More', 'Ещё') }).click();
  await capture('07-more');

  await pressButton('Settings', 'Настройки');
  await capture('08-settings');

  await pressButton(/Change password/, /Сменить пароль/);
  await page.getByRole('textbox').first().fill('demo-password');
  await capture('09-change-password');
  await page.getByRole('textbox').last().fill('another-password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(localize('Password changed', 'Пароль изменён'))).toBeVisible();
  await pressButton('Sign out', 'Выйти');
  await capture('10-sign-out-question');
  await page.keyboard.press('Escape');

  await navigateTo(page, '/no-such-screen');
  await capture('11-unknown-link');
});

test('ended sessions', async ({ page, capture, localize, backend }) => {
  await signIn(page);
  await backend.database.updateTable('sessions').set({ isRevoked: true }).execute();
  await expect(page.getByText(localize('Your session has ended', 'Сеанс завершён'))).toBeVisible();
  await capture('12-session-ended');

  await page.getByRole('textbox').last().fill('demo-password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: localize('More', 'Ещё') })).toBeVisible();
  await backend.database.updateTable('staff').set({ isActive: false }).execute();
  await expect(page.getByText(localize('was deactivated', 'запись отключена'))).toBeVisible();
  await capture('13-deactivated');
});

test('a failed launch', async ({ page, capture, loggedErrors }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new Error('Storage is unavailable'));
  });
  await page.goto('/');
  await expect(page.getByRole('heading')).toBeVisible();
  await capture('14-crash');

  expect(loggedErrors.splice(0).join()).toContain('Storage is unavailable');
});
