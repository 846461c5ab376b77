import type { SqliteAdapter, SqliteDatabase } from '../adapters/sqlite.ts';
import { CREATE_KEY_VALUES_TABLE } from './key-values.ts';
import { migrateSqlite, type SqliteMigration } from './migrate-sqlite.ts';

/**
 * Released migrations never change; a schema change appends one. A migration keeps `pending_mutations`.
 * When the shape of a record or summary changes, it sets `revision` to -1, which makes the next pull refetch.
 */
const MIGRATIONS: SqliteMigration[] = [
  [
    CREATE_KEY_VALUES_TABLE,
    // `id` has no declared type, because it holds UUIDs and integers.
    `CREATE TABLE records (collection TEXT NOT NULL, id NOT NULL, record TEXT NOT NULL, PRIMARY KEY (collection, id))`,
    `CREATE TABLE list_entries (
      collection TEXT NOT NULL,
      id NOT NULL,
      revision INTEGER NOT NULL,
      sort_key TEXT NOT NULL,
      entry TEXT NOT NULL,
      PRIMARY KEY (collection, id)
    )`,
    'CREATE INDEX list_order ON list_entries (collection, sort_key, id, revision)',
    'CREATE INDEX list_revisions ON list_entries (collection, revision)',
    'CREATE TABLE pulled_collections (collection TEXT PRIMARY KEY)',
    `CREATE TABLE pending_mutations (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      collection TEXT NOT NULL,
      title TEXT NOT NULL,
      created_at TEXT NOT NULL,
      change TEXT NOT NULL,
      error_code TEXT
    )`,
    `CREATE TABLE recent_properties (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      card TEXT NOT NULL,
      detail TEXT NOT NULL
    )`,
    'CREATE TABLE conflict_reports (mutation_id TEXT PRIMARY KEY, report TEXT NOT NULL)',
    'CREATE TABLE selection_drafts (request_id TEXT UNIQUE, draft TEXT NOT NULL)',
  ],
  ['CREATE TABLE comment_drafts (thread_id TEXT PRIMARY KEY, text TEXT NOT NULL)'],
];

export function getUserDatabaseName(userId: string): string {
  return `user-${userId}`;
}

/** Opens and migrates the file that holds one user's cache, queue and drafts. */
export async function openUserDatabase(sqlite: SqliteAdapter, userId: string): Promise<SqliteDatabase> {
  const database = await sqlite.openDatabase(getUserDatabaseName(userId));
  await migrateSqlite(database, MIGRATIONS);
  return database;
}
