import { MAX_MEDIA_COUNTS } from '@realtor/domain/media/image';
import { sql } from 'kysely';
import { countRows } from '../../../database/count-rows.ts';
import type { Database } from '../../../database/database.ts';
import type { MediaKind } from '../../../database/generated-types.ts';
import type { SourceImage } from '../source-record.ts';

export const MAX_URL_BYTE_COUNT = 2000;
const PAGE_SIZE = 500;

export interface PendingImage extends SourceImage {
  propertyId: string;
  externalId: string | null;
  position: number;
}

/** Returns the first distinct images of each kind, up to the limit of a listing. */
function selectImages(images: SourceImage[]): SourceImage[] {
  const distinctImages = new Map(images.map((image) => [image.url, image])).values();
  return [...Map.groupBy(distinctImages, ({ kind }) => kind)].flatMap(([kind, imagesOfKind]) =>
    imagesOfKind.slice(0, MAX_MEDIA_COUNTS[kind]),
  );
}

/** A URL over the limit is cut to fit an index entry. It stays over the limit, so the downloader reports it. */
function truncateUrl(url: string): string {
  return Buffer.byteLength(url) > MAX_URL_BYTE_COUNT
    ? Buffer.from(url).toString('utf8', 0, MAX_URL_BYTE_COUNT + 1)
    : url;
}

/** Marks the images that are not attached yet as pending for `importId`. They go after the existing media. */
export async function enqueueImages(
  transaction: Database,
  importId: string,
  listings: { propertyId: string; images: SourceImage[] }[],
): Promise<void> {
  const rows = listings.flatMap(({ propertyId, images }) =>
    selectImages(images.map(({ url, kind }) => ({ url: truncateUrl(url), kind }))).map((image, index) => ({
      ...image,
      propertyId,
      index,
    })),
  );
  await sql`
    INSERT INTO feed_images (property_id, url, kind, position, pending_import_id)
    SELECT "propertyId", url, kind,
      index + coalesce((SELECT max(position) + 1 FROM media WHERE property_id = "propertyId"), 0), ${importId}
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS given ("propertyId" uuid, url text, kind media_kind, index integer)
    ON CONFLICT (property_id, url) DO UPDATE SET pending_import_id = excluded.pending_import_id
    WHERE feed_images.pending_import_id IS NOT NULL`.execute(transaction);
}

/** Yields the pending images of `importId` in pages, with equal URLs next to each other. */
export async function* readPendingImages(
  database: Database,
  importId: string,
): AsyncGenerator<PendingImage[]> {
  const query = database
    .selectFrom('feedImages')
    .innerJoin('properties', 'properties.id', 'feedImages.propertyId')
    .select(['propertyId', 'externalId', 'url', 'kind', 'position'])
    .where('pendingImportId', '=', importId)
    .orderBy('url')
    .orderBy('propertyId')
    .limit(PAGE_SIZE);

  let page = await query.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await query.where(sql<boolean>`(url, property_id) > (${last.url}, ${last.propertyId})`).execute();
  }
}

export async function hasMediaCapacity(
  database: Database,
  propertyId: string,
  kind: MediaKind,
): Promise<boolean> {
  const mediaCount = await countRows(
    database.selectFrom('media').where('propertyId', '=', propertyId).where('kind', '=', kind),
  );
  return mediaCount < MAX_MEDIA_COUNTS[kind];
}
