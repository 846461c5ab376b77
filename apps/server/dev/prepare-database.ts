import type { Configuration } from '../src/configuration.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { assertServerReachable, createDatabaseIfMissing } from './databases.ts';
import { seedEmptyDatabase } from './demo/seed-database.ts';

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function prepareDatabase({ databaseUrl, mediaDirectory }: Configuration): Promise<void> {
  await assertServerReachable(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  if (await seedEmptyDatabase(databaseUrl, mediaDirectory)) {
    console.log('Added the demo data.');
  }
}
