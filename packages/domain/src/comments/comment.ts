import { type } from 'arktype';
import { staffSummarySchema } from '../staff/staff-summary.ts';
import { createRequiredTextSchema } from '../validation/field-schemas.ts';

export const MAX_COMMENT_LENGTH = 2000;

export const commentTextSchema = createRequiredTextSchema(MAX_COMMENT_LENGTH);

export const commentSchema = type({
  id: 'string',
  author: staffSummarySchema,
  text: 'string',
  createdAt: 'string',
});
export type Comment = typeof commentSchema.infer;
