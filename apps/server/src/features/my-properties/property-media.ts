import { randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { MAX_MEDIA_COUNTS } from '@realtor/domain/media/image';
import type {
  attachMediaEndpoint,
  deleteMediaEndpoint,
  moveMediaEndpoint,
} from '@realtor/domain/my-properties/endpoints';
import { moveItem } from '@realtor/domain/my-properties/move-item';
import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Media } from '../../database/generated-types.ts';
import type { MediaStorage } from '../media/media-storage.ts';
import { processImage } from '../media/process-image.ts';
import { createPropertyImageKey, storeImage } from '../media/stored-images.ts';
import { lockOwnProperty } from '../properties/property-locks.ts';
import { claimUpload } from '../uploads/claim-upload.ts';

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

export async function attachMedia(
  transaction: Database,
  userId: string,
  { id: propertyId, uploadId: id, kind }: ParsedInput<typeof attachMediaEndpoint>,
): Promise<void> {
  await lockOwnProperty(transaction, userId, propertyId);
  const claim = { id, uploaderId: userId, target: 'property', targetId: propertyId } as const;
  const { objectKey, width, height, thumbhash } = await claimUpload(transaction, claim);
  if (width === null || height === null || thumbhash === null) {
    throw new Error(`Upload ${id} is for a property but has no image details`);
  }
  await appendMedia(transaction, { id, propertyId, kind, objectKey, width, height, thumbhash });
}

export async function moveMedia(
  transaction: Database,
  userId: string,
  { id: propertyId, mediaId, toIndex }: ParsedInput<typeof moveMediaEndpoint>,
): Promise<void> {
  await lockOwnProperty(transaction, userId, propertyId);
  const images = await transaction
    .selectFrom('media')
    .select(['id', 'kind'])
    .where('propertyId', '=', propertyId)
    .orderBy('position')
    .execute();
  const movedImage = images.find(({ id }) => id === mediaId);
  if (!movedImage) {
    throw createNotFoundError('Image', mediaId);
  }
  const siblingIds = images.filter(({ kind }) => kind === movedImage.kind).map(({ id }) => id);
  const orderedIds = moveItem(siblingIds, mediaId, toIndex);
  await transaction
    .updateTable('media')
    .set({ position: sql`array_position(${orderedIds}::uuid[], id) - 1` })
    .where('id', 'in', orderedIds)
    .execute();
}

export async function deleteMedia(
  transaction: Database,
  userId: string,
  { id: propertyId, mediaId }: ParsedInput<typeof deleteMediaEndpoint>,
): Promise<void> {
  await lockOwnProperty(transaction, userId, propertyId);
  await transaction
    .deleteFrom('media')
    .where((builder) => builder.and({ id: mediaId, propertyId }))
    .execute();
}
