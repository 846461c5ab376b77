import { findRequestId, transferToColleague } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, submitSignInForm, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';

const DRAFT = 'Half a thought';

function getCommentField(page) {
  return page.getByRole('textbox', { name: 'Add a comment' });
}

/** Signs in and types a draft on Maria Kuznetsova's request, whose id it returns. */
async function typeRequestDraft(page, backend) {
  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  await signIn(page);
  await navigateTo(page, `/requests/${requestId}`);
  await getCommentField(page).fill(DRAFT);
  return requestId;
}

test('a comment draft is still there after leaving its request', async ({ page, backend }) => {
  const requestId = await typeRequestDraft(page, backend);

  await pressButton(page, 'Back');
  await expect(getCommentField(page)).toBeHidden();
  await navigateTo(page, `/requests/${requestId}`);

  await expect(getCommentField(page)).toHaveValue(DRAFT);
});

test('a comment draft survives an expired session', async ({ page, backend }) => {
  const requestId = await typeRequestDraft(page, backend);

  await backend.database.deleteFrom('sessions').execute();
  await submitSignInForm(page, 'agent');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await navigateTo(page, `/requests/${requestId}`);

  await expect(getCommentField(page)).toHaveValue(DRAFT);
});

test('signing out erases a comment draft', async ({ page, backend }) => {
  const requestId = await typeRequestDraft(page, backend);

  await navigateTo(page, '/settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await submitSignInForm(page, 'agent');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await navigateTo(page, `/requests/${requestId}`);

  await expect(getCommentField(page)).toHaveValue('');
});

test('leaving a transferred request asks before its comment draft is discarded', async ({
  page,
  backend,
}) => {
  await transferToColleague(backend, await typeRequestDraft(page, backend));

  await pressButton(page, 'Go back');

  await expect(getButton(page.getByRole('dialog'), 'Discard')).toBeVisible();
});
