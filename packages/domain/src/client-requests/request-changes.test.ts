import { assert, expect, test } from 'vitest';
import { createRequestEndpoint } from './endpoints.ts';
import { applyRequestChange, type RequestChange } from './request-changes.ts';

const id = '5b2c1f0e-6a0d-4c8e-9f51-0d6b1c7a2e43';
const user = { id: 'agent', fullName: 'Anna Petrova', avatarUrl: null };
const context = { user, createdAt: '2027-01-11T09:00:00.000Z' };

const fields = createRequestEndpoint.input.assert({
  id,
  type: 'buy',
  clientName: 'Maria',
  clientPhone: '9123456789',
});
const creation: RequestChange = { kind: 'create', recordId: id, input: fields };
const completion: RequestChange = { kind: 'complete', recordId: id, input: { id } };
const changes: RequestChange[] = [
  { kind: 'edit', recordId: id, input: { id, changes: { notes: 'New' }, previous: { notes: '' } } },
  { kind: 'comment', recordId: id, input: { id: 'comment', requestId: id, text: 'Called' } },
  { kind: 'postpone', recordId: id, input: { id, date: '2027-01-20', timeZone: 'Europe/Moscow' } },
  { kind: 'refuse', recordId: id, input: { id, reason: 'unreachable', note: '' } },
  completion,
];

const request = applyRequestChange(null, creation, context);
assert(request);

test('a request that was created offline is active and has no number', () => {
  expect(request).toMatchObject({
    status: 'active',
    number: null,
    owner: user,
    events: [{ kind: 'created' }],
  });
});

test.each(changes)('applying a change of kind $kind twice equals applying it once', (change) => {
  const changedRequest = applyRequestChange(request, change, context);

  expect(changedRequest).not.toEqual(request);
  expect(applyRequestChange(changedRequest, change, context)).toEqual(changedRequest);
});

test.each(changes)('a change of kind $kind leaves a closed request as it is', (change) => {
  const closedRequest = applyRequestChange(request, completion, context);

  expect(applyRequestChange(closedRequest, change, context)).toBe(closedRequest);
});

test.each(changes)(
  'a change of kind $kind does not bring back a request that was transferred away',
  (change) => {
    expect(applyRequestChange(null, change, context)).toBeNull();
  },
);

test('closing a request withdraws only its waiting mortgage applications', () => {
  const application = {
    id: 'application',
    bank: 'Northern Bank',
    programName: 'Standard',
    rate: 12,
    price: 10_000_000,
    downPayment: 2_000_000,
    termYears: 20,
    borrowerCategory: 'standard',
    decisionNote: '',
    createdAt: context.createdAt,
    decidedAt: null,
  } as const;
  const mortgageApplications = [
    { ...application, status: 'submitted' as const },
    { ...application, status: 'approved' as const },
  ];

  const closedRequest = applyRequestChange({ ...request, mortgageApplications }, completion, context);

  expect(closedRequest?.mortgageApplications.map(({ status }) => status)).toEqual(['withdrawn', 'approved']);
});
