import { type } from 'arktype';

export const BORROWER_CATEGORIES = ['standard', 'family', 'it', 'military'] as const;
export const borrowerCategorySchema = type.enumerated(...BORROWER_CATEGORIES);
export type BorrowerCategory = typeof borrowerCategorySchema.infer;

export const mortgageProgramSchema = type({
  id: 'string',
  revision: 'number',
  bank: 'string',
  name: 'string',
  /** Percent a year. */
  rate: 'number',
  minDownPct: 'number',
  maxTermYears: 'number',
  maxAmount: 'number',
  /** A program with `standard` is open to every borrower. */
  categories: borrowerCategorySchema.array(),
});
export type MortgageProgram = typeof mortgageProgramSchema.infer;
