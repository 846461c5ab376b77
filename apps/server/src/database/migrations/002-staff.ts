import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE staff_role AS ENUM ('agent', 'staff', 'admin');
    CREATE TYPE office_role AS ENUM ('drafter', 'broker', 'lawyer', 'manager');

    CREATE TABLE staff (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      full_name text NOT NULL CHECK (btrim(full_name) <> ''),
      email text NOT NULL UNIQUE CHECK (email ~ '^[^@[:space:]]+@[^@[:space:]]+$'),
      phone text NOT NULL CONSTRAINT staff_phone_is_e164 CHECK (phone ~ '^[+][1-9][0-9]{6,14}$'),
      department text NOT NULL,
      position text NOT NULL,
      role staff_role NOT NULL DEFAULT 'agent',
      office_role office_role,
      avatar_url text CHECK (avatar_url LIKE 'https://%'),
      is_active boolean NOT NULL DEFAULT true,
      revision integer NOT NULL DEFAULT create_revision(),
      CONSTRAINT staff_office_role_matches_role CHECK ((role = 'staff') = (office_role IS NOT NULL))
    );
    CREATE INDEX staff_former ON staff (id) WHERE NOT is_active;
    -- Every phone asks for the sum of these revisions.
    CREATE INDEX staff_revisions ON staff (revision) WHERE is_active;
    CREATE TRIGGER renew_revision BEFORE UPDATE ON staff FOR EACH ROW EXECUTE FUNCTION renew_revision();

    CREATE FUNCTION normalize_staff_email() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.email := lower(btrim(NEW.email));
      RETURN NEW;
    END $$;
    CREATE TRIGGER normalize_email BEFORE INSERT OR UPDATE OF email ON staff
      FOR EACH ROW EXECUTE FUNCTION normalize_staff_email();
  `.execute(database);
}
