import { splitSearchWords } from '../formats/search-text.ts';

export const MAX_LOOKUP_MATCH_COUNT = 500;

/** A query without 3 consecutive letters or digits matches too much of the agency to be of use. */
const SELECTIVE_QUERY_PATTERN = /[\p{L}\d]{3}/u;

/** The `д.` or `дом` before a house number, which many stored addresses leave out. */
const HOUSE_LABEL_PATTERN = /(?<![\p{L}\d])(д|дом)[.\s]*(?=\d)/giu;

/** Reads `40218`, `40 218`, `№ 40 218` or `#40218` as a listing number. Returns null for other text. */
export function parseListingNumber(query: string): number | null {
  const digits = query.replace(/[\s№#]/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

/** Returns the words to look for, or null when they are too short. Dots go, so that `ул.` finds `улица`. */
export function getLookupText(query: string): string | null {
  const text = splitSearchWords(query.replace(HOUSE_LABEL_PATTERN, '').replaceAll('.', ' ')).join(' ');
  return SELECTIVE_QUERY_PATTERN.test(text) ? text : null;
}
