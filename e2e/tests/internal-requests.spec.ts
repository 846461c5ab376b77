import type { Page } from '@playwright/test';
import { chooseFiles, getDemoImagePath } from '../support/choose-files.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';

function getInternalRequestCard(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

test('a redraw goes from the agent to the drafter and back onto the listing', async ({
  page,
  openDevice,
}) => {
  await signIn(page);
  await navigateTo(page, '/my-properties');
  await page.getByRole('button', { name: '5 Alabyana St' }).first().click();
  await pressButton(page, 'Request plan redraw');
  await page.getByRole('radio', { name: 'Plan 1' }).click();
  await page.getByRole('textbox', { name: 'What to change' }).fill('Add the balcony');
  await pressButton(page, 'Send to the office');
  await expect(page.getByText('Waiting for a drafter')).toBeVisible();

  const drafterPage = await openDevice();
  await signIn(drafterPage, 'drafter');
  await drafterPage.getByRole('tab', { name: 'Requests' }).click();
  await getInternalRequestCard(drafterPage, 'Add the balcony').click();
  await pressButton(drafterPage, 'Take it');
  await pressButton(drafterPage, 'Finish');
  await pressButton(drafterPage, 'Attach the plan');
  await chooseFiles(getButton(drafterPage, 'Choose from library'), getDemoImagePath('plans/plan-1-room.png'));
  await expect(drafterPage.getByText('Uploaded')).toBeVisible();
  await pressButton(drafterPage, 'Send the result');

  await pressButton(page, 'Add to listing');
  await expect(page.getByText('Added to the listing')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Plans 2').filter({ visible: true })).toBeVisible();
});

test("a lawyer's question reaches the agent's open screen", async ({ page, openDevice }) => {
  await signIn(page);
  await navigateTo(page, '/internal-requests');
  await pressButton(page, 'New internal request');
  await page.getByRole('textbox', { name: 'What to check' }).fill('Is the power of attorney valid?');
  await pressButton(page, 'Send to the office');
  await expect(page.getByText('No comments yet')).toBeVisible();

  const lawyerPage = await openDevice();
  await signIn(lawyerPage, 'lawyer');
  await navigateTo(lawyerPage, '/internal-requests');
  await getInternalRequestCard(lawyerPage, 'power of attorney').click();
  await lawyerPage.getByRole('textbox', { name: 'Add a comment' }).fill('Which notary issued it?');
  await pressButton(lawyerPage, 'Send comment');

  await expect(page.getByText('Which notary issued it?')).toBeVisible();
});
