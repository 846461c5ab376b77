import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { commentSchema, commentTextSchema } from '../comments/comment.ts';
import { emptySchema, idInputSchema, idSchema, searchQuerySchema } from '../validation/field-schemas.ts';
import { articleSchema, articleSummarySchema } from './article.ts';

export const listNewsEndpoint = {
  method: 'GET',
  path: '/news',
  summary: 'List published articles, the latest first, optionally those that contain every word of a query',
  input: type({ query: searchQuerySchema.default(''), ...pageFields, '+': 'reject' }),
  output: type({ items: articleSummarySchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const countNewArticlesEndpoint = {
  method: 'GET',
  path: '/news/new-count',
  summary: 'Count the recent articles that the caller has not read',
  input: emptySchema,
  output: type({ totalCount: 'number' }),
} satisfies Endpoint;

export const getArticleEndpoint = {
  method: 'GET',
  path: '/news/:id',
  summary: 'Read a published article',
  input: idInputSchema,
  output: articleSchema,
} satisfies Endpoint;

export const markArticleReadEndpoint = {
  method: 'PUT',
  path: '/news/:id/read',
  summary: 'Record that the caller has read an article',
  input: idInputSchema,
  output: emptySchema,
} satisfies Endpoint;

export const listNewsCommentsEndpoint = {
  method: 'GET',
  path: '/news/:newsId/comments',
  summary: "List an article's comments, the latest first",
  input: type({ newsId: idSchema, ...pageFields, '+': 'reject' }),
  output: type({ items: commentSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const addNewsCommentEndpoint = {
  method: 'POST',
  path: '/news/:newsId/comments',
  summary: 'Comment on a published article',
  input: type({ newsId: idSchema, text: commentTextSchema, '+': 'reject' }),
  output: type({ id: 'string' }),
} satisfies Endpoint;
