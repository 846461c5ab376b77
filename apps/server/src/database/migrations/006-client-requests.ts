import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE request_type AS ENUM ('buy', 'sell', 'rent', 'let');
    CREATE TYPE request_status AS ENUM ('active', 'postponed', 'refused', 'done');
    CREATE TYPE refuse_reason AS ENUM ('changed_mind', 'other_agency', 'unreachable', 'other');
    CREATE TYPE request_event_kind AS ENUM ('created', 'transferred', 'postponed', 'resumed', 'refused', 'done');

    CREATE TABLE client_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- The assign_number trigger replaces the default.
      number integer NOT NULL DEFAULT 0,
      creator_id uuid NOT NULL REFERENCES staff,
      owner_id uuid NOT NULL REFERENCES staff,
      type request_type NOT NULL,
      property_type property_type NOT NULL DEFAULT 'flat',
      client_name text NOT NULL CHECK (btrim(client_name) <> ''),
      client_phone text NOT NULL CONSTRAINT client_requests_phone_is_e164 CHECK (client_phone ~ '^[+][1-9][0-9]{6,14}$'),
      client_email text CHECK (client_email ~ '^[^@[:space:]]+@[^@[:space:]]+$'),
      budget bigint CHECK (budget BETWEEN 1 AND 999999999999),
      rooms integer[] NOT NULL DEFAULT '{}' CHECK (rooms <@ '{0,1,2,3,4}'),
      district_ids integer[] NOT NULL DEFAULT '{}' CHECK (array_position(district_ids, NULL) IS NULL),
      address text NOT NULL DEFAULT '',
      notes text NOT NULL DEFAULT '',
      -- The listing that was created from a sell or let request.
      property_id uuid REFERENCES properties ON DELETE SET NULL,
      follow_up_at timestamptz(3),
      follow_up_text text NOT NULL DEFAULT '',
      status request_status NOT NULL DEFAULT 'active',
      postponed_until date,
      resume_at timestamptz(3),
      refuse_reason refuse_reason,
      refuse_note text NOT NULL DEFAULT '',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      field_edit_times jsonb NOT NULL DEFAULT '{}',
      search_prefixes text[] NOT NULL GENERATED ALWAYS AS
        (list_word_prefixes(normalize_search_text(client_name || ' ' || address))) STORED,
      revision integer NOT NULL DEFAULT create_revision(),
      UNIQUE (number, creator_id),
      CONSTRAINT client_requests_postponed_has_dates CHECK (
        num_nonnulls(postponed_until, resume_at) = CASE WHEN status = 'postponed' THEN 2 ELSE 0 END),
      CONSTRAINT client_requests_refused_has_reason CHECK ((status = 'refused') = (refuse_reason IS NOT NULL))
    );
    CREATE INDEX ON client_requests (owner_id, status) INCLUDE (created_at, id);
    -- A date range is counted by an index-only scan, which needs a current visibility map.
    CREATE INDEX ON client_requests (created_at, id) INCLUDE (status, type);
    ALTER TABLE client_requests SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
    CREATE INDEX ON client_requests (client_phone) WHERE status IN ('active', 'postponed');
    CREATE INDEX ON client_requests (resume_at) WHERE status = 'postponed';
    CREATE INDEX ON client_requests (property_id) WHERE property_id IS NOT NULL;
    CREATE INDEX ON client_requests USING gin (search_prefixes) WITH (fastupdate = off);
    CREATE INDEX ON client_requests USING gin (client_phone gin_trgm_ops);
    CREATE TRIGGER renew_revision BEFORE UPDATE ON client_requests
      FOR EACH ROW EXECUTE FUNCTION renew_revision();
    CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON client_requests
      FOR EACH ROW EXECUTE FUNCTION notify_record_change('client-requests', 'owner_id', 'id');
    CREATE TRIGGER update_row_counts AFTER INSERT OR UPDATE OF status, type OR DELETE ON client_requests
      FOR EACH ROW EXECUTE FUNCTION update_row_counts('status', 'type');
    CREATE TRIGGER clear_row_counts AFTER TRUNCATE ON client_requests EXECUTE FUNCTION clear_row_counts();

    CREATE TABLE request_counters (
      creator_id uuid PRIMARY KEY REFERENCES staff ON DELETE CASCADE,
      last_number integer NOT NULL
    );

    CREATE FUNCTION assign_request_number() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.creator_id := coalesce(NEW.creator_id, NEW.owner_id);
      INSERT INTO request_counters VALUES (NEW.creator_id, 1)
      ON CONFLICT (creator_id) DO UPDATE SET last_number = request_counters.last_number + 1
      RETURNING last_number INTO NEW.number;
      RETURN NEW;
    END $$;
    CREATE TRIGGER assign_number BEFORE INSERT ON client_requests
      FOR EACH ROW EXECUTE FUNCTION assign_request_number();

    CREATE TABLE request_events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      request_id uuid NOT NULL REFERENCES client_requests ON DELETE CASCADE,
      kind request_event_kind NOT NULL,
      -- Null when a postponement ran out.
      actor_id uuid REFERENCES staff,
      from_id uuid REFERENCES staff,
      to_id uuid REFERENCES staff,
      postponed_until date,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT request_events_transfer_has_parties CHECK (
        num_nonnulls(from_id, to_id) = CASE WHEN kind = 'transferred' THEN 2 ELSE 0 END)
    );
    CREATE INDEX ON request_events (request_id, created_at);
    CREATE TRIGGER renew_request_revision AFTER INSERT OR UPDATE OR DELETE ON request_events
      FOR EACH ROW EXECUTE FUNCTION renew_parent_revision('client_requests', 'request_id');
  `.execute(database);
}
