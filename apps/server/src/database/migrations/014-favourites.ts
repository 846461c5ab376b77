import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE favourites (
      user_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      revision integer NOT NULL DEFAULT create_revision(),
      PRIMARY KEY (user_id, staff_id)
    );
    CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON favourites
      FOR EACH ROW EXECUTE FUNCTION notify_record_change('favourites', 'user_id', 'staff_id');
  `.execute(database);
}
