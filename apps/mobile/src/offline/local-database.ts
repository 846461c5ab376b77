import type { SqliteAdapter, SqliteDatabase } from '../adapters/sqlite.ts';
import { CREATE_KEY_VALUES_TABLE } from './key-values.ts';
import { migrateSqlite, type SqliteMigration } from './migrate-sqlite.ts';

/** Released migrations never change; a schema change appends one. */
const MIGRATIONS: SqliteMigration[] = [[CREATE_KEY_VALUES_TABLE]];

export function getUserDatabaseName(userId: string): string {
  return `user-${userId}`;
}

/** Opens and migrates the file that holds one user's cache, queue and drafts. */
export async function openUserDatabase(sqlite: SqliteAdapter, userId: string): Promise<SqliteDatabase> {
  const database = await sqlite.openDatabase(getUserDatabaseName(userId));
  await migrateSqlite(database, MIGRATIONS);
  return database;
}
