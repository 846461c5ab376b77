import type { Endpoint, RawInput } from '@realtor/domain/api/endpoint';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { isTransientFailure } from '../../api/failures.ts';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { INTERNAL_REQUESTS_KEY } from './queries.ts';

/** A write to an internal request. It settles once the open screens show its result, or the cause of a refusal. */
export function useInternalWrite<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<unknown, Error, RawInput<E> & object> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useIdempotentCall(endpoint),
    onSettled: async (_reply, error) => {
      if (!isTransientFailure(error)) {
        await queryClient.invalidateQueries({ queryKey: INTERNAL_REQUESTS_KEY });
      }
    },
  });
}
