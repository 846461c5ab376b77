import { normalizeSearchText, splitSearchWords } from './search-text.ts';

const PHONE_FRAGMENT_PATTERN = /^[\d\s()+\-\u2010-\u2015]+$/;

/** Returns the text to store for a record that is found by `texts` and by the digits of an E.164 `phone`. */
export function createContactSearchText(texts: string[], phone: string): string {
  const internationalDigits = phone.slice(1);
  const nationalDigits = phone.replace(/^\+7/, '8');
  return normalizeSearchText([...texts, internationalDigits, nationalDigits].join(' '));
}

/** Splits a query like `splitSearchWords`, and reduces a phone fragment such as `8 (912) 345-67` to its digits. */
export function splitContactQuery(query: string): string[] {
  const words = PHONE_FRAGMENT_PATTERN.test(query) ? [query] : splitSearchWords(query);
  return words
    .map((word) => (PHONE_FRAGMENT_PATTERN.test(word) ? word.replace(/\D/g, '') : word))
    .filter((word) => word !== '');
}
