import { formatCompactRoubles, formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPercent } from '@realtor/domain/mortgages/mortgage-formats';
import type { Mismatch } from '@realtor/domain/mortgages/program-matching';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../ui/use-language.ts';

/** Says why a program does not match, with one reason on each line. */
export function useMismatchText(mismatches: Mismatch[]): string {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();

  function describeMismatch(mismatch: Mismatch): string {
    switch (mismatch.kind) {
      case 'category':
        return t('mismatch.category', {
          categories: mismatch.categories.map((category) => t(`categories.${category}`)).join(', '),
        });
      case 'downPayment':
        return t('mismatch.downPayment', {
          percent: formatPercent(mismatch.minDownPct, language),
          amount: formatRoubles(mismatch.missingAmount),
        });
      case 'loanAmount':
        return t('mismatch.loanAmount', {
          limit: formatCompactRoubles(mismatch.maxAmount, language),
          amount: formatRoubles(mismatch.excessAmount),
        });
      case 'term':
        return t('mismatch.term', { count: mismatch.maxTermYears });
    }
  }

  return mismatches.map(describeMismatch).join('\n');
}
