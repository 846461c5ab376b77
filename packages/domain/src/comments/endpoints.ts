import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { requestReplySchema } from '../client-requests/endpoints.ts';
import { queuedFields } from '../sync/queued-mutation.ts';
import { idSchema } from '../validation/field-schemas.ts';
import { commentTextSchema } from './comment.ts';

export const addRequestCommentEndpoint = {
  method: 'POST',
  path: '/requests/:requestId/comments',
  summary: 'Comment on an open request that the caller may read',
  input: type({ requestId: idSchema, id: idSchema, text: commentTextSchema, ...queuedFields, '+': 'reject' }),
  output: requestReplySchema,
} satisfies Endpoint;
