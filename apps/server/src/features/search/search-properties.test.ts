import { countPropertiesEndpoint, searchPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
let agent;

beforeAll(async () => {
  agent = await createStaff(api);
});

beforeEach(async () => {
  await api.database.deleteFrom('properties').execute();
});

async function searchProperties(input) {
  return (await api.callAs(agent, searchPropertiesEndpoint, input)).body;
}

test('returns only active listings', async () => {
  const active = await createProperty(api);
  await Promise.all(['reserved', 'sold', 'archived'].map((status) => createProperty(api, { status })));

  expect(await searchProperties({})).toMatchObject({ items: [{ id: active.id }], totalCount: 1 });
});

test('treats the room option 4 as four or more', async () => {
  await Promise.all([3, 4, 7].map((rooms) => createProperty(api, { rooms, price: rooms })));

  const { items } = await searchProperties({ rooms: [4], sortOrder: 'price_asc' });

  expect(items.map(({ rooms }) => rooms)).toEqual([4, 7]);
});

test('filters by a price above 2^31', async () => {
  await Promise.all([2_147_483_647, 2_942_775_500].map((price) => createProperty(api, { price })));

  expect((await searchProperties({ priceMin: 2_147_483_648 })).items).toMatchObject([
    { price: 2_942_775_500 },
  ]);
});

test('includes a listing whose area equals both bounds', async () => {
  await createProperty(api, { area: 54.3 });

  expect((await searchProperties({ areaMin: 54.3, areaMax: 54.3 })).totalCount).toBe(1);
});

test('shows each listing once across pages when prices tie', async () => {
  const properties = await Promise.all([1, 2, 3, 4, 5].map(() => createProperty(api, { price: 100 })));

  const pages = await Promise.all(
    [0, 2, 4].map((offset) => searchProperties({ sortOrder: 'price_asc', limit: 2, offset })),
  );

  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
    properties.map(({ id }) => id).sort(),
  );
});

test('keeps the total for an offset past the last match', async () => {
  await createProperty(api);

  expect(await searchProperties({ offset: 20 })).toEqual({ items: [], totalCount: 1 });
});

test('gives a card its first 5 photos and the count of all, without plans', async () => {
  const { id: propertyId } = await createProperty(api);
  await createMedia(api, { propertyId, kind: 'plan' });
  const photos = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((position) => createMedia(api, { propertyId, position })),
  );

  const { items } = await searchProperties({});

  expect(items).toMatchObject([{ photoCount: 6, photos: photos.slice(0, 5).map(({ id }) => ({ id })) }]);
});

test('counts the matches of a filter', async () => {
  await Promise.all([1, 2, 2].map((rooms) => createProperty(api, { rooms })));

  expect((await api.callAs(agent, countPropertiesEndpoint, { rooms: [2] })).body).toEqual({ totalCount: 2 });
});

test('rejects a minimum above its maximum, naming the field', async () => {
  const { error } = await api.callAs(agent, searchPropertiesEndpoint, { priceMin: 2, priceMax: 1 });

  expect(error).toMatchObject({
    message: 'priceMax must be at least priceMin',
    fieldErrors: { priceMax: 'range_reversed' },
  });
});

test.each([{ districtIds: [2 ** 31] }, { floorMin: 40_000 }, { priceMax: 1e15 }, { rooms: [5] }])(
  'rejects the out-of-range filter %j',
  async (filter) => {
    expect((await api.callAs(agent, searchPropertiesEndpoint, filter)).status).toBe(400);
  },
);
