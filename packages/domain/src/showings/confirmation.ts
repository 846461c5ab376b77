import { formatDayOfMonth, formatTime, formatWeekday } from '../formats/dates.ts';
import type { Language } from '../formats/language.ts';
import { formatPhone } from '../formats/phone.ts';
import { formatMetro, formatPrice, formatPropertySummary } from '../properties/property-formats.ts';
import type { StaffMember } from '../staff/staff-member.ts';
import type { Showing } from './showing.ts';

const TEXTS = {
  en: {
    formatHeadline: (day: string, time: string) => `Your showing is booked for ${day} at ${time}.`,
    addressLabel: 'Address',
    agentLabel: 'Your agent',
  },
  ru: {
    formatHeadline: (day: string, time: string) => `Показ назначен: ${day}, в ${time}.`,
    addressLabel: 'Адрес',
    agentLabel: 'Ваш агент',
  },
};

/**
 * Returns the text that confirms a showing to its client. The date is absolute, because the client may read
 * the text on a later day. Notes and the door contact are private, so they are not among the parameters.
 */
export function formatConfirmation(
  { startsAt, address, property }: Pick<Showing, 'startsAt' | 'address' | 'property'>,
  agent: Pick<StaffMember, 'fullName' | 'phone'>,
  language: Language,
): string {
  const texts = TEXTS[language];
  const day = `${formatWeekday(startsAt, language)}, ${formatDayOfMonth(startsAt, language)}`;
  const lines = [
    texts.formatHeadline(day, formatTime(startsAt)),
    `${texts.addressLabel}: ${address}`,
    property && formatMetro(property, language),
    property && `${formatPropertySummary(property, language)} · ${formatPrice(property, language)}`,
    `${texts.agentLabel}: ${agent.fullName}, ${formatPhone(agent.phone)}`,
  ];
  return lines.filter((line) => line !== null).join('\n');
}
