import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- An article is hidden until published_at.
    CREATE TABLE news (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL CHECK (btrim(title) <> '' AND char_length(title) <= 200),
      body text NOT NULL CHECK (btrim(body) <> '' AND char_length(body) <= 50000),
      published_at timestamptz(3) NOT NULL DEFAULT date_trunc('milliseconds', now()) CHECK (isfinite(published_at)),
      search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title || ' ' || body)) STORED
    );
    CREATE INDEX ON news (published_at, id);
    CREATE INDEX ON news USING gin (search_text gin_trgm_ops);

    CREATE TABLE news_reads (
      news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
      PRIMARY KEY (news_id, user_id)
    );

    CREATE TABLE news_comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES staff,
      text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON news_comments (news_id, created_at, id);

    CREATE FUNCTION notify_news_readers() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_notify('topic_changes', 'news:' || coalesce(NEW.news_id, OLD.news_id));
      RETURN NULL;
    END $$;
    CREATE TRIGGER notify_readers AFTER INSERT OR UPDATE OR DELETE ON news_comments
      FOR EACH ROW EXECUTE FUNCTION notify_news_readers();
  `.execute(database);
}
