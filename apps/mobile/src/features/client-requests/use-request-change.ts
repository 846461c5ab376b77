import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOffline } from '../../offline/hooks.ts';
import { requestsCollection } from './requests-collection.ts';

/** Queues a change to one of the user's requests. `onSaved` runs once the change is stored on the phone. */
export function useRequestChange(
  onSaved: (change: RequestChange) => void,
): UseMutationResult<void, Error, RequestChange> {
  const offline = useOffline();
  return useMutation({
    mutationFn: (change: RequestChange) => offline.enqueue(requestsCollection, change),
    onSuccess: (_result, change) => onSaved(change),
  });
}
