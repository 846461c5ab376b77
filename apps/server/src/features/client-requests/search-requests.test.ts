import { searchRequestsEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { beforeAll, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
let manager: StaffMember;
let agent: StaffMember;

beforeAll(async () => {
  manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });
  agent = await createStaff(api);
  const formerAgent = await createStaff(api, { isActive: false });
  const requests = [
    { ownerId: formerAgent.id, clientName: 'Пётр Фёдоров', clientPhone: '+79123456789', type: 'sell' },
    { ownerId: agent.id, clientName: '100% Realty', status: 'done' },
    { ownerId: agent.id, clientName: 'Maria' },
  ] as const;
  for (const [index, request] of requests.entries()) {
    await createClientRequest(api, { ...request, createdAt: `2026-0${index + 1}-01T00:00:00Z` });
  }
});

async function findClientNames(user: StaffMember, input: object) {
  const { body } = await api.callAs(user, searchRequestsEndpoint, input);
  return body?.items.map(({ clientName }) => clientName);
}

test("a manager finds every agent's requests, newest first", async () => {
  expect(await findClientNames(manager, {})).toEqual(['Maria', '100% Realty', 'Пётр Фёдоров']);
});

test("a manager narrows the search to one agent's requests", async () => {
  expect(await findClientNames(manager, { ownerId: agent.id })).toEqual(['Maria', '100% Realty']);
});

test('an agent finds only their own requests', async () => {
  expect(await findClientNames(agent, {})).toEqual(['Maria', '100% Realty']);
});

test.each(['федоров', 'фед', 'ФЁДОРОВ пётр', '8 912 345', '345-67', 'федоров 345'])(
  'the query "%s" finds Пётр Фёдоров, +79123456789',
  async (query) => {
    expect(await findClientNames(manager, { query })).toEqual(['Пётр Фёдоров']);
  },
);

test.each([
  [{ query: '%' }, []],
  [{ query: '100%' }, ['100% Realty']],
  [{ query: '_' }, []],
  [{ query: "'" }, []],
  [{ query: '99999999999999999999' }, []],
  [{ query: '№ 2' }, ['Maria']],
  [{ statusGroup: 'closed' }, ['100% Realty']],
  [{ types: ['sell'] }, ['Пётр Фёдоров']],
  [{ formerStaffOnly: true }, ['Пётр Фёдоров']],
  [{ createdFrom: '2026-02-01T00:00:00Z', createdBefore: '2026-03-01T00:00:00Z' }, ['100% Realty']],
])('the search %o returns %o', async (input, expectedNames) => {
  expect(await findClientNames(manager, input)).toEqual(expectedNames);
});

test('a page reports the count of all matches', async () => {
  const { body } = await api.callAs(manager, searchRequestsEndpoint, { limit: 1, offset: 2 });

  expect(body).toMatchObject({
    totalCount: 3,
    items: [{ clientName: 'Пётр Фёдоров', isOwnerActive: false }],
  });
});
