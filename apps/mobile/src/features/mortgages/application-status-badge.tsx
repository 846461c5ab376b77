import type { ApplicationStatus } from '@realtor/domain/mortgages/application';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/tokens.ts';

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function ApplicationStatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation('mortgages');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
