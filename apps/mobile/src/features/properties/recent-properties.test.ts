import { createNodeSqlite } from '../../../test/fakes/node-sqlite.ts';
import { openUserDatabase } from '../../offline/local-database.ts';
import { listRecentProperties, readRecentProperty, saveRecentProperty } from './recent-properties.ts';

const FLAT = {
  number: 10_001,
  status: 'active',
  dealType: 'sale',
  type: 'flat',
  districtId: 1,
  districtName: 'Khamovniki',
  address: '11 Usacheva St',
  price: 14_900_000,
  rooms: 2,
  area: 64.2,
  floor: 7,
  floorsTotal: 17,
  metroStation: null,
  metroWalkMinutes: null,
  isNewBuild: false,
  photos: [],
  photoCount: 0,
  thumbhash: null,
  description: 'Corner flat',
  gallery: [],
  owner: null,
  development: null,
  privateDetails: null,
  updatedAt: '2027-01-10T10:00:00.000Z',
};

async function createDatabaseWith(ids) {
  const database = await openUserDatabase(createNodeSqlite(), 'user');
  for (const id of ids) {
    await saveRecentProperty(database, { ...FLAT, id });
  }
  return database;
}

async function listIds(database) {
  return (await listRecentProperties(database)).map(({ id }) => id);
}

test('reads back the whole detail', async () => {
  const database = await createDatabaseWith(['a']);

  expect(await readRecentProperty(database, 'a')).toEqual({ ...FLAT, id: 'a' });
});

test('moves a reopened property to the top', async () => {
  const database = await createDatabaseWith(['a', 'b', 'c', 'a']);

  expect(await listIds(database)).toEqual(['a', 'c', 'b']);
});

test('drops the oldest property after 200', async () => {
  const database = await createDatabaseWith(Array.from({ length: 201 }, (_, index) => String(index)));

  const ids = await listIds(database);

  expect(ids).toHaveLength(200);
  expect(ids.at(-1)).toBe('1');
});
