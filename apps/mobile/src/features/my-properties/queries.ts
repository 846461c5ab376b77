import { listMyPropertiesEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { PropertyStatus } from '@realtor/domain/properties/property';
import { getPropertyEndpoint, type PropertyDetail } from '@realtor/domain/properties/property-detail';
import { keepPreviousData, type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserScope } from '../../api/user-scope.ts';

/** Every query that shows listings starts with this key, in all features. */
const PROPERTIES_KEY = 'properties';

export function getEditedPropertyKey(id: string): string[] {
  return ['edited-property', id];
}

/** Never falls back to the offline copy, whose old values a save would write back. */
export function useEditedProperty(id: string): UseQueryResult<PropertyDetail> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: getEditedPropertyKey(id),
    queryFn: () => api.call(getPropertyEndpoint, { id }),
  });
}

/** Shows the reply to a write in the form, and refreshes every other view of listings. */
export async function storeChangedProperty(
  queryClient: QueryClient,
  property: PropertyDetail,
): Promise<void> {
  const queryKey = getEditedPropertyKey(property.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, property);
  void queryClient.invalidateQueries({ queryKey: [PROPERTIES_KEY] });
}

export function getMyPropertiesKey(...parts: unknown[]): unknown[] {
  return [PROPERTIES_KEY, 'mine', ...parts];
}

/** Counts the user's listings by status, among those that match `query`. */
export function useStatusCounts(query = ''): Record<PropertyStatus, number> | undefined {
  const { api } = useUserScope();
  return useQuery({
    queryKey: getMyPropertiesKey('counts', query),
    queryFn: () => api.call(listMyPropertiesEndpoint, { query, limit: 1 }),
    placeholderData: keepPreviousData,
  }).data?.statusCounts;
}
