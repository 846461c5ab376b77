import { expect, test } from 'vitest';
import { parseTermsParams, resolveTermsDraft } from './terms-draft.ts';

const draft = parseTermsParams({ price: '10000000' });

test('a price alone gives 20 percent down for 20 years', () => {
  expect(resolveTermsDraft(draft).terms).toEqual({
    price: 10_000_000,
    downPayment: 2_000_000,
    termYears: 20,
    borrowerCategory: 'standard',
  });
});

test('a down payment in percent follows the price', () => {
  expect(resolveTermsDraft({ ...draft, price: 15_000_000 }).downPaymentAmount).toBe(3_000_000);
});

test('a down payment in roubles gives its percentage', () => {
  const downPayment = { unit: 'roubles', value: 2_010_000 } as const;

  expect(resolveTermsDraft({ ...draft, downPayment }).downPaymentPercent).toBe(20.1);
});

test.each([
  ['percent', 100],
  ['percent', 1e15],
  ['roubles', 10_000_001],
] as const)('a down payment of %s %d is too high', (unit, value) => {
  expect(resolveTermsDraft({ ...draft, downPayment: { unit, value } }).errorCodes).toEqual({
    downPayment: 'down_payment_too_high',
  });
});

test('an empty field is required', () => {
  expect(resolveTermsDraft({ ...draft, termYears: null }).errorCodes).toEqual({ termYears: 'required' });
});

test.each(['0', '-5', '1.5', 'abc', '9'.repeat(400)])('a link with price %s gives no terms', (price) => {
  expect(resolveTermsDraft(parseTermsParams({ price })).terms).toBeNull();
});
