import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createStaff } from '../../test/factories/staff.ts';
import { CSV_HEADER, writeTemporaryFile } from '../../test/property-import.ts';
import { setUpTestApi } from '../../test/test-api.ts';

const api = setUpTestApi();

function runImportCommand(...commandArguments: string[]) {
  const script = join(import.meta.dirname, 'import-properties.ts');
  const env = { DATABASE_URL: api.dependencies.configuration.databaseUrl };
  return promisify(execFile)(process.execPath, [script, ...commandArguments], { env });
}

test('exits with status 0 when every row is imported', async () => {
  const path = await writeTemporaryFile(
    'listings.csv',
    `${CSV_HEADER}\nA1,sale,land,Troitsk,Plot 4,100,,600,,`,
  );

  const { stdout } = await runImportCommand(path, '--owner', (await createStaff(api)).email);

  expect(stdout).toBe('Listings: 1 created, 0 updated, 0 unchanged, 0 rejected.\n');
});

test('exits with status 1 when a row is rejected', async () => {
  const path = await writeTemporaryFile('listings.csv', `${CSV_HEADER}\nA2,sale,land,Troitsk,,100,,600,,`);

  const command = runImportCommand(path, '--owner', (await createStaff(api)).email);

  await expect(command).rejects.toMatchObject({ code: 1, stderr: 'line 2: address is empty\n' });
});

test('prints its usage without --owner', async () => {
  await expect(runImportCommand('listings.csv')).rejects.toMatchObject({
    stderr: expect.stringContaining('Usage:'),
  });
});
