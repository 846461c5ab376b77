import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE rating_light AS ENUM ('red', 'yellow', 'green');

    CREATE TABLE ratings (
      staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      period text NOT NULL CONSTRAINT ratings_period_is_yyyy_mm CHECK (period ~ '^2[0-9]{3}-(0[1-9]|1[0-2])$'),
      score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
      light rating_light NOT NULL GENERATED ALWAYS AS (
        CASE WHEN score >= 70 THEN 'green'::rating_light
          WHEN score >= 40 THEN 'yellow'::rating_light
          ELSE 'red'::rating_light END) STORED,
      PRIMARY KEY (staff_id, period) INCLUDE (score)
    );
    CREATE INDEX ON ratings (period, score);
    CREATE TRIGGER update_row_counts AFTER INSERT OR UPDATE OF period, score OR DELETE ON ratings
      FOR EACH ROW EXECUTE FUNCTION update_row_counts('period', 'score');
    CREATE TRIGGER clear_row_counts AFTER TRUNCATE ON ratings EXECUTE FUNCTION clear_row_counts();
    -- The order of the rating list by name.
    CREATE INDEX staff_by_name ON staff (replace(full_name, 'Ё', 'Е'), id);
  `.execute(database);
}
