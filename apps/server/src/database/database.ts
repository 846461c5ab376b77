import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated-types.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
/** The longest that the server waits for a statement or a transaction. Commands have no limit. */
export const DATABASE_TIMEOUT_MS = 15_000;

/** Reads numbers as `number`, and dates and timestamps as ISO 8601 strings, which is how the API sends them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    ...options,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    options: '-c timezone=UTC -c jit=off',
  });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  const logLostConnection = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

/** Returns a pool that replaces the connections that hang. PostgreSQL releases their locks in the same time. */
export function createPoolWithTimeouts(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool(databaseUrl, logger, {
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  // With pg's query_timeout, Kysely would return the connection to the pool with its query still pending.
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), DATABASE_TIMEOUT_MS),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
