import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntries } from '../../offline/hooks.ts';
import { searchEntries } from '../../offline/list-entries.ts';
import { CacheUnavailableState } from '../../ui/cache-unavailable-state.tsx';
import { RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { districtsCollection } from './districts-collection.ts';

interface DistrictListProps {
  role: 'radio' | 'checkbox';
  selectedIds: readonly number[];
  onPress: (districtId: number) => void;
}

/** A searchable list. Districts that were selected when it opened come first, and no row moves while it is open. */
export function DistrictList({ role, selectedIds, onPress }: DistrictListProps): ReactNode {
  const { t } = useTranslation(['districts', 'common']);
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

  if (status === 'loading') {
    return <CardListSkeleton />;
  }
  if (status === 'unavailable') {
    return <CacheUnavailableState />;
  }
  if (entries.length === 0) {
    return <EmptyState icon={MapPin} title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <SearchField placeholder={t('search')} value={query} onChange={setQuery} style={styles.search} />
      <List
        data={districts}
        hasGaps={false}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id, name }, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === districts.length - 1}>
            <OptionRow
              role={role}
              label={name}
              isSelected={selectedIds.includes(id)}
              onPress={() => onPress(id)}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common:noResults.title')}
            message={t('common:noResults.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACING.lg } });
