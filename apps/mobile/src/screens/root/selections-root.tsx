import type { ReactNode } from 'react';

export function SelectionsRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
