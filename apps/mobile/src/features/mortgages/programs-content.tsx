import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../api/failures.ts';
import { useOffline } from '../../offline/hooks.ts';
import { ErrorState } from '../../ui/error-state.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { usePrograms } from './use-programs.ts';

/** Shows `children` once the phone has the programs, and the loading or offline state until then. */
export function ProgramsContent({
  children,
}: {
  children: (programs: MortgageProgram[]) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('mortgages');
  const { loop } = useOffline();
  const { programs, status } = usePrograms();
  switch (status) {
    case 'loading':
      return <CardListSkeleton />;
    case 'unavailable':
      return (
        <ErrorState
          error={loop.lastError ?? new ConnectionError('The programs have never been downloaded')}
          offlineMessage={t('calculator.offline')}
          onRetry={() => loop.refresh()}
        />
      );
    case 'ready':
      return children(programs);
  }
}
