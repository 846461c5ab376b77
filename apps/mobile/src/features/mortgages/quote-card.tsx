import { formatCompactRoubles, formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPercent, formatTerm } from '@realtor/domain/mortgages/mortgage-formats';
import { calculateMonthlyPayment, type Loan } from '@realtor/domain/mortgages/repayment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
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
          <Figure key={label} label={label} value={value} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.md },
});
