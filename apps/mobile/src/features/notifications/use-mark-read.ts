import type { Notification } from '@realtor/domain/notifications/notification';
import { useMutation } from '@tanstack/react-query';
import { useOffline } from '../../offline/hooks.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { notificationsCollection } from './notifications-collection.ts';

interface MarkRead {
  markRead: (notifications: Notification[]) => void;
  isPending: boolean;
}

/** Queues one mutation for each notification. */
export function useMarkRead(): MarkRead {
  const offline = useOffline();
  const { mutate, isPending } = useMutation({
    mutationFn: (notifications: Notification[]) =>
      Promise.all(
        notifications.map(({ id }) =>
          offline.enqueue(notificationsCollection, { kind: 'mark-read', recordId: id, input: { id } }),
        ),
      ),
    onError: useErrorToast(),
  });
  return { markRead: mutate, isPending };
}
