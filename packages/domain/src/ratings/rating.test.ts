import { expect, test } from 'vitest';
import { formatPeriod, formatShortPeriod } from './period-formats.ts';
import { findNextLight, listHistoryPeriods } from './rating.ts';

test.each([
  [39, { light: 'yellow', pointCount: 1 }],
  [40, { light: 'green', pointCount: 30 }],
  [69, { light: 'green', pointCount: 1 }],
  [70, null],
])('finds the next light above score %i', (score, expected) => {
  expect(findNextLight(score)).toEqual(expected);
});

test('lists six months across the turn of a year', () => {
  expect(listHistoryPeriods('2027-01')).toEqual([
    '2026-08',
    '2026-09',
    '2026-10',
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

test.each([
  ['en', 'May 2027', 'May'],
  ['ru', 'Май 2027', 'Май'],
] as const)('names a period in %s', (language, expectedName, expectedShortName) => {
  expect(formatPeriod('2027-05', language)).toBe(expectedName);
  expect(formatShortPeriod('2027-05', language)).toBe(expectedShortName);
});
