import { formatClientLabel } from '../client-requests/request-formats.ts';
import { formatDate, formatDay, formatWeekday, getDayOffset } from '../formats/dates.ts';
import type { Language } from '../formats/language.ts';
import type { ShowingClient, ShowingOutcome } from './showing.ts';

export const SHOWING_OUTCOME_LABELS: Record<Language, Record<ShowingOutcome, string>> = {
  en: { liked: 'Liked', not_liked: 'Not liked', offer_made: 'Offer made', no_show: 'No-show' },
  ru: {
    liked: 'Понравилось',
    not_liked: 'Не понравилось',
    offer_made: 'Есть предложение',
    no_show: 'Клиент не пришёл',
  },
};

const MINUTES_PER_DAY = 24 * 60;

const REMINDER_WORDS = {
  en: {
    none: 'No reminder',
    minutes: 'min',
    hours: 'h',
    oneDay: '1 day',
    formatLead: (lead: string) => `${lead} before`,
  },
  ru: {
    none: 'Без напоминания',
    minutes: 'мин',
    hours: 'ч',
    oneDay: '1 день',
    formatLead: (lead: string) => `За ${lead}`,
  },
};

/** `30 min`, `2 h` or `1 day` */
export function formatDuration(durationMin: number, language: Language): string {
  const words = REMINDER_WORDS[language];
  if (durationMin === MINUTES_PER_DAY) {
    return words.oneDay;
  }
  return durationMin % 60 === 0 ? `${durationMin / 60} ${words.hours}` : `${durationMin} ${words.minutes}`;
}

/** `30 min before` or `No reminder` */
export function formatReminder(reminderMin: number | null, language: Language): string {
  const words = REMINDER_WORDS[language];
  return reminderMin === null ? words.none : words.formatLead(formatDuration(reminderMin, language));
}

/** `Today, 11 January` or `Thursday, 14 January` */
export function formatDayHeading(isoDate: string, now: Date, language: Language): string {
  const weekday = formatWeekday(isoDate, language);
  const dayName = Math.abs(getDayOffset(isoDate, now)) <= 1 ? formatDay(isoDate, now, language) : weekday;
  return `${dayName.charAt(0).toUpperCase()}${dayName.slice(1)}, ${formatDate(isoDate, now, language)}`;
}

/** `Maria Kuznetsova · № 128` */
export function formatShowingClient({ name, requestNumber }: ShowingClient): string {
  return formatClientLabel({ clientName: name, number: requestNumber });
}
