import { createClientRequest } from '@realtor/server/test/factories/client-requests';
import { createStaff } from '@realtor/server/test/factories/staff';
import { setUpTestApi } from '@realtor/server/test/test-api';
import { reaction } from 'mobx';
import { expect, test } from 'vitest';
import { requestsCollection } from '../../src/features/client-requests/requests-collection.ts';
import { districtsCollection } from '../../src/features/districts/districts-collection.ts';
import { showingsCollection } from '../../src/features/showings/showings-collection.ts';
import { staffCollection } from '../../src/features/staff/staff-collection.ts';
import { addComment, listIds, readRequest } from './device-actions.ts';
import { deliverRequest, dropRequest, interceptPath, replyWithError } from './faulty-network.ts';
import { createAgentWithRequest, createSyncedDevice } from './set-up-devices.ts';
import { TestDevice } from './test-device.ts';

const backend = setUpTestApi();

async function setNotes(requestId: string, notes: string) {
  await backend.database.updateTable('clientRequests').set({ notes }).where('id', '=', requestId).execute();
}

test('a pull with nothing changed gets only 304 replies', async () => {
  const { phone } = await createAgentWithRequest(backend);
  const statuses: number[] = [];
  phone.network.interceptor = async ({ forward }) => {
    const response = await forward();
    statuses.push(response.status);
    return response;
  };

  await phone.sync();

  expect(statuses).toEqual([304, 304]);
});

test('a pull updates a record that a screen has open', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await readRequest(phone, requestId);
  await setNotes(requestId, 'From the console');

  await phone.sync();

  expect(phone.offline.getStore(requestsCollection).getView(requestId)?.record?.notes).toBe(
    'From the console',
  );
});

test('a pull deletes a record that is no longer listed', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await backend.database.deleteFrom('clientRequests').where('id', '=', requestId).execute();

  await phone.sync();

  expect(await listIds(phone, requestsCollection)).toEqual([]);
});

test('a pull runs while the push is stalled', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('/comments', replyWithError(503, 'service_unavailable'));
  await addComment(phone, requestId, 'Stalled');
  await setNotes(requestId, 'Pulled');

  await phone.sync();

  expect(await readRequest(phone, requestId)).toMatchObject({
    notes: 'Pulled',
    comments: [{ text: 'Stalled' }],
  });
});

test('a server error in one collection does not hold back the next', async () => {
  const { phone } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('client-requests', replyWithError(500, 'internal_error'));

  await phone.sync();

  expect(phone.network.paths).toContain(showingsCollection.contract.manifestEndpoint.path);
});

test('an interrupted pull keeps its batches and fetches only the rest', async () => {
  const agent = await createStaff(backend);
  await Promise.all([1, 2, 3].map(() => createClientRequest(backend, { ownerId: agent.id })));
  const phone = await TestDevice.create(backend, agent, {
    collections: [{ ...requestsCollection, batchSize: 1 }],
  });
  const countBatches = () => phone.network.paths.filter((path) => path.endsWith('/batch')).length;
  phone.network.interceptor = (request) => (countBatches() === 3 ? dropRequest(request) : request.forward());
  await phone.sync();
  phone.network.paths = [];

  await phone.sync();

  expect(countBatches()).toBe(1);
  expect(await listIds(phone, requestsCollection)).toHaveLength(3);
});

test('a stopped store does not write a batch that was in flight', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await setNotes(requestId, 'Arrives too late');
  phone.network.interceptor = interceptPath('/batch', ({ forward }) => {
    phone.offline.stop();
    return forward();
  });

  await phone.sync();

  expect((await readRequest(phone, requestId))?.notes).toBe('');
});

test('the phone is offline after a failed request', async () => {
  const { phone } = await createAgentWithRequest(backend);
  phone.network.interceptor = dropRequest;

  await phone.sync();

  expect(phone.offline.loop.isOffline).toBe(true);
});

test('the phone is online again after a successful pull', async () => {
  const { phone } = await createAgentWithRequest(backend);
  phone.network.interceptor = dropRequest;
  await phone.sync();
  phone.network.interceptor = deliverRequest;

  await phone.sync();

  expect(phone.offline.loop.isOffline).toBe(false);
});

test('districts are stored and deleted by integer id', async () => {
  const districts = [{ name: 'Sokol' }, { name: 'Ёлки' }, { name: 'Arbat' }, { name: 'Дмитровский' }];
  await backend.database.insertInto('districts').values(districts).execute();
  const phone = await TestDevice.create(backend, await createStaff(backend), {
    collections: [districtsCollection],
  });
  await phone.sync();
  await backend.database.deleteFrom('districts').where('name', '=', 'Sokol').execute();

  await phone.sync();

  const store = phone.offline.getStore(districtsCollection);
  await store.loadEntries();
  expect(store.entries?.map((entry) => entry.summary.name)).toEqual(['Arbat', 'Дмитровский', 'Ёлки']);
});

test('the first 50 entries are available before the whole list', async () => {
  const agent = await createStaff(backend);
  await Promise.all(Array.from({ length: 60 }, () => createClientRequest(backend, { ownerId: agent.id })));
  const store = (await createSyncedDevice(backend, agent)).offline.getStore(requestsCollection);
  const lists: unknown[] = [];
  reaction(
    () => store.loadedEntries,
    (entries) => lists.push(entries),
  );

  await store.loadEntries();

  expect(lists).toEqual([store.entries?.slice(0, 50), store.entries]);
});

async function createPhoneWithOutdatedStaff() {
  const phone = await TestDevice.create(backend, await createStaff(backend), {
    collections: [staffCollection],
  });
  await phone.sync();
  return { phone, addedMember: await createStaff(backend) };
}

test('staff is not pulled again within an hour', async () => {
  const { phone, addedMember } = await createPhoneWithOutdatedStaff();

  await phone.sync();

  expect(await listIds(phone, staffCollection)).not.toContain(addedMember.id);
});

test('staff is pulled again after an hour', async () => {
  const { phone, addedMember } = await createPhoneWithOutdatedStaff();
  backend.advanceClock(3_600_000);

  await phone.sync();

  expect(await listIds(phone, staffCollection)).toContain(addedMember.id);
});

test('pull-to-refresh pulls staff at once', async () => {
  const { phone, addedMember } = await createPhoneWithOutdatedStaff();

  await phone.offline.loop.refresh();

  expect(await listIds(phone, staffCollection)).toContain(addedMember.id);
});

test('read-only mode reads the cache and makes no request', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await phone.restart({ isReadOnly: true });

  phone.offline.resume();
  await phone.offline.loop.refresh();

  expect(await listIds(phone, requestsCollection)).toEqual([requestId]);
  expect(phone.network.paths).toEqual([]);
});
