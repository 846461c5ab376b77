import type { Language } from './language.ts';

export const NO_BREAK_SPACE = '\u00a0';

const COMPACT_UNITS = [
  { size: 1e9, fractionDigits: 1, suffix: { en: 'B', ru: `${NO_BREAK_SPACE}млрд` } },
  { size: 1e6, fractionDigits: 1, suffix: { en: 'M', ru: `${NO_BREAK_SPACE}млн` } },
  { size: 1e3, fractionDigits: 0, suffix: { en: 'K', ru: `${NO_BREAK_SPACE}тыс.` } },
];

/** Separates a string of digits into thousands. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** `14 900 000` */
export function formatInteger(value: number): string {
  return groupDigits(String(Math.round(value)));
}

/** `64.2` or `64,2`, without trailing zeros. */
export function formatDecimal(value: number, language: Language, maxFractionDigits = 2): string {
  const [integerPart = '', fractionPart] = String(Number(value.toFixed(maxFractionDigits))).split('.');
  const separator = language === 'ru' ? ',' : '.';
  return groupDigits(integerPart) + (fractionPart ? separator + fractionPart : '');
}

/** `11.6M` or `11,6 млн`. Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function formatCompactNumber(value: number, language: Language): string {
  // The factor promotes values that would round to 1000 of the smaller unit.
  const unit = COMPACT_UNITS.find(({ size }) => value >= size * 0.9995);
  if (!unit) {
    return formatInteger(value);
  }
  return formatDecimal(value / unit.size, language, unit.fractionDigits) + unit.suffix[language];
}

/** `14 900 000 ₽` */
export function formatRoubles(amount: number): string {
  return `${formatInteger(amount)}${NO_BREAK_SPACE}₽`;
}

/** `14.9M ₽` */
export function formatCompactRoubles(amount: number, language: Language): string {
  return `${formatCompactNumber(amount, language)}${NO_BREAK_SPACE}₽`;
}

/** Parses a typed number with any spaces, a rouble sign and either decimal separator. Returns null for other text. */
export function parseNumber(text: string): number | null {
  const canonicalText = text.replace(/[\s₽]/g, '').replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(canonicalText) ? Number(canonicalText) : null;
}
