import { type ClientRequest, isRequestClosed } from '@realtor/domain/client-requests/client-request';
import type { MortgageApplication } from '@realtor/domain/mortgages/application';
import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatusBadge } from '../../features/mortgages/application-status-badge.tsx';
import { useLoanSummary } from '../../features/mortgages/use-loan-summary.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface RequestApplicationsProps {
  request: ClientRequest;
  isReadOnly: boolean;
}

/** The applications of a client request, and for a buyer the way to the calculator. */
export function RequestApplications({ request, isReadOnly }: RequestApplicationsProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const canApply = !isReadOnly && request.type === 'buy' && !isRequestClosed(request);
  if (!canApply && request.mortgageApplications.length === 0) {
    return null;
  }
  const calculatorParams = { price: request.budget ?? undefined, requestId: request.id };
  return (
    <RowGroup>
      {request.mortgageApplications.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      {canApply && (
        <ListRow
          leading={<IconTile icon={Percent} />}
          title={t('list.calculate')}
          onPress={() => router.push({ pathname: '/mortgage', params: calculatorParams })}
        />
      )}
    </RowGroup>
  );
}

function ApplicationRow({ application }: { application: MortgageApplication }): ReactNode {
  return (
    <ListRow
      title={application.bank}
      subtitle={useLoanSummary(application)}
      detail={<ApplicationStatusBadge status={application.status} />}
      onPress={() => router.push(`/mortgage/applications/${application.id}`)}
    />
  );
}
