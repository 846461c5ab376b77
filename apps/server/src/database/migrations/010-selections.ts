import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE selection_channel AS ENUM ('email', 'share');
    CREATE TYPE selection_reaction AS ENUM ('liked', 'declined');
    CREATE TYPE selection_language AS ENUM ('en', 'ru');

    CREATE TABLE selections (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES staff,
      request_id uuid REFERENCES client_requests ON DELETE CASCADE,
      -- 122 random bits in hexadecimal: messengers cut a trailing "-" or "_" off a link.
      token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', '')
        CHECK (token ~ '^[0-9a-f]{32}$'),
      channel selection_channel NOT NULL DEFAULT 'share',
      language selection_language NOT NULL DEFAULT 'en',
      message text NOT NULL DEFAULT '' CHECK (length(message) <= 2000),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      -- Set while a server process is sending the e-mail.
      mail_lease_expires_at timestamptz(3),
      sent_at timestamptz(3),
      revoked_at timestamptz(3)
    );
    CREATE INDEX ON selections (request_id) WHERE request_id IS NOT NULL;
    CREATE INDEX ON selections (owner_id, created_at DESC, id);
    CREATE TRIGGER renew_request_revision
      AFTER INSERT OR DELETE OR UPDATE OF request_id, token, channel, message, sent_at, revoked_at ON selections
      FOR EACH ROW EXECUTE FUNCTION renew_parent_revision('client_requests', 'request_id');

    CREATE TABLE selection_items (
      selection_id uuid NOT NULL REFERENCES selections ON DELETE CASCADE,
      property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
      position smallint NOT NULL CHECK (position BETWEEN 0 AND 29),
      reaction selection_reaction,
      note text NOT NULL DEFAULT '' CHECK (length(note) <= 500),
      reacted_at timestamptz(3),
      PRIMARY KEY (selection_id, property_id),
      UNIQUE (selection_id, position)
    );
    CREATE INDEX ON selection_items (property_id);

    CREATE FUNCTION renew_selection_item_request() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE client_requests SET revision = create_revision()
      WHERE id IN (
        SELECT request_id FROM selections
        WHERE id IN (OLD.selection_id, NEW.selection_id) AND sent_at IS NOT NULL
      );
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_request_revision AFTER INSERT OR UPDATE OR DELETE ON selection_items
      FOR EACH ROW EXECUTE FUNCTION renew_selection_item_request();

    -- A request's record holds a summary of each listing that was sent to its client.
    CREATE FUNCTION renew_requests_of_selected_property(changed_id uuid) RETURNS void LANGUAGE sql AS $$
      UPDATE client_requests SET revision = create_revision() WHERE id IN (
        SELECT request_id FROM selection_items JOIN selections ON selections.id = selection_id
        WHERE property_id = changed_id AND sent_at IS NOT NULL
      )
    $$;
    CREATE FUNCTION renew_selected_media_requests() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM renew_requests_of_selected_property(coalesce(NEW.property_id, OLD.property_id));
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_selection_requests AFTER INSERT OR UPDATE OR DELETE ON media
      FOR EACH ROW EXECUTE FUNCTION renew_selected_media_requests();
    CREATE FUNCTION renew_selected_property_requests() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM renew_requests_of_selected_property(NEW.id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_selection_requests AFTER UPDATE ON properties FOR EACH ROW
      WHEN ((OLD.status, OLD.deal_type, OLD.type, OLD.address, OLD.price, OLD.rooms, OLD.area)
        IS DISTINCT FROM (NEW.status, NEW.deal_type, NEW.type, NEW.address, NEW.price, NEW.rooms, NEW.area))
      EXECUTE FUNCTION renew_selected_property_requests();

    CREATE FUNCTION transfer_request_selections() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE selections SET owner_id = NEW.owner_id WHERE request_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER transfer_selections AFTER UPDATE OF owner_id ON client_requests FOR EACH ROW
      WHEN (OLD.owner_id <> NEW.owner_id) EXECUTE FUNCTION transfer_request_selections();
  `.execute(database);
}
