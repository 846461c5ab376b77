import { type Language, selectPluralForm } from '../formats/language.ts';
import { formatDecimal, NO_BREAK_SPACE } from '../formats/numbers.ts';
import { MONTHS_PER_YEAR } from './repayment.ts';

const WORDS = {
  en: { year: { one: 'year', many: 'years' }, shortYear: { one: 'yr', many: 'yr' }, shortMonth: 'mo' },
  ru: {
    year: { one: 'год', few: 'года', many: 'лет' },
    shortYear: { one: 'г.', few: 'г.', many: 'лет' },
    shortMonth: 'мес.',
  },
};

/** `20.1%` */
export function formatPercent(percent: number, language: Language): string {
  return `${formatDecimal(percent, language)}%`;
}

/** `20 years` */
export function formatYears(yearCount: number, language: Language): string {
  return `${yearCount}${NO_BREAK_SPACE}${selectPluralForm(yearCount, WORDS[language].year, language)}`;
}

/** `11 yr 4 mo`, `20 years` or `7 mo` */
export function formatTerm(totalMonthCount: number, language: Language): string {
  const words = WORDS[language];
  const yearCount = Math.floor(totalMonthCount / MONTHS_PER_YEAR);
  const monthCount = totalMonthCount % MONTHS_PER_YEAR;
  if (monthCount === 0) {
    return formatYears(yearCount, language);
  }
  const years = `${yearCount}${NO_BREAK_SPACE}${selectPluralForm(yearCount, words.shortYear, language)}`;
  const months = `${monthCount}${NO_BREAK_SPACE}${words.shortMonth}`;
  return yearCount === 0 ? months : `${years} ${months}`;
}
