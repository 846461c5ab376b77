import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calculateBalance,
  calculateEarlyRepayment,
  calculateMonthlyPayment,
  calculateTermMonths,
} from './repayment.ts';

// The reference figures are those of the numpy-financial and Formula.js test suites.
describe('reference figures', () => {
  test.each([
    [15_000, 8, 60, 304.1459143262052],
    [15_000, 0, 60, 250],
    [200_000, 7.5, 180, 1854.0247200054619],
    [100_000, 10, 24, 4614.49263375167],
    [100_000, 0, 24, 4166.666666666667],
  ])(
    '%d at %d percent for %d months costs %d a month',
    (principal, annualRatePercent, monthCount, expected) => {
      expect(calculateMonthlyPayment({ principal, annualRatePercent, monthCount })).toBeCloseTo(expected, 8);
    },
  );

  test.each([
    [8000, 7, 150, 64.07335],
    [1000, 0, 100, 10],
  ])(
    '%d at %d percent paid at %d a month takes %d months',
    (principal, annualRatePercent, payment, expected) => {
      expect(calculateTermMonths({ principal, annualRatePercent }, payment)).toBeCloseTo(expected, 5);
    },
  );

  test.each([
    [13, 24, 614.0863271085149, 9916.77251395708],
    [1, 24, 1169.9649033716187, 19891.752778759568],
  ])(
    'months %d to %d of 100 000 at 10 percent for 30 years repay %d and cost %d',
    (firstMonth, lastMonth, expectedPrincipal, expectedInterest) => {
      const loan = { principal: 100_000, annualRatePercent: 10, monthCount: 360 };
      const payment = calculateMonthlyPayment(loan);

      const repaid =
        calculateBalance(loan, payment, firstMonth - 1) - calculateBalance(loan, payment, lastMonth);

      expect(repaid).toBeCloseTo(expectedPrincipal, 6);
      expect(payment * (lastMonth - firstMonth + 1) - repaid).toBeCloseTo(expectedInterest, 6);
    },
  );
});

describe('calculateEarlyRepayment', () => {
  test.each([
    { principal: 8_000_000, rate: 12, years: 20, extra: 20_000, monthCount: 136, saved: 6_501_871 },
    { principal: 8_000_000, rate: 12, years: 5, extra: 1000, monthCount: 60, saved: 21_670 },
    { principal: 8_000_000, rate: 12, years: 30, extra: 0, monthCount: 360, saved: 0 },
    { principal: 6_000_000, rate: 0, years: 20, extra: 5000, monthCount: 200, saved: 0 },
  ])(
    '$principal at $rate percent for $years years plus $extra takes $monthCount months and saves $saved',
    ({ principal, rate, years, extra, monthCount, saved }) => {
      const result = calculateEarlyRepayment(
        { principal, annualRatePercent: rate, monthCount: years * 12 },
        extra,
      );

      expect(result.monthCount).toBe(monthCount);
      expect(Math.round(result.interestSaved)).toBe(saved);
    },
  );

  test('an extra payment above the principal repays the loan in one month', () => {
    const loan = { principal: 1_000_000, annualRatePercent: 12, monthCount: 120 };

    expect(calculateEarlyRepayment(loan, 5_000_000).monthCount).toBe(1);
  });
});

describe('for any loan', () => {
  const KOPECK = 0.01;
  const parameters = { seed: 1, numRuns: 2000 };
  const loans = fc.record({
    principal: fc.integer({ min: 100_000, max: 2_000_000_000 }),
    annualRatePercent: fc.integer({ min: 0, max: 4000 }).map((basisPoints) => basisPoints / 100),
    monthCount: fc.integer({ min: 1, max: 50 }).map((yearCount) => yearCount * 12),
  });
  const extraPayments = fc.integer({ min: 0, max: 2_000_000 });

  test('the saving is never negative', async () => {
    await fc.assert(
      fc.property(loans, extraPayments, (loan, extraPayment) => {
        expect(calculateEarlyRepayment(loan, extraPayment).interestSaved).toBeGreaterThanOrEqual(0);
      }),
      parameters,
    );
  });

  test('the saving never falls as the extra payment rises', async () => {
    await fc.assert(
      fc.property(loans, extraPayments, extraPayments, (loan, extraPayment, increase) => {
        const saving = calculateEarlyRepayment(loan, extraPayment).interestSaved;
        const nextSaving = calculateEarlyRepayment(loan, extraPayment + increase).interestSaved;

        expect(nextSaving).toBeGreaterThanOrEqual(saving - KOPECK);
      }),
      parameters,
    );
  });

  test('the saving is within one payment of the approximation that counts the last payment in full', async () => {
    await fc.assert(
      fc.property(loans, extraPayments, (loan, extraPayment) => {
        const payment = calculateMonthlyPayment(loan);
        const { monthCount, interestSaved } = calculateEarlyRepayment(loan, extraPayment);
        const approximation = payment * loan.monthCount - (payment + extraPayment) * monthCount;

        expect(Math.abs(interestSaved - approximation)).toBeLessThanOrEqual(payment + extraPayment);
      }),
      parameters,
    );
  });

  test('the term equals that of a month-by-month schedule', async () => {
    await fc.assert(
      fc.property(loans, fc.integer({ min: 1, max: 2_000_000 }), (loan, extraPayment) => {
        const payment = calculateMonthlyPayment(loan) + extraPayment;
        let expectedMonthCount = 0;
        for (let balance = loan.principal; balance > KOPECK; expectedMonthCount += 1) {
          balance += (balance * loan.annualRatePercent) / 1200 - payment;
        }

        expect(calculateEarlyRepayment(loan, extraPayment).monthCount).toBe(expectedMonthCount);
      }),
      parameters,
    );
  });
});
