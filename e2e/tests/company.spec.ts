import type { Page } from '@playwright/test';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';

async function openFromMore(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

async function openLatestArticle(page: Page): Promise<void> {
  await openFromMore(page, /^News/);
  await pressButton(page, /^River Park raises/);
  await expect(page.getByRole('heading', { name: '3 comments' })).toBeVisible();
}

test('acceptance check 12: a score of 55 shows a yellow light', async ({ page }) => {
  await signIn(page);

  await openFromMore(page, /^Rating/);

  await expect(page.getByText('55 / 100')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Yellow traffic light' })).toBeVisible();
});

test('specialists can be sorted', async ({ page }) => {
  await signIn(page);
  await navigateTo(page, '/rating');

  await pressButton(page, /^Sort specialists/);
  await page.getByRole('radio', { name: 'Lowest score first' }).click();

  await expect(getButton(page, /light$/).first()).toHaveAccessibleName('13 Timur Karimov 27 Red light');
});

test('a comment appears live for a colleague who is reading the article', async ({ page, openDevice }) => {
  const colleaguePage = await openDevice();
  await signIn(colleaguePage, 'colleague');
  await openLatestArticle(colleaguePage);
  await signIn(page);
  await openLatestArticle(page);

  await page.getByRole('textbox').fill('Are penthouses included?');
  await pressButton(page, /^Send/);

  await expect(colleaguePage.getByText('Are penthouses included?')).toBeVisible();
});

test('an article that has been read is no longer new', async ({ page }) => {
  await signIn(page);
  await openLatestArticle(page);

  await getButton(page, 'Back').last().click();

  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
});

test('news can be searched', async ({ page }) => {
  await signIn(page);
  await navigateTo(page, '/news');

  await page.getByRole('searchbox', { name: 'Search news' }).fill('deposit legal');

  await expect(getButton(page, /^River Park raises/)).toBeHidden();
  await expect(getButton(page, /^Check the seller’s documents/)).toBeVisible();
});

test('feedback reaches the product team with the app version', async ({ page, backend }) => {
  await signIn(page);
  await openFromMore(page, /^Feedback/);

  await page.getByRole('radio', { name: 'An idea' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Show listings on a map');
  await pressButton(page, 'Send feedback');

  expect(await backend.smtp.waitForMail('product@example.com')).toMatchObject({
    subject: 'Idea from Anna Petrova',
    text: expect.stringMatching(/Show listings on a map.*App version \d+\.\d+/s),
  });
});
