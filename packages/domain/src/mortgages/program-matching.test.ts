import { expect, test } from 'vitest';
import type { LoanTerms } from './loan-terms.ts';
import { findMismatches, matchPrograms } from './program-matching.ts';
import type { MortgageProgram } from './program.ts';

const program: MortgageProgram = {
  id: 'standard',
  revision: 1,
  bank: 'Northern Bank',
  name: 'Standard',
  rate: 12,
  minDownPct: 20,
  maxTermYears: 30,
  maxAmount: 30_000_000,
  categories: ['standard'],
};
const terms: LoanTerms = {
  price: 10_000_000,
  downPayment: 2_000_000,
  termYears: 20,
  borrowerCategory: 'standard',
};

test('terms exactly at every limit match', () => {
  expect(findMismatches({ ...program, maxAmount: 8_000_000, maxTermYears: 20 }, terms)).toEqual([]);
});

test('a low down payment reports the missing amount', () => {
  expect(findMismatches(program, { ...terms, downPayment: 1_600_000 })).toEqual([
    { kind: 'downPayment', minDownPct: 20, missingAmount: 400_000 },
  ]);
});

test('exactly 20.1 percent meets a minimum of 20.1 percent', () => {
  expect(findMismatches({ ...program, minDownPct: 20.1 }, { ...terms, downPayment: 2_010_000 })).toEqual([]);
});

test('a loan above the limit reports the excess', () => {
  expect(findMismatches({ ...program, maxAmount: 7_999_999 }, terms)).toEqual([
    { kind: 'loanAmount', maxAmount: 7_999_999, excessAmount: 1 },
  ]);
});

test('a term above the limit reports the limit', () => {
  expect(findMismatches(program, { ...terms, termYears: 31 })).toEqual([{ kind: 'term', maxTermYears: 30 }]);
});

test('a family program rejects a standard borrower', () => {
  expect(findMismatches({ ...program, categories: ['family'] }, terms)).toEqual([
    { kind: 'category', categories: ['family'] },
  ]);
});

test('a standard program accepts a family borrower', () => {
  expect(findMismatches(program, { ...terms, borrowerCategory: 'family' })).toEqual([]);
});

test('matching programs are sorted by monthly payment', () => {
  const { matching } = matchPrograms([{ ...program, rate: 14 }, program], terms);

  expect(matching.map(({ monthlyPayment }) => Math.round(monthlyPayment))).toEqual([88_087, 99_482]);
});

test('programs for another borrower category come after the other mismatches', () => {
  const programs: MortgageProgram[] = [
    { ...program, id: 'family', rate: 6, categories: ['family'] },
    { ...program, id: 'short-term', maxTermYears: 10 },
  ];

  const { mismatching } = matchPrograms(programs, terms);

  expect(mismatching.map((quote) => quote.program.id)).toEqual(['short-term', 'family']);
});
