import {
  attachMediaEndpoint,
  deleteMediaEndpoint,
  moveMediaEndpoint,
} from '@realtor/domain/my-properties/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createJpeg, createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { createUpload } from '../../../test/factories/uploads.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { addPlanFromObject } from './property-media.ts';

const api = setUpTestApi();
let owner;
let id;

beforeEach(async () => {
  owner = await createStaff(api);
  id = (await createProperty(api, { ownerId: owner.id })).id;
});

async function uploadImage() {
  const content = await createJpeg(60, 40);
  const input = { target: 'property', targetId: id, contentType: 'image/jpeg', content } as const;
  return (await createUpload(api, owner, input)).uploadId;
}

async function attachImages(count, kind = 'photo') {
  const mediaIds = [];
  for (let index = 0; index < count; index++) {
    const uploadId = await uploadImage();
    await api.callAs(owner, attachMediaEndpoint, { id, uploadId, kind });
    mediaIds.push(uploadId);
  }
  return mediaIds;
}

function getPhotoIds({ body }) {
  return body.photos.map((photo) => photo.id);
}

test('adds a photo after the existing ones', async () => {
  const [first] = await attachImages(1);
  const uploadId = await uploadImage();

  const response = await api.callAs(owner, attachMediaEndpoint, { id, uploadId, kind: 'photo' });

  expect(getPhotoIds(response)).toEqual([first, uploadId]);
});

test.each([
  { kind: 'photo', limit: 20, code: 'too_many_photos' },
  { kind: 'plan', limit: 5, code: 'too_many_plans' },
] as const)(
  'accepts exactly $limit of a larger number of concurrent $kind uploads',
  async ({ kind, limit, code }) => {
    const uploadIds = await Promise.all(Array.from({ length: limit + 4 }, uploadImage));

    const responses = await Promise.all(
      uploadIds.map((uploadId) => api.callAs(owner, attachMediaEndpoint, { id, uploadId, kind })),
    );

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual([code, code, code, code]);
  },
);

test('makes a photo the main one by moving it to index 0', async () => {
  const [first, second, third] = await attachImages(3);

  const response = await api.callAs(owner, moveMediaEndpoint, { id, mediaId: third, toIndex: 0 });

  expect(getPhotoIds(response)).toEqual([third, first, second]);
});

test('moves a photo last when toIndex is past the end', async () => {
  const [first, second] = await attachImages(2);

  const response = await api.callAs(owner, moveMediaEndpoint, { id, mediaId: first, toIndex: 9 });

  expect(getPhotoIds(response)).toEqual([second, first]);
});

test('promotes the next photo when the main one is deleted', async () => {
  const [first, second] = await attachImages(2);

  const response = await api.callAs(owner, deleteMediaEndpoint, { id, mediaId: first });

  expect(getPhotoIds(response)).toEqual([second]);
});

test('refuses a colleague who deletes a photo', async () => {
  const [mediaId] = await attachImages(1);

  const response = await api.callAs(await createStaff(api), deleteMediaEndpoint, { id, mediaId });

  expect(response.error?.code).toBe('not_owner');
});

test("does not move another listing's photo through the caller's own", async () => {
  const photo = await createMedia(api, { propertyId: (await createProperty(api)).id });

  const response = await api.callAs(owner, moveMediaEndpoint, { id, mediaId: photo.id, toIndex: 0 });

  expect(response.status).toBe(404);
});

test('copies a stored image into the plans', async () => {
  const source = await createMedia(api, { propertyId: (await createProperty(api)).id });
  const input = { userId: owner.id, propertyId: id, sourceKey: source.objectKey };

  const planId = await addPlanFromObject(api.database, api.dependencies.mediaStorage, input);

  const media = await api.database.selectFrom('media').selectAll().where('propertyId', '=', id).execute();
  expect(media).toMatchObject([{ kind: 'plan', width: 1200, objectKey: `properties/${id}/${planId}.jpg` }]);
});
