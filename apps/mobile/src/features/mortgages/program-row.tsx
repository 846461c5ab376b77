import { formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPercent } from '@realtor/domain/mortgages/mortgage-formats';
import type { ProgramQuote } from '@realtor/domain/mortgages/program-matching';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { useMismatchText } from './use-mismatch-text.ts';

/** A program with its monthly payment, or with the reasons why it does not match. */
export function ProgramRow({ quote, onPress }: { quote: ProgramQuote; onPress: () => void }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const { program, monthlyPayment, mismatches } = quote;
  const mismatchText = useMismatchText(mismatches);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="row">{program.name}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatPercent(program.rate, language)} · ${program.bank}`}
        </Text>
        {mismatches.length > 0 && (
          <Text variant="caption" color="warning" style={styles.reasons}>
            {mismatchText}
          </Text>
        )}
      </View>
      {mismatches.length === 0 && (
        <View style={styles.payment}>
          <Text variant="headline">{formatRoubles(monthlyPayment)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('perMonth')}
          </Text>
        </View>
      )}
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  reasons: { paddingTop: SPACING.xs },
  payment: { alignItems: 'flex-end' },
});
