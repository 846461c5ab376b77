import type { ReactNode } from 'react';

export function SyncRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
