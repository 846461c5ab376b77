import { notificationsContract } from '@realtor/domain/notifications/endpoints';
import { type Notification, notificationSchema } from '@realtor/domain/notifications/notification';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { TestBackend } from '../test-backend.ts';

/** Returns the notifications that a phone of `user` would hold after a pull. */
export async function pullNotifications(backend: TestBackend, user: StaffMember): Promise<Notification[]> {
  const manifest = await backend.callAs(user, notificationsContract.manifestEndpoint, {});
  const ids = manifest.body?.entries?.map(({ id }) => id);
  const batch = ids && (await backend.callAs(user, notificationsContract.batchEndpoint, { ids }));
  if (!batch?.body) {
    throw new Error(`Pulling the notifications of user ${user.id} failed`);
  }
  return notificationSchema.array().assert(batch.body.records);
}
