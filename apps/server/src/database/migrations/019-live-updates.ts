import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_notify('ended_sessions', OLD.id::text);
      RETURN NULL;
    END $$;
    CREATE TRIGGER notify_session_end AFTER UPDATE OF is_revoked OR DELETE ON sessions
      FOR EACH ROW WHEN (NOT OLD.is_revoked) EXECUTE FUNCTION notify_session_end();
  `.execute(database);
}
