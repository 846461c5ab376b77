import { MAX_PAGE_SIZE } from '@realtor/domain/api/pagination';
import { lookUpPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import { listRequestShowingsEndpoint } from '@realtor/domain/showings/endpoints';
import { useQuery } from '@tanstack/react-query';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { useUserScope } from '../../api/user-scope.ts';

const LOOKUP_RESULT_COUNT = 50;

/** Reads a request's showings from the server, including those of its other owners. */
export function useRemoteShowings(requestId: string, isEnabled: boolean) {
  const { api } = useUserScope();
  return useQuery({
    queryKey: ['showings', requestId],
    queryFn: () => api.call(listRequestShowingsEndpoint, { requestId, limit: MAX_PAGE_SIZE }),
    enabled: isEnabled,
  });
}

export function usePropertyLookup(query: string, isEnabled: boolean) {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...PROPERTIES_KEY, 'showing-lookup', query],
    queryFn: () => api.call(lookUpPropertiesEndpoint, { query, limit: LOOKUP_RESULT_COUNT }),
    enabled: isEnabled,
  });
}
