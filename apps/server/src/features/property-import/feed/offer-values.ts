import { parseNumber } from '@realtor/domain/formats/numbers';
import { cleanCell, parseNumberCell } from '../cell-values.ts';
import { quoteValue } from '../source-record.ts';
import type { XmlElement } from './read-offers.ts';

// Units and periods are listed in lower case, without spaces and dots.
const SQUARE_METRES_BY_UNIT = new Map([
  ...['', 'квм', 'м2', 'м²', 'sqm', 'm2', 'm²'].map((unit) => [unit, 1] as const),
  ...['сотка', 'cотка', 'сот', 'соток', 'сотки'].map((unit) => [unit, 100] as const),
  ...['гектар', 'га', 'hectare'].map((unit) => [unit, 10_000] as const),
]);
const MONTH_COUNTS_BY_PERIOD = new Map([
  ...['', 'месяц', 'month'].map((period) => [period, 1] as const),
  ...['год', 'year'].map((period) => [period, 12] as const),
]);
const ROUBLE_CODES = ['', 'rub', 'rur', 'руб'];
const TRUE_VALUES = ['1', 'true', 'да', 'yes', '+'];

/** A value that has no equivalent in a listing. It rejects its offer only. */
export class UnsupportedValueError extends Error {}

/** Returns the first element at the slash-separated `path` below `element`. */
export function findElement(element: XmlElement | undefined, path: string): XmlElement | undefined {
  return path
    .split('/')
    .reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
}

/** Returns undefined for an absent or blank element. */
export function findText(element: XmlElement | undefined, path: string): string | undefined {
  return findElement(element, path)?.text.trim() || undefined;
}

export function isFlagSet(element: XmlElement, path: string): boolean {
  return TRUE_VALUES.includes(findKeyword(element, path));
}

function findKeyword(element: XmlElement | undefined, path: string): string {
  return (findText(element, path) ?? '').toLowerCase().replace(/[\s.]/g, '');
}

function createUnsupportedError(element: XmlElement, path: string, expected: string): Error {
  const value = quoteValue(findText(element, path) ?? '');
  return new UnsupportedValueError(`<${element.name}> must have ${expected} in <${path}>, not ${value}`);
}

function readUnitSize(element: XmlElement): number {
  const squareMetres = SQUARE_METRES_BY_UNIT.get(findKeyword(element, 'unit'));
  if (squareMetres === undefined) {
    throw createUnsupportedError(element, 'unit', 'кв. м, сотка or гектар');
  }
  return squareMetres;
}

/** Returns the square metres of an element with `<value>` and `<unit>`. */
export function readArea(area: XmlElement): number {
  const value = parseNumber(findText(area, 'value') ?? '');
  if (value === null) {
    throw createUnsupportedError(area, 'value', 'a number');
  }
  return value * readUnitSize(area);
}

/** Returns whole roubles for the whole property, and for a month when `isRent`. */
export function readPrice(price: XmlElement, squareMetres: number, isRent: boolean): number {
  const value = parseNumberCell(cleanCell(findText(price, 'value')));
  if (typeof value !== 'number') {
    throw createUnsupportedError(price, 'value', 'a number');
  }
  if (!ROUBLE_CODES.includes(findKeyword(price, 'currency'))) {
    throw createUnsupportedError(price, 'currency', 'RUB');
  }
  const monthCount = isRent ? MONTH_COUNTS_BY_PERIOD.get(findKeyword(price, 'period')) : 1;
  if (monthCount === undefined) {
    throw createUnsupportedError(price, 'period', 'месяц or год');
  }
  const unitCount = findText(price, 'unit') === undefined ? 1 : squareMetres / readUnitSize(price);
  return Math.round((value * unitCount) / monthCount);
}
