import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/databases.ts';
import { reservePort } from '../../test/ports.ts';
import { isTransientFailure } from './transient-failures.ts';
import { withDatabase } from './with-database.ts';

const serverUrl = replaceDatabaseName(inject('backendTemplate').databaseUrl, 'postgres');

function getQueryError(databaseUrl, query = 'SELECT 1') {
  return withDatabase(databaseUrl, (database) => sql.raw(query).execute(database)).catch((error) => error);
}

test('a refused connection is transient', async () => {
  const error = await getQueryError(`postgres://localhost:${await reservePort()}/realtor`);

  expect(isTransientFailure(error)).toBe(true);
});

test('a missing Unix socket is transient', async () => {
  const error = await getQueryError(`postgres:///realtor?host=${inject('backendTemplate').mediaDirectory}`);

  expect(isTransientFailure(error)).toBe(true);
});

test('a database that is dropped for a restore is transient', async () => {
  const error = await getQueryError(replaceDatabaseName(serverUrl, 'realtor_test_missing'));

  expect(isTransientFailure(error)).toBe(true);
});

test('a write to a read-only server is transient', async () => {
  const error = await getQueryError(serverUrl, 'BEGIN READ ONLY; CREATE TABLE refused ()');

  expect(isTransientFailure(error)).toBe(true);
});

test('a faulty query is not transient', async () => {
  expect(isTransientFailure(await getQueryError(serverUrl, 'SELECT 1 / 0'))).toBe(false);
});
