import { groupDigits } from './numbers.ts';

const MAX_INTEGER_DIGIT_COUNT = 15;

export interface NumberInputFormat {
  /** Allows up to two fraction digits. */
  isDecimal?: boolean;
  isSigned?: boolean;
}

/** Reduces typed or pasted text to a number with grouped thousands, which `parseNumber` reads. */
export function formatNumberInput(text: string, { isDecimal, isSigned }: NumberInputFormat): string {
  const sign = isSigned && text.trimStart().startsWith('-') ? '-' : '';
  const characters = text.replace(/[^\d.,]/g, '').replace(/([.,]\d*)[.,]$/, '$1');
  // In a whole number, a separator before three digits groups thousands, and any other starts kopecks.
  const pattern = isDecimal ? /^(\d*)([.,]\d{0,2})?/ : /^(.*?)([.,]\d{0,2})?$/;
  const [, integerPart = '', fractionPart = ''] = pattern.exec(characters) ?? [];
  const digits = integerPart
    .replace(/\D/g, '')
    .replace(/^0+(?=\d)/, '')
    .slice(0, MAX_INTEGER_DIGIT_COUNT);
  return sign + groupDigits(digits) + (isDecimal ? fractionPart : '');
}
