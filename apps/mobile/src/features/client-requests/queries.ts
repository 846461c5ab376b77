import type { RawInput } from '@realtor/domain/api/endpoint';
import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import {
  checkKnownClientEndpoint,
  getRequestEndpoint,
  searchRequestsEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

const REQUESTS_KEY = ['client-requests'];

/** Reads a request that the phone does not hold. A null `id` reads nothing. */
export function useRemoteRequest(id: string | null): UseQueryResult<ClientRequest> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...REQUESTS_KEY, 'record', id],
    queryFn: id === null ? skipToken : () => api.call(getRequestEndpoint, { id }),
  });
}

export function useRequestSearch(search: RawInput<typeof searchRequestsEndpoint>) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...REQUESTS_KEY, 'search', search],
    fetchPage: (offset) => api.call(searchRequestsEndpoint, { ...search, offset }),
  });
}

/** Returns the colleagues who have an open request with `phone`. The check is advisory, so a failure gives none. */
export function useColleaguesOfClient(phone: string | null): string[] {
  const { api } = useUserScope();
  const { data } = useQuery({
    queryKey: ['known-client', phone],
    queryFn:
      phone === null
        ? skipToken
        : () => api.call(checkKnownClientEndpoint, { phone }, { maxAttemptCount: 1 }),
  });
  return data?.colleagueNames ?? [];
}

/** Returns the function to call after a write to another agent's request. */
export function useInvalidateRemoteRequests(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: REQUESTS_KEY });
}
