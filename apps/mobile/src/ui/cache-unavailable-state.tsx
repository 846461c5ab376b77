import type { ReactNode } from 'react';
import { ConnectionError } from '../api/failures.ts';
import { useObservedValue, useOffline } from '../offline/hooks.ts';
import { ErrorState } from './error-state.tsx';

const READ_ONLY_ERROR = new ConnectionError('A read-only session does not sync');

/** The state for the cache status `unavailable`: why the first download failed, and a way to repeat it. */
export function CacheUnavailableState({ offlineMessage }: { offlineMessage?: string }): ReactNode {
  const { loop } = useOffline();
  const error = useObservedValue(() => loop.lastError ?? READ_ONLY_ERROR);
  return <ErrorState error={error} offlineMessage={offlineMessage} onRetry={() => loop.refresh()} />;
}
