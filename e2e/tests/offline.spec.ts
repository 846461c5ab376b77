import { findRequestId, transferToColleague, updateRequest } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, submitSignInForm, test } from '../support/fixtures.ts';
import { getButton, getVisibleText, pressButton } from '../support/locators.ts';
import { dropRequests, holdRequests } from '../support/network-faults.ts';
import { addComment, editNotes, enterReadOnlyMode, waitUntilSynced } from '../support/offline-actions.ts';

const COMMENT = 'Liked the courtyard. Wants a second viewing.';

async function openSyncedRequest(page, backend) {
  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  await signIn(page);
  await waitUntilSynced(page);
  await navigateTo(page, `/requests/${requestId}`);
  await expect(page.getByRole('heading', { name: 'Request № 128' })).toBeVisible();
  return requestId;
}

function readComments(backend) {
  return backend.database.selectFrom('requestComments').select('id').where('text', '=', COMMENT).execute();
}

test('acceptance check 9: an offline comment is pending, then syncs and shows on another device', async ({
  page,
  backend,
  openDevice,
}) => {
  const otherPage = await openDevice();
  await openSyncedRequest(otherPage, backend);
  await openSyncedRequest(page, backend);
  await page.context().setOffline(true);

  await addComment(page, COMMENT);

  await expect(page.getByText(`YouPending${COMMENT}`)).toBeVisible();
  await expect(getButton(page, 'Offline · 1 change waiting')).toBeVisible();
  expect(await readComments(backend)).toEqual([]);

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(otherPage.getByText(COMMENT)).toBeVisible();
});

test("a cold start with the API's origin blocked shows requests, comments and showings", async ({
  page,
  backend,
}) => {
  const requestId = await openSyncedRequest(page, backend);
  const syncedComment = await backend.database
    .selectFrom('requestComments')
    .select('text')
    .where('requestId', '=', requestId)
    .executeTakeFirstOrThrow();
  await dropRequests(page);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await addComment(page, COMMENT);

  await page.goto('/');

  await page.getByRole('tab', { name: 'Showings' }).click();
  await expect(getVisibleText(page, '11 Usacheva St').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, /^Maria Kuznetsova.*№/);
  await expect(page.getByText(syncedComment.text)).toBeVisible();
  await expect(page.getByText(`YouPending${COMMENT}`)).toBeVisible();
});

test('a comment on a request that was transferred meanwhile can be copied and discarded', async ({
  page,
  backend,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const requestId = await openSyncedRequest(page, backend);
  await page.context().setOffline(true);
  await addComment(page, COMMENT);
  await pressButton(page, 'Offline · 1 change waiting');
  await transferToColleague(backend, requestId);

  await page.context().setOffline(false);

  await expect(page.getByText('This was handed to a colleague or removed')).toBeVisible();
  await pressButton(page, 'Copy text');
  await expect(page.getByText('Text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(COMMENT);
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('a conflict shows a toast and keeps the replaced value', async ({ page, backend, openDevice }) => {
  const otherPage = await openDevice();
  await openSyncedRequest(otherPage, backend);
  const requestId = await openSyncedRequest(page, backend);
  await page.context().setOffline(true);
  await editNotes(page, requestId, 'Earlier note');
  await editNotes(otherPage, requestId, 'Later note');
  await expect(getVisibleText(otherPage, 'Pending')).toHaveCount(0);

  await page.context().setOffline(false);

  await expect(page.getByText('“Maria Kuznetsova” was also edited on another device')).toBeVisible();
  await expect(getVisibleText(page, 'Later note')).toBeVisible();
  await navigateTo(page, '/sync');
  await expect(getVisibleText(page, 'Earlier note')).toBeVisible();
});

test('an ended session reads the cache while the backend is unreachable, and keeps its queue', async ({
  page,
  backend,
}) => {
  await openSyncedRequest(page, backend);
  const restoreComments = await dropRequests(page, /\/comments$/);
  await addComment(page, COMMENT);

  await enterReadOnlyMode(page, backend);

  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByRole('tab', { name: 'Active 12' })).toBeVisible();
  await pressButton(page, 'Read-only mode · 1 change waiting');
  await pressButton(page, 'Sign in');
  await restoreComments();
  await page.context().setOffline(false);
  await submitSignInForm(page, 'agent');
  await expect.poll(() => readComments(backend)).toHaveLength(1);
});

test('after a sign-out in the middle of a pull, the next user sees and sends nothing of the first', async ({
  page,
  backend,
}) => {
  const requestId = await openSyncedRequest(page, backend);
  const restoreComments = await dropRequests(page, /\/comments$/);
  await addComment(page, COMMENT);
  const releaseBatch = await holdRequests(page, /client-requests\/batch$/);
  const heldBatch = page.waitForRequest(/client-requests\/batch$/);
  await updateRequest(backend, requestId, { notes: 'Changed' });
  await heldBatch;

  await navigateTo(page, '/settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('1 change has not been sent and will be lost.')).toBeVisible();
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await restoreComments();
  await submitSignInForm(page, 'new-agent');
  await page.getByRole('tab', { name: 'Requests' }).click();
  await releaseBatch();

  await expect(page.getByText('No requests yet')).toBeVisible();
  await waitUntilSynced(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await readComments(backend)).toEqual([]);
});
