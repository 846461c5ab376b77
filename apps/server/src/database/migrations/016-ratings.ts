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
      PRIMARY KEY (staff_id, period)
    );
    CREATE INDEX ON ratings (period, score);
    -- The order of the rating list by name.
    CREATE INDEX staff_by_name ON staff (replace(full_name, 'Ё', 'Е'), id);

    -- Gives ranks and the total without reading a month's ratings.
    CREATE TABLE rating_counts (
      period text NOT NULL,
      score smallint NOT NULL,
      rating_count integer NOT NULL,
      PRIMARY KEY (period, score)
    );

    CREATE FUNCTION update_rating_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP <> 'INSERT' THEN
        UPDATE rating_counts SET rating_count = rating_count - 1 WHERE period = OLD.period AND score = OLD.score;
      END IF;
      IF TG_OP <> 'DELETE' THEN
        INSERT INTO rating_counts VALUES (NEW.period, NEW.score, 1)
        ON CONFLICT (period, score) DO UPDATE SET rating_count = rating_counts.rating_count + 1;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_counts AFTER INSERT OR UPDATE OR DELETE ON ratings
      FOR EACH ROW EXECUTE FUNCTION update_rating_counts();
    CREATE TRIGGER clear_counts AFTER TRUNCATE ON ratings EXECUTE FUNCTION clear_counts('rating_counts');
  `.execute(database);
}
