import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../adapters/adapters.ts';

/** Holds the online-only reads of one user, and repeats them on reconnecting and foregrounding. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { network } = useAdapters();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      network.watchConnectivity((isOnline) => {
        if (isOnline) {
          void queryClient.refetchQueries({
            type: 'active',
            predicate: ({ state }) => state.status === 'error',
          });
        }
      }),
    [network, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void queryClient.refetchQueries({ type: 'active', stale: true });
      }
    });
    return () => subscription.remove();
  }, [queryClient]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** The API client retries, and the result of a real request decides whether the phone is offline. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
