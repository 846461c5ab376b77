import { expect, test } from 'vitest';
import { getNextAction } from './internal-request.ts';

const users = {
  author: { id: 'author', officeRole: null },
  drafter: { id: 'drafter', officeRole: 'drafter' },
  otherDrafter: { id: 'otherDrafter', officeRole: 'drafter' },
};
const open = {
  kind: 'plan_redraw',
  status: 'open',
  assigneeRole: 'drafter',
  author: users.author,
  property: {},
};
const taken = { ...open, status: 'in_progress', assignee: users.drafter };
const done = { ...taken, status: 'done', resultFile: {}, isPlanAdded: false };

function getActionsByUser(request) {
  const actions = Object.values(users).map((user) => [user.id, getNextAction(request, user)]);
  return Object.fromEntries(actions.filter(([, action]) => action !== null));
}

test('anyone in the role can take an open request', () => {
  expect(getActionsByUser(open)).toEqual({ drafter: 'take', otherDrafter: 'take' });
});

test('only the assignee can finish a request', () => {
  expect(getActionsByUser(taken)).toEqual({ drafter: 'finish' });
});

test('only the author can add the redrawn plan', () => {
  expect(getActionsByUser(done)).toEqual({ author: 'addPlan' });
});

test.each([{ isPlanAdded: true }, { resultFile: null }, { property: null }, { kind: 'legal_check' }])(
  'a finished request with %o has no next action',
  (overrides) => {
    expect(getActionsByUser({ ...done, ...overrides })).toEqual({});
  },
);
