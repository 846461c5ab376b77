import type { Notification } from '@realtor/domain/notifications/notification';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../features/notifications/notification-row.tsx';
import { getNotificationUrl } from '../../features/notifications/notification-url.ts';
import { notificationsCollection } from '../../features/notifications/notifications-collection.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { useEntries, useOffline } from '../../offline/hooks.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { List } from '../../ui/list.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useNow } from '../../ui/use-now.ts';

export function UpdatesScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const showError = useErrorToast();
  const now = useNow();
  const offline = useOffline();
  const { entries, status } = useEntries(notificationsCollection);
  const notifications = entries.map(({ summary }) => summary);
  const markableIds = offline.isReadOnly
    ? []
    : notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const markRead = useMutation({
    mutationFn: (ids: string[]) =>
      Promise.all(
        ids.map((id) =>
          offline.enqueue(notificationsCollection, { kind: 'mark-read', recordId: id, input: { id } }),
        ),
      ),
    onError: showError,
  });

  function openNotification(notification: Notification): void {
    markRead.mutate(markableIds.filter((id) => id === notification.id));
    router.push(getNotificationUrl(notification));
  }

  return (
    <Screen>
      <Header title={t('title')}>
        {markableIds.length > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={markRead.isPending}
            onPress={() => markRead.mutate(markableIds)}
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
            <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
          )}
        />
      )}
      {notifications.length === 0 && (
        <CacheContent status={status} offlineMessage={t('neverDownloaded')}>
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
