import type { SqliteDatabase, SqlValue } from '../../src/adapters/sqlite.ts';

interface SynchronousEngine {
  execute: (statement: string, parameters: SqlValue[]) => unknown[];
  /** Called after each commit, before the next transaction starts. */
  persist?: () => Promise<void>;
}

/** Gives a synchronous SQLite engine the transaction queue that op-sqlite has on the phone. */
export function createSerialDatabase({ execute, persist }: SynchronousEngine): SqliteDatabase {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function query<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    if (isClosed) {
      throw new Error('The database is closed');
    }
    // oxlint-disable-next-line typescript/consistent-type-assertions -- the statement determines the columns
    return execute(statement, parameters) as Row[];
  }

  function enqueue(run: () => Promise<void>): Promise<void> {
    const result = queueTail.then(run);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    query,
    transaction: (run) =>
      enqueue(async () => {
        await query('BEGIN');
        try {
          await run({ query });
          await query('COMMIT');
        } catch (error) {
          await query('ROLLBACK');
          throw error;
        }
        await persist?.();
      }),
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}
