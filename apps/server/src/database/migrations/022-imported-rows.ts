import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The values that the latest import gave for a property. They tell a change in the file from an agent's edit.
    CREATE TABLE imported_rows (
      property_id uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
      columns jsonb NOT NULL
    );
  `.execute(database);
}
