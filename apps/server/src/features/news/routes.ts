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
import { countNewArticles, getArticle, listArticles } from './articles.ts';
import { addNewsComment, listNewsComments } from './news-comments.ts';

export function registerNewsRoutes(router: Router, { database, getNow }: Dependencies): void {
  router.addRoute(listNewsEndpoint, ({ input, user }) => listArticles(database, user.id, getNow(), input));

  router.addRoute(countNewArticlesEndpoint, async ({ user }) => ({
    totalCount: await countNewArticles(database, user.id, getNow()),
  }));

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

  router.addRoute(listNewsCommentsEndpoint, ({ input }) => listNewsComments(database, getNow(), input));

  router.addWriteRoute(addNewsCommentEndpoint, {
    apply: ({ input, user, transaction }) => addNewsComment(transaction, user.id, getNow(), input),
    respond: ({ outcome }) => outcome,
  });
}
