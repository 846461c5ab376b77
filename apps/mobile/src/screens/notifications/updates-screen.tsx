import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../features/notifications/notification-row.tsx';
import { getNotificationUrl } from '../../features/notifications/notification-url.ts';
import { useMarkRead } from '../../features/notifications/use-mark-read.ts';
import { useNotifications } from '../../features/notifications/use-notifications.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { useOffline } from '../../offline/hooks.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { List } from '../../ui/list.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { RowListSkeleton } from '../../ui/skeleton.tsx';
import { useNow } from '../../ui/use-now.ts';

export function UpdatesScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const now = useNow();
  const offline = useOffline();
  const { notifications, markable, status } = useNotifications();
  const { markRead, isPending } = useMarkRead();

  return (
    <Screen>
      <Header title={t('title')}>
        {markable.length > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={isPending}
            onPress={() => markRead(markable)}
          />
        )}
      </Header>
      <Toolbar>
        <OfflineBanner />
      </Toolbar>
      {notifications.length > 0 && (
        <List
          data={notifications}
          isGrouped
          keyExtractor={({ id }) => id}
          onRefresh={() => offline.loop.refresh()}
          renderItem={({ item }) => (
            <NotificationRow
              notification={item}
              now={now}
              onPress={() => router.push(getNotificationUrl(item))}
            />
          )}
        />
      )}
      {notifications.length === 0 && (
        <CacheContent status={status} skeleton={<RowListSkeleton />} offlineMessage={t('neverDownloaded')}>
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo('/requests') }}
          />
        </CacheContent>
      )}
    </Screen>
  );
}
