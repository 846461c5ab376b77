import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CacheContent } from '../../ui/cache-content.tsx';
import { usePrograms } from './use-programs.ts';

/** Shows `children` once the phone has the programs, and the loading or offline state until then. */
export function ProgramsContent({
  children,
}: {
  children: (programs: MortgageProgram[]) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('mortgages');
  const { programs, status } = usePrograms();
  return (
    <CacheContent status={status} offlineMessage={t('calculator.offline')}>
      {children(programs)}
    </CacheContent>
  );
}
