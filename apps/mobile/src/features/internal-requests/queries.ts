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
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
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
