import { formatRoubles } from '@realtor/domain/formats/numbers';
import type { LoanTerms } from '@realtor/domain/mortgages/loan-terms';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { matchPrograms, type ProgramQuote } from '@realtor/domain/mortgages/program-matching';
import { resolveTermsDraft, type TermsDraft } from '@realtor/domain/mortgages/terms-draft';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../offline/hooks.ts';
import { RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ProgramRow } from './program-row.tsx';
import { TermsFields } from './terms-fields.tsx';

interface CalculatorProps {
  programs: MortgageProgram[];
  initialDraft: TermsDraft;
  onOpenProgram: (programId: string, terms: LoanTerms) => void;
}

interface Row {
  quote: ProgramQuote;
  terms: LoanTerms;
  /** Set on the first row of a group. */
  groupTitle: string | null;
  isLast: boolean;
}

export function Calculator({ programs, initialDraft, onOpenProgram }: CalculatorProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const { loop } = useOffline();
  const [draft, setDraft] = useState(initialDraft);
  const rows = useRows(programs, resolveTermsDraft(draft).terms);
  const prompt = draft.price === null ? 'start' : 'incomplete';

  return (
    <List
      data={rows}
      keyExtractor={({ quote }) => quote.program.id}
      hasGaps={false}
      onRefresh={() => loop.refresh()}
      ListHeaderComponent={<TermsFields draft={draft} onChange={setDraft} />}
      ListEmptyComponent={
        <View style={styles.prompt}>
          <EmptyState
            icon={CalculatorIcon}
            title={t(`calculator.${prompt}Title`)}
            message={t(`calculator.${prompt}Message`)}
          />
        </View>
      }
      renderItem={({ item: { quote, terms, groupTitle, isLast } }) => (
        <>
          {groupTitle !== null && (
            <View style={styles.groupTitle}>
              <SectionTitle title={groupTitle} />
            </View>
          )}
          <RowGroupItem isFirst={groupTitle !== null} isLast={isLast}>
            <ProgramRow quote={quote} onPress={() => onOpenProgram(quote.program.id, terms)} />
          </RowGroupItem>
        </>
      )}
    />
  );
}

function useRows(programs: MortgageProgram[], terms: LoanTerms | null): Row[] {
  const { t } = useTranslation('mortgages');
  if (terms === null) {
    return [];
  }
  const { matching, mismatching } = matchPrograms(programs, terms);
  const loan = formatRoubles(terms.price - terms.downPayment);
  return [
    ...createGroup(matching, terms, t('calculator.matching', { count: matching.length, loan })),
    ...createGroup(
      mismatching,
      terms,
      t(matching.length > 0 ? 'calculator.mismatching' : 'calculator.noneMatching'),
    ),
  ];
}

function createGroup(quotes: ProgramQuote[], terms: LoanTerms, title: string): Row[] {
  return quotes.map((quote, index) => ({
    quote,
    terms,
    groupTitle: index === 0 ? title : null,
    isLast: index === quotes.length - 1,
  }));
}

const styles = StyleSheet.create({
  prompt: { paddingTop: SPACING.xl },
  groupTitle: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
