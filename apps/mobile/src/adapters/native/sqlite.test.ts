import { open } from '@op-engineering/op-sqlite';
import { nativeSqlite } from './sqlite.ts';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

test("runs a transaction's statements on op-sqlite's queued transaction", async () => {
  const transaction = { execute: jest.fn(async () => ({ rows: [] })) };
  open.mockReturnValue({ transaction: (run) => run(transaction) });
  const database = await nativeSqlite.openDatabase('test');

  await database.transaction(({ query }) => query('DELETE FROM notes WHERE id = ?', [1]));

  expect(transaction.execute).toHaveBeenCalledWith('DELETE FROM notes WHERE id = ?', [1]);
});

test('closes the connection only after queued transactions', async () => {
  const queue = Promise.withResolvers();
  const close = jest.fn();
  open.mockReturnValue({ transaction: () => queue.promise, close });
  const closing = (await nativeSqlite.openDatabase('test')).close();
  const callCountWhileQueued = close.mock.calls.length;

  queue.resolve();
  await closing;

  expect([callCountWhileQueued, close.mock.calls.length]).toEqual([0, 1]);
});
