import { expect, test } from 'vitest';
import { formatNumberInput } from './number-input.ts';

test.each(['12500000', '12 500 000 ₽', '12,500,000', '12 500 000,50', '12 500 000 руб.'])(
  'groups the whole number %s',
  (text) => {
    expect(formatNumberInput(text, {})).toBe('12\u00a0500\u00a0000');
  },
);

test.each([
  ['54,', '54,'],
  ['54.3', '54.3'],
  ['54,345', '54,34'],
])('formats the decimal %s as %s', (text, expected) => {
  expect(formatNumberInput(text, { isDecimal: true })).toBe(expected);
});

test('keeps the minus sign of a signed number', () => {
  expect(formatNumberInput('-1', { isSigned: true })).toBe('-1');
});
