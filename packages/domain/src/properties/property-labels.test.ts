import { expect, test } from 'vitest';
import { formatPropertyStatus } from './property-labels.ts';

test.each([
  ['sale', 'Sold'],
  ['rent', 'Let'],
] as const)('a sold listing for %s reads %s', (dealType, expected) => {
  expect(formatPropertyStatus({ status: 'sold', dealType }, 'en')).toBe(expected);
});
