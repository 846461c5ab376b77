import { searchRequestsEndpoint } from '@realtor/domain/client-requests/endpoints';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createClientRequest } from '../../test/factories/client-requests.ts';
import { createStaff } from '../../test/factories/staff.ts';
import { setUpTestApi } from '../../test/test-api.ts';
import { mergeRowCountsJob } from './row-counts.ts';

const api = setUpTestApi();
let manager;

beforeEach(async () => {
  await api.database.deleteFrom('clientRequests').execute();
  manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });
  const ownerId = (await createStaff(api)).id;
  await createClientRequest(api, { ownerId, type: 'buy' });
  await createClientRequest(api, { ownerId, type: 'sell' });
  await createClientRequest(api, { ownerId, type: 'sell', status: 'done' });
});

async function getTotalCount(input = {}) {
  return (await api.callAs(manager, searchRequestsEndpoint, input)).body?.totalCount;
}

test.each([
  [{}, 3],
  [{ statusGroup: 'active' }, 2],
  [{ statusGroup: 'postponed' }, 0],
  [{ statusGroup: 'closed', types: ['sell', 'let'] }, 1],
])("a manager's search %o counts %i requests", async (input, expectedCount) => {
  expect(await getTotalCount(input)).toBe(expectedCount);
});

test('the count follows a change of status', async () => {
  await api.database
    .updateTable('clientRequests')
    .set({ status: 'done' })
    .where('type', '=', 'buy')
    .execute();

  expect(await getTotalCount({ statusGroup: 'active' })).toBe(1);
  expect(await getTotalCount({ statusGroup: 'closed' })).toBe(2);
});

test('the count follows a change of type', async () => {
  await api.database.updateTable('clientRequests').set({ type: 'rent' }).where('type', '=', 'buy').execute();

  expect(await getTotalCount({ types: ['buy'] })).toBe(0);
  expect(await getTotalCount({ types: ['rent'] })).toBe(1);
});

test('the count is 0 after TRUNCATE', async () => {
  await sql`TRUNCATE client_requests CASCADE`.execute(api.database);

  expect(await getTotalCount()).toBe(0);
});

test('merging keeps a change that commits after it', async () => {
  await api.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('clientRequests').where('type', '=', 'buy').execute();
    await mergeRowCountsJob.run(api.dependencies, {});
  });

  expect(await getTotalCount()).toBe(2);
});

test('merging leaves one row for a status and type', async () => {
  await createClientRequest(api, { ownerId: (await createStaff(api)).id, type: 'buy' });

  await mergeRowCountsJob.run(api.dependencies, {});

  const counts = api.database.selectFrom('rowCounts').select('rowCount');
  expect(await counts.where('category', '=', 'active').where('subcategory', '=', 'buy').execute()).toEqual([
    { rowCount: 2 },
  ]);
});
