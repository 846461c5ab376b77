import { type } from 'arktype';
import { expect, test } from 'vitest';
import { calculateDownPayment, calculateDownPaymentPercent, loanTermsSchema } from './loan-terms.ts';

const terms = { price: 10_000_000, downPayment: 2_000_000, termYears: 20 };

test.each([
  [{ downPayment: 10_000_000 }, 'downPayment', 'down_payment_too_high'],
  [{ downPayment: -1 }, 'downPayment', 'invalid_amount'],
  [{ termYears: 0 }, 'termYears', 'invalid_term'],
  [{ termYears: 51 }, 'termYears', 'invalid_term'],
  [{ termYears: 1.5 }, 'termYears', 'invalid_term'],
])('%o is rejected on %s with %s', (overrides, field, code) => {
  const result = loanTermsSchema({ ...terms, ...overrides });

  expect(
    result instanceof type.errors && result.issues.map(({ path, message }) => [...path, message]),
  ).toEqual([[field, code]]);
});

test('a down payment of 0 is valid', () => {
  expect(loanTermsSchema.allows({ ...terms, downPayment: 0 })).toBe(true);
});

test.each([
  [10_000_000, 20.1, 2_010_000],
  [9_999_999, 20, 2_000_000],
  [999_999_999_999, 99.99, 999_900_000_000],
])('%d at %d percent needs %d down', (price, percent, expected) => {
  expect(calculateDownPayment(price, percent)).toBe(expected);
});

test('one rouble short of 20 percent is 19.99 percent', () => {
  expect(calculateDownPaymentPercent(10_000_000, 1_999_999)).toBe(19.99);
});
