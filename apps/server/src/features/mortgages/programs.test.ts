import { programsContract } from '@realtor/domain/mortgages/programs-contract';
import { expect, test } from 'vitest';
import { createProgram } from '../../../test/factories/mortgages.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function readManifestEntry(programId: string) {
  const { body } = await api.callAs(await createStaff(api), programsContract.manifestEndpoint, {});
  return body?.entries.find(({ id }) => id === programId);
}

test('a program keeps its decimals and categories on the way to the phone', async () => {
  const { id } = await createProgram(api, { rate: 5.95, minDownPct: 20.1, categories: ['family', 'it'] });

  const { body } = await api.callAs(await createStaff(api), programsContract.batchEndpoint, { ids: [id] });

  expect(body?.records).toMatchObject([{ rate: 5.95, minDownPct: 20.1, categories: ['family', 'it'] }]);
});

test('a console edit renews the revision of a program', async () => {
  const { id, revision } = await createProgram(api);

  await api.database.updateTable('mortgagePrograms').set({ rate: 13 }).where('id', '=', id).execute();

  expect(await readManifestEntry(id)).toEqual({ id, revision: expect.not.closeTo(revision) });
});

test('an inactive program is not synced', async () => {
  const { id } = await createProgram(api, { isActive: false });

  expect(await readManifestEntry(id)).toBeUndefined();
});

test.each([{ categories: [] }, { categories: ['student'] }, { rate: -1 }, { maxTermYears: 0 }])(
  'the database refuses a program with %o',
  async (overrides) => {
    await expect(createProgram(api, overrides)).rejects.toThrow('violates check constraint');
  },
);
