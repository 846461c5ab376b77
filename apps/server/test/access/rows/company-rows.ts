import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import { getHealthEndpoint } from '@realtor/domain/health/endpoints';
import * as news from '@realtor/domain/news/endpoints';
import { getOwnRatingEndpoint, listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import { setFavouriteEndpoint } from '@realtor/domain/staff/favourites';
import { ALL_STAFF, defineRow, expectForAnyone, PAGE } from '../access-row.ts';

export const COMPANY_ROWS = [
  defineRow(getHealthEndpoint, expectForAnyone(200), () => ({})),
  defineRow(setFavouriteEndpoint, ALL_STAFF, ({ staff }) => ({
    id: staff.manager.id,
    isFavourite: true,
    ageMs: 0,
  })),
  defineRow(news.listNewsEndpoint, ALL_STAFF, () => ({ ...PAGE, query: 'Title' })),
  defineRow(news.countNewArticlesEndpoint, ALL_STAFF, () => ({})),
  defineRow(news.getArticleEndpoint, ALL_STAFF, ({ articleId }) => ({ id: articleId })),
  defineRow(news.markArticleReadEndpoint, ALL_STAFF, ({ articleId }) => ({ id: articleId })),
  defineRow(news.listNewsCommentsEndpoint, ALL_STAFF, ({ articleId }) => ({ ...PAGE, newsId: articleId })),
  defineRow(news.addNewsCommentEndpoint, ALL_STAFF, ({ articleId }) => ({ newsId: articleId, text: 'Good' })),
  defineRow(getOwnRatingEndpoint, ALL_STAFF, () => ({})),
  defineRow(listRatingsEndpoint, ALL_STAFF, () => ({ ...PAGE, sortOrder: 'name' as const })),
  defineRow(sendFeedbackEndpoint, ALL_STAFF, () => ({
    category: 'idea' as const,
    text: 'Add a map',
    appVersion: '1.0.0',
  })),
];
