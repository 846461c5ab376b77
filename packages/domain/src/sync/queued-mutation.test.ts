import { expect, test } from 'vitest';
import { calculateAgeMs, MAX_AGE_MS } from './queued-mutation.ts';

const createdAt = new Date('2027-01-11T10:00:00Z');

test.each([
  ['2027-01-11T10:01:00Z', 60_000],
  ['2027-01-11T09:00:00Z', 0],
  ['2030-01-11T10:00:00Z', MAX_AGE_MS],
])(
  "a mutation from 2027-01-11T10:00:00Z, sent when the phone's clock reads %s, is %i ms old",
  (now, expected) => {
    expect(calculateAgeMs(createdAt, new Date(now))).toBe(expected);
  },
);
