import { editRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { moveMediaEndpoint } from '@realtor/domain/my-properties/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../factories/client-requests.ts';
import { createMedia, createProperty } from '../factories/properties.ts';
import { createStaff } from '../factories/staff.ts';
import { signUpload } from '../factories/uploads.ts';
import { setUpTestApi } from '../test-api.ts';

const api = setUpTestApi();

test('reports a losing edit that ends in half an emoji', async () => {
  const owner = await createStaff(api);
  const { id } = await createClientRequest(api, { ownerId: owner.id });
  await api.callAs(owner, editRequestEndpoint, { id, changes: { notes: 'Later' } });
  const earlierEdit = { id, changes: { notes: 'Earlier \ud83d' }, previous: { notes: '' }, ageMs: 60_000 };

  const response = await api.callAs(owner, editRequestEndpoint, earlierEdit, { 'idempotency-key': 'edit' });

  expect(response.body?.conflicts).toEqual([
    { field: 'notes', winner: 'stored', losingValue: 'Earlier \ufffd' },
  ]);
});

test('finds an image by its id in upper case', async () => {
  const owner = await createStaff(api);
  const { id } = await createProperty(api, { ownerId: owner.id });
  const mediaId = (await createMedia(api, { propertyId: id })).id.toUpperCase();

  expect((await api.callAs(owner, moveMediaEndpoint, { id, mediaId, toIndex: 0 })).status).toBe(200);
});

test("stores a file in its listing's directory when the id is in upper case", async () => {
  const owner = await createStaff(api);
  const { id } = await createProperty(api, { ownerId: owner.id });

  const upload = await signUpload(api, owner, {
    target: 'property',
    targetId: id.toUpperCase(),
    contentType: 'image/jpeg',
  });

  expect(upload.objectKey).toContain(`properties/${id}/`);
});
