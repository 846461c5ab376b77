import type { ReactNode } from 'react';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Screen } from '../../ui/screen.tsx';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
