import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { MAX_ADDRESS_LENGTH } from '../properties/characteristics.ts';
import { defineCollection } from '../sync/collection.ts';
import { createMutationReplySchema, queuedFields } from '../sync/queued-mutation.ts';
import { timestampSchema } from '../validation/date-schemas.ts';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../validation/field-schemas.ts';
import {
  DEFAULT_REMINDER_MIN,
  MAX_REMINDER_MIN,
  MAX_SHOWING_NOTE_LENGTH,
  showingOutcomeSchema,
  showingSchema,
} from './showing.ts';

export const showingsContract = defineCollection('showings', idSchema, showingSchema);

const optionalIdSchema = idSchema.or('null');
const reminderMinSchema = type('number.integer').atLeast(0).atMost(MAX_REMINDER_MIN).or('null');
const noteSchema = createTextSchema(MAX_SHOWING_NOTE_LENGTH);

/** The fields that the owner can edit. */
export const showingFieldsSchema = type({
  requestId: optionalIdSchema,
  propertyId: optionalIdSchema,
  startsAt: timestampSchema,
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  reminderMin: reminderMinSchema,
  notes: noteSchema,
  '+': 'reject',
});
export type ShowingFields = typeof showingFieldsSchema.infer;

export const showingResultSchema = type({
  outcome: showingOutcomeSchema,
  resultNote: noteSchema.default(''),
});
export type ShowingResult = typeof showingResultSchema.infer;

const replySchema = createMutationReplySchema(showingSchema);

export const createShowingEndpoint = {
  method: 'POST',
  path: '/showings',
  summary: 'Book a showing; startsAt must be in the future',
  input: showingFieldsSchema.merge({
    id: idSchema,
    requestId: optionalIdSchema.default(null),
    propertyId: optionalIdSchema.default(null),
    reminderMin: reminderMinSchema.default(DEFAULT_REMINDER_MIN),
    notes: noteSchema.default(''),
    ...queuedFields,
    '+': 'reject',
  }),
  output: replySchema,
} satisfies Endpoint;

export const editShowingEndpoint = {
  method: 'PATCH',
  path: '/showings/:id',
  summary: 'Change fields of a scheduled showing; the later edit of a field wins',
  input: type({
    id: idSchema,
    changes: showingFieldsSchema.partial(),
    previous: showingFieldsSchema.partial().default(() => ({})),
    ...queuedFields,
    '+': 'reject',
  }),
  output: replySchema,
} satisfies Endpoint;

export const cancelShowingEndpoint = {
  method: 'POST',
  path: '/showings/:id/cancel',
  summary: 'Cancel a scheduled showing',
  input: type({ id: idSchema, ...queuedFields, '+': 'reject' }),
  output: replySchema,
} satisfies Endpoint;

export const recordShowingResultEndpoint = {
  method: 'POST',
  path: '/showings/:id/result',
  summary: 'Record the outcome of a showing that has started',
  input: showingResultSchema.merge({ id: idSchema, ...queuedFields, '+': 'reject' }),
  output: replySchema,
} satisfies Endpoint;

export const listRequestShowingsEndpoint = {
  method: 'GET',
  path: '/requests/:requestId/showings',
  summary: 'List the showings of a request by all of its past and present owners, the latest first',
  input: type({ requestId: idSchema, ...pageFields, '+': 'reject' }),
  output: type({ items: showingSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;
