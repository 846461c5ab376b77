import type { SqliteDatabase, SqlValue } from '../../src/adapters/sqlite.ts';
import { SerialExecutor } from '../../src/offline/serial-executor.ts';

interface SynchronousEngine {
  execute: (statement: string, parameters: SqlValue[]) => unknown[];
  /** Called after each commit, before the next transaction starts. */
  persist?: () => Promise<void>;
}

/** Gives a synchronous SQLite engine the transaction queue that op-sqlite has on the phone. */
export function createSerialDatabase({ execute, persist }: SynchronousEngine): SqliteDatabase {
  const executor = new SerialExecutor();
  let isClosed = false;

  async function query<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    if (isClosed) {
      throw new Error('The database is closed');
    }
    // oxlint-disable-next-line typescript/consistent-type-assertions -- the statement determines the columns
    return execute(statement, parameters) as Row[];
  }

  return {
    query,
    transaction: (run) =>
      executor.run(async () => {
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
      executor.run(async () => {
        isClosed = true;
      }),
  };
}
