import { formatCompactRoubles } from '@realtor/domain/formats/numbers';
import type { MortgageApplication } from '@realtor/domain/mortgages/application';
import { formatPercent, formatYears } from '@realtor/domain/mortgages/mortgage-formats';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../ui/use-language.ts';

/** `12M ₽ at 12% · 20 years` */
export function useLoanSummary({ price, downPayment, rate, termYears }: MortgageApplication): string {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  return t('list.loanSummary', {
    loan: formatCompactRoubles(price - downPayment, language),
    rate: formatPercent(rate, language),
    term: formatYears(termYears, language),
  });
}
