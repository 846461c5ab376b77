import { DateTime } from 'luxon';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formatDay, formatDayAndTime, formatIsoDate, formatMonth, formatWeekday } from './dates.ts';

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

test.each([
  [formatWeekday, 'среда'],
  [formatMonth, 'январь'],
])('%o works when formatToParts labels no part, as in Hermes on iOS', (formatName, expected) => {
  const formatToParts = vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  onTestFinished(() => formatToParts.mockRestore());

  expect(formatName('2027-01-20', 'ru')).toBe(expected);
});

test('writes an ISO date in Latin digits on a phone whose locale has others', () => {
  expect(formatIsoDate(DateTime.fromISO('2027-01-08', { locale: 'ar-EG' }))).toBe('2027-01-08');
});
