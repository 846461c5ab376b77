import { APPLICATION_STATUSES, type ApplicationStatus } from '@realtor/domain/mortgages/application';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { StatusTabs } from '../../ui/status-tabs.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ApplicationCard } from './application-card.tsx';
import { useApplicationCounts, useApplications } from './application-queries.ts';

export function ApplicationList(): ReactNode {
  const { t } = useTranslation('mortgages');
  const { user } = useUserScope();
  const now = useNow();
  const [status, setStatus] = useState<ApplicationStatus>('submitted');
  const query = useApplications(status);
  const emptyState = (
    <EmptyState
      icon={FileText}
      title={t(`list.empty.${status}`)}
      message={t(hasAgentRights(user) ? 'list.emptyForAgent' : 'list.emptyForOffice')}
      action={{ label: t('list.openCalculator'), onPress: () => router.push('/mortgage') }}
    />
  );
  return (
    <>
      <StatusTabs
        statuses={APPLICATION_STATUSES}
        getLabel={(tab) => t(`list.tabs.${tab}`)}
        counts={useApplicationCounts()}
        value={status}
        onChange={setStatus}
      />
      <QueryContent query={query} offlineMessage={t('offline')} skeleton={<CardListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <PagedList
              key={status}
              query={query}
              renderItem={({ item }) => <ApplicationCard application={item} now={now} />}
            />
          )
        }
      </QueryContent>
    </>
  );
}
