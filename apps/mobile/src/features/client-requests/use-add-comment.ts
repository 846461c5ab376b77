import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { useUserScope } from '../../api/user-scope.ts';
import { useOffline } from '../../offline/hooks.ts';
import { useInvalidateRemoteRequests } from './queries.ts';
import { requestsCollection } from './requests-collection.ts';

/** A comment on a cached request is queued. One on another agent's request needs a connection. */
export function useAddComment(
  requestId: string,
  isCached: boolean,
): (text: string, id: string) => Promise<void> {
  const { api } = useUserScope();
  const offline = useOffline();
  const invalidateRemoteRequests = useInvalidateRemoteRequests();
  return async (text, id) => {
    const input = { id, requestId, text };
    if (isCached) {
      await offline.enqueue(requestsCollection, { kind: 'comment', recordId: requestId, input });
    } else {
      await api.call(addRequestCommentEndpoint, input, { idempotencyKey: id });
      await invalidateRemoteRequests();
    }
  };
}
