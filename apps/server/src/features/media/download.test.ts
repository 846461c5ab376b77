import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { signImageUrl } from './stored-images.ts';

const api = setUpTestApi();

async function createPhotoUrl(size) {
  const photo = await createMedia(api, { propertyId: (await createProperty(api)).id });
  return signImageUrl(api.dependencies.urlSigner, photo.objectKey, size);
}

test('serves a card thumbnail 960 px wide', async () => {
  const response = await fetch(await createPhotoUrl('card'));

  expect((await sharp(await response.bytes()).metadata()).width).toBe(960);
});

test('forbids content sniffing', async () => {
  const response = await fetch(await createPhotoUrl('full'));

  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test('refuses an expired URL', async () => {
  const url = await createPhotoUrl('card');
  api.advanceClock(24 * 3_600_000 + 1000);

  expect((await fetch(url)).status).toBe(403);
});

test('refuses a signature that was made for another object', async () => {
  const url = await createPhotoUrl('card');

  expect((await fetch(url.replace('.card.jpg', '.jpg'))).status).toBe(403);
});

test('refuses an object key that leaves the media directory', () => {
  expect(() => api.dependencies.mediaStorage.getPath('properties/../../secret')).toThrow('objectKey');
});
