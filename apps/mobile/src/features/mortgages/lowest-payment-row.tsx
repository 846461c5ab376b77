import { formatRoubles } from '@realtor/domain/formats/numbers';
import { createDefaultTerms, DEFAULT_DOWN_PAYMENT_PERCENT } from '@realtor/domain/mortgages/loan-terms';
import { formatPercent, formatYears } from '@realtor/domain/mortgages/mortgage-formats';
import { matchPrograms } from '@realtor/domain/mortgages/program-matching';
import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { usePrograms } from './use-programs.ts';

/** The cheapest program for `price` on the default terms. It opens the calculator on the same terms. */
export function LowestPaymentRow({ price, requestId }: { price: number; requestId?: string }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const { programs } = usePrograms();
  const terms = createDefaultTerms(price);
  const { matching } = matchPrograms(programs, terms);
  const [lowest] = matching;
  const assumptions = t('lowest.assumptions', {
    percent: formatPercent(DEFAULT_DOWN_PAYMENT_PERCENT, language),
    term: formatYears(terms.termYears, language),
    count: matching.length,
  });
  return (
    <ListRow
      leading={<IconTile icon={Percent} size={ROW_LEADING_SIZE} />}
      title={
        lowest ? t('lowest.title', { payment: formatRoubles(lowest.monthlyPayment) }) : t('calculator.title')
      }
      subtitle={lowest ? assumptions : t('lowest.fallback')}
      onPress={() => router.push({ pathname: '/mortgage', params: { price, requestId } })}
    />
  );
}
