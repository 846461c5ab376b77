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

    -- The sum of row_count is the number of rows. Writers only append, so that they never wait for each other.
    CREATE TABLE row_counts (
      table_name text NOT NULL,
      category text NOT NULL,
      subcategory text NOT NULL,
      row_count integer NOT NULL
    );
    CREATE INDEX ON row_counts (table_name, category);

    -- AFTER INSERT OR UPDATE OR DELETE on a counted table. Arguments: category column, optional subcategory column.
    CREATE FUNCTION update_row_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO row_counts
      SELECT TG_TABLE_NAME, version ->> TG_ARGV[0], coalesce(version ->> TG_ARGV[1], ''), change
      FROM (VALUES (to_jsonb(OLD), -1), (to_jsonb(NEW), 1)) AS changes (version, change)
      WHERE version IS NOT NULL;
      RETURN NULL;
    END $$;

    -- AFTER TRUNCATE on a counted table.
    CREATE FUNCTION clear_row_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM row_counts WHERE table_name = TG_TABLE_NAME;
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
