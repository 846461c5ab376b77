import { getPropertyEndpoint, type PropertyDetail } from '@realtor/domain/properties/property-detail';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorCode } from '../../api/failures.ts';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { deleteRecentProperty, readRecentProperty, saveRecentProperty } from './recent-properties.ts';
import { RECENT_PROPERTIES_KEY } from './use-recent-properties.ts';

export interface PropertyQuery {
  data: PropertyDetail | undefined;
  /** With `data`, an error means that the data is an earlier copy. */
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns the copy in SQLite at once, if there is one, and then the server's, which replaces that copy. */
export function useProperty(id: string): PropertyQuery {
  const { api, database } = useUserScope();
  const queryClient = useQueryClient();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...PROPERTIES_KEY, 'detail', id],
    queryFn: () => api.call(getPropertyEndpoint, { id }),
  });
  const { data: savedCopy } = useQuery({
    queryKey: [...RECENT_PROPERTIES_KEY, id],
    queryFn: () => readRecentProperty(database, id),
  });
  // A failed write only loses the offline copy, so it does not fail the screen.
  const { mutate: updateSavedCopy } = useMutation({
    mutationFn: (property: PropertyDetail | null) =>
      property ? saveRecentProperty(database, property) : deleteRecentProperty(database, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECENT_PROPERTIES_KEY }),
  });

  const serverCopy = getErrorCode(error) === 'not_found' ? null : data;
  useEffect(() => {
    if (serverCopy !== undefined) {
      updateSavedCopy(serverCopy);
    }
  }, [serverCopy, updateSavedCopy]);

  return { data: data ?? savedCopy ?? undefined, error, isFetching, refetch };
}
