import { expect, test } from 'vitest';
import { summarizeRequest } from './request-summary.ts';

const createdAt = '2027-01-08T10:00:00.000Z';
const request = {
  createdAt,
  comments: [],
  events: [],
  documents: [],
  selections: [],
  mortgageApplications: [],
};

test('summarizes the newest selection that is not revoked', () => {
  const selections = [
    { createdAt, revokedAt: createdAt, items: [{ reaction: null }] },
    {
      createdAt,
      revokedAt: null,
      items: [{ reaction: 'liked' }, { reaction: 'declined' }, { reaction: null }],
    },
  ];

  expect(summarizeRequest({ ...request, selections }).latestSelection).toEqual({
    itemCount: 3,
    likeCount: 1,
    reactionCount: 2,
  });
});

test('takes the last activity from the newest child record', () => {
  const comments = [{ createdAt: '2027-01-10T10:00:00+00:00' }];
  const documents = [{ createdAt: '2027-01-09T10:00:00+00:00' }];

  expect(summarizeRequest({ ...request, comments, documents }).lastActivityAt).toBe(
    '2027-01-10T10:00:00.000Z',
  );
});
