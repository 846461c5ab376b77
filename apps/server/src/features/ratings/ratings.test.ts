import { getOwnRatingEndpoint, listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

beforeEach(async () => {
  api.setClock(new Date('2027-01-15T12:00:00Z'));
  await api.database.deleteFrom('ratings').execute();
});

async function createRatedStaff(scoresByPeriod: Record<string, number>, overrides = {}) {
  const staff = await createStaff(api, overrides);
  const rows = Object.entries(scoresByPeriod).map(([period, score]) => ({
    staffId: staff.id,
    period,
    score,
  }));
  await api.database.insertInto('ratings').values(rows).execute();
  return staff;
}

async function listRatings(input = {}) {
  return (await api.callAs(await createStaff(api), listRatingsEndpoint, input)).body;
}

test.each([
  [39, 'red'],
  [40, 'yellow'],
  [69, 'yellow'],
  [70, 'green'],
])('gives score %i a %s light', async (score, light) => {
  const user = await createRatedStaff({ '2027-01': score });

  const { body } = await api.callAs(user, getOwnRatingEndpoint, {});

  expect(body?.ratings).toEqual([{ period: '2027-01', score, light }]);
});

test("returns the caller's ratings from the latest, without future months", async () => {
  const user = await createRatedStaff({ '2026-10': 10, '2026-12': 20, '2072-01': 30 });

  const { body } = await api.callAs(user, getOwnRatingEndpoint, {});

  expect(body?.ratings.map(({ period }) => period)).toEqual(['2026-12', '2026-10']);
});

test('lists the active staff of the latest rated month', async () => {
  await createRatedStaff({ '2026-11': 10, '2026-12': 20 }, { fullName: 'Rated' });
  await createRatedStaff({ '2026-11': 30 }, { fullName: 'Rated earlier' });
  await createRatedStaff({ '2026-12': 40 }, { fullName: 'Former', isActive: false });

  expect(await listRatings()).toMatchObject({
    period: '2026-12',
    totalCount: 1,
    items: [{ fullName: 'Rated', score: 20, rank: 1 }],
  });
});

test.each([
  ['highestScore', ['1 Anna', '1 Vera', '3 Boris']],
  ['lowestScore', ['3 Boris', '1 Anna', '1 Vera']],
  ['name', ['1 Anna', '3 Boris', '1 Vera']],
])('keeps ranks, which equal scores share, when sorted by %s', async (sortOrder, expected) => {
  for (const [fullName, score] of Object.entries({ Vera: 80, Anna: 80, Boris: 50 })) {
    await createRatedStaff({ '2027-01': score }, { fullName });
  }

  const page = await listRatings({ sortOrder });

  expect(page?.items.map(({ rank, fullName }) => `${rank} ${fullName}`)).toEqual(expected);
});

test('ranks by a score that was corrected in plain SQL', async () => {
  await createRatedStaff({ '2027-01': 80 }, { fullName: 'Anna' });
  await createRatedStaff({ '2027-01': 50 }, { fullName: 'Boris' });

  await api.database.updateTable('ratings').set({ score: 30 }).where('score', '=', 80).execute();

  expect(await listRatings()).toMatchObject({
    totalCount: 2,
    items: [
      { fullName: 'Boris', rank: 1 },
      { fullName: 'Anna', rank: 2 },
    ],
  });
});

test('does not count the ratings from before a TRUNCATE', async () => {
  await createRatedStaff({ '2027-01': 80 });
  await sql`TRUNCATE ratings`.execute(api.database);
  await createRatedStaff({ '2027-01': 50 });

  expect(await listRatings()).toMatchObject({ totalCount: 1, items: [{ rank: 1 }] });
});

test('has no period before anyone is rated', async () => {
  expect(await listRatings()).toEqual({ period: null, items: [], totalCount: 0 });
});

test.each([
  ['2027-1', 50],
  ['2027-13', 50],
  ['2027-01', 101],
])('refuses period %s with score %i in plain SQL', async (period, score) => {
  await expect(createRatedStaff({ [period]: score })).rejects.toThrow('violates check constraint');
});
