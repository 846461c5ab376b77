import { randomUUID } from 'node:crypto';
import {
  getDevelopmentEndpoint,
  listDevelopmentPropertiesEndpoint,
} from '@realtor/domain/developments/endpoints';
import { expect, test } from 'vitest';
import { createDevelopment, createUnit } from '../../../test/factories/developments.ts';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function readDevelopment(id) {
  return (await api.callAs(await createStaff(api), getDevelopmentEndpoint, { id })).body;
}

test.each([
  ['active', 'available'],
  ['reserved', 'reserved'],
  ['sold', 'sold'],
  ['archived', 'sold'],
])('shows a unit whose listing is %s as %s', async (status, expectedStatus) => {
  const { id: developmentId } = await createDevelopment(api);
  const property = await createProperty(api, { developmentId, status });
  await createUnit(api, { developmentId, propertyId: property.id, status: 'available' });

  expect((await readDevelopment(developmentId)).units).toMatchObject([{ status: expectedStatus }]);
});

test('shows the own status and rooms of a unit without a listing', async () => {
  const { id: developmentId } = await createDevelopment(api);
  await createUnit(api, { developmentId, status: 'reserved', rooms: 3 });

  expect((await readDevelopment(developmentId)).units).toEqual([
    { floor: 1, unitNo: 1, status: 'reserved', rooms: 3, propertyId: null, price: null },
  ]);
});

test('counts available units, with or without a listing', async () => {
  const { id: developmentId } = await createDevelopment(api);
  await createUnit(api, { developmentId, unitNo: 1, status: 'available' });
  await createUnit(api, { developmentId, unitNo: 2, status: 'sold' });

  expect((await readDevelopment(developmentId)).availableCount).toBe(1);
});

test('counts active listings when there are no units', async () => {
  const { id: developmentId } = await createDevelopment(api);
  await Promise.all(
    ['active', 'active', 'sold'].map((status) => createProperty(api, { developmentId, status })),
  );

  expect((await readDevelopment(developmentId)).availableCount).toBe(2);
});

test('takes the lowest price from active listings for sale', async () => {
  const { id: developmentId } = await createDevelopment(api);
  await createProperty(api, { developmentId, price: 8_200_000 });
  await createProperty(api, { developmentId, price: 7_000_000, status: 'sold' });
  await createProperty(api, { developmentId, price: 90_000, dealType: 'rent' });

  expect((await readDevelopment(developmentId)).minPrice).toBe(8_200_000);
});

test('shows the photo that its listings share', async () => {
  const { id: developmentId } = await createDevelopment(api);
  const first = await createProperty(api, { developmentId });
  const second = await createProperty(api, { developmentId });
  await createMedia(api, { propertyId: first.id, position: 0, thumbhash: 'kitchen' });
  const building = await createMedia(api, { propertyId: first.id, position: 1, thumbhash: 'building' });
  await createMedia(api, { propertyId: second.id, position: 2, thumbhash: 'building' });

  expect((await readDevelopment(developmentId)).photo.id).toBe(building.id);
});

test('lists active listings by price before sold ones', async () => {
  const { id } = await createDevelopment(api);
  await createProperty(api, { developmentId: id, price: 1, status: 'sold' });
  await createProperty(api, { developmentId: id, price: 3 });
  await createProperty(api, { developmentId: id, price: 2 });

  const { body } = await api.callAs(await createStaff(api), listDevelopmentPropertiesEndpoint, { id });

  expect(body.items.map(({ price }) => price)).toEqual([2, 3, 1]);
});

test('answers 404 for an unknown id', async () => {
  const { status } = await api.callAs(await createStaff(api), getDevelopmentEndpoint, { id: randomUUID() });

  expect(status).toBe(404);
});
