import { formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyFilter } from '@realtor/domain/search/filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useMatchCount } from './queries.ts';
import type { FilterForm } from './use-filter-form.ts';

/** Reset, and Find with the live count. */
export function FilterActions({
  form,
  onFind,
}: {
  form: FilterForm;
  onFind: (filter: PropertyFilter) => void;
}): ReactNode {
  const { t } = useTranslation('search');
  const { filter } = form;
  const countedFilter = useDebouncedValue(filter);
  const matchCount = useMatchCount(countedFilter);
  const isCountCurrent = matchCount !== undefined && countedFilter === filter;

  function runSearch(): void {
    if (filter) {
      Keyboard.dismiss();
      onFind(filter);
    }
  }

  return (
    <View style={styles.actions}>
      <Button variant="muted" label={t('filter.reset')} onPress={form.reset} />
      <Button
        label={
          isCountCurrent ? t('filter.findCount', { matchCount: formatInteger(matchCount) }) : t('filter.find')
        }
        isDisabled={filter === null}
        onPress={runSearch}
        style={styles.find}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.md }, find: { flex: 1 } });
