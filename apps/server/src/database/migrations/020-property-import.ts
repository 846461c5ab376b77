import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every image URL that a feed gave for a property. The row outlives its media row,
    -- so that an image which the owner deleted is not attached again.
    CREATE TABLE feed_images (
      property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
      url text NOT NULL,
      kind media_kind NOT NULL,
      position integer NOT NULL,
      -- The latest import that listed the URL; NULL once the image is attached.
      pending_import_id uuid,
      PRIMARY KEY (property_id, url)
    );
    CREATE INDEX ON feed_images (pending_import_id, url, property_id) WHERE pending_import_id IS NOT NULL;

    -- The values that the latest import gave for a property. They tell a change in the file from an agent's edit.
    CREATE TABLE imported_rows (
      property_id uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
      columns jsonb NOT NULL
    );

    CREATE INDEX ON media (source_url) WHERE source_url IS NOT NULL;
  `.execute(database);
}
