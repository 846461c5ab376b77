import type { DemoContext } from './demo-context.ts';
import { getTimeHoursAgo } from './lookups.ts';
import { DEMO_ARTICLES } from './news-articles.ts';

const COMMENT_INTERVAL_HOURS = 35 / 60;
/** The `agent` account has read all but this many of the latest articles. */
const UNREAD_ARTICLE_COUNT = 2;

export async function seedNews(context: DemoContext): Promise<void> {
  const { database, staffIds } = context;
  for (const [articleIndex, { title, hoursAgo, paragraphs, comments }] of DEMO_ARTICLES.entries()) {
    const { id: newsId } = await database
      .insertInto('news')
      .values({ title, body: paragraphs.join('\n\n'), publishedAt: getTimeHoursAgo(context, hoursAgo) })
      .returning('id')
      .executeTakeFirstOrThrow();

    for (const [commentIndex, [author, text]] of comments.entries()) {
      const createdAt = getTimeHoursAgo(context, hoursAgo - (commentIndex + 1) * COMMENT_INTERVAL_HOURS);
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
