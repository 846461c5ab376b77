import { expect, test } from 'vitest';
import { formatTerm } from './mortgage-formats.ts';

test.each([
  [136, 'en', '11 yr 4 mo'],
  [240, 'en', '20 years'],
  [7, 'en', '7 mo'],
  [136, 'ru', '11 лет 4 мес.'],
  [252, 'ru', '21 год'],
  [25, 'ru', '2 г. 1 мес.'],
] as const)('%d months read in %s as "%s"', (monthCount, language, expected) => {
  expect(formatTerm(monthCount, language).replaceAll('\u00a0', ' ')).toBe(expected);
});
