import { createNotFoundError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { Page } from '@realtor/domain/api/pagination';
import { type Article, type ArticleSummary, NEW_ARTICLE_DAY_COUNT } from '@realtor/domain/news/article';
import type { listNewsEndpoint } from '@realtor/domain/news/endpoints';
import { type RawBuilder, sql } from 'kysely';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import { containsSearchWords } from '../../database/text-search.ts';

const EXCERPT_LENGTH = 200;

function selectPublishedNews(database: Database, now: Date) {
  return database.selectFrom('news').where('publishedAt', '<=', now.toISOString());
}

function isNewFor(userId: string, now: Date): RawBuilder<boolean> {
  return sql`(
    published_at > ${now.toISOString()}::timestamptz - make_interval(days => ${NEW_ARTICLE_DAY_COUNT})
    AND NOT EXISTS (SELECT FROM news_reads WHERE news_id = news.id AND user_id = ${userId}))`;
}

export async function listArticles(
  database: Database,
  userId: string,
  now: Date,
  { query, limit, offset }: ParsedInput<typeof listNewsEndpoint>,
): Promise<Page<ArticleSummary>> {
  const matches = selectPublishedNews(database, now).where(
    containsSearchWords(sql.ref('search_text'), query),
  );
  const totalCount = await countRows(matches);
  // The page is cut first, so that the subqueries do not run for the rows that `offset` skips.
  const page = matches
    .select(['id', 'title', 'body', 'publishedAt'])
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(offset);
  const items = await database
    .selectFrom(page.as('news'))
    .select([
      'id',
      'title',
      'publishedAt',
      sql<string>`btrim(regexp_replace(left(body, ${EXCERPT_LENGTH}), '\\s+', ' ', 'g'))`.as('excerpt'),
      sql<number>`(SELECT count(*) FROM news_comments WHERE news_id = news.id)`.as('commentCount'),
      isNewFor(userId, now).as('isNew'),
    ])
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { items, totalCount };
}

export function countNewArticles(database: Database, userId: string, now: Date): Promise<number> {
  return countRows(selectPublishedNews(database, now).where(isNewFor(userId, now)));
}

/** Throws a 404 error for an article that does not exist or is not published yet. */
export function getArticle(database: Database, id: string, now: Date): Promise<Article> {
  return selectPublishedNews(database, now)
    .select(['id', 'title', 'body', 'publishedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Article', id));
}
