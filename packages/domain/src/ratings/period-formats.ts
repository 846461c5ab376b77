import { DateTime } from 'luxon';
import { formatMonth } from '../formats/dates.ts';
import type { Language } from '../formats/language.ts';

const SHORT_MONTH_NAME_LENGTH = 3;

/** `January 2027` or `Январь 2027` */
export function formatPeriod(period: string, language: Language): string {
  const month = formatMonth(period, language);
  return `${month.charAt(0).toUpperCase()}${month.slice(1)} ${DateTime.fromISO(period).year}`;
}

/** `Jan` or `Янв` */
export function formatShortPeriod(period: string, language: Language): string {
  return formatPeriod(period, language).slice(0, SHORT_MONTH_NAME_LENGTH);
}
