import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findNearbyShowing,
  getReminderTime,
  groupScheduled,
  selectCompleted,
  suggestStartTime,
} from './schedule.ts';
import type { Showing } from './showing.ts';

const now = new Date('2027-01-11T09:41');

function createEntry(localTime: string, status: Showing['status'] = 'scheduled') {
  return { id: localTime, status, startsAt: new Date(localTime).toISOString() };
}

test('lists started showings first, then one section per day in time order', () => {
  const times = ['2027-01-12T00:10', '2027-01-11T23:50', '2027-01-10T17:00', '2027-01-11T10:20'];

  const sections = groupScheduled(
    times.map((time) => createEntry(time)),
    now,
  );

  expect(sections.map(({ date, showings }) => [date, showings.map(({ id }) => id)])).toEqual([
    [null, ['2027-01-10T17:00']],
    ['2027-01-11', ['2027-01-11T10:20', '2027-01-11T23:50']],
    ['2027-01-12', ['2027-01-12T00:10']],
  ]);
});

test('lists cancelled and done showings as completed, the latest first', () => {
  const done = createEntry('2027-01-08T12:00', 'done');
  const cancelled = createEntry('2027-01-14T12:00', 'cancelled');

  expect(selectCompleted([done, createEntry('2027-01-09T12:00'), cancelled])).toEqual([cancelled, done]);
});

test('puts every showing in exactly one list', async () => {
  const entries = fc.array(
    fc.record({
      id: fc.uuid(),
      status: fc.constantFrom('scheduled', 'done', 'cancelled'),
      startsAt: fc
        .integer({ min: -100, max: 100 })
        .map((hours) => new Date(now.getTime() + hours * 3_600_000).toISOString()),
    }),
  );

  await fc.assert(
    fc.property(entries, (showings) => {
      const listed = [
        ...groupScheduled(showings, now).flatMap((section) => section.showings),
        ...selectCompleted(showings),
      ];
      expect(listed.map(({ id }) => id).sort()).toEqual(showings.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-11T13:29', false],
  ['2027-01-11T13:30', true],
  ['2027-01-11T14:30', true],
  ['2027-01-11T14:31', false],
])('a showing at %s is near one at 14:00: %s', (time, expected) => {
  const nearby = findNearbyShowing([createEntry(time)], createEntry('2027-01-11T14:00'));

  expect(nearby !== undefined).toBe(expected);
});

test('finds no nearby showing in the showing itself or in a cancelled one', () => {
  const target = createEntry('2027-01-11T14:00');

  expect(findNearbyShowing([target, createEntry('2027-01-11T14:10', 'cancelled')], target)).toBeUndefined();
});

test('a reminder is due reminderMin before the start', () => {
  expect(getReminderTime({ startsAt: '2027-01-11T11:10:00Z', reminderMin: 60 })).toEqual(
    new Date('2027-01-11T10:10:00Z'),
  );
});

test.each([
  ['2027-01-11T09:41', '2027-01-11T11:00'],
  ['2027-01-11T19:05', '2027-01-12T09:00'],
  ['2027-01-11T23:30', '2027-01-12T09:00'],
])('at %s suggests %s', (time, expected) => {
  expect(suggestStartTime(new Date(time))).toEqual(new Date(expected));
});
