import { randomUUID } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import { MAX_MEDIA_COUNTS } from '@realtor/domain/media/image';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Media } from '../../database/generated-types.ts';
import type { MediaStorage } from '../media/media-storage.ts';
import { processImage } from '../media/process-image.ts';
import { createPropertyImageKey, storeImage } from '../media/stored-images.ts';
import { lockOwnProperty } from './lock-own-property.ts';

/** Adds an image after the others of its kind. The caller holds the property's lock, so the limit cannot race. */
export async function appendMedia(
  transaction: Database,
  media: Omit<Insertable<Media>, 'position'>,
): Promise<void> {
  const { propertyId, kind } = media;
  const siblings = await transaction
    .selectFrom('media')
    .select('position')
    .where((builder) => builder.and({ propertyId, kind }))
    .execute();
  if (siblings.length >= MAX_MEDIA_COUNTS[kind]) {
    throw new ApiError(
      409,
      `too_many_${kind}s`,
      `A property holds at most ${MAX_MEDIA_COUNTS[kind]} ${kind}s`,
    );
  }
  const position = Math.max(-1, ...siblings.map((sibling) => sibling.position)) + 1;
  await transaction
    .insertInto('media')
    .values({ ...media, position })
    .execute();
}

/** Copies the image at `sourceKey` into the plans of a property that `userId` owns, and returns the plan's id. */
export async function addPlanFromObject(
  transaction: Database,
  mediaStorage: MediaStorage,
  { userId, propertyId, sourceKey }: { userId: string; propertyId: string; sourceKey: string },
): Promise<string> {
  await lockOwnProperty(transaction, userId, propertyId);
  const image = await processImage(mediaStorage.getPath(sourceKey));
  const { width, height, thumbhash } = image;
  const id = randomUUID();
  const objectKey = createPropertyImageKey(propertyId, id);
  await appendMedia(transaction, { id, propertyId, kind: 'plan', objectKey, width, height, thumbhash });
  await storeImage(mediaStorage, objectKey, image);
  return id;
}
