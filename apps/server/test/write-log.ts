import { sql } from 'kysely';
import type { TestBackend } from './test-backend.ts';

/** Attempt counters, which a refused call must update, and the writes of background jobs. */
const IGNORED_WRITE_PATTERN = /rate_limits|password_reset_codes|UPDATE feedback|DELETE discarded_objects/;

/** Adds a trigger to every table that logs each committed row change. */
export async function createWriteLog({ database }: TestBackend): Promise<void> {
  await sql`
    CREATE SCHEMA test;
    CREATE TABLE test.write_log (entry text NOT NULL);
    CREATE FUNCTION test.log_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO test.write_log VALUES (TG_OP || ' ' || TG_TABLE_NAME);
      RETURN NULL;
    END $$;
    DO $$
    DECLARE
      table_name text;
    BEGIN
      FOR table_name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
        EXECUTE format('CREATE TRIGGER log_write AFTER INSERT OR UPDATE OR DELETE ON %I
          FOR EACH ROW EXECUTE FUNCTION test.log_write()', table_name);
      END LOOP;
    END $$;
  `.execute(database);
}

/** Empties the log and returns its entries, such as `INSERT showings`. */
export async function drainWriteLog({ database }: TestBackend): Promise<string[]> {
  const { rows } = await sql<{ entry: string }>`DELETE FROM test.write_log RETURNING entry`.execute(database);
  return rows.map(({ entry }) => entry).filter((entry) => !IGNORED_WRITE_PATTERN.test(entry));
}
