import type { NotificationsAdapter } from '@realtor/mobile/src/adapters/notifications.ts';

export function createPreviewNotifications(): NotificationsAdapter {
  return {};
}
