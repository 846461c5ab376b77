import { formatRoubles } from '@realtor/domain/formats/numbers';
import type { ApplicationDetail } from '@realtor/domain/mortgages/endpoints';
import { calculateDownPaymentPercent, createLoan } from '@realtor/domain/mortgages/loan-terms';
import { formatPercent } from '@realtor/domain/mortgages/mortgage-formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { OutcomeCard } from '../../ui/outcome-card.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { STATUS_TONES } from './application-status-badge.tsx';
import { QuoteCard } from './quote-card.tsx';

const STATUS_ICONS = { submitted: Clock, approved: CircleCheck, rejected: CircleX, withdrawn: Undo2 };

/** The status, quote and terms of an application. */
export function ApplicationSummary({ application }: { application: ApplicationDetail }): ReactNode {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const { status, price, downPayment } = application;
  const downPaymentPercent = formatPercent(calculateDownPaymentPercent(price, downPayment), language);
  return (
    <>
      <OutcomeCard
        icon={STATUS_ICONS[status]}
        tone={STATUS_TONES[status]}
        title={t(`detail.outcomes.${status}`, { name: application.decidedBy?.fullName })}
        time={application.decidedAt ?? application.createdAt}
        note={application.decisionNote}
      />
      <QuoteCard loan={createLoan(application, application.rate)} />
      <RowGroup>
        <ValueRow label={t('detail.program')} value={`${application.programName} · ${application.bank}`} />
        <ValueRow label={t('fields.price')} value={formatRoubles(price)} />
        <ValueRow
          label={t('fields.downPayment')}
          value={`${formatRoubles(downPayment)} · ${downPaymentPercent}`}
        />
        <ValueRow label={t('program.loan')} value={formatRoubles(price - downPayment)} />
        <ValueRow label={t('fields.category')} value={t(`categories.${application.borrowerCategory}`)} />
      </RowGroup>
    </>
  );
}
