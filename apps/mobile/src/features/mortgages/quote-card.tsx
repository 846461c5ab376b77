import { formatCompactRoubles, formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPercent, formatTerm } from '@realtor/domain/mortgages/mortgage-formats';
import { calculateMonthlyPayment, type Loan } from '@realtor/domain/mortgages/repayment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

export function QuoteCard({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const figures = [
    { label: t('quote.rate'), value: formatPercent(loan.annualRatePercent, language) },
    { label: t('quote.loan'), value: formatCompactRoubles(loan.principal, language) },
    { label: t('quote.term'), value: formatTerm(loan.monthCount, language) },
  ];
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('quote.payment')}
      </Text>
      <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {formatRoubles(calculateMonthlyPayment(loan))}
      </Text>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="headline">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.md },
  figure: { flexGrow: 1 },
});
