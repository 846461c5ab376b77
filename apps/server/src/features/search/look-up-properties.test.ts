import { lookUpPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createDevelopment } from '../../../test/factories/developments.ts';
import { createProperty } from '../../../test/factories/properties.ts';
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

async function lookUpProperties(query) {
  return (await api.callAs(agent, lookUpPropertiesEndpoint, { query })).body;
}

test('finds a listing by its number as the app prints it', async () => {
  const { id, number } = await createProperty(api);
  const printedNumber = `№ ${String(number).slice(0, 2)}\u00a0${String(number).slice(2)}`;

  expect((await lookUpProperties(printedNumber)).items).toMatchObject([{ id }]);
});

test.each([
  'федорова',
  'ФЁДОРОВА',
  '12 фёдорова',
  'ул. Федорова, 12',
  'ул. Федорова, д. 12',
  'Федорова дом 12',
])('finds an address by %s', async (query) => {
  const { id } = await createProperty(api, { address: 'улица Фёдорова, 12' });
  await createProperty(api, { address: 'улица Усачёва, 12' });

  expect((await lookUpProperties(query)).items).toMatchObject([{ id }]);
});

test.each(['юго-зап', 'западн', 'юго западная'])(
  'finds a hyphenated name by the word beginnings %s',
  async (query) => {
    await createProperty(api, { metroStation: 'Юго-Западная' });

    expect((await lookUpProperties(query)).totalCount).toBe(1);
  },
);

test('does not find house 12 by the number 2', async () => {
  await createProperty(api, { address: '12 Stromynka St' });

  expect((await lookUpProperties('2 stromynka')).totalCount).toBe(0);
});

test('tells a street from an avenue of the same name', async () => {
  const { id } = await createProperty(api, { address: 'улица Мира, 5' });
  await createProperty(api, { address: 'проспект Мира, 5' });

  expect((await lookUpProperties('улица мира')).items).toMatchObject([{ id }]);
});

test('finds a listing by its metro station', async () => {
  const { id } = await createProperty(api, { metroStation: 'Sportivnaya' });
  await createProperty(api, { metroStation: 'Sokol' });

  expect((await lookUpProperties('sportivnaya metro')).items).toMatchObject([{ id }]);
});

test('finds a development and its listings by its name', async () => {
  const development = await createDevelopment(api, { name: 'River Park' });
  const { id } = await createProperty(api, { developmentId: development.id });

  expect(await lookUpProperties('park river')).toMatchObject({
    developments: [{ id: development.id }],
    items: [{ id }],
  });
});

test('puts house 2 before house 24', async () => {
  await createProperty(api, { address: '2 Stromynka St', status: 'sold' });
  await createProperty(api, { address: '24 Stromynka St' });

  const { items } = await lookUpProperties('stromynka 2');

  expect(items.map(({ address }) => address)).toEqual(['2 Stromynka St', '24 Stromynka St']);
});

test('tells apart streets that differ only in their ending', async () => {
  const { id } = await createProperty(api, { address: 'Leningradsky Ave' });
  await createProperty(api, { address: 'Leningradskoye Hwy' });

  expect((await lookUpProperties('leningradsky')).items).toMatchObject([{ id }]);
});

test('lists active, then reserved, then sold listings, and no archived ones', async () => {
  for (const status of ['reserved', 'active', 'archived', 'sold']) {
    await createProperty(api, { status });
  }

  const { items } = await lookUpProperties('usacheva');

  expect(items.map(({ status }) => status)).toEqual(['active', 'reserved', 'sold']);
});

test.each(['100%', 'block_b', "o'neil"])('matches %s as plain text', async (query) => {
  const { id } = await createProperty(api, { address: `Tower ${query}` });
  await createProperty(api, { address: 'Tower 1000 blockxb oneil' });

  expect((await lookUpProperties(query)).items).toMatchObject([{ id }]);
});

test('finds nothing without 3 consecutive letters or digits', async () => {
  await createProperty(api, { address: '11 Usacheva St' });

  expect((await lookUpProperties('us st')).totalCount).toBe(0);
});
