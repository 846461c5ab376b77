import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE internal_request_kind AS ENUM ('plan_redraw', 'legal_check', 'other');
    CREATE TYPE internal_request_status AS ENUM ('open', 'in_progress', 'done');
    CREATE TYPE internal_file_purpose AS ENUM ('source', 'result');

    CREATE TABLE internal_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
      kind internal_request_kind NOT NULL,
      status internal_request_status NOT NULL DEFAULT 'open',
      author_id uuid NOT NULL REFERENCES staff,
      assignee_role office_role NOT NULL,
      assignee_id uuid REFERENCES staff,
      property_id uuid REFERENCES properties ON DELETE SET NULL,
      request_id uuid REFERENCES client_requests ON DELETE SET NULL,
      text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
      result_note text NOT NULL DEFAULT '',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      taken_at timestamptz(3),
      finished_at timestamptz(3),
      CONSTRAINT internal_requests_taken_has_assignee CHECK ((status = 'open') = (assignee_id IS NULL))
    );
    CREATE INDEX ON internal_requests (author_id, status, number);
    CREATE INDEX ON internal_requests (assignee_role, status);
    CREATE INDEX ON internal_requests (status, number);
    CREATE INDEX ON internal_requests (assignee_id) WHERE status = 'in_progress';
    CREATE INDEX ON internal_requests (request_id) WHERE request_id IS NOT NULL;
    CREATE INDEX ON internal_requests (property_id) WHERE property_id IS NOT NULL;
    CREATE TRIGGER update_row_counts AFTER INSERT OR UPDATE OF status, assignee_role OR DELETE ON internal_requests
      FOR EACH ROW EXECUTE FUNCTION update_row_counts('status', 'assignee_role');
    CREATE TRIGGER clear_row_counts AFTER TRUNCATE ON internal_requests EXECUTE FUNCTION clear_row_counts();

    -- Only the assignee can finish a request, so it returns to the queue when they leave their role.
    CREATE FUNCTION release_internal_requests() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE internal_requests SET status = 'open', assignee_id = NULL, taken_at = NULL
      WHERE assignee_id = NEW.id AND status = 'in_progress';
      RETURN NULL;
    END $$;
    CREATE TRIGGER release_internal_requests AFTER UPDATE OF is_active, office_role ON staff
      FOR EACH ROW WHEN (NOT NEW.is_active OR NEW.office_role IS DISTINCT FROM OLD.office_role)
      EXECUTE FUNCTION release_internal_requests();

    CREATE TABLE internal_request_files (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      internal_request_id uuid NOT NULL REFERENCES internal_requests ON DELETE CASCADE,
      purpose internal_file_purpose NOT NULL,
      object_key text NOT NULL UNIQUE,
      name text NOT NULL,
      mime upload_content_type NOT NULL,
      size integer NOT NULL CHECK (size > 0),
      -- The listing's plan that was made from this result.
      media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
      UNIQUE (internal_request_id, purpose)
    );
    CREATE TRIGGER discard_object AFTER DELETE ON internal_request_files
      FOR EACH ROW EXECUTE FUNCTION discard_object();

    CREATE TABLE internal_request_comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      internal_request_id uuid NOT NULL REFERENCES internal_requests ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES staff,
      text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON internal_request_comments (internal_request_id, created_at);

    -- Open screens refetch when their topic is announced. Office staff follow their role, and agents their id.
    CREATE FUNCTION announce_internal_request(request internal_requests) RETURNS void LANGUAGE sql AS $$
      SELECT pg_notify('topic_changes', 'internal-requests:' || audience)
      FROM staff, unnest(ARRAY[coalesce(office_role::text, id::text), request.assignee_role::text]) AS audience
      WHERE id = request.author_id
    $$;
    CREATE FUNCTION announce_internal_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM announce_internal_request(coalesce(NEW, OLD));
      RETURN NULL;
    END $$;
    CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON internal_requests
      FOR EACH ROW EXECUTE FUNCTION announce_internal_change();
    CREATE FUNCTION announce_internal_comment() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM announce_internal_request(request) FROM internal_requests AS request
      WHERE id = NEW.internal_request_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER announce_change AFTER INSERT ON internal_request_comments
      FOR EACH ROW EXECUTE FUNCTION announce_internal_comment();
  `.execute(database);
}
