import { randomUUID } from 'node:crypto';
import {
  createSelectionEndpoint,
  listSelectionsEndpoint,
  markSelectionSharedEndpoint,
  previewSelectionEndpoint,
  revokeSelectionEndpoint,
} from '@realtor/domain/selections/endpoints';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createSelection, postReaction } from '../../../test/factories/selections.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { selectRequestSelections } from './selection-records.ts';

const api = setUpTestApi();

async function createRequestSelection() {
  const agent = await createStaff(api);
  const request = await createClientRequest(api, { ownerId: agent.id });
  const property = await createProperty(api);
  const selection = await createSelection(api, agent, { requestId: request.id, propertyIds: [property.id] });
  return { agent, request, property, selection };
}

async function createSharedSelection() {
  const records = await createRequestSelection();
  await api.callAs(records.agent, markSelectionSharedEndpoint, { id: records.selection.id });
  return records;
}

function readRequest(id) {
  return api.database
    .selectFrom('clientRequests')
    .select(['revision', selectRequestSelections(sql.ref('clientRequests.id')).as('selections')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

test("previews the current status of a draft's listing", async () => {
  const { id } = await createProperty(api, { status: 'sold' });

  const response = await api.callAs(await createStaff(api), previewSelectionEndpoint, { propertyIds: [id] });

  expect(response.body?.properties).toMatchObject([{ id, status: 'sold' }]);
});

test('keeps the listings in the given order, without duplicates', async () => {
  const [first, second] = [await createProperty(api), await createProperty(api)];

  const selection = await createSelection(api, await createStaff(api), {
    propertyIds: [second.id, first.id, second.id],
  });

  expect(selection.items.map(({ property }) => property.id)).toEqual([second.id, first.id]);
});

test.each([0, 31])('refuses a selection of %i listings', async (length) => {
  const input = { id: randomUUID(), propertyIds: Array.from({ length }, () => randomUUID()) };

  const response = await api.callAs(await createStaff(api), createSelectionEndpoint, input);

  expect(response.error?.code).toBe('invalid_input');
});

test('names a listing that does not exist', async () => {
  const missingId = randomUUID();
  const input = { id: randomUUID(), propertyIds: [(await createProperty(api)).id, missingId] };

  const response = await api.callAs(await createStaff(api), createSelectionEndpoint, input);

  expect(response.error?.fieldErrors).toEqual({ [missingId]: 'selected_property_missing' });
});

test('returns the same link when an id is created again', async () => {
  const { agent, selection } = await createRequestSelection();

  expect((await createSelection(api, agent, { id: selection.id })).url).toBe(selection.url);
});

test("does not reveal another agent's selection when its id is reused", async () => {
  const { selection, property } = await createRequestSelection();
  const input = { id: selection.id, propertyIds: [property.id] };

  expect((await api.callAs(await createStaff(api), createSelectionEndpoint, input)).status).toBe(404);
});

test("refuses a selection for another agent's request", async () => {
  const { request, property } = await createRequestSelection();
  const input = { id: randomUUID(), requestId: request.id, propertyIds: [property.id] };

  expect((await api.callAs(await createStaff(api), createSelectionEndpoint, input)).status).toBe(404);
});

test('leaves an unsent selection out of its request', async () => {
  const { request } = await createRequestSelection();

  expect((await readRequest(request.id)).selections).toEqual([]);
});

test('adds a shared selection to its request', async () => {
  const { request, selection } = await createSharedSelection();

  expect((await readRequest(request.id)).selections).toMatchObject([{ id: selection.id, channel: 'share' }]);
});

test('renews the revision of a request when its client reacts', async () => {
  const { request, selection, property } = await createSharedSelection();
  const { revision } = await readRequest(request.id);

  await postReaction(selection.url, property.number, { reaction: 'liked' });

  expect((await readRequest(request.id)).revision).not.toBe(revision);
});

test('renews the revision of a request when a listing in its selection is sold', async () => {
  const { request, property } = await createSharedSelection();
  const { revision } = await readRequest(request.id);

  await api.database
    .updateTable('properties')
    .set({ status: 'sold' })
    .where('id', '=', property.id)
    .execute();

  expect((await readRequest(request.id)).revision).not.toBe(revision);
});

test('renews the revision of a request when a listing in its selection loses its photo', async () => {
  const { request, property } = await createSharedSelection();
  const photo = await createMedia(api, { propertyId: property.id });
  const { revision } = await readRequest(request.id);

  await api.database.deleteFrom('media').where('id', '=', photo.id).execute();

  expect((await readRequest(request.id)).revision).not.toBe(revision);
});

test('moves a selection to the new owner of its request', async () => {
  const { request, selection } = await createSharedSelection();
  const colleague = await createStaff(api);

  await api.database
    .updateTable('clientRequests')
    .set({ ownerId: colleague.id })
    .where('id', '=', request.id)
    .execute();

  const response = await api.callAs(colleague, listSelectionsEndpoint, {});
  expect(response.body?.items).toMatchObject([{ id: selection.id, clientName: request.clientName }]);
});

test('lets only the owner revoke a link', async () => {
  const { selection } = await createSharedSelection();

  const response = await api.callAs(await createStaff(api), revokeSelectionEndpoint, { id: selection.id });

  expect(response.status).toBe(404);
});

test('revokes the link of a closed request', async () => {
  const { agent, request, selection } = await createSharedSelection();
  await api.database
    .updateTable('clientRequests')
    .set({ status: 'done' })
    .where('id', '=', request.id)
    .execute();

  const response = await api.callAs(agent, revokeSelectionEndpoint, { id: selection.id });

  expect(response.body?.revokedAt).toEqual(expect.any(String));
});

test('gives the owner of a revoked selection a photo URL that loads', async () => {
  const { agent, property, selection } = await createSharedSelection();
  await createMedia(api, { propertyId: property.id });

  const response = await api.callAs(agent, revokeSelectionEndpoint, { id: selection.id });

  const photoUrl = response.body?.items[0]?.property.photo?.url ?? '';
  expect((await fetch(photoUrl, { method: 'HEAD' })).status).toBe(200);
});

test('lists selections newest first, with the total count', async () => {
  const agent = await createStaff(api);
  await createSelection(api, agent);
  api.advanceClock(1000);
  const newer = await createSelection(api, agent);

  const response = await api.callAs(agent, listSelectionsEndpoint, { limit: 1 });

  expect(response.body).toMatchObject({ items: [{ id: newer.id, clientName: null }], totalCount: 2 });
});
