import {
  clearSearchHistoryEndpoint,
  countPropertiesEndpoint,
  listSearchHistoryEndpoint,
  lookUpPropertiesEndpoint,
  MAX_HISTORY_ENTRY_COUNT,
  saveSearchEndpoint,
  searchPropertiesEndpoint,
} from '@realtor/domain/search/endpoints';
import type { PropertyFilter, SortOrder } from '@realtor/domain/search/filter';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

const HISTORY_KEY = ['search-history'];

export function useSearchResults(filter: PropertyFilter, sortOrder: SortOrder) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...PROPERTIES_KEY, 'search', filter, sortOrder],
    fetchPage: (offset) => api.call(searchPropertiesEndpoint, { ...filter, sortOrder, offset }),
  });
}

/** Returns undefined for a null `filter`, and while the count is loading or unavailable. */
export function useMatchCount(filter: PropertyFilter | null): number | undefined {
  const { api } = useUserScope();
  const { data } = useQuery({
    queryKey: [...PROPERTIES_KEY, 'count', filter],
    queryFn: filter ? () => api.call(countPropertiesEndpoint, filter) : skipToken,
  });
  return data?.totalCount;
}

export function useLookup(query: string) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...PROPERTIES_KEY, 'lookup', query],
    fetchPage: (offset) => api.call(lookUpPropertiesEndpoint, { query, offset }),
    keepsPreviousData: true,
  });
}

export function useSearchHistory() {
  const { api } = useUserScope();
  return useQuery({
    queryKey: HISTORY_KEY,
    queryFn: () => api.call(listSearchHistoryEndpoint, { limit: MAX_HISTORY_ENTRY_COUNT }),
  });
}

/**
 * Records a search in the history whenever `isReady` becomes true or `filter` changes.
 * It reports no failure, because the search itself then fails too.
 */
export function useRecordSearch(filter: PropertyFilter, isReady: boolean): void {
  const { api } = useUserScope();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => api.call(saveSearchEndpoint, { filter }),
    onSuccess: async () => {
      // A first read of the history that is in flight may lack the entry, and invalidation would reuse it.
      await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
      await queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
  });
  const readyFilterJson = isReady ? JSON.stringify(filter) : null;
  useEffect(() => {
    if (readyFilterJson !== null) {
      mutate();
    }
  }, [readyFilterJson, mutate]);
}

export function useClearSearchHistory() {
  const { api } = useUserScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.call(clearSearchHistoryEndpoint, {}),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: HISTORY_KEY }),
  });
}
