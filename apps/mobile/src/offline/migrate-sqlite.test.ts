import { createNodeSqlite } from '../../test/fakes/node-sqlite.ts';
import { migrateSqlite } from './migrate-sqlite.ts';

const firstVersion = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];

async function openFirstVersion() {
  const database = await createNodeSqlite().openDatabase('test');
  await migrateSqlite(database, [firstVersion]);
  return database;
}

test('applies only the new migrations and keeps existing rows', async () => {
  const database = await openFirstVersion();

  await migrateSqlite(database, [firstVersion, ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1']]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('rolls back a migration that fails midway', async () => {
  const database = await openFirstVersion();

  await expect(
    migrateSqlite(database, [firstVersion, ['DELETE FROM notes', 'INVALID']]),
  ).rejects.toBeDefined();

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('refuses a database from a newer version', async () => {
  await expect(migrateSqlite(await openFirstVersion(), [])).rejects.toThrow('has version 1');
});
