import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { CSV_HEADER, setUpImportTests } from '../../../test/property-import.ts';

const { api, runImport, readListings } = setUpImportTests();

function createRow(externalId: string, { price = 100, district = 'Арбат' } = {}) {
  return `${externalId},sale,flat,${district},8 Main St,${price},2,64,7,17`;
}

function importLines(lines: string[], options = {}) {
  return runImport('listings.csv', lines.join('\n'), options);
}

test('imports the valid rows and reports the others', async () => {
  const result = await importLines([CSV_HEADER, createRow('A1', { price: 0 }), createRow('A2')]);

  expect(result).toEqual({
    isComplete: false,
    problems: [expect.stringMatching(/^line 2: price/)],
    messages: ['Listings: 1 created, 0 updated, 0 unchanged, 1 rejected.'],
  });
});

test('reports progress while a long file is read', async () => {
  const rows = Array.from({ length: 501 }, (_, index) => createRow(`A${index}`));

  const { messages } = await importLines([CSV_HEADER, ...rows]);

  expect(messages).toEqual([
    'Importing listings: 500 created, 0 updated, 0 unchanged, 0 rejected…',
    'Listings: 501 created, 0 updated, 0 unchanged, 0 rejected.',
  ]);
});

test('changes nothing on a second run', async () => {
  const lines = [
    `${CSV_HEADER},development,completion`,
    `${createRow('A1')},River Park,Q1 2028`,
    `${createRow('A2')},River Park,Q3 2029`,
  ];
  await importLines(lines);
  const listings = await readListings();

  const { messages } = await importLines(lines);

  expect(messages).toEqual(['Listings: 0 created, 0 updated, 2 unchanged, 0 rejected.']);
  expect(await readListings()).toEqual(listings);
});

test('updates a listing by external_id', async () => {
  await importLines([CSV_HEADER, createRow('A1', { price: 100 })]);
  const [listing] = await readListings();

  await importLines([CSV_HEADER, createRow('A1', { price: 90 })]);

  expect(await readListings()).toMatchObject([{ id: listing?.id, number: listing?.number, price: 90 }]);
});

test('keeps the status, the owner and the columns that the file does not have', async () => {
  await importLines([CSV_HEADER, createRow('A1', { price: 100 })]);
  const ownerId = (await createStaff(api)).id;
  const edits = {
    ownerId,
    status: 'reserved',
    description: 'Quiet',
    metroStation: 'Sokol',
    metroWalkMinutes: 5,
  } as const;
  await api.database.updateTable('properties').set(edits).execute();

  await importLines([CSV_HEADER, createRow('A1', { price: 90 })]);

  expect(await readListings()).toMatchObject([{ ...edits, price: 90 }]);
});

test('keeps an edited price when the same file is imported again', async () => {
  const lines = [CSV_HEADER, createRow('A1', { price: 100 })];
  await importLines(lines);
  await api.database.updateTable('properties').set({ price: 95 }).execute();

  await importLines(lines);

  expect(await readListings()).toMatchObject([{ price: 95 }]);
});

test('replaces an edited price when the price in the file changes', async () => {
  await importLines([CSV_HEADER, createRow('A1', { price: 100 })]);
  await api.database.updateTable('properties').set({ price: 95 }).execute();

  await importLines([CSV_HEADER, createRow('A1', { price: 90 })]);

  expect(await readListings()).toMatchObject([{ price: 90 }]);
});

test('keeps an edited description when only the price in the file changes', async () => {
  await importLines([`${CSV_HEADER},description`, `${createRow('A1', { price: 100 })},Quiet`]);
  await api.database.updateTable('properties').set({ description: 'Quiet and bright' }).execute();

  await importLines([`${CSV_HEADER},description`, `${createRow('A1', { price: 90 })},Quiet`]);

  expect(await readListings()).toMatchObject([{ description: 'Quiet and bright', price: 90 }]);
});

test('keeps an edit made after the file caught up with an earlier one', async () => {
  await importLines([CSV_HEADER, createRow('A1', { price: 100 })]);
  await api.database.updateTable('properties').set({ price: 95 }).execute();
  await importLines([CSV_HEADER, createRow('A1', { price: 95 })]);
  await api.database.updateTable('properties').set({ price: 80 }).execute();

  await importLines([CSV_HEADER, createRow('A1', { price: 95 })]);

  expect(await readListings()).toMatchObject([{ price: 80 }]);
});

test('replaces an edited floor when the number of floors in the file changes', async () => {
  await importLines([CSV_HEADER, 'A1,sale,flat,Арбат,8 Main St,100,2,64,7,17']);
  await api.database.updateTable('properties').set({ floor: 15 }).execute();

  await importLines([CSV_HEADER, 'A1,sale,flat,Арбат,8 Main St,100,2,64,7,9']);

  expect(await readListings()).toMatchObject([{ floor: 7, floorsTotal: 9 }]);
});

test('keeps the walking time when the file names no metro station', async () => {
  await importLines([`${CSV_HEADER},metro_station,metro_walk_minutes`, `${createRow('A1')},Sokol,5`]);

  await importLines([`${CSV_HEADER},metro_walk_minutes`, `${createRow('A1')},5`]);

  expect(await readListings()).toMatchObject([{ metroStation: 'Sokol', metroWalkMinutes: 5 }]);
});

test('clears a value whose cell is empty', async () => {
  await importLines([`${CSV_HEADER},description`, `${createRow('A1')},Quiet`]);

  await importLines([`${CSV_HEADER},description`, `${createRow('A1')},`]);

  expect(await readListings()).toMatchObject([{ description: '' }]);
});

test('rejects a repeated external_id', async () => {
  const { problems } = await importLines([CSV_HEADER, createRow('A1'), createRow('A1')]);

  expect(problems).toEqual(['line 3: external_id "A1" is already on line 2']);
});

test('treats spellings of a district that differ in case or ё as one', async () => {
  await importLines([
    CSV_HEADER,
    createRow('A1', { district: 'Тёплый Стан' }),
    createRow('A2', { district: 'теплый стан' }),
  ]);

  expect(await readListings()).toMatchObject([{ district: 'Тёплый Стан' }, { district: 'Тёплый Стан' }]);
});

test('gives a listing to the agent in owner_email, or else to the default owner', async () => {
  const [defaultOwner, namedOwner] = [await createStaff(api), await createStaff(api)];

  await importLines(
    [
      `${CSV_HEADER},owner_email`,
      `${createRow('A1')},${namedOwner.email.toUpperCase()}`,
      `${createRow('A2')},`,
    ],
    { ownerEmail: defaultOwner.email },
  );

  expect(await readListings()).toMatchObject([{ ownerId: namedOwner.id }, { ownerId: defaultOwner.id }]);
});

test('rejects a row whose owner has left', async () => {
  const { email } = await createStaff(api, { isActive: false });

  const { problems } = await importLines([`${CSV_HEADER},owner_email`, `${createRow('A1')},${email}`]);

  expect(problems).toEqual([`line 2: owner_email "${email}" is not an active agent's address`]);
});

test('refuses an unknown default owner', async () => {
  await expect(importLines([CSV_HEADER], { ownerEmail: 'nobody@example.com' })).rejects.toThrow(
    '--owner nobody@example.com',
  );
});

test('creates each listing once when two imports run at the same time', async () => {
  const lines = [CSV_HEADER, createRow('A1'), createRow('A2')];

  await Promise.all([importLines(lines), importLines(lines)]);

  expect(await readListings()).toHaveLength(2);
});
