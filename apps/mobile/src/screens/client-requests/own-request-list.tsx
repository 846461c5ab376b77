import {
  countRequestFilters,
  EMPTY_REQUEST_FILTER,
  groupRequests,
} from '@realtor/domain/client-requests/request-filter';
import { STATUS_GROUPS, type StatusGroup } from '@realtor/domain/client-requests/status-groups';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRequestList, NoRequestsFound } from '../../features/client-requests/empty-request-list.tsx';
import { RequestSearchBar } from '../../features/client-requests/request-search-bar.tsx';
import { useRequests } from '../../features/client-requests/use-requests.ts';
import { useShowingAgenda } from '../../features/showings/use-showings.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { useOffline } from '../../offline/hooks.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { List } from '../../ui/list.tsx';
import { StatusTabs } from '../../ui/status-tabs.tsx';
import { useNow } from '../../ui/use-now.ts';
import { OwnRequestCard } from './own-request-card.tsx';
import { TodayBlock } from './today-block.tsx';

export function OwnRequestList(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { loop } = useOffline();
  const now = useNow();
  const agenda = useShowingAgenda(now);
  const [group, setGroup] = useState<StatusGroup>('active');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_REQUEST_FILTER);
  const appliedQuery = useDeferredValue(query);
  const { requests, status } = useRequests(appliedQuery);
  const groups = useMemo(() => groupRequests(requests, filter), [requests, filter]);
  const isNarrowed = appliedQuery.trim() !== '' || countRequestFilters(filter) > 0;
  const counts = {
    active: groups.active.length,
    postponed: groups.postponed.length,
    closed: groups.closed.length,
  };
  const hasRequests = isNarrowed || requests.length > 0;

  function clearSearch(): void {
    setQuery('');
    setFilter(EMPTY_REQUEST_FILTER);
  }

  function renderEmptyState(): ReactNode {
    if (isNarrowed) {
      const matchingGroup = STATUS_GROUPS.find((other) => groups[other].length > 0);
      return <NoRequestsFound matchingGroup={matchingGroup} onShowGroup={setGroup} onClear={clearSearch} />;
    }
    return <EmptyRequestList group={hasRequests ? group : null} onShowActive={() => setGroup('active')} />;
  }

  const todayBlock =
    group === 'active' && !isNarrowed ? <TodayBlock requests={requests} agenda={agenda} now={now} /> : null;

  return (
    <>
      <StatusTabs
        statuses={STATUS_GROUPS}
        getLabel={(option) => t(`list.groups.${option}`)}
        counts={status === 'ready' ? counts : undefined}
        value={group}
        onChange={setGroup}
      >
        <OfflineBanner />
        {hasRequests && (
          <RequestSearchBar
            query={query}
            filter={filter}
            onQueryChange={setQuery}
            onFilterChange={setFilter}
          />
        )}
      </StatusTabs>
      {groups[group].length === 0 ? (
        <CacheContent status={status} offlineMessage={t('list.notDownloaded')}>
          {renderEmptyState()}
        </CacheContent>
      ) : (
        <List
          key={group}
          data={groups[group]}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={todayBlock}
          renderItem={({ item }) => <OwnRequestCard request={item} agenda={agenda} now={now} />}
          onRefresh={() => loop.refresh()}
        />
      )}
    </>
  );
}
