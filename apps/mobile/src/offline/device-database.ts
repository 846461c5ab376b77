import type { SqliteAdapter, SqliteDatabase } from '../adapters/sqlite.ts';
import { CREATE_KEY_VALUES_TABLE } from './key-values.ts';
import { migrateSqlite, type SqliteMigration } from './migrate-sqlite.ts';

/** Released migrations never change; a schema change appends one. */
const MIGRATIONS: SqliteMigration[] = [[CREATE_KEY_VALUES_TABLE]];

/** Opens and migrates the file that holds the preferences and who is signed in. */
export async function openDeviceDatabase(sqlite: SqliteAdapter): Promise<SqliteDatabase> {
  const database = await sqlite.openDatabase('device');
  await migrateSqlite(database, MIGRATIONS);
  return database;
}
