import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import type { NetworkAdapter } from '../../adapters/network.ts';
import { ConnectionError } from '../../api/failures.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { systemClock } from '../../offline/clock.ts';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';
import { OfflineContext } from '../../offline/hooks.ts';
import { OfflineStore } from '../../offline/offline-store.ts';
import { showWarningToast } from '../../ui/toast.tsx';

interface SyncProviderProps {
  collections: CollectionDefinition[];
  children: ReactNode;
}

/** Creates the signed-in user's `OfflineStore`, and runs it while mounted. */
export function SyncProvider({ collections, children }: SyncProviderProps): ReactNode {
  const scope = useUserScope();
  const { network, createId } = useAdapters();
  const { i18n } = useTranslation();
  const [offline] = useState(
    () =>
      new OfflineStore({
        ...scope,
        network,
        createId,
        collections,
        clock: systemClock,
        onConflict: ({ title }) =>
          showWarningToast(
            i18n.t('conflict.toastTitle', { ns: 'sync', title }),
            i18n.t('conflict.toastMessage', { ns: 'sync' }),
          ),
      }),
  );

  useEffect(() => runOfflineStore(offline, network), [offline, network]);

  return <OfflineContext value={offline}>{children}</OfflineContext>;
}

/** Starts `offline` and makes it follow the network and the app's state. Returns the function that stops it. */
function runOfflineStore(offline: OfflineStore, network: NetworkAdapter): () => void {
  offline.start().catch((error: unknown) => offline.loop.reportFailure(error));
  offline.resume();

  const unwatchConnectivity = network.watchConnectivity((isOnline) => {
    if (!isOnline) {
      offline.loop.reportFailure(new ConnectionError('The phone reports no connection'));
    } else if (offline.loop.isOffline && AppState.currentState !== 'background') {
      // A socket from the previous network can look open for a long time.
      offline.live.close();
      offline.resume();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      offline.resume();
    } else if (state === 'background') {
      offline.live.close();
    }
  });

  return () => {
    unwatchConnectivity();
    appStateSubscription.remove();
    offline.stop();
  };
}
