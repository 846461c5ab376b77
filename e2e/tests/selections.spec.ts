import { findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { extractLink, pressSelectionBar, selectListings } from '../support/selections.ts';

const MARIA_EMAIL = 'maria.kuznetsova@example.com';

function getDraftRows(page) {
  return getButton(page, /^Remove from selection/);
}

async function openRequest(page, backend, clientName) {
  await signIn(page);
  await navigateTo(page, `/requests/${await findRequestId(backend, clientName)}`);
}

async function openGeneralDraft(page, listingCount) {
  await signIn(page);
  await pressButton(page, /^Find/);
  await selectListings(page, listingCount);
  await pressSelectionBar(page);
}

async function shareToMessenger(page) {
  await pressButton(page, 'Share to messenger');
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const link = extractLink(await shareSheet.getByRole('link').textContent());
  await pressButton(shareSheet, 'Share');
  await expect(page.getByText('Selection shared')).toBeVisible();
  return link;
}

test('a shared link opens signed out until the agent revokes it', async ({ page, openDevice }) => {
  await openGeneralDraft(page, 2);
  await page.getByRole('textbox', { name: 'Message' }).fill('<b>Hi</b> & "bye"');
  const clientPage = await openDevice();

  await clientPage.goto(await shareToMessenger(page));

  await expect(clientPage.getByText('<b>Hi</b> & "bye"')).toBeVisible();
  await expect(clientPage.getByRole('article')).toHaveCount(2);

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Sent selections');
  await page.getByRole('button', { name: 'Revoke' }).first().click();
  await pressButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByText('The link no longer works')).toBeVisible();
  await clientPage.reload();

  await expect(clientPage.getByRole('heading')).toHaveText('This link is no longer active');
});

test('a draft that was moved to a client survives a restart', async ({ page }) => {
  await openGeneralDraft(page, 2);
  await page.getByRole('textbox', { name: 'Message' }).fill('Two to start with');
  await pressButton(page, /^Client/);
  await page.getByRole('radio', { name: /Maria Kuznetsova/ }).click();
  await expect(page.getByText(MARIA_EMAIL)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(getDraftRows(page)).toHaveCount(2);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Two to start with');
  await expect(getButton(page, /^Client: Maria Kuznetsova/)).toBeVisible();
});

test("a draft joins a client's existing draft after a question", async ({ page, backend }) => {
  await openRequest(page, backend, 'Elena Volkova');
  await pressButton(page, 'Matches');
  await selectListings(page, 1);
  await navigateTo(page, '/');
  await pressButton(page, /^Find/);
  await selectListings(page, 2);
  await pressSelectionBar(page);

  await pressButton(page, /^Client/);
  await page.getByRole('radio', { name: /Elena Volkova/ }).click();
  await pressButton(page, 'Combine');

  await expect(getDraftRows(page)).toHaveCount(3);
});

test('an SMTP refusal shows its cause and keeps the draft', async ({ page, backend }) => {
  await openRequest(page, backend, 'Maria Kuznetsova');
  await pressButton(page, 'Matches');
  await selectListings(page, 2);
  await pressSelectionBar(page);
  backend.smtp.fault = 550;

  await pressButton(page, 'Send to client by e-mail');

  await expect(page.getByRole('alert')).toContainText('The mail server refused the client’s address');
  await expect(getDraftRows(page)).toHaveCount(2);
});

test('a missing e-mail address is asked for and saved to the request', async ({ page, backend }) => {
  await openRequest(page, backend, 'Daria Belova');
  await pressButton(page, 'Matches');
  await selectListings(page, 1);
  await pressSelectionBar(page);

  await pressButton(page, 'Send to client by e-mail');
  await page.getByRole('textbox', { name: 'Client’s e-mail' }).fill(' Daria@Example.com ');
  await pressButton(page, 'Save and send');

  await expect(page.getByText('Sent by e-mail', { exact: true })).toBeVisible();
  await expect(page.getByText('daria@example.com').filter({ visible: true })).toBeVisible();
  expect(backend.smtp.findMails('daria@example.com')).toHaveLength(1);
});

test('sending three matching listings by e-mail from an open request takes at most 6 taps and no typing', async ({
  page,
  backend,
}) => {
  await openRequest(page, backend, 'Maria Kuznetsova');
  const eventCounts = await page.evaluateHandle(() => {
    const counts = { pointerdown: 0, input: 0 };
    Object.keys(counts).forEach((type) =>
      addEventListener(type, () => (counts[type] += 1), { capture: true }),
    );
    return counts;
  });

  await pressButton(page, 'Matches');
  await selectListings(page, 3);
  await pressSelectionBar(page);
  await pressButton(page, 'Send to client by e-mail');

  expect((await backend.smtp.waitForMail(MARIA_EMAIL)).subject).toContain('3 homes picked for you');
  expect(await eventCounts.jsonValue()).toEqual({ pointerdown: 6, input: 0 });
});
