import { randomUUID } from 'node:crypto';
import { linkSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Insertable } from 'kysely';
import type { Media, MediaKind } from '../../../src/database/generated-types.ts';
import type { MediaStorage } from '../../../src/features/media/media-storage.ts';
import { processImage } from '../../../src/features/media/process-image.ts';
import {
  createPropertyImageKey,
  getImageSizeKey,
  storeImage,
} from '../../../src/features/media/stored-images.ts';
import type { DemoContext } from '../demo-context.ts';
import type { DemoListing } from './demo-listing.ts';
import { pickPhotoNames, pickPlanNames } from './listing-images.ts';

interface ImageUse {
  id: string;
  propertyId: string;
  kind: MediaKind;
  position: number;
  objectKey: string;
}

function listImageUses(listings: DemoListing[]): Map<string, ImageUse[]> {
  const usesByFileName = new Map<string, ImageUse[]>();

  function addUse(fileName: string, propertyId: string, kind: MediaKind, position: number): void {
    const id = randomUUID();
    const uses = usesByFileName.get(fileName) ?? [];
    uses.push({ id, propertyId, kind, position, objectKey: createPropertyImageKey(propertyId, id) });
    usesByFileName.set(fileName, uses);
  }

  for (const similarListings of Map.groupBy(
    listings,
    ({ type, dealType }) => `${type} ${dealType}`,
  ).values()) {
    for (const [index, listing] of similarListings.entries()) {
      pickPhotoNames(listing, index).forEach((name, position) =>
        addUse(`photos/${name}.jpg`, listing.id, 'photo', position),
      );
      pickPlanNames(listing).forEach((name, position) =>
        addUse(`plans/${name}.png`, listing.id, 'plan', position),
      );
    }
  }
  return usesByFileName;
}

function linkImage(storage: MediaStorage, sourceKey: string, targetKey: string): void {
  mkdirSync(dirname(storage.getPath(targetKey)), { recursive: true });
  for (const size of ['full', 'card'] as const) {
    linkSync(
      storage.getPath(getImageSizeKey(sourceKey, size)),
      storage.getPath(getImageSizeKey(targetKey, size)),
    );
  }
}

/** Encodes a source file once and hard-links the result under the object key of every other use. */
async function storeImageUses(
  storage: MediaStorage,
  fileName: string,
  uses: ImageUse[],
): Promise<Insertable<Media>[]> {
  const image = await processImage(join(import.meta.dirname, '../media', fileName));
  let storedKey: string | null = null;
  for (const { objectKey } of uses) {
    if (storedKey === null) {
      await storeImage(storage, objectKey, image);
      storedKey = objectKey;
    } else {
      linkImage(storage, storedKey, objectKey);
    }
  }
  return uses.map((use) => ({
    ...use,
    width: image.width,
    height: image.height,
    thumbhash: image.thumbhash,
  }));
}

/** Attaches photos and plans to `listings`, which are in the order that Search shows them. */
export async function seedMedia(
  { database, mediaStorage }: DemoContext,
  listings: DemoListing[],
): Promise<void> {
  const rows = await Promise.all(
    [...listImageUses(listings)].map(([fileName, uses]) => storeImageUses(mediaStorage, fileName, uses)),
  );
  await database.insertInto('media').values(rows.flat()).execute();
}
