import { type } from 'arktype';
import { createRequiredTextSchema } from '../validation/field-schemas.ts';

export const FEEDBACK_CATEGORIES = ['problem', 'idea', 'other'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const MAX_FEEDBACK_LENGTH = 4000;
export const MAX_FEEDBACK_COUNT_PER_HOUR = 10;

/** What the user fills in. */
export const feedbackFormSchema = type({
  category: type.enumerated(...FEEDBACK_CATEGORIES),
  text: createRequiredTextSchema(MAX_FEEDBACK_LENGTH),
});
