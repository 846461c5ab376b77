import type { DemoContext } from './demo-context.ts';
import { DEMO_ARTICLES } from './news-articles.ts';

const HOUR_MS = 3_600_000;
const COMMENT_INTERVAL_MS = 35 * 60_000;
/** The `agent` account has read all but this many of the latest articles. */
const UNREAD_ARTICLE_COUNT = 2;

export async function seedNews({ database, staffIds, now }: DemoContext): Promise<void> {
  for (const [articleIndex, { title, ageHours, paragraphs, comments }] of DEMO_ARTICLES.entries()) {
    const publishedTime = now.getTime() - ageHours * HOUR_MS;
    const { id: newsId } = await database
      .insertInto('news')
      .values({ title, body: paragraphs.join('\n\n'), publishedAt: new Date(publishedTime).toISOString() })
      .returning('id')
      .executeTakeFirstOrThrow();

    for (const [commentIndex, [author, text]] of comments.entries()) {
      const createdAt = new Date(publishedTime + (commentIndex + 1) * COMMENT_INTERVAL_MS).toISOString();
      await database
        .insertInto('newsComments')
        .values({ newsId, authorId: staffIds[author], text, createdAt })
        .execute();
    }
    if (articleIndex >= UNREAD_ARTICLE_COUNT) {
      await database.insertInto('newsReads').values({ newsId, userId: staffIds.agent }).execute();
    }
  }
}
