import {
  addNewsCommentEndpoint,
  countNewArticlesEndpoint,
  getArticleEndpoint,
  listNewsCommentsEndpoint,
  listNewsEndpoint,
  markArticleReadEndpoint,
} from '@realtor/domain/news/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';
import { countNewArticles, getArticle, listArticles } from './articles.ts';

export function registerNewsRoutes(router: Router, { database, getNow }: Dependencies): void {
  router.addRoute(listNewsEndpoint, ({ input, user }) => listArticles(database, user.id, getNow(), input));

  router.addRoute(countNewArticlesEndpoint, ({ user }) => countNewArticles(database, user.id, getNow()));

  router.addRoute(getArticleEndpoint, ({ input }) => getArticle(database, input.id, getNow()));

  router.addRoute(markArticleReadEndpoint, async ({ input, user }) => {
    const article = await getArticle(database, input.id, getNow());
    await database
      .insertInto('newsReads')
      .values({ newsId: article.id, userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  });

  router.addRoute(listNewsCommentsEndpoint, async ({ input: { newsId, limit, offset } }) => {
    const article = await getArticle(database, newsId, getNow());
    const comments = database.selectFrom('newsComments').where('newsId', '=', article.id);
    const { totalCount } = await comments
      .select(({ fn }) => fn.countAll<number>().as('totalCount'))
      .executeTakeFirstOrThrow();
    const items = await comments
      .select((builder) => [
        'id',
        'text',
        'createdAt',
        selectStaffSummary(builder.ref('authorId')).as('author'),
      ])
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return { items, totalCount };
  });

  router.addWriteRoute(addNewsCommentEndpoint, {
    apply: async ({ input: { newsId, text }, user, transaction }) => {
      const article = await getArticle(transaction, newsId, getNow());
      return transaction
        .insertInto('newsComments')
        .values({ newsId: article.id, text, authorId: user.id, createdAt: getNow().toISOString() })
        .returning('id')
        .executeTakeFirstOrThrow();
    },
    respond: ({ outcome }) => outcome,
  });
}
