import { randomUUID } from 'node:crypto';
import { districtsContract } from '@realtor/domain/districts/districts-contract';
import { staffContract } from '@realtor/domain/staff/staff-contract';
import { formatManifestEtag, MAX_BATCH_SIZE } from '@realtor/domain/sync/collection';
import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function readStaffManifest(user: Awaited<ReturnType<typeof createStaff>>) {
  const entries = (await api.callAs(user, staffContract.manifestEndpoint, {})).body?.entries ?? [];
  const revisionSum = entries.reduce((sum, entry) => sum + entry.revision, 0);
  return {
    ids: entries.map((entry) => entry.id),
    etag: formatManifestEtag({ recordCount: entries.length, revisionSum }),
  };
}

test('answers 304 when the etag is current', async () => {
  const user = await createStaff(api);
  const { etag } = await readStaffManifest(user);

  const response = await api.callAs(user, staffContract.manifestEndpoint, {}, { 'if-none-match': etag });

  expect(response.status).toBe(304);
});

test('returns the manifest after a plain SQL update', async () => {
  const user = await createStaff(api);
  const { etag } = await readStaffManifest(user);
  await api.database
    .updateTable('staff')
    .set({ position: 'Senior agent' })
    .where('id', '=', user.id)
    .execute();

  const response = await api.callAs(user, staffContract.manifestEndpoint, {}, { 'if-none-match': etag });

  expect(response.body?.entries).toContainEqual({ id: user.id, revision: expect.any(Number) });
});

test('leaves deactivated staff out of the manifest', async () => {
  const formerAgent = await createStaff(api, { isActive: false });

  const { ids } = await readStaffManifest(await createStaff(api));

  expect(ids).not.toContain(formerAgent.id);
});

test('a batch omits deactivated staff and unknown ids', async () => {
  const user = await createStaff(api);
  const formerAgent = await createStaff(api, { isActive: false });

  const response = await api.callAs(user, staffContract.batchEndpoint, {
    ids: [user.id, formerAgent.id, randomUUID()],
  });

  expect(response.body).toEqual({ records: [{ ...user, revision: expect.any(Number) }] });
});

test('a batch reads districts by integer id', async () => {
  const district = await api.database
    .insertInto('districts')
    .values({ name: 'Arbat' })
    .returning(['id', 'name', 'revision'])
    .executeTakeFirstOrThrow();

  const response = await api.callAs(await createStaff(api), districtsContract.batchEndpoint, {
    ids: [district.id],
  });

  expect(response.body).toEqual({ records: [district] });
});

test('refuses a batch above the size limit', async () => {
  const ids = Array.from({ length: MAX_BATCH_SIZE + 1 }, () => randomUUID());

  const response = await api.callAs(await createStaff(api), staffContract.batchEndpoint, { ids });

  expect(response.error?.code).toBe('invalid_input');
});
