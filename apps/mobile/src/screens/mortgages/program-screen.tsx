import { createLoan, type LoanTerms } from '@realtor/domain/mortgages/loan-terms';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { findMismatches } from '@realtor/domain/mortgages/program-matching';
import { parseTermsParams, resolveTermsDraft, type TermsParams } from '@realtor/domain/mortgages/terms-draft';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { MismatchBanner } from '../../features/mortgages/mismatch-banner.tsx';
import { PayMoreCard } from '../../features/mortgages/pay-more-card.tsx';
import { ProgramLimits } from '../../features/mortgages/program-limits.tsx';
import { QuoteCard } from '../../features/mortgages/quote-card.tsx';
import { usePrograms } from '../../features/mortgages/use-programs.ts';
import { useShareQuote } from '../../features/mortgages/use-share-quote.ts';
import { Button } from '../../ui/button.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { MissingProgramScreen } from './missing-program-screen.tsx';

export function ProgramScreen(): ReactNode {
  const { t } = useTranslation('mortgages');
  const { id, requestId, ...params } = useLocalSearchParams<
    TermsParams & { id: string; requestId?: string }
  >();
  const program = usePrograms().programs.find((candidate) => candidate.id === id);
  const { terms } = resolveTermsDraft(parseTermsParams(params));
  return program && terms ? (
    <ProgramDetail program={program} terms={terms} requestId={requestId} />
  ) : (
    <MissingProgramScreen title={t('program.title')} />
  );
}

interface ProgramDetailProps {
  program: MortgageProgram;
  terms: LoanTerms;
  requestId: string | undefined;
}

function ProgramDetail({ program, terms, requestId }: ProgramDetailProps): ReactNode {
  const { t } = useTranslation(['mortgages', 'common']);
  const { user } = useUserScope();
  const [extraPayment, setExtraPayment] = useState(0);
  const shareQuote = useShareQuote(program, terms, extraPayment);
  const loan = createLoan(terms, program.rate);
  const mismatches = findMismatches(program, terms);
  const isMatching = mismatches.length === 0;

  function openApplicationForm(): void {
    router.push({
      pathname: '/mortgage/applications/new',
      params: { programId: program.id, requestId, ...terms },
    });
  }

  const footer = isMatching ? (
    hasAgentRights(user) && <Button label={t('program.apply')} onPress={openApplicationForm} />
  ) : (
    <Button variant="secondary" label={t('program.changeTerms')} onPress={goBack} />
  );

  return (
    <Screen>
      <Header title={program.name} subtitle={program.bank}>
        {isMatching && <IconButton icon={Share} label={t('common:share')} onPress={shareQuote} />}
      </Header>
      <ScrollContent footer={footer}>
        <MismatchBanner mismatches={mismatches} />
        <QuoteCard loan={loan} />
        {isMatching && <PayMoreCard loan={loan} extraPayment={extraPayment} onChange={setExtraPayment} />}
        <ProgramLimits program={program} />
        <Text variant="caption" color="textSecondary">
          {t('estimateNotice')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
