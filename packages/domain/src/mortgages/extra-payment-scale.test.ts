import { expect, test } from 'vitest';
import { getExtraPaymentScale } from './extra-payment-scale.ts';

test.each([
  [0.5, 100, 1000],
  [24_300, 500, 25_000],
  [88_087, 1000, 90_000],
  [131_250, 5000, 150_000],
  [25_000_001, 1_000_000, 30_000_000],
])('a payment of %d gives steps of %d up to %d', (monthlyPayment, step, max) => {
  expect(getExtraPaymentScale(monthlyPayment)).toEqual({ step, max });
});
