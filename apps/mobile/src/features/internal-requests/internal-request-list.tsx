import {
  INTERNAL_REQUEST_STATUSES,
  type InternalRequestStatus,
} from '@realtor/domain/internal-requests/internal-request';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { StatusTabs } from '../../ui/status-tabs.tsx';
import { useNow } from '../../ui/use-now.ts';
import { InternalRequestCard } from './internal-request-card.tsx';
import { useInternalRequestCounts, useInternalRequests } from './queries.ts';

export function InternalRequestList(): ReactNode {
  const { t } = useTranslation('internalRequests');
  const [status, setStatus] = useState<InternalRequestStatus>('open');
  return (
    <>
      <StatusTabs
        statuses={INTERNAL_REQUEST_STATUSES}
        getLabel={(tab) => t(`list.tabs.${tab}`)}
        counts={useInternalRequestCounts()}
        value={status}
        onChange={setStatus}
      />
      <RequestsOfStatus key={status} status={status} />
    </>
  );
}

function RequestsOfStatus({ status }: { status: InternalRequestStatus }): ReactNode {
  const { t } = useTranslation('internalRequests');
  const { user } = useUserScope();
  const now = useNow();
  const query = useInternalRequests(status);
  return (
    <QueryContent query={query} offlineMessage={t('offline')} skeleton={<CardListSkeleton />}>
      {({ items }) =>
        items.length > 0 ? (
          <PagedList
            query={query}
            renderItem={({ item }) => <InternalRequestCard request={item} now={now} />}
          />
        ) : (
          <EmptyState
            icon={Inbox}
            title={t(`list.empty.${status}`)}
            message={t(hasAgentRights(user) ? 'list.emptyForAgent' : 'list.emptyForOffice')}
            action={{ label: t('list.create'), onPress: () => router.push('/internal-requests/new') }}
          />
        )
      }
    </QueryContent>
  );
}
