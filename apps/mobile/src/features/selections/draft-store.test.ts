import { createNodeSqlite } from '../../../test/fakes/node-sqlite.ts';
import { openUserDatabase } from '../../offline/local-database.ts';
import { DraftStore } from './draft-store.ts';

function createProperty(id) {
  return {
    id,
    status: 'active',
    dealType: 'sale',
    type: 'flat',
    address: '11 Usacheva St',
    price: 14_900_000,
    rooms: 2,
    area: 64.2,
    photo: null,
  } as const;
}

let idCount = 0;

async function openStore(sqlite = createNodeSqlite()) {
  const database = await openUserDatabase(sqlite, 'user');
  const onStorageError = jest.fn();
  const store = new DraftStore({ database, createId: () => `id-${(idCount += 1)}`, onStorageError });
  await store.load();
  const restart = async () => {
    await database.close();
    return (await openStore(sqlite)).store;
  };
  return { store, restart, database, onStorageError };
}

function addProperties(store, draftId, propertyIds) {
  propertyIds.forEach((id) => store.addProperty(draftId, createProperty(id)));
}

function getPropertyIds(store, draftId) {
  return store.getDraft(draftId).properties.map(({ id }) => id);
}

const target = { language: 'en', requestId: 'maria' } as const;
const thirtyIds = Array.from({ length: 30 }, (_, index) => `listing-${index}`);

test('keeps the listings and the message across a restart', async () => {
  const { store, restart } = await openStore();
  addProperties(store, null, ['a', 'b']);
  store.setMessage(null, 'Hello');

  const restartedStore = await restart();

  expect(restartedStore.getDraft(null)).toMatchObject({
    properties: [{ id: 'a' }, { id: 'b' }],
    message: 'Hello',
  });
});

test('keeps a cleared draft empty across a restart', async () => {
  const { store, restart, database } = await openStore();
  addProperties(store, null, ['a']);
  await database.transaction(async () => {});

  store.clearDraft(null);

  expect(getPropertyIds(await restart(), null)).toEqual([]);
});

test("keeps each request's draft apart", async () => {
  const { store } = await openStore();

  addProperties(store, 'maria', ['a']);
  addProperties(store, 'elena', ['b']);

  expect([null, 'maria', 'elena'].map((id) => getPropertyIds(store, id))).toEqual([[], ['a'], ['b']]);
});

test('refuses a 31st listing', async () => {
  const { store } = await openStore();
  addProperties(store, null, thirtyIds);

  expect(store.addProperty(null, createProperty('extra'))).toBe(false);
  expect(getPropertyIds(store, null)).toEqual(thirtyIds);
});

test('keeps every listing and both messages when a draft moves onto a full one', async () => {
  const { store } = await openStore();
  addProperties(store, 'maria', thirtyIds);
  store.setMessage('maria', 'First');
  addProperties(store, null, ['listing-0', 'extra']);
  store.setMessage(null, 'Second');

  store.moveDraft(null, 'maria');

  expect(getPropertyIds(store, 'maria')).toEqual([...thirtyIds, 'extra']);
  expect(store.getDraft('maria').message).toBe('First\n\nSecond');
  expect(getPropertyIds(store, null)).toEqual([]);
});

test('reuses the selection id of an unfinished send after a restart', async () => {
  const { store, restart } = await openStore();
  addProperties(store, 'maria', ['a']);
  const selectionId = store.reserveSelectionId('maria', target);

  expect((await restart()).reserveSelectionId('maria', target)).toBe(selectionId);
});

test("keeps the client's selection id after a send to myself", async () => {
  const { store } = await openStore();
  addProperties(store, 'maria', ['a']);
  const selectionId = store.reserveSelectionId('maria', target);

  store.reserveSelectionId('maria', { language: 'en', requestId: null });

  expect(store.reserveSelectionId('maria', target)).toBe(selectionId);
});

test('takes a new selection id once the message changes', async () => {
  const { store } = await openStore();
  addProperties(store, 'maria', ['a']);
  const selectionId = store.reserveSelectionId('maria', target);

  store.setMessage('maria', 'Hello');

  expect(store.reserveSelectionId('maria', target)).not.toBe(selectionId);
});

test('reports a change that SQLite could not save', async () => {
  const { store, database, onStorageError } = await openStore();
  await database.query('PRAGMA query_only = ON');

  addProperties(store, null, ['a']);
  await database.close();

  expect(onStorageError).toHaveBeenCalledTimes(1);
});
