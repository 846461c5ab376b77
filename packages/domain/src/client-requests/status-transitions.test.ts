import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { canPostponeTo, createPostponedFields, resumeIfDue } from './status-transitions.ts';

const timeZone = 'Asia/Yekaterinburg';
const editedAt = new Date('2027-01-12T01:30:00+05:00');

test('a request postponed to a later date returns at the start of that date', () => {
  const { resumeAt } = createPostponedFields({ date: '2027-01-15', timeZone }, editedAt);

  expect(resumeAt).toBe('2027-01-14T19:00:00.000Z');
});

test('a request postponed to today returns when today ends', () => {
  const { resumeAt } = createPostponedFields({ date: '2027-01-12', timeZone }, editedAt);

  expect(resumeAt).toBe('2027-01-12T19:00:00.000Z');
});

test('a postponed request is active from its resume time on', () => {
  const request = createPostponedFields({ date: '2027-01-15', timeZone }, editedAt);

  expect(resumeIfDue(request, new Date('2027-01-14T18:59:59Z')).status).toBe('postponed');
  expect(resumeIfDue(request, new Date('2027-01-14T19:00:00Z')).status).toBe('active');
});

test('an accepted postponement never ends before it was made', async () => {
  const property = fc.property(
    fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }),
    fc.integer({ min: -2, max: 2 }),
    fc.constantFrom('Europe/Moscow', 'Asia/Kamchatka', 'America/Santiago', 'Pacific/Honolulu'),
    (editedAtMs, dayOffset, zone) => {
      const date = DateTime.fromMillis(editedAtMs, { zone }).plus({ days: dayOffset }).toISODate();
      const postponement = { date, timeZone: zone };
      const now = new Date(editedAtMs);

      expect(canPostponeTo(postponement, now)).toBe(dayOffset >= 0);
      if (dayOffset >= 0) {
        expect(resumeIfDue(createPostponedFields(postponement, now), now).status).toBe('postponed');
      }
    },
  );
  await fc.assert(property, { seed: 1 });
});
