import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Index-only scans cannot use expression indexes, so each derived filter value is a stored column.
    ALTER TABLE properties
      -- 4 stands for four or more rooms, and -1 for a property without rooms.
      ADD room_option smallint NOT NULL GENERATED ALWAYS AS (least(coalesce(rooms, -1), 4)) STORED,
      -- Compares several times faster than numeric.
      ADD area_float double precision NOT NULL GENERATED ALWAYS AS (area) STORED,
      ADD is_new_build boolean NOT NULL GENERATED ALWAYS AS (development_id IS NOT NULL) STORED,
      ADD search_text text NOT NULL GENERATED ALWAYS AS
        (normalize_search_text(address || coalesce(' metro метро ' || metro_station, ''))) STORED;

    -- Index-only scans need a current visibility map.
    ALTER TABLE properties SET (
      autovacuum_vacuum_scale_factor = 0.002,
      autovacuum_vacuum_insert_scale_factor = 0.002,
      autovacuum_analyze_scale_factor = 0.02
    );

    -- Each index holds every filter column, so that no search reads the table before it has its page.
    CREATE INDEX properties_search_by_filter ON properties
      (deal_type, type, district_id, room_option, price, area_float, floor, is_new_build)
      INCLUDE (created_at, id) WHERE status = 'active';
    CREATE INDEX properties_search_by_created_at ON properties
      (deal_type, type, created_at, id, price, area_float, district_id, room_option, floor, is_new_build)
      WHERE status = 'active';
    CREATE INDEX properties_search_by_price ON properties
      (deal_type, type, price, id, area_float, district_id, room_option, floor, is_new_build)
      WHERE status = 'active';
    CREATE INDEX properties_search_by_area ON properties
      (deal_type, type, area_float, id, price, district_id, room_option, floor, is_new_build)
      WHERE status = 'active';

    CREATE FUNCTION split_words(search_text text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_remove(string_to_array(translate(search_text, ',.-/("«' || chr(160), '        '), ' '), '');

    -- The high cost keeps the planner from calling it on every row instead of using the index.
    -- That cost would also start parallel workers, which take longer than the scan, so they are ruled out.
    CREATE FUNCTION list_word_prefixes(search_text text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL UNSAFE COST 10000
    RETURN ARRAY(
      SELECT left(word, generate_series(1, length(word))) FROM unnest(split_words(search_text)) AS word);

    -- A word is one key here, so a rare word costs little however common its trigrams are.
    CREATE INDEX properties_lookup ON properties USING gin (list_word_prefixes(search_text)) WHERE status <> 'archived';

    CREATE TABLE search_history (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      filter jsonb NOT NULL CHECK (jsonb_typeof(filter) = 'object'),
      result_count integer NOT NULL CHECK (result_count >= 0),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE (user_id, filter)
    );
  `.execute(database);
}
