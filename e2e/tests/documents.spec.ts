import { readFile } from 'node:fs/promises';
import { createPdf } from '@realtor/server/test/factories/uploads';
import { chooseFiles } from '../support/choose-files.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { dropRequests } from '../support/network-faults.ts';

test.beforeEach(async ({ page, backend }) => {
  const { id } = await backend.database
    .selectFrom('clientRequests')
    .select('id')
    .where('clientName', '=', 'Maria Kuznetsova')
    .executeTakeFirstOrThrow();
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
  await page.getByRole('button', { name: 'Add a document' }).click();
  await chooseFiles(page.getByRole('button', { name: 'Choose a file' }), file);

  const download = await openDocument(page, file.name);

  expect(download.suggestedFilename()).toBe('Договор №5.pdf');
  expect((await readFile(await download.path())).equals(file.buffer)).toBe(true);
});

test('an opened document opens again offline, until sign-out erases it', async ({ page }) => {
  await openDocument(page, 'Agency agreement');
  await dropRequests(page);

  expect((await openDocument(page, 'Agency agreement')).suggestedFilename()).toBe('Agency agreement.pdf');

  await navigateTo(page, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([]);
});
