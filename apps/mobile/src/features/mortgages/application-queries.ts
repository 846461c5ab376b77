import type { Output } from '@realtor/domain/api/endpoint';
import {
  type ApplicationDetail,
  countApplicationsEndpoint,
  getApplicationEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserScope } from '../../api/user-scope.ts';
import { useLiveTopic } from '../../offline/hooks.ts';

/** The first element of every query key of applications. */
export const APPLICATIONS_KEY = 'mortgage-applications';

/** Refetches `query` when an application that the user can list changes. */
export function useLiveApplications(query: { refetch: () => unknown }): void {
  const { user } = useUserScope();
  useLiveTopic(`mortgage-applications:${hasAgentRights(user) ? user.id : 'office'}`, () => query.refetch());
}

export function useApplication(id: string): UseQueryResult<ApplicationDetail> {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [APPLICATIONS_KEY, 'detail', id],
    queryFn: () => api.call(getApplicationEndpoint, { id }),
  });
  useLiveApplications(query);
  return query;
}

export function useApplicationCounts(): Output<typeof countApplicationsEndpoint> | undefined {
  const { api } = useUserScope();
  const query = useQuery({
    queryKey: [APPLICATIONS_KEY, 'counts'],
    queryFn: () => api.call(countApplicationsEndpoint, {}),
  });
  useLiveApplications(query);
  return query.data;
}

export function usePendingApplicationCount(): number | undefined {
  return useApplicationCounts()?.submitted;
}
