import { sql } from 'kysely';
import { withDatabase } from '../src/database/with-database.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/realtor_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `name` on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Throws a two-line instruction when the PostgreSQL server of `databaseUrl` refuses or does not answer. */
export async function assertServerReachable(databaseUrl: string): Promise<void> {
  try {
    await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) =>
      sql`SELECT 1`.execute(database),
    );
  } catch (cause) {
    const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${reason}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/realtor_dev.',
    );
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async (database) => {
    const { rows } = await sql`SELECT FROM pg_database WHERE datname = ${name}`.execute(database);
    if (rows.length === 0) {
      await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(templateName)} ENCODING 'UTF8'`.execute(
        database,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) =>
    sql`DROP DATABASE IF EXISTS ${sql.id(getDatabaseName(databaseUrl))} WITH (FORCE)`.execute(database),
  );
}
