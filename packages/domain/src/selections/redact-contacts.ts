import { findPhoneNumbersInText } from 'libphonenumber-js/min';

const REDACTION = '…';
/** An e-mail address, a messenger handle or a web address. */
const ONLINE_CONTACT_PATTERN = /@\w|https?:\/\/|www\.|\b(t|wa)\.me\//i;

/** Removes phone numbers and online contacts from a listing's description, which another agent may have written. */
export function redactContacts(description: string): string {
  const textWithoutPhones = findPhoneNumbersInText(description, 'RU').reduceRight(
    (text, { startsAt, endsAt }) => text.slice(0, startsAt) + REDACTION + text.slice(endsAt),
    description,
  );
  return textWithoutPhones.replace(/\S+/g, (word) => (ONLINE_CONTACT_PATTERN.test(word) ? REDACTION : word));
}
