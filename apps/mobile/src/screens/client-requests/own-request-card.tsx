import { getNextStep } from '@realtor/domain/client-requests/next-step';
import type { RequestSummary } from '@realtor/domain/client-requests/request-summary';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestCard } from '../../features/client-requests/request-card.tsx';
import { type StatusLine, useStepText } from '../../features/client-requests/use-step-text.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import type { ShowingAgenda } from '../../features/showings/use-showings.ts';
import { useSyncState } from '../../offline/hooks.ts';

interface OwnRequestCardProps {
  request: RequestSummary;
  agenda: ShowingAgenda;
  now: Date;
}

/** A card that says what happens next, unless the request has a change that the server has not accepted. */
export function OwnRequestCard({ request, agenda, now }: OwnRequestCardProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const getDistrictNames = useDistrictNames();
  const describeStep = useStepText(now);
  const syncState = useSyncState(request.id);

  function getStatusLine(): StatusLine {
    if (syncState === 'failed') {
      return { icon: CircleAlert, tone: 'danger', text: t('step.failed') };
    }
    if (syncState === 'pending') {
      return { icon: Clock, tone: 'warning', text: t('step.pending') };
    }
    const showings = [...agenda.needingResult, ...agenda.upcoming].filter(
      ({ requestId }) => requestId === request.id,
    );
    return describeStep(getNextStep(request, showings, now), request);
  }

  return (
    <RequestCard
      request={request}
      districtNames={getDistrictNames(request.districtIds)}
      statusLine={getStatusLine()}
    />
  );
}
