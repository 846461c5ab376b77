import { formatFilterParams } from '@realtor/domain/search/filter-params';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_FILTER, useFilterForm } from '../../features/search/use-filter-form.ts';
import { Chip } from '../../ui/chip.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { FilterContent } from './filter-content.tsx';
import { LookupResults } from './lookup-results.tsx';

/** Text in the lookup field replaces the filter with its matches. */
export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const form = useFilterForm(DEFAULT_FILTER);
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <TabHeader title={t('title')}>
        <Chip icon={History} label={t('history.title')} onPress={() => router.push('/history')} />
      </TabHeader>
      <Toolbar>
        <SearchField placeholder={t('lookup.placeholder')} value={query} onChange={setQuery} />
      </Toolbar>
      {query.trim() === '' ? (
        <FilterContent
          form={form}
          onFind={(filter) => router.push({ pathname: '/results', params: formatFilterParams(filter) })}
        />
      ) : (
        <LookupResults query={query.trim()} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}
