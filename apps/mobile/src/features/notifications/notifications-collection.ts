import { markNotificationReadEndpoint, notificationsContract } from '@realtor/domain/notifications/endpoints';
import type { Notification } from '@realtor/domain/notifications/notification';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';

interface MarkRead {
  kind: 'mark-read';
  recordId: string;
  input: { id: string };
}

const MARK_READ_LABELS = { en: 'Update marked as read', ru: 'Событие прочитано' };

/** The user's Updates list, the latest first. */
export const notificationsCollection: CollectionDefinition<Notification, Notification, MarkRead> = {
  contract: notificationsContract,
  summarize: (notification) => ({ summary: notification, searchText: '', sortKey: notification.createdAt }),
  sortOrder: 'descending',
  batchSize: 200,
  mutations: {
    getEndpoint: () => markNotificationReadEndpoint,
    applyMutation: (notification) => notification && { ...notification, isRead: true },
    getTitle: ({ clientName, actorName, subject }) => clientName ?? actorName ?? subject,
    describeMutation: (_change, { language }) => ({ label: MARK_READ_LABELS[language], text: '' }),
  },
};
