const REDACTION = '…';

// libphonenumber's text search is not used, because it takes over a second on a page of long descriptions.
/** `+7 912 345 67 89` or `8 (4852) 12-34-56` */
const PREFIXED_PHONE_PATTERN = /(\+\d{1,3}|\b8)([\s().–-]{0,3}\d){10}/g;
/** `(912) 345-67-89` or `9123456789`. A price, in groups of three digits, does not match. */
const TEN_DIGIT_PHONE_PATTERN = /\(?\b7?\d{3}[\s)–-]{0,3}\d{3}([\s–-]?\d{2}){2}\b/g;
/** An e-mail address, a messenger handle or a web address. */
const ONLINE_CONTACT_PATTERN = /@\w|https?:\/\/|www\.|\b(t|wa)\.me\//i;

/** Removes phone numbers and online contacts from a listing's description, which another agent may have written. */
export function redactContacts(description: string): string {
  return description
    .replace(PREFIXED_PHONE_PATTERN, REDACTION)
    .replace(TEN_DIGIT_PHONE_PATTERN, REDACTION)
    .replace(/\S+/g, (word) => (ONLINE_CONTACT_PATTERN.test(word) ? REDACTION : word));
}
