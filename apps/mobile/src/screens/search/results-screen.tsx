import { formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyCard } from '@realtor/domain/properties/property';
import type { PropertyFilter, SortOrder } from '@realtor/domain/search/filter';
import { formatFilterParams, parseFilterParams } from '@realtor/domain/search/filter-params';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { ResultCard, ResultListSkeleton } from '../../features/properties/result-card.tsx';
import { FilterChips } from '../../features/search/filter-chips.tsx';
import { useRecordSearch, useSearchResults } from '../../features/search/queries.ts';
import { SortButton } from '../../features/search/sort-button.tsx';
import { ListingMarkBadge } from '../../features/selections/listing-mark-badge.tsx';
import { SELECTION_BAR_CLEARANCE } from '../../features/selections/selection-bar.tsx';
import { SelectionCheckbox } from '../../features/selections/selection-checkbox.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { RequestSelectionBar } from '../selections/request-selection-bar.tsx';
import { useRequestSelection } from '../selections/use-request-selection.ts';
import { getSearchPaths } from './search-paths.ts';

export function ResultsScreen(): ReactNode {
  const { t } = useTranslation('search');
  const { requestId, ...filterParams } = useLocalSearchParams<{ requestId?: string }>();
  const filter = parseFilterParams(filterParams);
  if (!filter) {
    return (
      <Screen>
        <Header title={t('results.title')} />
        <NotFoundState message={t('results.invalidLink')} />
      </Screen>
    );
  }
  return <Results filter={filter} requestId={requestId} />;
}

/** With `requestId`, checkboxes fill that request's draft, and cards show what its client has seen. */
function Results({
  filter,
  requestId,
}: {
  filter: PropertyFilter;
  requestId: string | undefined;
}): ReactNode {
  const { t } = useTranslation('search');
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const results = useSearchResults(filter, sortOrder);
  const { draftId, clientName, marks } = useRequestSelection(requestId);
  const districtNames = useDistrictNames()(filter.districtIds ?? []);
  const count = results.data?.totalCount;

  // A request's matches count as a search only once the user has changed their filter.
  const [initialFilter] = useState(filter);
  const isUserSearch = requestId === undefined || JSON.stringify(filter) !== JSON.stringify(initialFilter);
  useRecordSearch(filter, isUserSearch && results.isSuccess);

  function openFilter(): void {
    router.push({
      pathname: getSearchPaths(requestId).filter,
      params: { ...formatFilterParams(filter), requestId },
    });
  }

  function renderCard(property: PropertyCard): ReactElement {
    return (
      <ResultCard
        property={property}
        badge={<ListingMarkBadge mark={marks.get(property.id)} />}
        action={<SelectionCheckbox property={property} draftId={draftId} />}
        onPress={() => router.push({ pathname: `/properties/${property.id}`, params: { requestId } })}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={
          count === undefined
            ? t('results.title')
            : t('results.count', { count, matchCount: formatInteger(count) })
        }
        subtitle={clientName ? t('results.forClient', { clientName }) : undefined}
      >
        <SortButton value={sortOrder} onChange={setSortOrder} />
      </Header>
      <Toolbar>
        <FilterChips filter={filter} districtNames={districtNames} onPress={openFilter} />
      </Toolbar>
      <QueryContent query={results} skeleton={<ResultListSkeleton />} offlineMessage={t('results.offline')}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('results.emptyTitle')}
              message={t('results.emptyMessage')}
              action={{ label: t('filter.change'), onPress: openFilter }}
            />
          ) : (
            // The key starts another search at the top, even when its pages are cached.
            <PagedList
              key={JSON.stringify([filter, sortOrder])}
              query={results}
              renderItem={({ item }) => renderCard(item)}
              extraBottomPadding={SELECTION_BAR_CLEARANCE}
            />
          )
        }
      </QueryContent>
      {count !== undefined && count > 0 && <RequestSelectionBar requestId={requestId} />}
    </Screen>
  );
}
