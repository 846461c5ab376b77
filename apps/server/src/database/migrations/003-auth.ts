import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE passwords (
      staff_id uuid PRIMARY KEY REFERENCES staff ON DELETE CASCADE,
      hash text NOT NULL
    );

    CREATE TABLE password_reset_codes (
      staff_id uuid PRIMARY KEY REFERENCES staff ON DELETE CASCADE,
      code_hash text NOT NULL,
      attempt_count smallint NOT NULL DEFAULT 0,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      presented_token_hash text,
      is_revoked boolean NOT NULL DEFAULT false,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (staff_id);

    CREATE TABLE refresh_tokens (
      hash text PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      parent_hash text
    );
    CREATE INDEX ON refresh_tokens (session_id);

    CREATE FUNCTION revoke_staff_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE sessions SET is_revoked = true WHERE staff_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER revoke_sessions AFTER UPDATE OF is_active ON staff
      FOR EACH ROW WHEN (NOT NEW.is_active) EXECUTE FUNCTION revoke_staff_sessions();

    CREATE TABLE idempotency_keys (
      user_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      key text NOT NULL,
      target text NOT NULL,
      outcome jsonb,
      PRIMARY KEY (user_id, key)
    );

    -- The layout is the one that rate-limiter-flexible expects.
    CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);
  `.execute(database);
}
