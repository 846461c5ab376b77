import type { ReactNode } from 'react';
import { ConnectionError } from '../api/failures.ts';
import { type CacheStatus, useObservedValue, useOffline } from '../offline/hooks.ts';
import { ErrorState } from './error-state.tsx';
import { CardListSkeleton } from './skeleton.tsx';

const READ_ONLY_ERROR = new ConnectionError('A read-only session does not sync');

interface CacheContentProps {
  status: CacheStatus;
  skeleton?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** Shows `children` once a collection is on the phone. Until then it shows a skeleton, or why the download failed. */
export function CacheContent({
  status,
  skeleton = <CardListSkeleton />,
  offlineMessage,
  children,
}: CacheContentProps): ReactNode {
  const { loop } = useOffline();
  const error = useObservedValue(() => loop.lastError ?? READ_ONLY_ERROR);
  switch (status) {
    case 'loading':
      return skeleton;
    case 'unavailable':
      return <ErrorState error={error} offlineMessage={offlineMessage} onRetry={() => loop.refresh()} />;
    case 'ready':
      return children;
  }
}
