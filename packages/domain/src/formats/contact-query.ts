import { splitSearchWords } from './search-text.ts';

/** Shorter runs of digits occur in nearly every phone number. */
const MIN_PHONE_FRAGMENT_LENGTH = 3;
const MAX_RECORD_NUMBER_LENGTH = 9;

const NUMERIC_WORD_PATTERN = /^[\d+()№#\-‐-―]+$/;

/** A search for a person by name, phone or record number. */
export interface ContactQuery {
  /** Every word of the query. */
  words: string[];
  /** The words that cannot belong to a phone or record number. */
  nameWords: string[];
  /** Digit strings of which an E.164 number must contain one. */
  phoneFragments: string[];
  recordNumber: number | null;
}

export function parseContactQuery(query: string): ContactQuery {
  const words = splitSearchWords(query);
  const numericText = words.filter((word) => NUMERIC_WORD_PATTERN.test(word)).join('');
  const digits = numericText.replace(/\D/g, '');
  const isRecordNumber = digits !== '' && digits.length <= MAX_RECORD_NUMBER_LENGTH;
  return {
    words,
    nameWords: words.filter((word) => !NUMERIC_WORD_PATTERN.test(word)),
    phoneFragments: /[№#]/.test(numericText) ? [] : getPhoneFragments(digits),
    recordNumber: isRecordNumber ? Number(digits) : null,
  };
}

/** A leading 8 is either part of the number or the national prefix that stands for +7. */
function getPhoneFragments(digits: string): string[] {
  if (digits.length < MIN_PHONE_FRAGMENT_LENGTH) {
    return [];
  }
  return digits.startsWith('8') ? [digits, `+7${digits.slice(1)}`] : [digits];
}

export interface Contact {
  /** In the form of `normalizeSearchText`. */
  searchText: string;
  /** In E.164. */
  phone?: string;
  number?: number | null;
}

const joinedTexts = new WeakMap<readonly Contact[], string>();

function getJoinedText(contacts: readonly Contact[]): string {
  const joinedText = joinedTexts.get(contacts) ?? contacts.map(({ searchText }) => searchText).join(' ');
  joinedTexts.set(contacts, joinedText);
  return joinedText;
}

/** Makes one short pass for each condition: without a JIT, nested callbacks are several times slower. */
export function filterContacts<Item extends Contact>(
  contacts: readonly Item[],
  { words, nameWords, phoneFragments, recordNumber }: ContactQuery,
): readonly Item[] {
  let matches = contacts;
  // The longest word tends to leave the fewest contacts for the next pass.
  for (const word of [...nameWords].sort((left, right) => right.length - left.length)) {
    matches = matches.filter((contact) => contact.searchText.includes(word));
  }
  const numericWords = words.filter((word) => !nameWords.includes(word));
  if (numericWords.length === 0) {
    return matches;
  }
  const phonePattern =
    phoneFragments.length > 0 ? new RegExp(phoneFragments.join('|').replaceAll('+', '\\+')) : null;
  const containsNumericWords = (text: string): boolean => numericWords.every((word) => text.includes(word));
  // A phone number is in nobody's text, and one scan of all texts shows that sooner than a call for each.
  const canMatchText = containsNumericWords(getJoinedText(contacts));
  const [firstNumericWord = ''] = numericWords;
  return matches.filter(
    (contact) =>
      phonePattern?.test(contact.phone ?? '') ||
      (recordNumber !== null && contact.number === recordNumber) ||
      (canMatchText &&
        contact.searchText.includes(firstNumericWord) &&
        containsNumericWords(contact.searchText)),
  );
}
