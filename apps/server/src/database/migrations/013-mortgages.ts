import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE borrower_category AS ENUM ('standard', 'family', 'it', 'military');
    CREATE TYPE application_status AS ENUM ('submitted', 'approved', 'rejected', 'withdrawn');

    CREATE TABLE mortgage_programs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      bank text NOT NULL CHECK (btrim(bank) <> ''),
      name text NOT NULL CHECK (btrim(name) <> ''),
      -- Percent a year.
      rate numeric(5, 2) NOT NULL CHECK (rate BETWEEN 0 AND 100),
      min_down_pct numeric(4, 2) NOT NULL DEFAULT 0 CHECK (min_down_pct BETWEEN 0 AND 99.99),
      max_term_years smallint NOT NULL CHECK (max_term_years BETWEEN 1 AND 50),
      max_amount bigint NOT NULL CHECK (max_amount BETWEEN 1 AND 999999999999),
      -- A program with 'standard' is open to every borrower.
      categories text[] NOT NULL DEFAULT '{standard}' CONSTRAINT mortgage_programs_categories_are_known CHECK (
        array_ndims(categories) = 1 AND cardinality(categories) > 0
        AND categories <@ '{standard,family,it,military}'),
      is_active boolean NOT NULL DEFAULT true,
      revision integer NOT NULL DEFAULT create_revision()
    );
    CREATE TRIGGER renew_revision BEFORE UPDATE ON mortgage_programs
      FOR EACH ROW EXECUTE FUNCTION renew_revision();

    CREATE TABLE mortgage_applications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      request_id uuid NOT NULL REFERENCES client_requests ON DELETE CASCADE,
      -- A copy that triggers keep, so that an agent's list does not read all of their requests.
      request_owner_id uuid,
      author_id uuid NOT NULL REFERENCES staff,
      program_id uuid REFERENCES mortgage_programs ON DELETE SET NULL,
      -- The program as it was quoted. Later edits of the program do not change these.
      bank text NOT NULL,
      program_name text NOT NULL,
      rate numeric(5, 2) NOT NULL CHECK (rate BETWEEN 0 AND 100),
      price bigint NOT NULL CHECK (price BETWEEN 1 AND 999999999999),
      down_payment bigint NOT NULL,
      term_years smallint NOT NULL CHECK (term_years BETWEEN 1 AND 50),
      borrower_category borrower_category NOT NULL DEFAULT 'standard',
      status application_status NOT NULL DEFAULT 'submitted',
      decided_by_id uuid REFERENCES staff,
      -- For a withdrawn application, the time of the withdrawal.
      decided_at timestamptz(3),
      decision_note text NOT NULL DEFAULT '',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT mortgage_applications_down_payment_below_price CHECK (down_payment BETWEEN 0 AND price - 1),
      CONSTRAINT mortgage_applications_decision_is_complete CHECK (
        (decided_at IS NULL) = (status = 'submitted')
        AND (decided_by_id IS NULL) = (status IN ('submitted', 'withdrawn')))
    );
    CREATE INDEX ON mortgage_applications (request_id, created_at);
    CREATE INDEX ON mortgage_applications (status, created_at, id);
    CREATE INDEX ON mortgage_applications (request_owner_id, status, created_at, id);
    CREATE INDEX ON mortgage_applications (program_id);
    CREATE TRIGGER update_row_counts AFTER INSERT OR UPDATE OF status OR DELETE ON mortgage_applications
      FOR EACH ROW EXECUTE FUNCTION update_row_counts('status');
    CREATE TRIGGER clear_row_counts AFTER TRUNCATE ON mortgage_applications EXECUTE FUNCTION clear_row_counts();
    CREATE TRIGGER renew_request_revision AFTER INSERT OR UPDATE OR DELETE ON mortgage_applications
      FOR EACH ROW EXECUTE FUNCTION renew_parent_revision('client_requests', 'request_id');

    -- The lock keeps a concurrent transfer from leaving the copy with the previous owner.
    CREATE FUNCTION copy_request_owner() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.request_owner_id := (SELECT owner_id FROM client_requests WHERE id = NEW.request_id FOR NO KEY UPDATE);
      RETURN NEW;
    END $$;
    CREATE TRIGGER copy_request_owner BEFORE INSERT OR UPDATE OF request_id, request_owner_id ON mortgage_applications
      FOR EACH ROW EXECUTE FUNCTION copy_request_owner();

    CREATE FUNCTION transfer_request_applications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE mortgage_applications SET request_owner_id = NEW.owner_id WHERE request_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER transfer_applications AFTER UPDATE OF owner_id ON client_requests FOR EACH ROW
      WHEN (OLD.owner_id <> NEW.owner_id) EXECUTE FUNCTION transfer_request_applications();

    CREATE FUNCTION withdraw_request_applications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE mortgage_applications SET status = 'withdrawn', decided_at = now()
      WHERE request_id = NEW.id AND status = 'submitted';
      RETURN NULL;
    END $$;
    CREATE TRIGGER withdraw_applications AFTER UPDATE OF status ON client_requests FOR EACH ROW
      WHEN (NEW.status IN ('refused', 'done')) EXECUTE FUNCTION withdraw_request_applications();

    -- Open screens refetch when the topic of the request's owner or of the office is announced.
    CREATE FUNCTION announce_application_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_notify('topic_changes', 'mortgage-applications:' || audience)
      FROM client_requests, unnest(ARRAY[owner_id::text, 'office']) AS audience
      WHERE id = NEW.request_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER announce_change AFTER INSERT OR UPDATE ON mortgage_applications
      FOR EACH ROW EXECUTE FUNCTION announce_application_change();
  `.execute(database);
}
