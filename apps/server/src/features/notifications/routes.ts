import { markNotificationReadEndpoint, notificationsContract } from '@realtor/domain/notifications/endpoints';
import type { Notification } from '@realtor/domain/notifications/notification';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';

// Only database triggers create notifications; see the migration 018-notifications.
export function registerNotificationRoutes(router: Router, { database }: Dependencies): void {
  addCollectionRoutes(router, database, notificationsContract, {
    selectManifest: (source, user) =>
      source.selectFrom('notifications').select(['id', 'revision']).where('userId', '=', user.id),
    readRecords: (snapshot, user, ids) => readNotifications(snapshot, user.id, ids),
  });

  router.addWriteRoute(markNotificationReadEndpoint, {
    apply: async ({ transaction, user, input }) => {
      await transaction
        .updateTable('notifications')
        .set({ isRead: true })
        .where((builder) => builder.and({ id: input.id, userId: user.id, isRead: false }))
        .execute();
    },
    respond: async ({ user, input }) => {
      const [record = null] = await readNotifications(database, user.id, [input.id]);
      return { record, conflicts: [] };
    },
  });
}

function readNotifications(database: Database, userId: string, ids: string[]): Promise<Notification[]> {
  return database
    .selectFrom('notifications')
    .select([
      'id',
      'revision',
      'kind',
      'createdAt',
      'isRead',
      'actorName',
      'clientName',
      'subject',
      'excerpt',
    ])
    .select(['requestId', 'propertyId', 'applicationId', 'internalRequestId'])
    .select((builder) =>
      builder
        .selectFrom('internalRequests')
        .select('internalRequests.kind')
        .whereRef('internalRequests.id', '=', 'notifications.internalRequestId')
        .as('internalRequestKind'),
    )
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}
