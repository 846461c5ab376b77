import { NO_BREAK_SPACE } from '@realtor/domain/formats/numbers';

/** Fits on one line of the narrowest row. */
const DEFAULT_MAX_PHRASE_LENGTH = 16;

/** Makes `text` wrap after a ` · ` separator instead of inside a phrase. A phrase over `maxLength` still wraps. */
export function joinPhraseWords(text: string, maxLength = DEFAULT_MAX_PHRASE_LENGTH): string {
  const phrases = text.split(' · ');
  if (phrases.length === 1) {
    return text;
  }
  return phrases
    .map((phrase) => (phrase.length <= maxLength ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase))
    .join(`${NO_BREAK_SPACE}· `);
}
