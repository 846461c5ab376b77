import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { createRequiredTextSchema } from '../validation/field-schemas.ts';
import { feedbackFormSchema } from './feedback.ts';

const MAX_APP_VERSION_LENGTH = 100;

export const sendFeedbackEndpoint = {
  method: 'POST',
  path: '/feedback',
  summary: 'Store feedback about the app, and queue an e-mail to the product team',
  input: feedbackFormSchema.merge({
    appVersion: createRequiredTextSchema(MAX_APP_VERSION_LENGTH),
    '+': 'reject',
  }),
  output: type({ id: 'string' }),
} satisfies Endpoint;
