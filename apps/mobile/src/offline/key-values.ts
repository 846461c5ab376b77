import type { SqliteDatabase } from '../adapters/sqlite.ts';

export const CREATE_KEY_VALUES_TABLE = 'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)';

/** Returns the JSON value stored at `key`, parsed by `schema`, or null when there is none. */
export async function readValue<Value>(
  database: SqliteDatabase,
  key: string,
  schema: { assert: (value: unknown) => Value },
): Promise<Value | null> {
  const [row] = await database.query<{ value: string }>('SELECT value FROM key_values WHERE key = ?', [key]);
  return row ? schema.assert(JSON.parse(row.value)) : null;
}

export function writeValue(database: SqliteDatabase, key: string, value: unknown): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.query('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [key, JSON.stringify(value)]);
  });
}

export function deleteValue(database: SqliteDatabase, key: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.query('DELETE FROM key_values WHERE key = ?', [key]);
  });
}
