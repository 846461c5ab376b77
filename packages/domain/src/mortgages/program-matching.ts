import { calculateDownPayment, createLoan, type LoanTerms } from './loan-terms.ts';
import type { BorrowerCategory, MortgageProgram } from './program.ts';
import { calculateMonthlyPayment } from './repayment.ts';

/** One limit of a program that the terms break. Amounts are roubles. */
export type Mismatch =
  | { kind: 'category'; categories: BorrowerCategory[] }
  | { kind: 'downPayment'; minDownPct: number; missingAmount: number }
  | { kind: 'loanAmount'; maxAmount: number; excessAmount: number }
  | { kind: 'term'; maxTermYears: number };

export interface ProgramQuote {
  program: MortgageProgram;
  monthlyPayment: number;
  /** Empty when the program matches. */
  mismatches: Mismatch[];
}

export function findMismatches(program: MortgageProgram, terms: LoanTerms): Mismatch[] {
  const { categories, minDownPct, maxAmount, maxTermYears } = program;
  const missingAmount = calculateDownPayment(terms.price, minDownPct) - terms.downPayment;
  const excessAmount = terms.price - terms.downPayment - maxAmount;

  const mismatches: Mismatch[] = [];
  if (!categories.includes('standard') && !categories.includes(terms.borrowerCategory)) {
    mismatches.push({ kind: 'category', categories });
  }
  if (missingAmount > 0) {
    mismatches.push({ kind: 'downPayment', minDownPct, missingAmount });
  }
  if (excessAmount > 0) {
    mismatches.push({ kind: 'loanAmount', maxAmount, excessAmount });
  }
  if (terms.termYears > maxTermYears) {
    mismatches.push({ kind: 'term', maxTermYears });
  }
  return mismatches;
}

export function quoteProgram(program: MortgageProgram, terms: LoanTerms): ProgramQuote {
  return {
    program,
    monthlyPayment: calculateMonthlyPayment(createLoan(terms, program.rate)),
    mismatches: findMismatches(program, terms),
  };
}

/**
 * Splits `programs` by whether they accept `terms`. Both lists are sorted by monthly payment, except that
 * programs for another borrower category come last, since no change of the amounts makes them match.
 */
export function matchPrograms(
  programs: readonly MortgageProgram[],
  terms: LoanTerms,
): { matching: ProgramQuote[]; mismatching: ProgramQuote[] } {
  const quotes = programs.map((program) => quoteProgram(program, terms)).sort(compareQuotes);
  return {
    matching: quotes.filter(({ mismatches }) => mismatches.length === 0),
    mismatching: quotes.filter(({ mismatches }) => mismatches.length > 0),
  };
}

function compareQuotes(first: ProgramQuote, second: ProgramQuote): number {
  return (
    Number(hasCategoryMismatch(first)) - Number(hasCategoryMismatch(second)) ||
    first.monthlyPayment - second.monthlyPayment ||
    first.program.id.localeCompare(second.program.id)
  );
}

function hasCategoryMismatch({ mismatches }: ProgramQuote): boolean {
  return mismatches.some(({ kind }) => kind === 'category');
}
