import type { NotificationsAdapter } from '../notifications.ts';

export function createNativeNotifications(): NotificationsAdapter {
  return {};
}
