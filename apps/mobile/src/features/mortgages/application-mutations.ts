import { ApiError } from '@realtor/domain/api/api-error';
import type { RawInput } from '@realtor/domain/api/endpoint';
import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import {
  decideApplicationEndpoint,
  type Decision,
  submitApplicationEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { useOffline } from '../../offline/hooks.ts';
import { APPLICATIONS_KEY } from './application-queries.ts';

type Submission = RawInput<typeof submitApplicationEndpoint>;

export function useSubmitApplication(): UseMutationResult<unknown, Error, Submission> {
  const offline = useOffline();
  const queryClient = useQueryClient();
  const submit = useIdempotentCall(submitApplicationEndpoint);
  return useMutation({
    mutationFn: (input: Submission) =>
      offline.writeOnline(clientRequestsContract, input.requestId, () => submit(input)),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: APPLICATIONS_KEY }),
    // A refusal usually means that the phone's copy of the program or of the request is out of date.
    onError: (error) => error instanceof ApiError && offline.loop.refresh(),
  });
}

export function useDecideApplication(id: string): UseMutationResult<unknown, Error, Decision> {
  const queryClient = useQueryClient();
  const decide = useIdempotentCall(decideApplicationEndpoint);
  return useMutation({
    mutationFn: (decision: Decision) => decide({ id, ...decision }),
    onSuccess: (application) =>
      queryClient.setQueryData([...APPLICATIONS_KEY, 'detail', id], application ?? undefined),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: APPLICATIONS_KEY }),
  });
}
