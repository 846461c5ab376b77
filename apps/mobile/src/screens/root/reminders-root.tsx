import type { ReactNode } from 'react';

export function RemindersRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
