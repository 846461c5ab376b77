import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Database } from '../../../database/database.ts';
import type { MediaStorage } from '../../media/media-storage.ts';
import { type ProcessedImage, processImage } from '../../media/process-image.ts';
import { createPropertyImageKey, getImageSizeKey, storeImage } from '../../media/stored-images.ts';
import type { ImageDownloader } from './image-downloader.ts';
import { hasMediaCapacity, type PendingImage, readPendingImages } from './image-queue.ts';

const DOWNLOAD_CONCURRENCY = 4;
/** Each further encoder would add up to 50 MB to the peak memory. */
const ENCODING_CONCURRENCY = 1;

export interface ImageCounts {
  attachedCount: number;
  failedCount: number;
}

interface ImageImport {
  database: Database;
  mediaStorage: MediaStorage;
  downloader: ImageDownloader;
  importId: string;
  reportFailure: (image: PendingImage, cause: string) => void;
  reportProgress: (counts: ImageCounts) => void;
}

/** Reads the copy that another listing already has, or else downloads `url`. */
async function loadImage(
  { database, mediaStorage, downloader }: ImageImport,
  url: string,
  limitEncoding: LimitFunction,
): Promise<ProcessedImage> {
  const stored = await database
    .selectFrom('media')
    .select(['objectKey', 'width', 'height', 'thumbhash'])
    .where('sourceUrl', '=', url)
    .limit(1)
    .executeTakeFirst();
  if (!stored) {
    return limitEncoding(processImage, await downloader.download(url));
  }
  const full = await readFile(mediaStorage.getPath(stored.objectKey));
  const card = await readFile(mediaStorage.getPath(getImageSizeKey(stored.objectKey, 'card')));
  return { ...stored, full, card };
}

/** Returns false when the listing is full, or when a concurrent import has taken the image over. */
function attachImage(
  { database, mediaStorage, importId }: ImageImport,
  { propertyId, url, kind, position }: PendingImage,
  image: ProcessedImage,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    // Uploads take the same lock, so the limits hold.
    await transaction
      .selectFrom('properties')
      .select('id')
      .where('id', '=', propertyId)
      .forNoKeyUpdate()
      .execute();
    if (!(await hasMediaCapacity(transaction, propertyId, kind))) {
      return false;
    }
    const { numUpdatedRows } = await transaction
      .updateTable('feedImages')
      .set({ pendingImportId: null })
      .where((builder) => builder.and({ propertyId, url, pendingImportId: importId }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      return false;
    }
    const id = randomUUID();
    const objectKey = createPropertyImageKey(propertyId, id);
    const { width, height, thumbhash } = image;
    await transaction
      .insertInto('media')
      .values({ id, propertyId, kind, objectKey, position, width, height, thumbhash, sourceUrl: url })
      .execute();
    await storeImage(mediaStorage, objectKey, image);
    return true;
  });
}

/** A refused connection to a dual-stack host is an AggregateError with an empty message. */
function describeError(error: Error): string {
  return error instanceof AggregateError ? error.errors.join('; ') : error.message;
}

/** Downloads and attaches the images that an import queued. One that fails stays queued for the next import. */
export async function importImages(imageImport: ImageImport): Promise<ImageCounts> {
  const { database, importId, reportFailure, reportProgress } = imageImport;
  const counts: ImageCounts = { attachedCount: 0, failedCount: 0 };
  const limitEncoding = pLimit(ENCODING_CONCURRENCY);

  async function importUrl([url, uses]: [string, PendingImage[]]): Promise<void> {
    let image: ProcessedImage | Error | undefined;
    for (const use of uses) {
      if (await hasMediaCapacity(database, use.propertyId, use.kind)) {
        image ??= await loadImage(imageImport, url, limitEncoding).catch((error: Error) => error);
        if (image instanceof Error) {
          counts.failedCount += 1;
          reportFailure(use, describeError(image));
        } else if (await attachImage(imageImport, use, image)) {
          counts.attachedCount += 1;
        }
        reportProgress(counts);
      }
    }
  }

  for await (const page of readPendingImages(database, importId)) {
    await pLimit(DOWNLOAD_CONCURRENCY).map(
      Map.groupBy(page, ({ url }) => url),
      importUrl,
    );
  }
  return counts;
}
