import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntries } from '../../offline/hooks.ts';
import { searchEntries } from '../../offline/list-entries.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { districtsCollection } from './districts-collection.ts';

interface DistrictListProps {
  role: 'radio' | 'checkbox';
  selectedIds: readonly number[];
  onPress: (districtId: number) => void;
}

/** A searchable list. Districts that were selected when it opened come first, and no row moves while it is open. */
export function DistrictList({ role, selectedIds, onPress }: DistrictListProps): ReactNode {
  const { t } = useTranslation('districts');
  const { entries, status } = useEntries(districtsCollection);
  const [query, setQuery] = useState('');
  const [initialIds] = useState(selectedIds);
  const districts = useMemo(() => {
    const matches = searchEntries(entries, query).map(({ summary }) => summary);
    return [
      ...matches.filter(({ id }) => initialIds.includes(id)),
      ...matches.filter(({ id }) => !initialIds.includes(id)),
    ];
  }, [entries, query, initialIds]);

  if (status !== 'ready' || entries.length === 0) {
    return (
      <CacheContent status={status}>
        <EmptyState icon={MapPin} title={t('empty.title')} message={t('empty.message')} />
      </CacheContent>
    );
  }
  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('search')} value={query} onChange={setQuery} />
      </Toolbar>
      <List
        data={districts}
        isGrouped
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id, name } }) => (
          <OptionRow
            role={role}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onPress(id)}
          />
        )}
        ListEmptyComponent={<NoResultsState />}
      />
    </>
  );
}
