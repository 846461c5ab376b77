import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { defineCollection } from '../sync/collection.ts';
import { createMutationReplySchema, queuedFields } from '../sync/queued-mutation.ts';
import { dateSchema, timestampSchema, timeZoneSchema } from '../validation/date-schemas.ts';
import { idInputSchema, idSchema, phoneSchema, searchQuerySchema } from '../validation/field-schemas.ts';
import {
  clientRequestSchema,
  refuseReasonSchema,
  REQUEST_TYPES,
  requestHeaderSchema,
  requestTypeSchema,
} from './client-request.ts';
import {
  refuseNoteSchema,
  requestFields,
  requestFieldsSchema,
  storedRequestFieldsSchema,
} from './request-fields.ts';
import { statusGroupSchema } from './status-groups.ts';

/** The requests that the caller owns. */
export const clientRequestsContract = defineCollection('client-requests', idSchema, clientRequestSchema);

export const requestReplySchema = createMutationReplySchema(clientRequestSchema);

const mutationFields = { id: idSchema, ...queuedFields, '+': 'reject' } as const;

/** `postponedUntil` as the user saw it. Without it, the change is applied whatever another device did. */
const previousDateField = { 'previousDate?': dateSchema.or('null') } as const;

export const getRequestEndpoint = {
  method: 'GET',
  path: '/requests/:id',
  summary: 'Read a client request with its comments, history and attachments',
  input: idInputSchema,
  output: clientRequestSchema,
} satisfies Endpoint;

const foundRequestSchema = requestHeaderSchema.merge({ isOwnerActive: 'boolean' });
export type FoundRequest = typeof foundRequestSchema.infer;

export const searchRequestsEndpoint = {
  method: 'GET',
  path: '/requests',
  summary: 'Search the client requests that the caller may read, newest first; managers read all',
  input: type({
    /** A client's name, phone or address, or a request number. */
    query: searchQuerySchema.default(''),
    'statusGroup?': statusGroupSchema,
    'types?': requestTypeSchema.array().atMostLength(REQUEST_TYPES.length),
    'createdFrom?': timestampSchema,
    'createdBefore?': timestampSchema,
    'ownerId?': idSchema,
    formerStaffOnly: 'boolean = false',
    ...pageFields,
    '+': 'reject',
  }),
  output: type({ items: foundRequestSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const createRequestEndpoint = {
  method: 'POST',
  path: '/requests',
  summary: 'Create a client request',
  input: type({
    ...mutationFields,
    type: requestFields.type,
    propertyType: requestFields.propertyType.default('flat'),
    clientName: requestFields.clientName,
    clientPhone: requestFields.clientPhone,
    clientEmail: requestFields.clientEmail.default(null),
    budget: requestFields.budget.default(null),
    rooms: requestFields.rooms.default(() => []),
    districtIds: requestFields.districtIds.default(() => []),
    address: requestFields.address.default(''),
    notes: requestFields.notes.default(''),
  }),
  output: requestReplySchema,
} satisfies Endpoint;

export const editRequestEndpoint = {
  method: 'PATCH',
  path: '/requests/:id',
  summary: 'Change fields of an open request, its follow-up included; the later edit of a field wins',
  input: type({
    ...mutationFields,
    changes: requestFieldsSchema.partial().onUndeclaredKey('reject'),
    previous: storedRequestFieldsSchema
      .partial()
      .onUndeclaredKey('reject')
      .default(() => ({})),
  }),
  output: requestReplySchema,
} satisfies Endpoint;

export const postponeRequestEndpoint = {
  method: 'POST',
  path: '/requests/:id/postpone',
  summary: 'Postpone an open request to a date that is today or later in timeZone',
  input: type({ ...mutationFields, ...previousDateField, date: dateSchema, timeZone: timeZoneSchema }),
  output: requestReplySchema,
} satisfies Endpoint;

export const resumeRequestEndpoint = {
  method: 'POST',
  path: '/requests/:id/resume',
  summary: 'Make a postponed request active',
  input: type({ ...mutationFields, ...previousDateField }),
  output: requestReplySchema,
} satisfies Endpoint;

export const refuseRequestEndpoint = {
  method: 'POST',
  path: '/requests/:id/refuse',
  summary: 'Close a request as refused; this is final',
  input: type({ ...mutationFields, reason: refuseReasonSchema, note: refuseNoteSchema.default('') }),
  output: requestReplySchema,
} satisfies Endpoint;

export const completeRequestEndpoint = {
  method: 'POST',
  path: '/requests/:id/complete',
  summary: 'Close a request as done; this is final',
  input: type(mutationFields),
  output: requestReplySchema,
} satisfies Endpoint;

export const transferRequestEndpoint = {
  method: 'POST',
  path: '/requests/:id/transfer',
  summary: 'Hand an open request to another agent; allowed to its owner and to managers',
  input: type({ ...mutationFields, toId: idSchema }),
  output: requestReplySchema,
} satisfies Endpoint;

/** A POST, so that the phone number stays out of URLs and access logs. */
export const checkKnownClientEndpoint = {
  method: 'POST',
  path: '/known-clients/check',
  summary: 'Name the colleagues who have an open request with this phone number',
  input: type({ phone: phoneSchema, '+': 'reject' }),
  output: type({ colleagueNames: 'string[]' }),
} satisfies Endpoint;
