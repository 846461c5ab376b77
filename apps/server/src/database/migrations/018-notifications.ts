import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database);
  await createClientRequestTriggers(database);
  await createOfficeTriggers(database);
}

async function createTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE notification_kind AS ENUM (
      'listing_liked', 'listing_declined', 'listing_noted',
      'request_transferred', 'request_resumed', 'request_commented',
      'internal_request_created', 'internal_request_commented', 'internal_request_finished',
      'application_submitted', 'application_approved', 'application_rejected');

    -- The text columns are copies from the time of the event.
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      kind notification_kind NOT NULL,
      -- Set only for the request's owner, and always together with client_name.
      request_id uuid REFERENCES client_requests ON DELETE CASCADE,
      client_name text,
      internal_request_id uuid REFERENCES internal_requests ON DELETE CASCADE,
      application_id uuid REFERENCES mortgage_applications ON DELETE CASCADE,
      property_id uuid REFERENCES properties ON DELETE CASCADE,
      actor_name text,
      -- The listing's address or the mortgage program.
      subject text NOT NULL DEFAULT '',
      excerpt text NOT NULL DEFAULT '',
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
      revision integer NOT NULL DEFAULT create_revision(),
      CONSTRAINT notifications_client_has_request CHECK ((request_id IS NULL) = (client_name IS NULL))
    );
    CREATE INDEX ON notifications (user_id, created_at);
    CREATE INDEX ON notifications (request_id) WHERE request_id IS NOT NULL;
    CREATE INDEX ON notifications (internal_request_id) WHERE internal_request_id IS NOT NULL;
    CREATE INDEX ON notifications (application_id) WHERE application_id IS NOT NULL;
    CREATE INDEX ON notifications (property_id) WHERE property_id IS NOT NULL;
    CREATE TRIGGER renew_revision BEFORE UPDATE ON notifications FOR EACH ROW EXECUTE FUNCTION renew_revision();
    CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON notifications
      FOR EACH ROW EXECUTE FUNCTION notify_record_change('notifications', 'user_id', 'id');

    -- Notifies an active user of what someone else did, and keeps that user's latest 200 notifications.
    CREATE FUNCTION add_notification(
      recipient_id uuid, kind notification_kind, actor_id uuid, excerpt text DEFAULT '', subject text DEFAULT '',
      request_id uuid DEFAULT NULL, internal_request_id uuid DEFAULT NULL, application_id uuid DEFAULT NULL,
      property_id uuid DEFAULT NULL
    ) RETURNS void LANGUAGE sql AS $$
      INSERT INTO notifications (user_id, kind, excerpt, subject, request_id, internal_request_id, application_id,
        property_id, actor_name, client_name)
      SELECT id, kind, CASE WHEN length(excerpt) > 200 THEN left(excerpt, 199) || '…' ELSE excerpt END, subject,
        request_id, internal_request_id, application_id, property_id,
        (SELECT full_name FROM staff WHERE id = actor_id),
        (SELECT client_name FROM client_requests WHERE id = request_id)
      FROM staff WHERE id = recipient_id AND is_active AND id IS DISTINCT FROM actor_id;

      -- A locked row is left for the next call, so that pruning never waits.
      DELETE FROM notifications WHERE id IN (
        SELECT id FROM notifications WHERE id IN (
          SELECT id FROM notifications WHERE user_id = recipient_id ORDER BY created_at DESC OFFSET 200)
        FOR UPDATE SKIP LOCKED);
    $$;
  `.execute(database);
}

async function createClientRequestTriggers(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The lock keeps a concurrent transfer from leaving a notification with the previous owner.
    CREATE FUNCTION lock_request_owner(request_id uuid) RETURNS uuid LANGUAGE sql AS $$
      SELECT owner_id FROM client_requests WHERE id = request_id FOR NO KEY UPDATE
    $$;

    CREATE FUNCTION delete_previous_owner_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM notifications WHERE request_id = NEW.id AND user_id <> NEW.owner_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER delete_notifications AFTER UPDATE OF owner_id ON client_requests
      FOR EACH ROW EXECUTE FUNCTION delete_previous_owner_notifications();

    CREATE FUNCTION notify_of_request_event() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM add_notification(lock_request_owner(NEW.request_id), ('request_' || NEW.kind)::notification_kind,
        NEW.actor_id, request_id => NEW.request_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER INSERT ON request_events FOR EACH ROW
      WHEN (NEW.kind IN ('transferred', 'resumed')) EXECUTE FUNCTION notify_of_request_event();

    CREATE FUNCTION notify_of_request_comment() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM add_notification(lock_request_owner(NEW.request_id), 'request_commented', NEW.author_id, NEW.text,
        request_id => NEW.request_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER INSERT ON request_comments
      FOR EACH ROW EXECUTE FUNCTION notify_of_request_comment();

    -- A client who changes their answer replaces the notification, so one link cannot flood the list.
    CREATE FUNCTION notify_of_reaction() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      selection selections := (SELECT selections FROM selections WHERE id = NEW.selection_id);
      recipient_id uuid := coalesce(lock_request_owner(selection.request_id), selection.owner_id);
    BEGIN
      DELETE FROM notifications WHERE user_id = recipient_id AND property_id = NEW.property_id
        AND request_id IS NOT DISTINCT FROM selection.request_id;
      IF NEW.reaction IS NOT NULL OR NEW.note <> '' THEN
        PERFORM add_notification(recipient_id,
          ('listing_' || coalesce(NEW.reaction::text, 'noted'))::notification_kind, NULL, NEW.note,
          subject => (SELECT address FROM properties WHERE id = NEW.property_id),
          request_id => selection.request_id, property_id => NEW.property_id);
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER UPDATE ON selection_items FOR EACH ROW
      WHEN ((OLD.reaction, OLD.note) IS DISTINCT FROM (NEW.reaction, NEW.note))
      EXECUTE FUNCTION notify_of_reaction();
  `.execute(database);
}

async function createOfficeTriggers(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX ON staff (office_role) WHERE office_role IS NOT NULL;

    CREATE FUNCTION notify_of_internal_request() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP = 'INSERT' THEN
        PERFORM add_notification(id, 'internal_request_created', NEW.author_id, NEW.text, internal_request_id => NEW.id)
        FROM staff WHERE office_role = NEW.assignee_role;
      ELSIF NEW.status = 'done' AND OLD.status <> 'done' THEN
        PERFORM add_notification(NEW.author_id, 'internal_request_finished', NEW.assignee_id, NEW.result_note,
          internal_request_id => NEW.id);
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER INSERT OR UPDATE OF status ON internal_requests
      FOR EACH ROW EXECUTE FUNCTION notify_of_internal_request();

    CREATE FUNCTION notify_of_internal_request_comment() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM add_notification(staff.id, 'internal_request_commented', NEW.author_id, NEW.text,
        internal_request_id => request.id)
      FROM internal_requests AS request
      JOIN staff ON staff.id = request.author_id
        OR (staff.id = request.assignee_id AND staff.office_role = request.assignee_role)
      WHERE request.id = NEW.internal_request_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER INSERT ON internal_request_comments
      FOR EACH ROW EXECUTE FUNCTION notify_of_internal_request_comment();

    -- A broker's access to the request ends with the decision, so their notification names no client.
    CREATE FUNCTION notify_of_application() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      program text := NEW.bank || ' · ' || NEW.program_name;
    BEGIN
      IF TG_OP = 'INSERT' THEN
        PERFORM add_notification(id, 'application_submitted', NEW.author_id, subject => program, application_id => NEW.id)
        FROM staff WHERE office_role = 'broker';
      ELSIF NEW.status NOT IN ('submitted', OLD.status) THEN
        PERFORM add_notification(lock_request_owner(NEW.request_id), ('application_' || NEW.status)::notification_kind,
          NEW.decided_by_id, NEW.decision_note, subject => program, request_id => NEW.request_id,
          application_id => NEW.id);
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER add_notification AFTER INSERT OR UPDATE OF status ON mortgage_applications
      FOR EACH ROW WHEN (NEW.status <> 'withdrawn') EXECUTE FUNCTION notify_of_application();

    CREATE FUNCTION delete_office_role_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM notifications WHERE user_id = NEW.id AND (
        kind = 'application_submitted'
        OR (SELECT author_id FROM internal_requests WHERE id = internal_request_id) <> NEW.id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER delete_notifications AFTER UPDATE ON staff FOR EACH ROW
      WHEN (OLD.office_role IS DISTINCT FROM NEW.office_role) EXECUTE FUNCTION delete_office_role_notifications();
  `.execute(database);
}
