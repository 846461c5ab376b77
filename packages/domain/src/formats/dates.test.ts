import { expect, test } from 'vitest';
import { formatDay, formatDayAndTime } from './dates.ts';

const now = new Date(2027, 0, 11, 0, 10);

test('names the previous calendar day although it was minutes ago', () => {
  expect(formatDayAndTime('2027-01-10T23:55', now, 'en')).toBe('Yesterday, 23:55');
});

test('declines the Russian month after a day number', () => {
  expect(formatDay('2027-01-20', now, 'ru')).toBe('20 января');
});

test('adds the year to a date in another year', () => {
  expect(formatDay('2026-12-20', now, 'en')).toBe('20 December 2026');
});
