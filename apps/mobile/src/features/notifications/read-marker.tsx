import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { getNotificationUrl } from './notification-url.ts';
import { useMarkRead } from './use-mark-read.ts';
import { useNotifications } from './use-notifications.ts';

/**
 * Marks notifications as read when the user navigates to their subject, from Updates or any other screen.
 * One that arrives while its subject is open stays unread, since the phone may be unattended.
 */
export function ReadMarker(): null {
  const pathname = usePathname();
  const { tab } = useGlobalSearchParams<{ tab?: string }>();
  const { markable } = useNotifications();
  const { markRead } = useMarkRead();
  const markSubjectRead = useEffectEvent((url: string) => {
    const opened = markable.filter((notification) => getNotificationUrl(notification) === url);
    if (opened.length > 0) {
      markRead(opened);
    }
  });

  useEffect(() => {
    // Comments is a request's default tab, so notification URLs omit it.
    markSubjectRead(tab && tab !== 'comments' ? `${pathname}?tab=${tab}` : pathname);
  }, [pathname, tab]);
  return null;
}
