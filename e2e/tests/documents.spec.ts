import { readFile } from 'node:fs/promises';
import { createPdf } from '@realtor/server/test/factories/uploads';
import { chooseFiles } from '../support/choose-files.ts';
import { findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { dropRequests } from '../support/network-faults.ts';

test.beforeEach(async ({ page, backend }) => {
  const id = await findRequestId(backend, 'Maria Kuznetsova');
  await signIn(page);
  await navigateTo(page, `/requests/${id}?tab=documents`);
});

async function openDocument(page, name) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  return download;
}

test('an uploaded document opens with the same name and content', async ({ page }) => {
  const file = { name: 'Договор №5.pdf', mimeType: 'application/pdf', buffer: createPdf(300_000) };
  await pressButton(page, 'Add a document');
  await chooseFiles(getButton(page, 'Choose a file'), file);

  const download = await openDocument(page, file.name);

  expect(download.suggestedFilename()).toBe('Договор №5.pdf');
  expect((await readFile(await download.path())).equals(file.buffer)).toBe(true);
});

test('an opened document opens again offline', async ({ page }) => {
  await openDocument(page, 'Agency agreement');
  await dropRequests(page);

  const download = await openDocument(page, 'Agency agreement');

  expect(download.suggestedFilename()).toBe('Agency agreement.pdf');
});

test('sign-out erases an opened document', async ({ page }) => {
  const listCaches = () => page.evaluate(() => caches.keys());
  await openDocument(page, 'Agency agreement');
  expect(await listCaches()).not.toEqual([]);

  await navigateTo(page, '/settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect.poll(listCaches).toEqual([]);
});
