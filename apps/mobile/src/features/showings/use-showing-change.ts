import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOffline } from '../../offline/hooks.ts';
import type { ShowingChange } from './showing-changes.ts';
import { showingsCollection } from './showings-collection.ts';

/** Queues a change to one of the user's showings. It succeeds once the change is stored on the phone. */
export function useShowingChange(): UseMutationResult<void, Error, ShowingChange> {
  const offline = useOffline();

  return useMutation({
    mutationFn: (change: ShowingChange) => offline.enqueue(showingsCollection, change),
  });
}
