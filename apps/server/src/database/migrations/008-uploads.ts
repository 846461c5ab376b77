import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE upload_target AS ENUM ('property', 'client_request', 'internal_request');
    CREATE TYPE upload_content_type AS ENUM ('application/pdf', 'image/jpeg', 'image/png');

    -- A file that is signed but not attached yet. Attaching it deletes the row.
    CREATE TABLE uploads (
      id uuid PRIMARY KEY,
      uploader_id uuid NOT NULL REFERENCES staff,
      target upload_target NOT NULL,
      target_id uuid NOT NULL,
      object_key text NOT NULL UNIQUE,
      content_type upload_content_type NOT NULL,
      is_url_used boolean NOT NULL DEFAULT false,
      -- Set once the file is checked and stored; the last three only for a property's image.
      size integer,
      width smallint,
      height smallint,
      thumbhash text,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON uploads (created_at);

    -- Files that no row refers to any more. A job removes them from the media volume.
    CREATE TABLE discarded_objects (object_key text PRIMARY KEY);

    -- AFTER DELETE on a table with object_key.
    CREATE FUNCTION discard_object() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO discarded_objects VALUES (OLD.object_key) ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;

    CREATE TRIGGER discard_object AFTER DELETE ON media FOR EACH ROW EXECUTE FUNCTION discard_object();
  `.execute(database);
}
