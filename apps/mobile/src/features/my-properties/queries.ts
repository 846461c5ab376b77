import { listMyPropertiesEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { PropertyStatus } from '@realtor/domain/properties/property';
import { getPropertyEndpoint, type PropertyDetail } from '@realtor/domain/properties/property-detail';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

function getEditedPropertyKey(id: string): string[] {
  return ['edited-property', id];
}

/**
 * Reads a listing for its form. Saving writes every field back, so the result is neither cached between visits
 * nor taken from the offline copy.
 */
export function useEditedProperty(id: string): UseQueryResult<PropertyDetail> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: getEditedPropertyKey(id),
    queryFn: () => api.call(getPropertyEndpoint, { id }),
    gcTime: 0,
  });
}

/** Shows the reply to a write in the listing's form, if that is open, and refreshes every other view of listings. */
export async function storeChangedProperty(
  queryClient: QueryClient,
  property: PropertyDetail,
): Promise<void> {
  const queryKey = getEditedPropertyKey(property.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData({ queryKey }, property);
  void queryClient.invalidateQueries({ queryKey: PROPERTIES_KEY });
}

/** An undefined `status` lists every status. */
export function useMyProperties(status: PropertyStatus | undefined, query: string) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...PROPERTIES_KEY, 'mine', status, query],
    fetchPage: (offset) => api.call(listMyPropertiesEndpoint, { status, query, offset }),
    keepsPreviousData: true,
  });
}

/** Counts the user's listings by status. Undefined until that is known. */
export function useStatusCounts(): Record<PropertyStatus, number> | undefined {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...PROPERTIES_KEY, 'my-counts'],
    queryFn: () => api.call(listMyPropertiesEndpoint, { limit: 1 }),
  }).data?.statusCounts;
}
