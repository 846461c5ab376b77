import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import type { OfflineStore } from '../../offline/offline-store.ts';

/** Runs `write` after the request's queued changes and then refreshes the request, if there is one. */
export function writeForRequest<Result>(
  offline: OfflineStore,
  requestId: string | null,
  write: () => Promise<Result>,
): Promise<Result> {
  return requestId === null ? write() : offline.writeOnline(clientRequestsContract, requestId, write);
}
