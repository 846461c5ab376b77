import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgramsContent } from '../../features/mortgages/programs-content.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';

/** Stands in for a screen whose program is not on the phone: still loading, or no longer offered. */
export function MissingProgramScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('mortgages');
  return (
    <Screen>
      <Header title={title} />
      <ProgramsContent>{() => <NotFoundState message={t('program.notFound')} />}</ProgramsContent>
    </Screen>
  );
}
