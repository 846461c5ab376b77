import type { PropertyFilter } from '@realtor/domain/search/filter';
import { formatFilterParams, parseFilterParams } from '@realtor/domain/search/filter-params';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_FILTER, useFilterForm } from '../../features/search/use-filter-form.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FilterContent } from './filter-content.tsx';
import { getSearchPaths } from './search-paths.ts';

/** Changes the filter of the results that opened it. */
export function FilterScreen(): ReactNode {
  const { t } = useTranslation('search');
  const { requestId, ...filterParams } = useLocalSearchParams<{ requestId?: string }>();
  const form = useFilterForm({ ...DEFAULT_FILTER, ...parseFilterParams(filterParams) });

  function showResults(filter: PropertyFilter): void {
    router.dismissTo({
      pathname: getSearchPaths(requestId).results,
      params: { ...formatFilterParams(filter), requestId },
    });
  }

  return (
    <Screen>
      <Header title={t('filter.title')} />
      <FilterContent form={form} onFind={showResults} />
    </Screen>
  );
}
