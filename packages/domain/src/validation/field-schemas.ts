import { type } from 'arktype';
import { normalizePhone } from '../formats/phone.ts';

// An issue that users can cause carries a snake_case code as its `message`, which the app translates.
// `expected` completes the English sentence "<field> must be …" in API and import errors.

export const MAX_AMOUNT = 999_999_999_999;
export const MAX_SEARCH_QUERY_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;
const MAX_RAW_PHONE_LENGTH = 40;
/** Half of an emoji, left where an input cut the text at its length limit. `jsonb` cannot store one. */
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu;

export const emptySchema = type({ '+': 'reject' });

/** Accepts either case; the result is lower case, as PostgreSQL spells it. */
export const idSchema = type('string.uuid')
  .pipe((id) => id.toLowerCase())
  .as<string>();

export const idInputSchema = type({ id: idSchema, '+': 'reject' });

/** Whole roubles. */
export const amountSchema = type('number.integer').narrow(
  (amount, context) =>
    (amount > 0 && amount <= MAX_AMOUNT) ||
    context.reject({ message: 'invalid_amount', expected: `from 1 to ${MAX_AMOUNT}` }),
);

/** Trimmed text of at most `maxLength` characters, possibly empty. PostgreSQL cannot store NUL. */
export function createTextSchema(maxLength: number) {
  return type('string').pipe((rawText, context) => {
    const text = rawText.trim().replace(LONE_SURROGATE_PATTERN, '\ufffd');
    if (text.length > maxLength) {
      return context.error({ message: 'too_long', expected: `at most ${maxLength} characters` });
    }
    if (text.includes('\0')) {
      return context.error({ message: 'invalid_character', expected: 'free of NUL characters' });
    }
    return text;
  });
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).pipe((text, context) =>
    text === '' ? context.error({ message: 'required', expected: 'non-empty' }) : text,
  );
}

/** What a user typed into a search box. */
export const searchQuerySchema = createTextSchema(MAX_SEARCH_QUERY_LENGTH);

const emailFormatSchema = type('string.email');

/** Accepts any case and outer spaces; the result is lower case. */
export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH).pipe((email, context) =>
  emailFormatSchema.allows(email)
    ? email.toLowerCase()
    : context.error({ message: 'invalid_email', expected: 'an e-mail address' }),
);

/** Accepts national and international spellings; the result is E.164. */
export const phoneSchema = createRequiredTextSchema(MAX_RAW_PHONE_LENGTH).pipe(
  (text, context) =>
    normalizePhone(text) ?? context.error({ message: 'invalid_phone', expected: 'a phone number' }),
);
