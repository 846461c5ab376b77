import { mkdir } from 'node:fs/promises';
import type { Configuration } from '../src/configuration.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { assertServerReachable, createDatabaseIfMissing } from './databases.ts';
import { seedEmptyDatabase } from './demo/seed-database.ts';

/** Creates the media directory and the database if they are missing, migrates, and seeds an empty database. */
export async function prepareDatabase({ databaseUrl, mediaDirectory }: Configuration): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true });
  await assertServerReachable(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  if (await seedEmptyDatabase(databaseUrl, mediaDirectory)) {
    console.log('Added the demo data.');
  }
}
