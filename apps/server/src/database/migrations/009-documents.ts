import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE documents (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      request_id uuid NOT NULL REFERENCES client_requests ON DELETE CASCADE,
      uploader_id uuid NOT NULL REFERENCES staff,
      name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
      object_key text NOT NULL UNIQUE,
      mime upload_content_type NOT NULL,
      size integer NOT NULL CHECK (size > 0),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON documents (request_id, created_at);
    CREATE TRIGGER renew_request_revision AFTER INSERT OR UPDATE OR DELETE ON documents
      FOR EACH ROW EXECUTE FUNCTION renew_parent_revision('client_requests', 'request_id');
    CREATE TRIGGER discard_object AFTER DELETE ON documents FOR EACH ROW EXECUTE FUNCTION discard_object();
  `.execute(database);
}
