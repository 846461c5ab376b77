import type { FoundRequest } from '@realtor/domain/client-requests/endpoints';
import { EMPTY_REQUEST_FILTER, getCreationRange } from '@realtor/domain/client-requests/request-filter';
import { STATUS_GROUPS, type StatusGroup } from '@realtor/domain/client-requests/status-groups';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRequestsFound } from '../../features/client-requests/empty-request-list.tsx';
import { useRequestSearch } from '../../features/client-requests/queries.ts';
import { RequestCard } from '../../features/client-requests/request-card.tsx';
import { RequestSearchBar } from '../../features/client-requests/request-search-bar.tsx';
import type { StatusLine } from '../../features/client-requests/use-step-text.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { Header } from '../../ui/header.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { StatusTabs } from '../../ui/status-tabs.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { OwnerChips, type OwnerChoice } from './owner-chips.tsx';

const NO_COUNTS = { active: 0, postponed: 0, closed: 0 };

/** Where a manager finds any agent's request. */
export function AgencyRequestsScreen(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const [group, setGroup] = useState<StatusGroup>('active');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_REQUEST_FILTER);
  const [owner, setOwner] = useState<OwnerChoice>(null);
  const search = useRequestSearch({
    query: useDebouncedValue(query),
    statusGroup: group,
    types: filter.types,
    ...getCreationRange(filter),
    ...(owner === 'formerStaff' ? { formerStaffOnly: true } : owner && { ownerId: owner.id }),
  });

  function clearSearch(): void {
    setQuery('');
    setFilter(EMPTY_REQUEST_FILTER);
    setOwner(null);
    setGroup('active');
  }

  return (
    <Screen>
      <Header title={t('agency.title')} />
      <Toolbar>
        <RequestSearchBar query={query} filter={filter} onQueryChange={setQuery} onFilterChange={setFilter} />
        <OwnerChips value={owner} onChange={setOwner} />
      </Toolbar>
      <StatusTabs
        statuses={STATUS_GROUPS}
        getLabel={(option) => t(`list.groups.${option}`)}
        counts={search.data && { ...NO_COUNTS, [group]: search.data.totalCount }}
        value={group}
        onChange={setGroup}
      />
      <QueryContent query={search} skeleton={<CardListSkeleton />} offlineMessage={t('agency.offline')}>
        {({ items }) =>
          items.length === 0 ? (
            <NoRequestsFound onShowGroup={setGroup} onClear={clearSearch} />
          ) : (
            <PagedList query={search} renderItem={({ item }) => <FoundRequestCard request={item} />} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function FoundRequestCard({ request }: { request: FoundRequest }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const getDistrictNames = useDistrictNames();
  const name = request.owner.fullName;
  const statusLine: StatusLine = request.isOwnerActive
    ? { icon: UserRound, tone: 'neutral', text: name }
    : { icon: UserRoundX, tone: 'warning', text: t('agency.formerOwner', { name }) };
  return (
    <RequestCard
      request={request}
      districtNames={getDistrictNames(request.districtIds)}
      statusLine={statusLine}
    />
  );
}
