import { listSelectionsEndpoint, type revokeSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import type { Selection } from '@realtor/domain/selections/selection';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useOffline } from '../../offline/hooks.ts';
import { writeForRequest } from './write-for-request.ts';

export const SELECTIONS_KEY = ['selections'];

export function useSentSelections() {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: SELECTIONS_KEY,
    fetchPage: (offset) => api.call(listSelectionsEndpoint, { offset }),
  });
}

/** Calls `endpoint` for one selection, then refreshes the list and the selection's request. */
export function useSelectionMutation(endpoint: typeof revokeSelectionEndpoint, { id, requestId }: Selection) {
  const { api } = useUserScope();
  const offline = useOffline();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => writeForRequest(offline, requestId, () => api.call(endpoint, { id })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SELECTIONS_KEY }),
  });
}
