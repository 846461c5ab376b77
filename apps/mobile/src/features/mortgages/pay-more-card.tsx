import { Slider } from '@expo/ui/community/slider';
import { formatRoubles } from '@realtor/domain/formats/numbers';
import { getExtraPaymentScale } from '@realtor/domain/mortgages/extra-payment-scale';
import { formatTerm } from '@realtor/domain/mortgages/mortgage-formats';
import {
  calculateEarlyRepayment,
  calculateMonthlyPayment,
  type Loan,
} from '@realtor/domain/mortgages/repayment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { HEIGHTS, RADII, SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { BalanceChart } from './balance-chart.tsx';

interface PayMoreCardProps {
  loan: Loan;
  extraPayment: number;
  onChange: (extraPayment: number) => void;
}

export function PayMoreCard({ loan, extraPayment, onChange }: PayMoreCardProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const colors = useColors();
  const { step, max } = getExtraPaymentScale(calculateMonthlyPayment(loan));
  const { monthCount, interestSaved } = calculateEarlyRepayment(loan, extraPayment);

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {t('payMore.title')}
        </Text>
        <Text variant="headline" color="accent">
          {t('payMore.extra', { amount: formatRoubles(extraPayment) })}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('payMore.slider')}
        value={extraPayment}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surfaceMuted}
        thumbTintColor={colors.accent}
        // Native sliders report 32-bit floats, which can miss the step.
        onValueChange={(value) => onChange(Math.round(value / step) * step)}
        style={styles.slider}
      />
      <BalanceChart loan={loan} extraPayment={extraPayment} />
      <View style={styles.results}>
        <ResultTile
          label={t('payMore.saved')}
          value={formatRoubles(interestSaved)}
          isGain={interestSaved > 0}
        />
        <ResultTile label={t('payMore.newTerm')} value={formatTerm(monthCount, language)} />
      </View>
    </Card>
  );
}

function ResultTile({ label, value, isGain }: { label: string; value: string; isGain?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: isGain ? colors.successSoft : colors.background }]}
    >
      <Text variant="caption" color={isGain ? 'success' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant="headline" color={isGain ? 'success' : 'text'}>
        {value}
      </Text>
    </View>
  );
}

const MIN_TILE_WIDTH = 140;

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  slider: { minHeight: HEIGHTS.touchTarget },
  results: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH, padding: SPACING.md, borderRadius: RADII.field },
});
