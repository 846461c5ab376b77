import type { Endpoint, Output, RawInput } from '@realtor/domain/api/endpoint';
import { useRef } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { useUserScope } from './user-scope.ts';

/**
 * Returns a function that calls a write endpoint. Sending unchanged input again after a failure reuses the
 * idempotency key, so a write whose response was lost is replayed instead of repeated.
 */
export function useIdempotentCall<E extends Endpoint>(
  endpoint: E,
): (input: RawInput<E> & object) => Promise<Output<E>> {
  const { api } = useUserScope();
  const { createId } = useAdapters();
  const unconfirmedWrite = useRef<{ inputJson: string; idempotencyKey: string }>(null);
  return async (input) => {
    const inputJson = JSON.stringify(input);
    if (unconfirmedWrite.current?.inputJson !== inputJson) {
      unconfirmedWrite.current = { inputJson, idempotencyKey: createId() };
    }
    const reply = await api.call(endpoint, input, {
      idempotencyKey: unconfirmedWrite.current.idempotencyKey,
    });
    unconfirmedWrite.current = null;
    return reply;
  };
}
