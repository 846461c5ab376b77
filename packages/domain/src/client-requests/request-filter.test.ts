import { expect, test } from 'vitest';
import { EMPTY_REQUEST_FILTER, groupRequests, isDateRangeReversed } from './request-filter.ts';

const request = {
  type: 'buy',
  status: 'active',
  createdAt: '2027-01-11T09:00:00.000Z',
  resumeAt: null,
} as const;

test('refused and done requests are both closed', () => {
  const requests = [request, { ...request, status: 'refused' }, { ...request, status: 'done' }] as const;

  expect(groupRequests(requests, EMPTY_REQUEST_FILTER).closed).toHaveLength(2);
});

test('the postponed request that returns first is listed first', () => {
  const later = { ...request, status: 'postponed', resumeAt: '2027-03-01T00:00:00.000Z' } as const;
  const sooner = { ...later, resumeAt: '2027-02-01T00:00:00.000Z' };

  expect(groupRequests([later, sooner], EMPTY_REQUEST_FILTER).postponed).toEqual([sooner, later]);
});

test('the type filter keeps only the chosen types', () => {
  const sale = { ...request, type: 'sell' } as const;

  expect(groupRequests([request, sale], { ...EMPTY_REQUEST_FILTER, types: ['sell'] }).active).toEqual([sale]);
});

test('a date range includes the whole of its first and last local day', () => {
  const times = [
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 10),
    new Date(2027, 0, 11, 23, 59),
    new Date(2027, 0, 12),
  ];
  const requests = times.map((time) => ({ ...request, createdAt: time.toISOString() }));

  const { active } = groupRequests(requests, { types: [], fromDate: '2027-01-10', toDate: '2027-01-11' });

  expect(active).toEqual(requests.slice(1, 3));
});

test.each([
  ['2027-01-10', true],
  ['2027-01-11', false],
])('a range from 2027-01-11 to %s is reversed: %s', (toDate, expected) => {
  expect(isDateRangeReversed({ types: [], fromDate: '2027-01-11', toDate })).toBe(expected);
});
