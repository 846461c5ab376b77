import type { Adapters } from '../../adapters/adapters.ts';
import type { CallerIdStore } from '../../features/caller-id/caller-id-store.ts';

/** Erases what a user left on the phone outside their database. */
export async function eraseDeviceData(adapters: Adapters, callerId: CallerIdStore): Promise<void> {
  await Promise.all([
    adapters.notifications.clearReminders(),
    adapters.mediaStore.deleteAllFiles(),
    callerId.replaceCallers([]),
  ]);
}
