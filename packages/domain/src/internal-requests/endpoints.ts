import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { commentTextSchema } from '../comments/comment.ts';
import { officeRoleSchema } from '../staff/staff-member.ts';
import { fileNameSchema } from '../uploads/file-name.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  emptySchema,
  idInputSchema,
  idSchema,
} from '../validation/field-schemas.ts';
import {
  internalRequestHeaderSchema,
  internalRequestKindSchema,
  internalRequestSchema,
  internalRequestStatusSchema,
  MAX_INTERNAL_TEXT_LENGTH,
} from './internal-request.ts';

const optionalIdField = idSchema.or('null').default(null);

/** The reply of every write: the current record, or null when the caller's access has ended. */
const writeOutputSchema = internalRequestSchema.or('null');

export const listInternalRequestsEndpoint = {
  method: 'GET',
  path: '/internal-requests',
  summary: "List the internal requests that the caller wrote or that are addressed to the caller's role",
  input: type({ status: internalRequestStatusSchema.default('open'), ...pageFields, '+': 'reject' }),
  output: type({ items: internalRequestHeaderSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const countInternalRequestsEndpoint = {
  method: 'GET',
  path: '/internal-requests/counts',
  summary: 'Count the internal requests that the caller can list, by status',
  input: emptySchema,
  output: type({ open: 'number', in_progress: 'number', done: 'number' }),
} satisfies Endpoint;

export const getInternalRequestEndpoint = {
  method: 'GET',
  path: '/internal-requests/:id',
  summary: 'Read an internal request with its files and comments',
  input: idInputSchema,
  output: internalRequestSchema,
} satisfies Endpoint;

export const createInternalRequestEndpoint = {
  method: 'POST',
  path: '/internal-requests',
  summary: 'Address a request to an office role',
  input: type({
    id: idSchema,
    kind: internalRequestKindSchema,
    assigneeRole: officeRoleSchema,
    text: createRequiredTextSchema(MAX_INTERNAL_TEXT_LENGTH),
    propertyId: optionalIdField,
    requestId: optionalIdField,
    /** A redraw starts from either a plan of the property or an upload for this internal request. */
    sourceMediaId: optionalIdField,
    sourceUploadId: optionalIdField,
    '+': 'reject',
  }).narrow(({ kind, propertyId, sourceMediaId, sourceUploadId }, context) => {
    const isRedraw = kind === 'plan_redraw';
    if (isRedraw && !propertyId) {
      return context.reject({
        path: ['propertyId'],
        message: 'property_required',
        expected: 'set for plan_redraw',
      });
    }
    const sourceCount = [sourceMediaId, sourceUploadId].filter(Boolean).length;
    return (
      sourceCount === (isRedraw ? 1 : 0) ||
      context.reject({
        path: ['sourceMediaId'],
        message: 'invalid_source',
        expected: 'set for plan_redraw only, unless sourceUploadId is set instead',
      })
    );
  }),
  output: writeOutputSchema,
} satisfies Endpoint;

export const withdrawInternalRequestEndpoint = {
  method: 'DELETE',
  path: '/internal-requests/:id',
  summary: "Delete the caller's own internal request before anyone takes it",
  input: idInputSchema,
  output: emptySchema,
} satisfies Endpoint;

export const takeInternalRequestEndpoint = {
  method: 'POST',
  path: '/internal-requests/:id/take',
  summary: 'Become the assignee of an open internal request',
  input: idInputSchema,
  output: writeOutputSchema,
} satisfies Endpoint;

export const releaseInternalRequestEndpoint = {
  method: 'POST',
  path: '/internal-requests/:id/release',
  summary: "Return the caller's unfinished internal request to the queue",
  input: idInputSchema,
  output: writeOutputSchema,
} satisfies Endpoint;

export const finishInternalRequestEndpoint = {
  method: 'POST',
  path: '/internal-requests/:id/finish',
  summary: 'Finish an internal request with a note, a file or both',
  input: type({
    id: idSchema,
    note: createTextSchema(MAX_INTERNAL_TEXT_LENGTH).default(''),
    file: type({ uploadId: idSchema, name: fileNameSchema, '+': 'reject' }).or('null').default(null),
    '+': 'reject',
  }).narrow(
    ({ note, file }, context) =>
      note !== '' ||
      file !== null ||
      context.reject({
        path: ['note'],
        message: 'result_required',
        expected: 'non-empty when there is no file',
      }),
  ),
  output: writeOutputSchema,
} satisfies Endpoint;

export const addInternalCommentEndpoint = {
  method: 'POST',
  path: '/internal-requests/:internalRequestId/comments',
  summary: 'Comment on an internal request',
  input: type({ internalRequestId: idSchema, id: idSchema, text: commentTextSchema, '+': 'reject' }),
  output: writeOutputSchema,
} satisfies Endpoint;

export const addRedrawnPlanEndpoint = {
  method: 'POST',
  path: '/internal-requests/:id/add-plan',
  summary: "Add the result of a finished redraw to the plans of the caller's property",
  input: idInputSchema,
  output: writeOutputSchema,
} satisfies Endpoint;
