import { DatabaseSync } from 'node:sqlite';
import type { SqliteAdapter, SqliteDatabase } from '../../src/adapters/sqlite.ts';
import { createSerialDatabase } from './serial-database.ts';

/** Real SQLite in memory. A database keeps its content when closed and reopened, like a file across restarts. */
export function createNodeSqlite(): SqliteAdapter & { listNames: () => string[] } {
  const files = new Map<string, DatabaseSync>();
  return {
    openDatabase: async (name): Promise<SqliteDatabase> => {
      const file = files.get(name) ?? new DatabaseSync(':memory:');
      files.set(name, file);
      return createSerialDatabase({
        execute: (statement, parameters) => file.prepare(statement).all(...parameters),
      });
    },
    deleteDatabase: async (name) => {
      files.get(name)?.close();
      files.delete(name);
    },
    listNames: () => [...files.keys()],
  };
}
