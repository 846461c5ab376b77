import type { FoundRequest } from '@realtor/domain/client-requests/endpoints';
import { EMPTY_REQUEST_FILTER, getCreationRange } from '@realtor/domain/client-requests/request-filter';
import type { StatusGroup } from '@realtor/domain/client-requests/status-groups';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRequestsFound } from '../../features/client-requests/empty-request-list.tsx';
import { useRequestSearch } from '../../features/client-requests/queries.ts';
import { RequestCard } from '../../features/client-requests/request-card.tsx';
import { RequestSearchBar, StatusTabs } from '../../features/client-requests/request-toolbar.tsx';
import type { StatusLine } from '../../features/client-requests/use-step-text.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { Header } from '../../ui/header.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { AgentOptions } from './agent-options.tsx';

/** One agent, everyone who has left, or null for anyone. */
type OwnerChoice = StaffMember | 'formerStaff' | null;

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
        <StatusTabs
          value={group}
          onChange={setGroup}
          getCount={(other) => (other === group ? (search.data?.totalCount ?? 0) : 0)}
        />
        <OwnerChips value={owner} onChange={setOwner} />
      </Toolbar>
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

function OwnerChips({
  value,
  onChange,
}: {
  value: OwnerChoice;
  onChange: (owner: OwnerChoice) => void;
}): ReactNode {
  const { t } = useTranslation('clientRequests');
  const [isOpen, setIsOpen] = useState(false);
  const agent = value === 'formerStaff' ? null : value;
  return (
    <>
      <ChipRow label={t('fields.owner')}>
        <Chip
          icon={agent ? X : UserRound}
          label={agent?.fullName ?? t('agency.anyAgent')}
          isSelected={agent !== null}
          onPress={() => (agent ? onChange(null) : setIsOpen(true))}
        />
        <Chip
          role="checkbox"
          label={t('agency.formerStaff')}
          isSelected={value === 'formerStaff'}
          onPress={() => onChange(value === 'formerStaff' ? null : 'formerStaff')}
        />
      </ChipRow>
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('fields.owner')}>
        <AgentOptions
          selectedId={agent?.id}
          onSelect={(pickedAgent) => {
            onChange(pickedAgent);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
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
