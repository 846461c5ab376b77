import { expect, test } from 'vitest';
import { isListingAvailable } from './selection.ts';

test.each([
  ['active', true],
  ['reserved', true],
  ['sold', false],
  ['archived', false],
] as const)('a listing with status %s is available to a client: %s', (status, expected) => {
  expect(isListingAvailable({ status })).toBe(expected);
});
