import { formatDistrictNames } from '../districts/district-formats.ts';
import type { Language } from '../formats/language.ts';
import { formatCompactNumber, formatDecimal, formatInteger, NO_BREAK_SPACE } from '../formats/numbers.ts';
import { AREA_UNITS, formatRoomOptions } from '../properties/property-formats.ts';
import { DEAL_TYPE_LABELS, PROPERTY_TYPE_LABELS } from '../properties/property-labels.ts';
import type { PropertyFilter } from './filter.ts';

const MILLION = 1e6;

const WORDS = {
  en: { from: 'from', upTo: 'up to', floor: 'floor', newBuild: 'New-build', anyProperty: 'Any property' },
  ru: { from: 'от', upTo: 'до', floor: 'этаж', newBuild: 'Новостройка', anyProperty: 'Любой объект' },
};

function formatRange(
  [min, max]: (number | undefined)[],
  formatBound: (bound: number) => string,
  language: Language,
): string | null {
  if (min === undefined) {
    return max === undefined ? null : `${WORDS[language].upTo} ${formatBound(max)}`;
  }
  if (max === undefined) {
    return `${WORDS[language].from} ${formatBound(min)}`;
  }
  return min === max ? formatBound(min) : `${formatBound(min)}–${formatBound(max)}`;
}

/** True when the compact form, such as `11.6M`, does not round `amount`. */
function isExactInMillions(amount: number | undefined): amount is number {
  return amount !== undefined && amount >= MILLION && amount < 999 * MILLION && amount % (MILLION / 10) === 0;
}

function formatPriceRange({ priceMin, priceMax }: PropertyFilter, language: Language): string | null {
  if (isExactInMillions(priceMin) && isExactInMillions(priceMax) && priceMin < priceMax) {
    return `${formatDecimal(priceMin / MILLION, language)}–${formatCompactNumber(priceMax, language)}`;
  }
  const formatBound = (amount: number): string =>
    isExactInMillions(amount) ? formatCompactNumber(amount, language) : formatInteger(amount);
  return formatRange([priceMin, priceMax], formatBound, language);
}

/** `Flat · Sale` */
export function formatFilterTitle({ type, dealType }: PropertyFilter, language: Language): string {
  const typeLabel = type ? PROPERTY_TYPE_LABELS[language][type] : WORDS[language].anyProperty;
  return dealType ? `${typeLabel} · ${DEAL_TYPE_LABELS[language][dealType]}` : typeLabel;
}

/** One label for each condition besides the deal and property type: `2–3 rooms`, `9–18M ₽`, `from 45 m²`. */
export function formatFilterConditions(
  filter: PropertyFilter,
  districtNames: readonly string[],
  language: Language,
): string[] {
  const price = formatPriceRange(filter, language);
  const area = formatRange(
    [filter.areaMin, filter.areaMax],
    (bound) => formatDecimal(bound, language),
    language,
  );
  const floor = formatRange([filter.floorMin, filter.floorMax], String, language);
  const labels = [
    formatRoomOptions(filter.rooms ?? [], language),
    price && `${price}${NO_BREAK_SPACE}₽`,
    area && `${area}${NO_BREAK_SPACE}${AREA_UNITS[language]}`,
    formatDistrictNames(districtNames, 1),
    floor && `${WORDS[language].floor} ${floor}`,
    filter.newBuildOnly && WORDS[language].newBuild,
  ];
  return labels.flatMap((label) => label || []);
}
