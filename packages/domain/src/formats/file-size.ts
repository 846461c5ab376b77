import type { Language } from './language.ts';
import { formatDecimal, NO_BREAK_SPACE } from './numbers.ts';

const UNITS = { en: { kilobyte: 'KB', megabyte: 'MB' }, ru: { kilobyte: 'КБ', megabyte: 'МБ' } };

/** `340 KB` or `2.4 MB`, rounded up so that a file over a limit never reads as equal to it. */
export function formatFileSize(byteCount: number, language: Language): string {
  const kilobyteCount = Math.ceil(byteCount / 1024);
  if (kilobyteCount < 1000) {
    return `${kilobyteCount}${NO_BREAK_SPACE}${UNITS[language].kilobyte}`;
  }
  const megabyteCount = Math.ceil((kilobyteCount * 10) / 1024) / 10;
  return `${formatDecimal(megabyteCount, language)}${NO_BREAK_SPACE}${UNITS[language].megabyte}`;
}
