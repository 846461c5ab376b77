import type { Page } from '@playwright/test';
import { chooseFiles, getDemoImagePath } from '../support/choose-files.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';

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
  await page.getByRole('button', { name: 'Request plan redraw' }).click();
  await page.getByRole('radio', { name: 'Plan 1' }).click();
  await page.getByRole('textbox', { name: 'What to change' }).fill('Add the balcony');
  await page.getByRole('button', { name: 'Send to the office' }).click();
  await expect(page.getByText('Waiting for a drafter')).toBeVisible();

  const drafterPage = await openDevice();
  await signIn(drafterPage, 'drafter');
  await drafterPage.getByRole('tab', { name: 'Requests' }).click();
  await getInternalRequestCard(drafterPage, 'Add the balcony').click();
  await drafterPage.getByRole('button', { name: 'Take it' }).click();
  await drafterPage.getByRole('button', { name: 'Finish', exact: true }).click();
  await drafterPage.getByRole('button', { name: 'Attach the plan' }).click();
  await chooseFiles(
    drafterPage.getByRole('button', { name: 'Choose from library' }),
    getDemoImagePath('plans/plan-1-room.png'),
  );
  await expect(drafterPage.getByText('Uploaded')).toBeVisible();
  await drafterPage.getByRole('button', { name: 'Send the result' }).click();

  await page.getByRole('button', { name: 'Add to listing' }).click();
  await expect(page.getByText('Added to the listing')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Plans 2').filter({ visible: true })).toBeVisible();
});

test("a lawyer's question reaches the agent's open screen", async ({ page, openDevice }) => {
  await signIn(page);
  await navigateTo(page, '/internal-requests');
  await page.getByRole('button', { name: 'New internal request' }).click();
  await page.getByRole('textbox', { name: 'What to check' }).fill('Is the power of attorney valid?');
  await page.getByRole('button', { name: 'Send to the office' }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  const lawyerPage = await openDevice();
  await signIn(lawyerPage, 'lawyer');
  await navigateTo(lawyerPage, '/internal-requests');
  await getInternalRequestCard(lawyerPage, 'power of attorney').click();
  await lawyerPage.getByRole('textbox', { name: 'Add a comment' }).fill('Which notary issued it?');
  await lawyerPage.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByText('Which notary issued it?')).toBeVisible();
});
