import { type Traversal, type } from 'arktype';
import { amountSchema, MAX_AMOUNT } from '../validation/field-schemas.ts';
import { borrowerCategorySchema } from './program.ts';
import { type Loan, MONTHS_PER_YEAR } from './repayment.ts';

export const MAX_TERM_YEARS = 50;
export const DEFAULT_TERM_YEARS = 20;
export const DEFAULT_DOWN_PAYMENT_PERCENT = 20;

/** Spread into an input, which then narrows with `checkDownPayment`. */
export const loanTermsFields = {
  price: amountSchema,
  downPayment: type('number.integer').narrow(
    (amount, context) =>
      (amount >= 0 && amount <= MAX_AMOUNT) ||
      context.reject({ message: 'invalid_amount', expected: `from 0 to ${MAX_AMOUNT}` }),
  ),
  termYears: type('number').narrow(
    (yearCount, context) =>
      (Number.isInteger(yearCount) && yearCount >= 1 && yearCount <= MAX_TERM_YEARS) ||
      context.reject({ message: 'invalid_term', expected: `an integer from 1 to ${MAX_TERM_YEARS}` }),
  ),
  borrowerCategory: borrowerCategorySchema.default('standard'),
} as const;

export function checkDownPayment(
  { price, downPayment }: { price: number; downPayment: number },
  context: Traversal,
): boolean {
  return (
    downPayment < price ||
    context.reject({ path: ['downPayment'], message: 'down_payment_too_high', expected: 'less than price' })
  );
}

/** What a borrower asks for, before a program is chosen. */
export const loanTermsSchema = type(loanTermsFields).narrow(checkDownPayment);
export type LoanTerms = typeof loanTermsSchema.infer;

/** Returns the least whole amount that is `percent` of `price` or more. `percent` has at most two decimals. */
export function calculateDownPayment(price: number, percent: number): number {
  // BigInt, because the product of a price and basis points can pass 2^53.
  const basisPoints = BigInt(Math.round(percent * 100));
  return Number((BigInt(price) * basisPoints + 9_999n) / 10_000n);
}

/** Rounds down to two decimals, so the result never suggests that a minimum is met when it is not. */
export function calculateDownPaymentPercent(price: number, downPayment: number): number {
  return Number((BigInt(downPayment) * 10_000n) / BigInt(price)) / 100;
}

/** The terms that a quote assumes when only the price is known. */
export function createDefaultTerms(price: number): LoanTerms {
  return {
    price,
    downPayment: calculateDownPayment(price, DEFAULT_DOWN_PAYMENT_PERCENT),
    termYears: DEFAULT_TERM_YEARS,
    borrowerCategory: 'standard',
  };
}

export function createLoan({ price, downPayment, termYears }: LoanTerms, annualRatePercent: number): Loan {
  return { principal: price - downPayment, annualRatePercent, monthCount: termYears * MONTHS_PER_YEAR };
}
