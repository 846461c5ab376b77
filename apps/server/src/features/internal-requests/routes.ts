import { createNotFoundError } from '@realtor/domain/api/api-error';
import {
  addInternalCommentEndpoint,
  addRedrawnPlanEndpoint,
  countInternalRequestsEndpoint,
  createInternalRequestEndpoint,
  finishInternalRequestEndpoint,
  getInternalRequestEndpoint,
  listInternalRequestsEndpoint,
  releaseInternalRequestEndpoint,
  takeInternalRequestEndpoint,
  withdrawInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addInternalComment } from './add-comment.ts';
import { createInternalRequest } from './create-internal-request.ts';
import { addRedrawnPlan } from './files.ts';
import {
  countInternalRequests,
  findInternalRequest,
  listInternalRequests,
} from './read-internal-requests.ts';
import {
  finishInternalRequest,
  releaseInternalRequest,
  takeInternalRequest,
  withdrawInternalRequest,
} from './transitions.ts';

export function registerInternalRequestRoutes(router: Router, dependencies: Dependencies): void {
  const { database, mediaStorage, getNow } = dependencies;

  function readRecord(call: { user: StaffMember; input: { id: string } }): Promise<InternalRequest | null> {
    return findInternalRequest(dependencies, call.user, call.input.id);
  }

  router.addRoute(listInternalRequestsEndpoint, async ({ user, input }) => {
    const [items, counts] = await Promise.all([
      listInternalRequests(dependencies, user, input),
      countInternalRequests(database, user),
    ]);
    return { items, totalCount: counts[input.status] };
  });

  router.addRoute(countInternalRequestsEndpoint, ({ user }) => countInternalRequests(database, user));

  router.addRoute(getInternalRequestEndpoint, async (call) => {
    const request = await readRecord(call);
    if (!request) {
      throw createNotFoundError('Internal request', call.input.id);
    }
    return request;
  });

  router.addWriteRoute(createInternalRequestEndpoint, {
    apply: ({ transaction, user, input }) => createInternalRequest(transaction, dependencies, user, input),
    respond: readRecord,
  });

  router.addWriteRoute(withdrawInternalRequestEndpoint, {
    apply: ({ transaction, user, input }) => withdrawInternalRequest(transaction, user, input.id),
    respond: () => ({}),
  });

  router.addWriteRoute(takeInternalRequestEndpoint, {
    apply: ({ transaction, user, input }) => takeInternalRequest(transaction, user, input.id, getNow()),
    respond: readRecord,
  });

  router.addWriteRoute(releaseInternalRequestEndpoint, {
    apply: ({ transaction, user, input }) => releaseInternalRequest(transaction, user, input.id),
    respond: readRecord,
  });

  router.addWriteRoute(finishInternalRequestEndpoint, {
    apply: ({ transaction, user, input }) => finishInternalRequest(transaction, user, input, getNow()),
    respond: readRecord,
  });

  router.addWriteRoute(addRedrawnPlanEndpoint, {
    apply: ({ transaction, user, input }) => addRedrawnPlan(transaction, mediaStorage, user, input.id),
    respond: readRecord,
  });

  router.addWriteRoute(addInternalCommentEndpoint, {
    apply: ({ transaction, user, input }) => addInternalComment(transaction, user, input, getNow()),
    respond: ({ user, input }) => findInternalRequest(dependencies, user, input.internalRequestId),
  });
}
