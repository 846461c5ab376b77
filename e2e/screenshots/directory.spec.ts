import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('directory and contact', async ({ page, capture, localize }) => {
  const releaseRequests = await holdRequests(page, /sync\/staff/);
  await signIn(page);
  await page.getByRole('tab', { name: localize('Directory', 'Коллеги') }).click();
  await capture('01-loading');
  await releaseRequests();
  await expect(page.getByText('Irina Alekseeva')).toBeVisible();
  await capture('02-list');

  await page.getByRole('radio', { name: localize('Favourites', 'Избранные') }).click();
  await capture('03-favourites');
  await page.getByRole('searchbox').last().fill('zzz');
  await capture('04-no-results');
  await page.getByRole('searchbox').last().fill('');

  await page.getByRole('button', { name: 'Vera Baranova' }).click();
  await capture('05-contact');
  await navigateTo(page, '/staff/unknown');
  await capture('06-contact-not-found');
});

test('directory of a new account', async ({ page, capture, localize, getButton }) => {
  const restoreNetwork = await dropRequests(page, /sync/);
  await signIn(page, 'new-agent');
  await page.getByRole('tab', { name: localize('Directory', 'Коллеги') }).click();
  const retryButton = getButton('Try again', 'Повторить');
  await expect(retryButton).toBeVisible();
  await capture('07-not-downloaded');
  await restoreNetwork();

  await expect(page.getByText('Irina Alekseeva')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('radio', { name: localize('Favourites', 'Избранные') }).click();
  await capture('08-no-favourites');
});

test('caller ID', async ({ page, capture, localize, pressButton }) => {
  await signIn(page);
  await navigateTo(page, '/settings');
  await page.getByRole('switch', { name: localize('Identify colleagues', 'Определять коллег') }).click();
  await capture('09-caller-id-steps');

  await pressButton('Open Settings', 'Открыть настройки');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await capture('10-caller-id-enabled');
});
