import { listRequestShowingsEndpoint, showingsContract } from '@realtor/domain/showings/endpoints';
import { showingSchema } from '@realtor/domain/showings/showing';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createShowing, getTimeInHours } from '../../../test/factories/showings.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const HOUR_MS = 3_600_000;
const api = setUpTestApi();
const sellerDetails = { sellerPhone: '+79031112233', accessNotes: 'Entry code 45K1290' };

async function readShowing(user: StaffMember, id: string) {
  const response = await api.callAs(user, showingsContract.batchEndpoint, { ids: [id] });
  return showingSchema.array().assert(response.body?.records)[0];
}

async function readOnlyRevision(user: StaffMember) {
  const { body } = await api.callAs(user, showingsContract.manifestEndpoint, {});
  expect(body?.entries).toHaveLength(1);
  return body?.entries[0]?.revision;
}

/** Creates a showing of a colleague's listing for the agent's own request. */
async function createLinkedShowing(overrides = {}) {
  const agent = await createStaff(api);
  const listingAgent = await createStaff(api, { fullName: 'Olga Sokolova', phone: '+79167654321' });
  const request = await createClientRequest(api, { ownerId: agent.id });
  const property = await createProperty(api, { ownerId: listingAgent.id, ...sellerDetails });
  const showing = await createShowing(api, {
    ownerId: agent.id,
    requestId: request.id,
    propertyId: property.id,
    ...overrides,
  });
  return { agent, listingAgent, request, property, showing };
}
type LinkedShowing = Awaited<ReturnType<typeof createLinkedShowing>>;

async function transferRequest(requestId: string) {
  const recipient = await createStaff(api);
  await api.database
    .updateTable('clientRequests')
    .set({ ownerId: recipient.id })
    .where('id', '=', requestId)
    .execute();
  return recipient;
}

test("a showing of a colleague's listing names that colleague and not the seller", async () => {
  const { agent, showing } = await createLinkedShowing();

  const record = await readShowing(agent, showing.id);

  expect(record?.doorContact).toEqual({ kind: 'agent', name: 'Olga Sokolova', phone: '+79167654321' });
});

test("a showing of one's own listing carries the seller's phone and the access notes", async () => {
  const agent = await createStaff(api);
  const property = await createProperty(api, { ownerId: agent.id, ...sellerDetails });
  const showing = await createShowing(api, { ownerId: agent.id, propertyId: property.id });

  const record = await readShowing(agent, showing.id);

  expect(record?.doorContact).toEqual({
    kind: 'seller',
    phone: '+79031112233',
    accessNotes: 'Entry code 45K1290',
  });
});

describe("a showing's photo URL", () => {
  test('expires within 24 hours', async () => {
    const { agent, property, showing } = await createLinkedShowing();
    await createMedia(api, { propertyId: property.id });
    const record = await readShowing(agent, showing.id);

    api.advanceClock(24 * HOUR_MS);

    expect((await fetch(record?.property?.photo?.url ?? '')).status).toBe(403);
  });

  test.each([
    { ageDays: 29, isRenewed: true },
    { ageDays: 31, isRenewed: false },
  ])(
    'is renewed by a pull 12 hours later, $ageDays days after the start: $isRenewed',
    async ({ ageDays, isRenewed }) => {
      const { agent } = await createLinkedShowing({ startsAt: getTimeInHours(-ageDays * 24) });
      const revision = await readOnlyRevision(agent);

      api.advanceClock(12 * HOUR_MS);

      expect((await readOnlyRevision(agent)) !== revision).toBe(isRenewed);
    },
  );
});

test('a record has the revision that the manifest lists', async () => {
  api.setClock(new Date('2030-01-12T06:00:00Z'));
  const { agent, showing } = await createLinkedShowing({ startsAt: '2030-01-13T10:00:00Z' });

  expect((await readShowing(agent, showing.id))?.revision).toBe(await readOnlyRevision(agent));
});

test.each<[string, (linked: LinkedShowing) => Promise<unknown>]>([
  [
    'price',
    ({ property }) =>
      api.database.updateTable('properties').set({ price: 1 }).where('id', '=', property.id).execute(),
  ],
  ['photo', ({ property }) => createMedia(api, { propertyId: property.id })],
  [
    'client',
    ({ request }) =>
      api.database
        .updateTable('clientRequests')
        .set({ clientName: 'Maria K' })
        .where('id', '=', request.id)
        .execute(),
  ],
  [
    'listing agent',
    ({ listingAgent }) =>
      api.database.updateTable('staff').set({ isActive: false }).where('id', '=', listingAgent.id).execute(),
  ],
])('a change of the %s renews the revision', async (_part, applyChange) => {
  const linked = await createLinkedShowing();
  const revision = await readOnlyRevision(linked.agent);

  await applyChange(linked);

  expect(await readOnlyRevision(linked.agent)).not.toBe(revision);
});

describe('after a transfer', () => {
  test('a scheduled showing belongs to the new owner alone', async () => {
    const { agent, request, showing } = await createLinkedShowing();

    const recipient = await transferRequest(request.id);

    expect(await readShowing(agent, showing.id)).toBeUndefined();
    expect((await readShowing(recipient, showing.id))?.client?.name).toBe('Maria Kuznetsova');
  });

  test('the previous owner keeps a done showing without its client', async () => {
    const { agent, request, showing } = await createLinkedShowing({ status: 'done', outcome: 'liked' });

    await transferRequest(request.id);

    expect(await readShowing(agent, showing.id)).toMatchObject({ outcome: 'liked', client: null });
  });

  test("the new owner sees earlier results among the request's showings", async () => {
    const { request } = await createLinkedShowing({ status: 'done', outcome: 'liked' });
    const recipient = await transferRequest(request.id);

    const response = await api.callAs(recipient, listRequestShowingsEndpoint, { requestId: request.id });

    expect(response.body).toMatchObject({ items: [{ outcome: 'liked' }], totalCount: 1 });
  });

  test("the previous owner cannot list the request's showings", async () => {
    const { agent, request } = await createLinkedShowing();
    await transferRequest(request.id);

    expect((await api.callAs(agent, listRequestShowingsEndpoint, { requestId: request.id })).status).toBe(
      404,
    );
  });
});

test("a manager who lists a request's showings sees no seller details", async () => {
  const { listingAgent, property } = await createLinkedShowing();
  const request = await createClientRequest(api, { ownerId: listingAgent.id });
  await createShowing(api, { ownerId: listingAgent.id, requestId: request.id, propertyId: property.id });
  const manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });

  const response = await api.callAs(manager, listRequestShowingsEndpoint, { requestId: request.id });

  expect(response.body?.items.map(({ doorContact }) => doorContact?.kind)).toEqual(['agent']);
});
