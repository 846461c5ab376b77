import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    -- lower() ignores Cyrillic under the C locale, so the alphabet is translated explicitly.
    CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(translate(normalize(value, NFC),
      'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЁё',
      'абвгдежзийклмнопрстуфхцчшщъыьэюяее'));

    CREATE FUNCTION create_revision() RETURNS integer LANGUAGE sql VOLATILE
    RETURN floor(random() * 2147483647)::integer;

    -- BEFORE UPDATE on a synced table.
    CREATE FUNCTION renew_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.revision := create_revision();
      RETURN NEW;
    END $$;

    -- AFTER INSERT OR UPDATE OR DELETE on a child table. Arguments: parent table, foreign key column.
    CREATE FUNCTION renew_parent_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      EXECUTE format('UPDATE %I SET revision = create_revision() WHERE id IN ($1, $2)', TG_ARGV[0])
      USING (to_jsonb(OLD) ->> TG_ARGV[1])::uuid, (to_jsonb(NEW) ->> TG_ARGV[1])::uuid;
      RETURN NULL;
    END $$;

    -- AFTER INSERT OR UPDATE OR DELETE on a synced table. Arguments: collection, user column, id column.
    CREATE FUNCTION notify_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      version jsonb;
    BEGIN
      -- PostgreSQL delivers identical payloads of one transaction once.
      FOREACH version IN ARRAY array_remove(ARRAY[to_jsonb(OLD), to_jsonb(NEW)], NULL) LOOP
        PERFORM pg_notify('record_changes', json_build_object(
          'collection', TG_ARGV[0], 'userId', version ->> TG_ARGV[1], 'id', version ->> TG_ARGV[2])::text);
      END LOOP;
      RETURN NULL;
    END $$;

    -- AFTER TRUNCATE on a table whose rows are counted in another. Argument: that table.
    CREATE FUNCTION clear_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      EXECUTE format('TRUNCATE %I', TG_ARGV[0]);
      RETURN NULL;
    END $$;

    -- BEFORE UPDATE on a table with updated_at.
    CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.updated_at := now();
      RETURN NEW;
    END $$;
  `.execute(database);
}
