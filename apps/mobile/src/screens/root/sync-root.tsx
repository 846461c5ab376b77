import type { ReactNode } from 'react';
import { SyncProvider } from '../../features/sync/sync-provider.tsx';
import { COLLECTIONS } from './collections.ts';

export function SyncRoot({ children }: { children: ReactNode }): ReactNode {
  return <SyncProvider collections={COLLECTIONS}>{children}</SyncProvider>;
}
