import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCompactNumber, formatDecimal, formatRoubles, parseNumber } from './numbers.ts';

test.each([
  ['54,3', 54.3],
  ['54.3', 54.3],
  ['12 500 000', 12_500_000],
  ['12\u00a0500\u00a0000 ₽', 12_500_000],
  ['2 942 775 500', 2_942_775_500],
])('parses %s as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '1e3', '12abc', '1,200,000', '0x10'])('parses %j as null', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('parses every formatted amount back to itself', async () => {
  const amounts = fc.integer({ min: 0, max: 999_999_999_999 });
  await fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseNumber(formatRoubles(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('formats a Russian decimal with a comma and no trailing zero', () => {
  expect(formatDecimal(64.2, 'ru')).toBe('64,2');
});

test.each([
  [11_640_000, '11.6M'],
  [232_100, '232K'],
  [999_900, '1M'],
  [950, '950'],
])('formats %d compactly as %s', (value, expected) => {
  expect(formatCompactNumber(value, 'en')).toBe(expected);
});
