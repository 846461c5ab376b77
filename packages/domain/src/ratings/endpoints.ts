import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { emptySchema } from '../validation/field-schemas.ts';
import { RATING_SORT_ORDERS, rankedSpecialistSchema, ratingSchema } from './rating.ts';

export const getOwnRatingEndpoint = {
  method: 'GET',
  path: '/ratings/mine',
  summary: "Read the caller's last six ratings, the latest first",
  input: emptySchema,
  output: type({ ratings: ratingSchema.array() }),
} satisfies Endpoint;

export const listRatingsEndpoint = {
  method: 'GET',
  path: '/ratings',
  summary: 'List the active staff who have a rating in the latest rated month',
  input: type({
    sortOrder: type.enumerated(...RATING_SORT_ORDERS).default('highestScore'),
    ...pageFields,
    '+': 'reject',
  }),
  output: type({ period: 'string | null', items: rankedSpecialistSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;
