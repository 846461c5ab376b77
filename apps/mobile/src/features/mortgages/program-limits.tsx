import { formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPercent } from '@realtor/domain/mortgages/mortgage-formats';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { useLanguage } from '../../ui/use-language.ts';

export function ProgramLimits({ program }: { program: MortgageProgram }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const { minDownPct, maxAmount, maxTermYears, categories } = program;
  const borrowers = categories.includes('standard')
    ? t('program.everyone')
    : categories.map((category) => t(`categories.${category}`)).join(', ');
  return (
    <RowGroup>
      <ValueRow
        label={t('fields.downPayment')}
        value={t('program.from', { value: formatPercent(minDownPct, language) })}
      />
      <ValueRow label={t('program.loan')} value={t('program.upTo', { value: formatRoubles(maxAmount) })} />
      <ValueRow label={t('program.term')} value={t('program.upToYears', { count: maxTermYears })} />
      <ValueRow label={t('program.borrowers')} value={borrowers} />
    </RowGroup>
  );
}
