import { createDuplicateIdError } from '@realtor/domain/api/api-error';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { getEditTime } from '@realtor/domain/sync/queued-mutation';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { assertRequestOpen, lockReadableRequest } from '../client-requests/request-access.ts';
import { readRequestReply } from '../client-requests/request-records.ts';

export function registerCommentRoutes(router: Router, dependencies: Dependencies): void {
  router.addWriteRoute(addRequestCommentEndpoint, {
    apply: async ({ input: { id, requestId, text, ageMs }, user, transaction }) => {
      const createdAt = getEditTime(dependencies.getNow(), ageMs).toISOString();
      assertRequestOpen(await lockReadableRequest(transaction, user, requestId));
      await transaction
        .insertInto('requestComments')
        .values({ id, requestId, text, createdAt, authorId: user.id })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => createDuplicateIdError('Comment', id));
    },
    respond: ({ input, user }) => readRequestReply(dependencies, user, input.requestId),
  });
}
