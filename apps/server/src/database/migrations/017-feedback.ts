import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE feedback_category AS ENUM ('problem', 'idea', 'other');

    CREATE TABLE feedback (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES staff,
      category feedback_category NOT NULL,
      text text NOT NULL CHECK (btrim(text) <> ''),
      app_version text NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      mailed_at timestamptz(3)
    );
    CREATE INDEX ON feedback (user_id, created_at);
  `.execute(database);
}
