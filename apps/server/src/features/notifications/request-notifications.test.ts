import { transferRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { markNotificationReadEndpoint } from '@realtor/domain/notifications/endpoints';
import { describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { pullNotifications } from '../../../test/factories/notifications.ts';
import { createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function createOwnedRequest() {
  const owner = await createStaff(api);
  const manager = await createStaff(api, { fullName: 'Irina Orlova', role: 'staff', officeRole: 'manager' });
  const request = await createClientRequest(api, { ownerId: owner.id });
  return { owner, manager, requestId: request.id };
}

async function addComment(requestId: string, authorId: string, text = 'Call her today') {
  await api.database.insertInto('requestComments').values({ requestId, authorId, text }).execute();
}

test("a colleague's comment notifies the owner", async () => {
  const { owner, manager, requestId } = await createOwnedRequest();

  await addComment(requestId, manager.id);

  expect(await pullNotifications(api, owner)).toMatchObject([
    {
      kind: 'request_commented',
      actorName: 'Irina Orlova',
      clientName: 'Maria Kuznetsova',
      excerpt: 'Call her today',
      isRead: false,
    },
  ]);
});

test("the owner's own comment notifies nobody", async () => {
  const { owner, requestId } = await createOwnedRequest();

  await addComment(requestId, owner.id);

  expect(await pullNotifications(api, owner)).toEqual([]);
});

test('a long comment is cut to 200 characters', async () => {
  const { owner, manager, requestId } = await createOwnedRequest();

  await addComment(requestId, manager.id, 'я'.repeat(2000));

  expect(await pullNotifications(api, owner)).toMatchObject([{ excerpt: `${'я'.repeat(199)}…` }]);
});

test('a user keeps only the latest 200 notifications', async () => {
  const { owner, manager, requestId } = await createOwnedRequest();
  await addComment(requestId, manager.id, 'Oldest');

  const newerComments = Array.from({ length: 200 }, () => ({
    requestId,
    authorId: manager.id,
    text: 'Newer',
  }));
  await api.database.insertInto('requestComments').values(newerComments).execute();

  expect((await pullNotifications(api, owner)).map(({ excerpt }) => excerpt)).toEqual(
    Array(200).fill('Newer'),
  );
});

test('a postponement that runs out notifies the owner', async () => {
  const { owner, requestId } = await createOwnedRequest();

  await api.database
    .insertInto('requestEvents')
    .values({ requestId, kind: 'resumed', actorId: null })
    .execute();

  expect(await pullNotifications(api, owner)).toMatchObject([{ kind: 'request_resumed', requestId }]);
});

test('a transfer notifies the new owner', async () => {
  const { manager, requestId } = await createOwnedRequest();
  const recipient = await createStaff(api);

  await api.callAs(manager, transferRequestEndpoint, { id: requestId, toId: recipient.id });

  expect(await pullNotifications(api, recipient)).toMatchObject([
    { kind: 'request_transferred', actorName: 'Irina Orlova', requestId },
  ]);
});

test('a transfer leaves the previous owner no notification about the request', async () => {
  const { owner, manager, requestId } = await createOwnedRequest();
  await addComment(requestId, manager.id);

  await api.callAs(manager, transferRequestEndpoint, { id: requestId, toId: (await createStaff(api)).id });

  expect(await pullNotifications(api, owner)).toEqual([]);
});

describe('marking as read', () => {
  async function createNotification() {
    const { owner, manager, requestId } = await createOwnedRequest();
    await addComment(requestId, manager.id);
    const [notification] = await pullNotifications(api, owner);
    return { owner, manager, id: notification?.id ?? '' };
  }

  test('returns the read notification', async () => {
    const { owner, id } = await createNotification();

    expect((await api.callAs(owner, markNotificationReadEndpoint, { id })).body?.record?.isRead).toBe(true);
  });

  test("neither changes nor reveals another user's notification", async () => {
    const { owner, manager, id } = await createNotification();

    const response = await api.callAs(manager, markNotificationReadEndpoint, { id });

    expect(response.body?.record).toBeNull();
    expect(await pullNotifications(api, owner)).toMatchObject([{ isRead: false }]);
  });
});

describe("a client's reaction", () => {
  async function createSentListing(ownerId: string, requestId: string | null) {
    const { id: propertyId } = await createProperty(api, { address: '8 Lesnaya St' });
    const { id: selectionId } = await api.database
      .insertInto('selections')
      .values({ ownerId, requestId })
      .returning('id')
      .executeTakeFirstOrThrow();
    await api.database
      .insertInto('selectionItems')
      .values({ selectionId, propertyId, position: 0 })
      .execute();
    return async (reaction: 'liked' | 'declined' | null, note = '') => {
      await api.database
        .updateTable('selectionItems')
        .set({ reaction, note })
        .where('selectionId', '=', selectionId)
        .execute();
    };
  }

  test('notifies the owner with the listing and the note', async () => {
    const { owner, requestId } = await createOwnedRequest();
    const setReaction = await createSentListing(owner.id, requestId);

    await setReaction('liked', 'Saturday?');

    expect(await pullNotifications(api, owner)).toMatchObject([
      {
        kind: 'listing_liked',
        clientName: 'Maria Kuznetsova',
        subject: '8 Lesnaya St',
        excerpt: 'Saturday?',
      },
    ]);
  });

  test('replaces the notification of an earlier answer', async () => {
    const { owner, requestId } = await createOwnedRequest();
    const setReaction = await createSentListing(owner.id, requestId);
    await setReaction('liked');

    await setReaction('declined');

    expect(await pullNotifications(api, owner)).toMatchObject([{ kind: 'listing_declined' }]);
  });

  test('leaves no notification once it is withdrawn', async () => {
    const { owner, requestId } = await createOwnedRequest();
    const setReaction = await createSentListing(owner.id, requestId);
    await setReaction('liked');

    await setReaction(null);

    expect(await pullNotifications(api, owner)).toEqual([]);
  });

  test('notifies the sender of a selection that has no request', async () => {
    const sender = await createStaff(api);
    const setReaction = await createSentListing(sender.id, null);

    await setReaction(null, 'Is there parking?');

    expect(await pullNotifications(api, sender)).toMatchObject([{ kind: 'listing_noted', clientName: null }]);
  });
});
