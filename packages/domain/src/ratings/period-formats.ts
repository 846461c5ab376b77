import { DateTime } from 'luxon';
import type { Language } from '../formats/language.ts';

const SHORT_MONTH_NAME_LENGTH = 3;

/** Formats in the nominative case, which a Russian date would otherwise lose. */
function formatMonthName(month: DateTime, language: Language): string {
  const name = month.toFormat('LLLL', { locale: language });
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** `January 2027` or `Январь 2027` */
export function formatPeriod(period: string, language: Language): string {
  const month = DateTime.fromISO(period);
  return `${formatMonthName(month, language)} ${month.year}`;
}

/** `Jan` or `Янв` */
export function formatShortPeriod(period: string, language: Language): string {
  return formatPeriod(period, language).slice(0, SHORT_MONTH_NAME_LENGTH);
}
