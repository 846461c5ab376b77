import { parseNumber } from '@realtor/domain/formats/numbers';
import type { DealType, PropertyType } from '@realtor/domain/properties/property';

const DEAL_TYPE_NAMES: Record<DealType, string[]> = {
  sale: ['sale', 'продажа'],
  rent: ['rent', 'аренда'],
};

const PROPERTY_TYPE_NAMES: Record<PropertyType, string[]> = {
  flat: ['flat', 'apartment', 'квартира', 'апартаменты'],
  house: [
    'house',
    'house with lot',
    'cottage',
    'townhouse',
    'duplex',
    'дом',
    'дом с участком',
    'часть дома',
    'дача',
    'коттедж',
    'таунхаус',
    'дуплекс',
  ],
  room: ['room', 'комната'],
  commercial: ['commercial', 'коммерческая'],
  land: ['land', 'lot', 'участок'],
};

const STUDIO_NAMES = ['studio', 'студия'];

/** What spreadsheets and database exports write in a cell without a value. */
const EMPTY_CELL_PATTERN = /^(|[-–—]|#?n\/a|null|nan)$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\ufeff]/g;
const ROUBLE_PATTERN = /[\s₽]|руб\.?|р\.|RU[BR]/gi;
const AREA_UNIT_PATTERN = /\s*([mм][2²]|кв\.?\s*м\.?|sq\.?\s*m\.?)$/i;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/** Returns the cell on one line with single spaces, or an empty string when it has no value. */
export function cleanCell(text = ''): string {
  const cleanText = text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  return EMPTY_CELL_PATTERN.test(cleanText) ? '' : cleanText;
}

/** Like `cleanCell`, and also drops a trailing unit that means square metres. */
export function cleanAreaCell(text = ''): string {
  return cleanCell(text).replace(AREA_UNIT_PATTERN, '');
}

function findKeyByName(namesByKey: Record<string, string[]>, text: string): string {
  const name = text.toLowerCase();
  return Object.entries(namesByKey).find(([, names]) => names.includes(name))?.[0] ?? text;
}

// The parsers below take a clean cell, and return text that they cannot read unchanged, for validation to report.

export function parseDealType(text: string): string {
  return findKeyByName(DEAL_TYPE_NAMES, text);
}

export function parsePropertyType(text: string): string {
  return findKeyByName(PROPERTY_TYPE_NAMES, text);
}

/** Reads `12 500 000 ₽`, `12,500,000.00`, `12.500.000` and `54,3`. Three digits after a separator are thousands. */
export function parseNumberCell(text: string): number | string | null {
  if (text === '') {
    return null;
  }
  const digits = text.replace(ROUBLE_PATTERN, '');
  if (COMMA_GROUPED_PATTERN.test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  return parseNumber(DOT_GROUPED_PATTERN.test(digits) ? digits.replaceAll('.', '') : digits) ?? text;
}

export function parseRoomsCell(text: string): number | string | null {
  return STUDIO_NAMES.includes(text.toLowerCase()) ? 0 : parseNumberCell(text);
}

/** True for `1,200` and `1.200`, which are 1200 or 1.2 in a column that has fractions. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}
