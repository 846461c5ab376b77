import { countRequestFilters, type RequestFilter } from '@realtor/domain/client-requests/request-filter';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ActiveFilterChips } from './active-filter-chips.tsx';
import { RequestFilterForm } from './request-filter-form.tsx';

interface RequestSearchBarProps {
  query: string;
  filter: RequestFilter;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: RequestFilter) => void;
}

export function RequestSearchBar({
  query,
  filter,
  onQueryChange,
  onFilterChange,
}: RequestSearchBarProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterCount = countRequestFilters(filter);
  return (
    <>
      <View style={styles.row}>
        <SearchField
          placeholder={t('list.search')}
          value={query}
          onChange={onQueryChange}
          style={styles.search}
        />
        <IconButton
          icon={SlidersHorizontal}
          variant={filterCount > 0 ? 'primary' : 'muted'}
          label={t('filter.open', { count: filterCount })}
          onPress={() => {
            Keyboard.dismiss();
            setIsFilterOpen(true);
          }}
        />
        <Sheet isOpen={isFilterOpen} onClose={() => setIsFilterOpen(false)} title={t('filter.title')}>
          <RequestFilterForm
            initialFilter={filter}
            onApply={(nextFilter) => {
              onFilterChange(nextFilter);
              setIsFilterOpen(false);
            }}
          />
        </Sheet>
      </View>
      {filterCount > 0 && <ActiveFilterChips filter={filter} onChange={onFilterChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
