import type { SqliteDatabase } from '../adapters/sqlite.ts';

/** The statements of one schema version. */
export type SqliteMigration = readonly string[];

/** Applies, in one transaction, the `migrations` past the database's `user_version`. */
export async function migrateSqlite(
  database: SqliteDatabase,
  migrations: readonly SqliteMigration[],
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `The local database has version ${version}; this app supports up to ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  await database.transaction(async (transaction) => {
    for (const statement of migrations.slice(version).flat()) {
      await transaction.query(statement);
    }
    await transaction.query(`PRAGMA user_version = ${migrations.length}`);
  });
}
