import { useObservedValue, useOffline } from '../../offline/hooks.ts';
import { isPending } from '../../offline/mutation-queue.ts';
import type { OfflineStore } from '../../offline/offline-store.ts';

export type ConnectionState = 'readOnly' | 'offline' | 'error' | 'online';

interface SyncStatus {
  connectionState: ConnectionState;
  pendingCount: number;
  failedCount: number;
}

function getConnectionState({ isReadOnly, loop }: OfflineStore): ConnectionState {
  if (isReadOnly) {
    return 'readOnly';
  }
  if (loop.isOffline) {
    return 'offline';
  }
  return loop.hasUnexpectedError ? 'error' : 'online';
}

export function useSyncStatus(): SyncStatus {
  const offline = useOffline();
  const connectionState = useObservedValue(() => getConnectionState(offline));
  const mutations = useObservedValue(() => offline.queue.mutations);
  const pendingCount = mutations.filter(isPending).length;
  return { connectionState, pendingCount, failedCount: mutations.length - pendingCount };
}
