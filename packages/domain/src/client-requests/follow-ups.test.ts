import { expect, test } from 'vitest';
import { selectDueFollowUps, suggestFollowUpTime } from './follow-ups.ts';

const now = new Date(2027, 0, 11, 23, 30);

test('"Tomorrow" is the next morning, even late at night', () => {
  expect(suggestFollowUpTime(1, now)).toEqual(new Date(2027, 0, 12, 10));
});

test("overdue and today's follow-ups are due, the earliest first", () => {
  const tonight = { followUpAt: new Date(2027, 0, 11, 23, 45).toISOString() };
  const tomorrow = { followUpAt: new Date(2027, 0, 12, 0, 5).toISOString() };
  const lastWeek = { followUpAt: new Date(2027, 0, 4, 10).toISOString() };

  expect(selectDueFollowUps([tonight, tomorrow, { followUpAt: null }, lastWeek], now)).toEqual([
    lastWeek,
    tonight,
  ]);
});
