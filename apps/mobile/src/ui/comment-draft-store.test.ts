import { createNodeSqlite } from '../../test/fakes/node-sqlite.ts';
import { openUserDatabase } from '../offline/local-database.ts';
import { CommentDraftStore } from './comment-draft-store.ts';

async function openStore(sqlite = createNodeSqlite()) {
  const database = await openUserDatabase(sqlite, 'user');
  const onStorageError = jest.fn();
  const store = new CommentDraftStore({ database, onStorageError });
  /** Returns the store of the next launch, before its `load`. */
  const restart = async () => {
    await database.close();
    return (await openStore(sqlite)).store;
  };
  return { store, restart, database, onStorageError };
}

test("keeps each thread's draft across a restart", async () => {
  const { store, restart } = await openStore();
  store.setDraft('request', 'Call on Friday');
  store.setDraft('article', 'Good news');

  const restartedStore = await restart();
  await restartedStore.load();

  expect(restartedStore.getDraft('request')).toBe('Call on Friday');
  expect(restartedStore.getDraft('article')).toBe('Good news');
});

test('does not restore a comment that was sent', async () => {
  const { store, restart } = await openStore();
  store.setDraft('request', 'Call on Friday ');
  store.removeSentText('request', 'Call on Friday');

  const restartedStore = await restart();
  await restartedStore.load();

  expect(restartedStore.getDraft('request')).toBe('');
});

test('keeps the text that was typed during a send', async () => {
  const { store } = await openStore();
  store.setDraft('request', 'Call on Friday And bring keys');

  store.removeSentText('request', 'Call on Friday');

  expect(store.getDraft('request')).toBe('And bring keys');
});

test('prefers text that was typed during the load to the stored draft', async () => {
  const { store, restart } = await openStore();
  store.setDraft('request', 'Old');
  const restartedStore = await restart();

  const loading = restartedStore.load();
  restartedStore.setDraft('request', 'New');
  await loading;

  expect(restartedStore.getDraft('request')).toBe('New');
});

test('reports a draft that SQLite could not save', async () => {
  const { store, database, onStorageError } = await openStore();
  await database.query('PRAGMA query_only = ON');

  store.setDraft('request', 'Call on Friday');
  await database.close();

  expect(onStorageError).toHaveBeenCalledTimes(1);
});
