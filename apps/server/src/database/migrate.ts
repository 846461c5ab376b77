import { promises as fs } from 'node:fs';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { PgBoss } from 'pg-boss';
import type { Database } from './database.ts';
import { withDatabase } from './with-database.ts';

function createMigrator(database: Database): Migrator {
  const migrationDirectory = path.join(import.meta.dirname, 'migrations');
  return new Migrator({
    db: database,
    provider: new FileMigrationProvider({ fs, path, migrationFolder: migrationDirectory }),
  });
}

/** Applies pending migrations in one transaction, updates the job queue's schema, and returns the applied names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const { error, results = [] } = await withDatabase(databaseUrl, (database) =>
    createMigrator(database).migrateToLatest(),
  );
  if (error) {
    throw error;
  }
  const jobQueue = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await jobQueue.start();
  await jobQueue.stop();
  return results.map(({ migrationName }) => migrationName);
}

export async function findPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}
