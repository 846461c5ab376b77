import type { PropertyCard } from '@realtor/domain/properties/property';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserScope } from '../../api/user-scope.ts';
import { listRecentProperties } from './recent-properties.ts';

export const RECENT_PROPERTIES_KEY = ['recent-properties'];

/** Lists the properties that the user has opened, the latest first. It needs no connection. */
export function useRecentProperties(): UseQueryResult<PropertyCard[]> {
  const { database } = useUserScope();
  return useQuery({ queryKey: RECENT_PROPERTIES_KEY, queryFn: () => listRecentProperties(database) });
}
