import { parseTermsParams, type TermsParams } from '@realtor/domain/mortgages/terms-draft';
import { router, useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Calculator } from '../../features/mortgages/calculator.tsx';
import { ProgramsContent } from '../../features/mortgages/programs-content.tsx';
import { useOffline } from '../../offline/hooks.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation('mortgages');
  const { requestId, ...params } = useLocalSearchParams<TermsParams & { requestId?: string }>();
  const { loop } = useOffline();
  return (
    <Screen>
      <Header title={t('calculator.title')} />
      <ProgramsContent>
        {(programs) =>
          programs.length > 0 ? (
            <Calculator
              programs={programs}
              initialDraft={parseTermsParams(params)}
              onOpenProgram={(id, terms) =>
                router.push({ pathname: '/mortgage/programs/[id]', params: { id, requestId, ...terms } })
              }
            />
          ) : (
            <EmptyState
              icon={Landmark}
              title={t('calculator.emptyTitle')}
              message={t('calculator.emptyMessage')}
              action={{ label: t('calculator.refresh'), onPress: () => loop.refresh() }}
            />
          )
        }
      </ProgramsContent>
    </Screen>
  );
}
