import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOffline } from '../../offline/hooks.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import type { ShowingChange } from './showing-changes.ts';
import { showingsCollection } from './showings-collection.ts';

/** Queues a change. It succeeds once the phone has stored it, and a failure to do so shows as a toast. */
export function useSaveShowingChange(): UseMutationResult<void, Error, ShowingChange> {
  const offline = useOffline();
  const { translateError } = useErrorText();
  return useMutation({
    mutationFn: (change: ShowingChange) => offline.enqueue(showingsCollection, change),
    onError: (error) => showErrorToast(translateError(error)),
  });
}
