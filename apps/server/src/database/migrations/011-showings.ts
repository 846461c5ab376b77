import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE showing_status AS ENUM ('scheduled', 'done', 'cancelled');
    CREATE TYPE showing_outcome AS ENUM ('liked', 'not_liked', 'offer_made', 'no_show');

    CREATE TABLE showings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES staff,
      request_id uuid REFERENCES client_requests ON DELETE SET NULL,
      property_id uuid REFERENCES properties ON DELETE SET NULL,
      starts_at timestamptz(3) NOT NULL CHECK (isfinite(starts_at)),
      address text NOT NULL CHECK (btrim(address) <> ''),
      reminder_min integer DEFAULT 60 CHECK (reminder_min BETWEEN 0 AND 10080),
      notes text NOT NULL DEFAULT '',
      status showing_status NOT NULL DEFAULT 'scheduled',
      outcome showing_outcome,
      result_note text NOT NULL DEFAULT '',
      field_edit_times jsonb NOT NULL DEFAULT '{}',
      revision integer NOT NULL DEFAULT create_revision(),
      CONSTRAINT showings_done_has_outcome CHECK ((status = 'done') = (outcome IS NOT NULL))
    );
    CREATE INDEX ON showings (owner_id);
    CREATE INDEX ON showings (request_id) WHERE request_id IS NOT NULL;
    CREATE INDEX ON showings (property_id) WHERE property_id IS NOT NULL;
    CREATE TRIGGER renew_revision BEFORE UPDATE ON showings FOR EACH ROW EXECUTE FUNCTION renew_revision();
    CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON showings
      FOR EACH ROW EXECUTE FUNCTION notify_record_change('showings', 'owner_id', 'id');

    -- A showing's record repeats parts of its request, property, main photo and listing agent.
    -- The triggers below renew its revision when one of those parts changes.

    CREATE FUNCTION update_showings_of_request() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE showings SET owner_id = CASE WHEN status = 'scheduled' THEN NEW.owner_id ELSE owner_id END
      WHERE request_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_showings AFTER UPDATE ON client_requests FOR EACH ROW
      WHEN ((OLD.owner_id, OLD.client_name, OLD.client_phone)
        IS DISTINCT FROM (NEW.owner_id, NEW.client_name, NEW.client_phone))
      EXECUTE FUNCTION update_showings_of_request();

    CREATE FUNCTION renew_showings_of_property() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE showings SET revision = create_revision() WHERE property_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_showings AFTER UPDATE ON properties FOR EACH ROW
      WHEN ((OLD.owner_id, OLD.status, OLD.deal_type, OLD.type, OLD.price, OLD.rooms, OLD.area, OLD.floor,
          OLD.floors_total, OLD.metro_station, OLD.metro_walk_minutes, OLD.seller_phone, OLD.access_notes)
        IS DISTINCT FROM (NEW.owner_id, NEW.status, NEW.deal_type, NEW.type, NEW.price, NEW.rooms, NEW.area, NEW.floor,
          NEW.floors_total, NEW.metro_station, NEW.metro_walk_minutes, NEW.seller_phone, NEW.access_notes))
      EXECUTE FUNCTION renew_showings_of_property();

    CREATE FUNCTION renew_showings_of_media() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE showings SET revision = create_revision() WHERE property_id IN (OLD.property_id, NEW.property_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_showings AFTER INSERT OR UPDATE OR DELETE ON media
      FOR EACH ROW EXECUTE FUNCTION renew_showings_of_media();

    CREATE FUNCTION renew_showings_of_listing_agent() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE showings SET revision = create_revision()
      WHERE property_id IN (SELECT id FROM properties WHERE owner_id = NEW.id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_showings AFTER UPDATE ON staff FOR EACH ROW
      WHEN ((OLD.full_name, OLD.phone, OLD.is_active) IS DISTINCT FROM (NEW.full_name, NEW.phone, NEW.is_active))
      EXECUTE FUNCTION renew_showings_of_listing_agent();
  `.execute(database);
}
