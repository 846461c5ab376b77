import { expect, test } from 'vitest';
import { getNextStep } from './next-step.ts';

const now = new Date('2027-01-11T09:00:00Z');
const request = {
  status: 'active',
  postponedUntil: null,
  followUpAt: null,
  followUpText: '',
  latestSelection: { itemCount: 5, likeCount: 2, reactionCount: 3 },
  lastActivityAt: '2027-01-08T09:00:00Z',
} as const;

function createShowing(startsAt: string) {
  return { id: startsAt, status: 'scheduled', startsAt } as const;
}

test('a showing without a result comes before an upcoming one', () => {
  const showings = [createShowing('2027-01-11T14:30:00Z'), createShowing('2027-01-10T17:00:00Z')];

  expect(getNextStep(request, showings, now)).toEqual({ kind: 'resultNeeded' });
});

test.each([
  ['2027-01-11T12:00:00Z', 'followUp'],
  ['2027-01-12T12:00:00Z', 'showing'],
])('with a showing at 14:30 and a follow-up at %s, the earlier one is next', (followUpAt, expectedKind) => {
  const showings = [createShowing('2027-01-11T14:30:00Z')];

  expect(getNextStep({ ...request, followUpAt }, showings, now).kind).toBe(expectedKind);
});

test('a follow-up whose time has passed is overdue', () => {
  const followUpAt = '2027-01-11T08:59:00Z';

  expect(getNextStep({ ...request, followUpAt }, [], now)).toMatchObject({ isOverdue: true });
});

test("with nothing planned, the client's reactions are shown", () => {
  const cancelledShowing = { ...createShowing('2027-01-11T14:30:00Z'), status: 'cancelled' } as const;

  expect(getNextStep(request, [cancelledShowing], now)).toMatchObject({ kind: 'selection', likeCount: 2 });
});

test('without a selection either, the last activity is shown', () => {
  expect(getNextStep({ ...request, latestSelection: null }, [], now).kind).toBe('idle');
});

test('a postponement comes before a showing without a result', () => {
  const postponedRequest = { ...request, status: 'postponed', postponedUntil: '2027-01-20' } as const;

  expect(getNextStep(postponedRequest, [createShowing('2027-01-10T17:00:00Z')], now)).toEqual({
    kind: 'postponed',
    until: '2027-01-20',
  });
});
