import { createLogger } from '../logger.ts';
import { createDatabase, createPool, type Database } from './database.ts';

/** Connects to `databaseUrl` for the duration of `run`. For commands; the server keeps its pool open. */
export async function withDatabase<Result>(
  databaseUrl: string,
  run: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(createPool(databaseUrl, createLogger('error')));
  try {
    return await run(database);
  } finally {
    await database.destroy();
  }
}
