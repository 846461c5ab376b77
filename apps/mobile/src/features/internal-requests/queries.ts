import type { Page } from '@realtor/domain/api/pagination';
import {
  countInternalRequestsEndpoint,
  getInternalRequestEndpoint,
  listInternalRequestsEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import {
  getInternalRequestsTopic,
  type InternalRequest,
  type InternalRequestHeader,
  type InternalRequestStatus,
} from '@realtor/domain/internal-requests/internal-request';
import { listMyPropertiesEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { lookUpPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useLiveTopic } from '../../offline/hooks.ts';

/** The start of every query key of internal requests. */
export const INTERNAL_REQUESTS_KEY = ['internal-requests'];

/** Refetches `query` when a request that the user wrote, or one for the user's role, changes. */
function useLiveRefetch(query: { refetch: () => unknown }): void {
  const { user } = useUserScope();
  useLiveTopic(getInternalRequestsTopic(user), () => query.refetch());
}

export function useInternalRequests(
  status: InternalRequestStatus,
): UseInfiniteQueryResult<Page<InternalRequestHeader>> {
  const { api } = useUserScope();
  const query = usePagedQuery({
    queryKey: [...INTERNAL_REQUESTS_KEY, 'list', status],
    fetchPage: (offset) => api.call(listInternalRequestsEndpoint, { status, offset }),
  });
  useLiveRefetch(query);
  return query;
}

export function useInternalRequest(id: string): UseQueryResult<InternalRequest> {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [...INTERNAL_REQUESTS_KEY, 'detail', id],
    queryFn: () => api.call(getInternalRequestEndpoint, { id }),
  });
  useLiveRefetch(query);
  return query;
}

export function useInternalRequestCounts(): Record<InternalRequestStatus, number> | undefined {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [...INTERNAL_REQUESTS_KEY, 'counts'],
    queryFn: () => api.call(countInternalRequestsEndpoint, {}),
  });
  useLiveRefetch(query);
  return query.data;
}

export function useActiveInternalRequestCount(): number | undefined {
  const counts = useInternalRequestCounts();
  return counts && counts.open + counts.in_progress;
}

/** Lists the user's own listings, or with a `query` every matching listing unless `isOwnOnly`. */
export function usePropertyOptions(
  query: string,
  isOwnOnly: boolean,
): UseInfiniteQueryResult<Page<PropertyCard>> {
  const { api } = useUserScope();
  return usePagedQuery<Page<PropertyCard>>({
    queryKey: [...PROPERTIES_KEY, 'internal-request-options', isOwnOnly, query],
    fetchPage: (offset) =>
      isOwnOnly || query === ''
        ? api.call(listMyPropertiesEndpoint, { query, offset })
        : api.call(lookUpPropertiesEndpoint, { query, offset }),
    keepsPreviousData: true,
  });
}
