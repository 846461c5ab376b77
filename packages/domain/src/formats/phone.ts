import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'RU';

/** Returns `text` in E.164, or null when it is not a valid number. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number for display: `+7 912 345-67-89`. */
export function formatPhone(phone: string): string {
  const international = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return international.replace(/^(\+7 \d{3} \d{3}) (\d{2}) (\d{2})$/, '$1-$2-$3');
}
