import { type } from 'arktype';

/** An unread article counts as new for this long. */
export const NEW_ARTICLE_DAY_COUNT = 14;

export const articleSchema = type({ id: 'string', title: 'string', body: 'string', publishedAt: 'string' });
export type Article = typeof articleSchema.infer;

export const articleSummarySchema = articleSchema.omit('body').merge({
  /** The start of the body. */
  excerpt: 'string',
  commentCount: 'number',
  isNew: 'boolean',
});
export type ArticleSummary = typeof articleSummarySchema.infer;

/** The live topic on which the trigger of `news_comments` announces changes. */
export function getArticleTopic(newsId: string): string {
  return `news:${newsId}`;
}

/** A blank line separates paragraphs. */
export function splitParagraphs(body: string): string[] {
  return body.trim().split(/\r?\n\s*\n/);
}
