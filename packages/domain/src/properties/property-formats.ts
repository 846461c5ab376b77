import { type Language, selectPluralForm } from '../formats/language.ts';
import { formatDecimal, formatRoubles, NO_BREAK_SPACE } from '../formats/numbers.ts';
import { PROPERTY_TYPE_LABELS } from './property-labels.ts';
import { MAX_ROOM_OPTION, type PropertyCard } from './property.ts';

export const AREA_UNITS: Record<Language, string> = { en: 'm²', ru: 'м²' };

const WORDS = {
  en: {
    studio: 'Studio',
    room: { one: 'room', many: 'rooms' },
    perMonth: 'a month',
    formatFloor: (floor: number, total: number | null) => `floor ${floor}${total ? ` of ${total}` : ''}`,
    formatMetro: (station: string) => `${station} metro`,
    minutes: 'min',
  },
  ru: {
    studio: 'Студия',
    room: { one: 'комната', few: 'комнаты', many: 'комнат' },
    perMonth: 'в месяц',
    formatFloor: (floor: number, total: number | null) =>
      (total ? ['этаж', floor, 'из', total] : ['этаж', floor]).join(NO_BREAK_SPACE),
    formatMetro: (station: string) => `м. ${station}`,
    minutes: 'мин',
  },
};

/** `14 900 000 ₽` or `75 000 ₽ a month` */
export function formatPrice(
  { price, dealType }: Pick<PropertyCard, 'price' | 'dealType'>,
  language: Language,
): string {
  return dealType === 'rent' ? `${formatRoubles(price)} ${WORDS[language].perMonth}` : formatRoubles(price);
}

/** `232 087 ₽/m²` */
export function formatPricePerArea(
  { price, area }: Pick<PropertyCard, 'price' | 'area'>,
  language: Language,
): string {
  return `${formatRoubles(price / area)}/${AREA_UNITS[language]}`;
}

/** `64.2 m²` */
export function formatArea(area: number, language: Language): string {
  return `${formatDecimal(area, language)}${NO_BREAK_SPACE}${AREA_UNITS[language]}`;
}

/** `Studio` or `2 rooms` */
export function formatRooms(rooms: number, language: Language): string {
  const words = WORDS[language];
  return rooms === 0 ? words.studio : `${rooms} ${selectPluralForm(rooms, words.room, language)}`;
}

/** The label of one filter chip: `Studio`, `2` or `4+`. */
export function formatRoomOption(option: number, language: Language): string {
  if (option === 0) {
    return WORDS[language].studio;
  }
  return option === MAX_ROOM_OPTION ? `${option}+` : String(option);
}

/** `Studio`, `2–3 rooms` or `Studio, 1, 4+ rooms` */
export function formatRoomOptions(options: readonly number[], language: Language): string {
  const counts = options.filter((option) => option > 0).sort((first, second) => first - second);
  const parts = options.includes(0) ? [WORDS[language].studio] : [];
  const [lowest, highest] = [counts[0], counts.at(-1)];
  if (lowest !== undefined && highest !== undefined) {
    const labels = counts.map((count) => formatRoomOption(count, language));
    const isRange = counts.length > 1 && highest - lowest === counts.length - 1;
    const countsText = isRange ? `${lowest}–${labels.at(-1)}` : labels.join(', ');
    parts.push(`${countsText} ${selectPluralForm(highest, WORDS[language].room, language)}`);
  }
  return parts.join(', ');
}

/** `2 rooms · 64.2 m²` or `Land · 1 200 m²` */
export function formatPropertyTitle(
  { type, rooms, area }: Pick<PropertyCard, 'type' | 'rooms' | 'area'>,
  language: Language,
): string {
  const typeLabel = type === 'flat' && rooms !== null ? null : PROPERTY_TYPE_LABELS[language][type];
  const roomsLabel = rooms === null ? null : formatRooms(rooms, language);
  return [typeLabel, roomsLabel, formatArea(area, language)].filter(Boolean).join(' · ');
}

/** `2 rooms · 64.2 m² · floor 7 of 17` */
export function formatPropertySummary(
  property: Pick<PropertyCard, 'type' | 'rooms' | 'area' | 'floor' | 'floorsTotal'>,
  language: Language,
): string {
  const title = formatPropertyTitle(property, language);
  return property.floor === null
    ? title
    : `${title} · ${WORDS[language].formatFloor(property.floor, property.floorsTotal)}`;
}

/** `Sportivnaya metro, 6 min`, or null without a station. */
export function formatMetro(
  { metroStation, metroWalkMinutes }: Pick<PropertyCard, 'metroStation' | 'metroWalkMinutes'>,
  language: Language,
): string | null {
  if (metroStation === null) {
    return null;
  }
  const words = WORDS[language];
  const station = words.formatMetro(metroStation);
  return metroWalkMinutes === null
    ? station
    : `${station}, ${metroWalkMinutes}${NO_BREAK_SPACE}${words.minutes}`;
}
