import { randomUUID } from 'node:crypto';
import {
  assertServerReachable,
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  getDatabaseName,
  replaceDatabaseName,
} from '../dev/databases.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

/** Only the server address comes from `DATABASE_URL`; the database that it names is never opened. */
function createThrowawayUrl(): string {
  const name = `realtor_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
}

export async function createMigratedDatabase(): Promise<string> {
  const databaseUrl = createThrowawayUrl();
  await assertServerReachable(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

export async function cloneDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = createThrowawayUrl();
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(templateUrl));
  return databaseUrl;
}
