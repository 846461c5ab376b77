import { DateTime } from 'luxon';
import type { Language } from './language.ts';

// Every function formats in the device's time zone. `isoDate` is an ISO 8601 date or timestamp.

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };

const RELATIVE_DAY_NAMES: Record<Language, Record<number, string>> = {
  en: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
  ru: { [-1]: 'Вчера', 0: 'Сегодня', 1: 'Завтра' },
};

/** Counts calendar days from `now` to `isoDate`: -1 for yesterday, 1 for tomorrow. */
export function getDayOffset(isoDate: string, now: Date): number {
  const today = DateTime.fromJSDate(now).startOf('day');
  return Math.round(DateTime.fromISO(isoDate).startOf('day').diff(today, 'days').days);
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** `2027-01-08` */
export function formatIsoDate({ year, month, day }: DateTime): string {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** `14:30` */
export function formatTime(isoDate: string): string {
  const { hour, minute } = DateTime.fromISO(isoDate);
  return `${padNumber(hour, 2)}:${padNumber(minute, 2)}`;
}

/** `Friday` or `пятница` */
export function formatWeekday(isoDate: string, language: Language): string {
  return DateTime.fromISO(isoDate, { locale: LOCALES[language] }).toLocaleString({ weekday: 'long' });
}

/** `January` or `январь`, in the nominative case. */
export function formatMonth(isoDate: string, language: Language): string {
  return DateTime.fromISO(isoDate, { locale: LOCALES[language] }).toLocaleString({ month: 'long' });
}

/** `8 January`, whatever the year. */
export function formatDayOfMonth(isoDate: string, language: Language): string {
  const date = DateTime.fromISO(isoDate, { locale: LOCALES[language] });
  return date.toLocaleString({ day: 'numeric', month: 'long' });
}

/** `8 January`, with the year when it differs from that of `now`. */
export function formatDate(isoDate: string, now: Date, language: Language): string {
  const date = DateTime.fromISO(isoDate, { locale: LOCALES[language] });
  const year = date.year === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleString({ day: 'numeric', month: 'long', year });
}

/** `Yesterday`, `Today`, `Tomorrow` or `8 January`. */
export function formatDay(isoDate: string, now: Date, language: Language): string {
  return RELATIVE_DAY_NAMES[language][getDayOffset(isoDate, now)] ?? formatDate(isoDate, now, language);
}

/** `Yesterday, 18:05` */
export function formatDayAndTime(isoDate: string, now: Date, language: Language): string {
  return `${formatDay(isoDate, now, language)}, ${formatTime(isoDate)}`;
}
