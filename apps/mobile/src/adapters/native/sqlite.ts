import { type DB, open } from '@op-engineering/op-sqlite';
import type { SqlExecutor, SqliteAdapter, SqlValue } from '../sqlite.ts';

function createExecutor(connection: Pick<DB, 'execute'>): SqlExecutor {
  return {
    query: async <Row>(statement: string, parameters: SqlValue[] = []) => {
      const { rows } = await connection.execute(statement, parameters);
      // oxlint-disable-next-line typescript/consistent-type-assertions -- the statement determines the columns
      return rows as Row[];
    },
  };
}

export const nativeSqlite: SqliteAdapter = {
  openDatabase: async (name) => {
    const connection = open({ name: `${name}.sqlite` });
    return {
      ...createExecutor(connection),
      transaction: (run) => connection.transaction((transaction) => run(createExecutor(transaction))),
      close: async () => {
        // An empty transaction queues behind the pending ones.
        await connection.transaction(async () => {});
        connection.close();
      },
    };
  },
  deleteDatabase: async (name) => open({ name: `${name}.sqlite` }).delete(),
};
