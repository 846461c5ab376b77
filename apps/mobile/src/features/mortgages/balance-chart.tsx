import { formatTerm } from '@realtor/domain/mortgages/mortgage-formats';
import {
  calculateBalance,
  calculateEarlyRepayment,
  calculateMonthlyPayment,
  type Loan,
  MONTHS_PER_YEAR,
} from '@realtor/domain/mortgages/repayment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

const HEIGHT = 104;
const STROKE_WIDTH = 2.5;
const BASELINE_Y = HEIGHT - STROKE_WIDTH;
const SEGMENT_COUNT = 48;

/** The debt over time: dashed for the plain schedule, and filled for the one with `extraPayment`. */
export function BalanceChart({ loan, extraPayment }: { loan: Loan; extraPayment: number }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const colors = useColors();
  const firstYear = useNow().getFullYear();
  const [width, setWidth] = useState(0);
  const points = getCurvePoints(loan, extraPayment, width);
  const term = formatTerm(calculateEarlyRepayment(loan, extraPayment).monthCount, language);
  const axisLabels = [
    String(firstYear),
    t('payMore.balance'),
    String(firstYear + loan.monthCount / MONTHS_PER_YEAR),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('payMore.chart', { term })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT}>
        <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
        <Polygon points={`${points} 0,${BASELINE_Y}`} fill={colors.accentSoft} />
        <Polyline
          points={getCurvePoints(loan, 0, width)}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="3 4"
        />
        <Polyline points={points} fill="none" stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
      </Svg>
      <View style={styles.axis}>
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" color="textSecondary">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Returns SVG points from the first month to repayment, where `width` spans the loan's full term. */
function getCurvePoints(loan: Loan, extraPayment: number, width: number): string {
  const payment = calculateMonthlyPayment(loan) + extraPayment;
  const { monthCount } = calculateEarlyRepayment(loan, extraPayment);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const month = (monthCount * index) / SEGMENT_COUNT;
    const balanceRatio = calculateBalance(loan, payment, month) / loan.principal;
    const x = (month / loan.monthCount) * width;
    const y = BASELINE_Y - balanceRatio * (BASELINE_Y - STROKE_WIDTH);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }).join(' ');
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
