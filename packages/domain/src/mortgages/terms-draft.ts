import { type } from 'arktype';
import { parseNumber } from '../formats/numbers.ts';
import { amountSchema } from '../validation/field-schemas.ts';
import {
  calculateDownPayment,
  calculateDownPaymentPercent,
  DEFAULT_DOWN_PAYMENT_PERCENT,
  DEFAULT_TERM_YEARS,
  type LoanTerms,
  loanTermsSchema,
} from './loan-terms.ts';
import { BORROWER_CATEGORIES, type BorrowerCategory } from './program.ts';

/** Loan terms while they are typed. Null is an empty field. */
export interface TermsDraft {
  price: number | null;
  /** Kept in the unit that was typed last, so a percentage follows the price and an amount does not. */
  downPayment: { unit: 'roubles' | 'percent'; value: number | null };
  termYears: number | null;
  borrowerCategory: BorrowerCategory;
}

export interface ResolvedDraft {
  downPaymentAmount: number | null;
  downPaymentPercent: number | null;
  /** Null until every field is filled and valid. */
  terms: LoanTerms | null;
  /** Validation codes by field name. An empty field has `required`. */
  errorCodes: Partial<Record<string, string>>;
}

export type TermsParams = Partial<Record<keyof LoanTerms, string>>;

/** Reads terms from the parameters of a link, with defaults for what is missing. */
export function parseTermsParams(params: TermsParams): TermsDraft {
  const downPayment = parseNumber(String(params.downPayment));
  return {
    price: parseNumber(String(params.price)),
    downPayment:
      downPayment === null
        ? { unit: 'percent', value: DEFAULT_DOWN_PAYMENT_PERCENT }
        : { unit: 'roubles', value: downPayment },
    termYears: parseNumber(String(params.termYears)) ?? DEFAULT_TERM_YEARS,
    borrowerCategory:
      BORROWER_CATEGORIES.find((category) => category === params.borrowerCategory) ?? 'standard',
  };
}

export function resolveTermsDraft(draft: TermsDraft): ResolvedDraft {
  const downPayment = convertDownPayment(draft);
  const values = { ...draft, downPayment: downPayment.downPaymentAmount };
  const result = loanTermsSchema(values);
  if (!(result instanceof type.errors)) {
    return { ...downPayment, terms: result, errorCodes: {} };
  }
  const errorCodes = Object.fromEntries(result.issues.map(({ path, message }) => [String(path[0]), message]));
  for (const field of ['price', 'downPayment', 'termYears'] as const) {
    if (values[field] === null) {
      errorCodes[field] = 'required';
    }
  }
  return { ...downPayment, terms: null, errorCodes };
}

function convertDownPayment({
  price,
  downPayment: { unit, value },
}: TermsDraft): Pick<ResolvedDraft, 'downPaymentAmount' | 'downPaymentPercent'> {
  const canConvert = value !== null && amountSchema.allows(price);
  if (unit === 'percent') {
    const amount = canConvert ? calculateDownPayment(price, Math.min(value, 100)) : null;
    return { downPaymentAmount: amount, downPaymentPercent: value };
  }
  const hasPercent = canConvert && Number.isInteger(value) && value <= price;
  return {
    downPaymentAmount: value,
    downPaymentPercent: hasPercent ? calculateDownPaymentPercent(price, value) : null,
  };
}
