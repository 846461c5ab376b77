import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE request_comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      request_id uuid NOT NULL REFERENCES client_requests ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES staff,
      text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON request_comments (request_id, created_at);
    CREATE TRIGGER renew_request_revision AFTER INSERT OR UPDATE OR DELETE ON request_comments
      FOR EACH ROW EXECUTE FUNCTION renew_parent_revision('client_requests', 'request_id');
  `.execute(database);
}
