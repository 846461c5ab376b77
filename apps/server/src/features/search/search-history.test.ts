import {
  clearSearchHistoryEndpoint,
  listSearchHistoryEndpoint,
  saveSearchEndpoint,
} from '@realtor/domain/search/endpoints';
import { expect, test } from 'vitest';
import { createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function saveSearches(user, filters) {
  for (const filter of filters) {
    api.advanceClock(1000);
    await api.callAs(user, saveSearchEndpoint, { filter });
  }
}

async function listEntries(user) {
  return (await api.callAs(user, listSearchHistoryEndpoint, { limit: 100 })).body.items;
}

test('stores the result count of the latest run', async () => {
  const agent = await createStaff(api);
  await saveSearches(agent, [{ rooms: [1] }]);
  await createProperty(api, { rooms: 1 });

  await saveSearches(agent, [{ rooms: [1] }]);

  expect(await listEntries(agent)).toMatchObject([{ resultCount: 1 }]);
});

test('moves an equivalent search to the top instead of adding a copy', async () => {
  const agent = await createStaff(api);

  await saveSearches(agent, [{ rooms: [2, 3] }, { priceMax: 5 }, { rooms: [3, 2], newBuildOnly: false }]);

  expect((await listEntries(agent)).map(({ filter }) => filter)).toEqual([
    { rooms: [2, 3] },
    { priceMax: 5 },
  ]);
});

test('drops the oldest search after 50', async () => {
  const agent = await createStaff(api);

  await saveSearches(
    agent,
    Array.from({ length: 51 }, (_, index) => ({ priceMax: index + 1 })),
  );

  const entries = await listEntries(agent);
  expect(entries).toHaveLength(50);
  expect(entries.at(-1).filter).toEqual({ priceMax: 2 });
});

test('stores a search with the maximum of 100 districts', async () => {
  const agent = await createStaff(api);
  const districtIds = Array.from({ length: 100 }, (_, index) => 2_000_000_001 + index * 1_234_567);

  await saveSearches(agent, [{ districtIds }]);

  expect(await listEntries(agent)).toMatchObject([{ filter: { districtIds } }]);
});

test("clears only the caller's history", async () => {
  const [agent, colleague] = [await createStaff(api), await createStaff(api)];
  await saveSearches(agent, [{ rooms: [2] }]);
  await saveSearches(colleague, [{ rooms: [3] }]);

  await api.callAs(agent, clearSearchHistoryEndpoint, {});

  expect(await listEntries(agent)).toEqual([]);
  expect(await listEntries(colleague)).toMatchObject([{ filter: { rooms: [3] } }]);
});
