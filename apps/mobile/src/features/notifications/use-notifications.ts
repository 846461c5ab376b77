import type { Notification } from '@realtor/domain/notifications/notification';
import { type CacheStatus, useEntries, useOffline } from '../../offline/hooks.ts';
import { notificationsCollection } from './notifications-collection.ts';

interface Notifications {
  notifications: Notification[];
  /** The unread ones, or none in a read-only session. */
  markable: Notification[];
  status: CacheStatus;
}

export function useNotifications(): Notifications {
  const { isReadOnly } = useOffline();
  const { entries, status } = useEntries(notificationsCollection);
  const notifications = entries.map(({ summary }) => summary);
  const markable = isReadOnly ? [] : notifications.filter(({ isRead }) => !isRead);
  return { notifications, markable, status };
}
