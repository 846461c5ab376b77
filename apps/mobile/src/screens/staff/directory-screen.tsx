import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DirectoryFilter, DirectoryFilterChips } from '../../features/staff/directory-filter.tsx';
import { DirectoryList } from '../../features/staff/directory-list.tsx';
import { useFavouriteIds } from '../../features/staff/use-favourite-ids.ts';
import { useStaff } from '../../features/staff/use-staff.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { CacheContent } from '../../ui/cache-content.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { RowListSkeleton } from '../../ui/skeleton.tsx';

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DirectoryFilter>('all');

  function showEveryone(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.directory')} />
      <Toolbar>
        <OfflineBanner />
        <SearchField placeholder={t('searchPlaceholder')} value={query} onChange={setQuery} />
        <DirectoryFilterChips filter={filter} onChange={setFilter} />
      </Toolbar>
      <DirectoryContent query={query} filter={filter} onShowEveryone={showEveryone} />
    </Screen>
  );
}

interface DirectoryContentProps {
  query: string;
  filter: DirectoryFilter;
  onShowEveryone: () => void;
}

function DirectoryContent({ query, filter, onShowEveryone }: DirectoryContentProps): ReactNode {
  const { t } = useTranslation('staff');
  const { entries, status } = useStaff(query);
  const favouriteIds = useFavouriteIds();
  const visibleEntries = useMemo(() => {
    if (filter === 'all') {
      return entries;
    }
    return entries.filter(({ id, summary }) =>
      filter === 'favourites' ? favouriteIds.has(id) : summary.department === filter.department,
    );
  }, [entries, filter, favouriteIds]);
  const action = { label: t('showEveryone'), onPress: onShowEveryone };

  if (visibleEntries.length > 0) {
    return <DirectoryList entries={visibleEntries} />;
  }
  return (
    <CacheContent status={status} skeleton={<RowListSkeleton />}>
      {filter === 'favourites' && query === '' ? (
        <EmptyState
          icon={Star}
          title={t('noFavourites.title')}
          message={t('noFavourites.message')}
          action={action}
        />
      ) : (
        <NoResultsState action={action} />
      )}
    </CacheContent>
  );
}
