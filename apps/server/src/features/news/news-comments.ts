import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { Page } from '@realtor/domain/api/pagination';
import type { Comment } from '@realtor/domain/comments/comment';
import type { addNewsCommentEndpoint, listNewsCommentsEndpoint } from '@realtor/domain/news/endpoints';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';
import { getArticle } from './articles.ts';

export async function listNewsComments(
  database: Database,
  now: Date,
  { newsId, limit, offset }: ParsedInput<typeof listNewsCommentsEndpoint>,
): Promise<Page<Comment>> {
  const article = await getArticle(database, newsId, now);
  const comments = database.selectFrom('newsComments').where('newsId', '=', article.id);
  const items = await comments
    .select(['id', 'text', 'createdAt'])
    .select((builder) => selectStaffSummary(builder.ref('authorId')).as('author'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  return { items, totalCount: await countRows(comments) };
}

export async function addNewsComment(
  transaction: Database,
  authorId: string,
  now: Date,
  { newsId, text }: ParsedInput<typeof addNewsCommentEndpoint>,
): Promise<{ id: string }> {
  const article = await getArticle(transaction, newsId, now);
  return transaction
    .insertInto('newsComments')
    .values({ newsId: article.id, text, authorId, createdAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
}
