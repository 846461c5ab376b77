import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CacheUnavailableState } from '../../ui/cache-unavailable-state.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { usePrograms } from './use-programs.ts';

/** Shows `children` once the phone has the programs, and the loading or offline state until then. */
export function ProgramsContent({
  children,
}: {
  children: (programs: MortgageProgram[]) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('mortgages');
  const { programs, status } = usePrograms();
  switch (status) {
    case 'loading':
      return <CardListSkeleton />;
    case 'unavailable':
      return <CacheUnavailableState offlineMessage={t('calculator.offline')} />;
    case 'ready':
      return children(programs);
  }
}
