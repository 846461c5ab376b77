import type { Page } from '@realtor/domain/api/pagination';
import { type ApplicationStatus, getApplicationsTopic } from '@realtor/domain/mortgages/application';
import {
  type ApplicationDetail,
  countApplicationsEndpoint,
  getApplicationEndpoint,
  listApplicationsEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useLiveTopic } from '../../offline/hooks.ts';

/** The start of every query key of applications. */
export const APPLICATIONS_KEY = ['mortgage-applications'];

/** Refetches `query` when an application that the user can list changes. */
function useLiveApplications(query: { refetch: () => unknown }): void {
  const { user } = useUserScope();
  useLiveTopic(getApplicationsTopic(user), () => query.refetch());
}

export function useApplications(status: ApplicationStatus): UseInfiniteQueryResult<Page<ApplicationDetail>> {
  const { api } = useUserScope();
  const query = usePagedQuery({
    queryKey: [...APPLICATIONS_KEY, 'list', status],
    fetchPage: (offset) => api.call(listApplicationsEndpoint, { status, offset }),
  });
  useLiveApplications(query);
  return query;
}

export function useApplication(id: string): UseQueryResult<ApplicationDetail> {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [...APPLICATIONS_KEY, 'detail', id],
    queryFn: () => api.call(getApplicationEndpoint, { id }),
  });
  useLiveApplications(query);
  return query;
}

export function useApplicationCounts(): Record<ApplicationStatus, number> | undefined {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [...APPLICATIONS_KEY, 'counts'],
    queryFn: () => api.call(countApplicationsEndpoint, {}),
  });
  useLiveApplications(query);
  return query.data;
}

export function usePendingApplicationCount(): number | undefined {
  return useApplicationCounts()?.submitted;
}
