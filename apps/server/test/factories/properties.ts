import { randomUUID } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import sharp from 'sharp';
import type { Districts, Media, Properties } from '../../src/database/generated-types.ts';
import { processImage } from '../../src/features/media/process-image.ts';
import { createPropertyImageKey, storeImage } from '../../src/features/media/stored-images.ts';
import type { TestBackend } from '../test-backend.ts';
import { createStaff } from './staff.ts';

export function createDistrict(
  { database }: TestBackend,
  name = `District ${randomUUID()}`,
): Promise<Selectable<Districts>> {
  return database.insertInto('districts').values({ name }).returningAll().executeTakeFirstOrThrow();
}

export async function createProperty(
  backend: TestBackend,
  overrides: Partial<Insertable<Properties>> = {},
): Promise<Selectable<Properties>> {
  return backend.database
    .insertInto('properties')
    .values({
      dealType: 'sale',
      type: 'flat',
      address: '11 Usacheva St',
      price: 14_900_000,
      rooms: 2,
      area: 64.2,
      floor: 7,
      floorsTotal: 17,
      ...overrides,
      ownerId: overrides.ownerId ?? (await createStaff(backend)).id,
      districtId: overrides.districtId ?? (await createDistrict(backend)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createJpeg(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Stores a plain image and attaches it to a property. */
export async function createMedia(
  { database, dependencies }: TestBackend,
  overrides: Partial<Insertable<Media>> & { propertyId: string },
): Promise<Selectable<Media>> {
  const id = randomUUID();
  const objectKey = createPropertyImageKey(overrides.propertyId, id);
  const image = await processImage(await createJpeg(1200, 800));
  await storeImage(dependencies.mediaStorage, objectKey, image);
  const { width, height, thumbhash } = image;
  return database
    .insertInto('media')
    .values({ id, objectKey, kind: 'photo', position: 0, width, height, thumbhash, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
