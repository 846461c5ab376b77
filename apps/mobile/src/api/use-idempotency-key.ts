import { useRef } from 'react';
import { useAdapters } from '../adapters/adapters.ts';

/**
 * Returns a function that gives the same key while `input` is unchanged. Sending a form again after a lost
 * response then replays the first write, and an edited form is never mistaken for that replay.
 */
export function useIdempotencyKey(): (input: object) => string {
  const { createId } = useAdapters();
  const lastWrite = useRef<{ inputJson: string; key: string }>(null);
  return (input) => {
    const inputJson = JSON.stringify(input);
    if (lastWrite.current?.inputJson !== inputJson) {
      lastWrite.current = { inputJson, key: createId() };
    }
    return lastWrite.current.key;
  };
}
