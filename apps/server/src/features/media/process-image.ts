import { ApiError } from '@realtor/domain/api/api-error';
import { MAX_IMAGE_MEGAPIXELS, MAX_IMAGE_SIDE_PX } from '@realtor/domain/media/image';
import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export const MAX_IMAGE_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
/** Decoding works in whole rows, so a very long side is costly even with few pixels. */
const MAX_SOURCE_SIDE_PX = 30_000;
const CARD_WIDTH_PX = 960;
const THUMBHASH_SIDE_PX = 64;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

export interface ProcessedImage {
  full: Buffer;
  card: Buffer;
  width: number;
  height: number;
  thumbhash: string;
}

/**
 * Re-encodes `source`, a file path or its bytes, as upright JPEGs without metadata, never enlarged.
 * Throws a 422 error unless it is a complete JPEG, PNG or WebP image within the pixel limit.
 */
export async function processImage(source: string | Buffer): Promise<ProcessedImage> {
  const { data: full, info } = await reencodeImage(source, (image) =>
    image
      .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 }),
  );
  const card = await sharp(full)
    .resize({ width: CARD_WIDTH_PX, withoutEnlargement: true })
    .jpeg({ quality: 72, mozjpeg: true })
    .toBuffer();
  return { full, card, width: info.width, height: info.height, thumbhash: await computeThumbhash(card) };
}

/** Like `processImage`, but keeps the resolution, so that a scanned page stays legible. */
export async function stripImageMetadata(source: string | Buffer, format: 'jpeg' | 'png'): Promise<Buffer> {
  const { data } = await reencodeImage(source, (image) =>
    format === 'png' ? image.png() : image.flatten({ background: 'white' }).jpeg({ quality: 90 }),
  );
  return data;
}

async function reencodeImage(
  source: string | Buffer,
  configureOutput: (image: Sharp) => Sharp,
): Promise<{ data: Buffer; info: OutputInfo }> {
  // sharp's own limit is off because the check below, on the header alone, reports the size.
  const image = sharp(source, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata().catch(throwInvalidImageError);
  if (!ACCEPTED_FORMATS.has(metadata.format)) {
    throwInvalidImageError(new Error(`format ${metadata.format} is not JPEG, PNG or WebP`));
  }
  assertWithinPixelLimits(metadata);
  return configureOutput(image).toBuffer({ resolveWithObject: true }).catch(throwInvalidImageError);
}

/** An image with 16 bits a channel takes twice the memory, so it may have half the pixels. */
function assertWithinPixelLimits({ width, height, depth }: Metadata): void {
  const maxPixelCount = depth === 'ushort' ? MAX_IMAGE_PIXEL_COUNT / 2 : MAX_IMAGE_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    const limit = `${maxPixelCount / 1_000_000} megapixels`;
    throw new ApiError(
      422,
      'too_many_pixels',
      `The image is ${width} × ${height} px; the pixel limit is ${limit}`,
    );
  }
  if (Math.max(width, height) > MAX_SOURCE_SIDE_PX) {
    throwInvalidImageError(
      new Error(`${width} × ${height} px exceeds the side limit of ${MAX_SOURCE_SIDE_PX} px`),
    );
  }
}

/** sharp reports every decoding failure as a plain Error. */
function throwInvalidImageError(cause: Error): never {
  throw new ApiError(422, 'invalid_image', `The image cannot be used: ${cause.message}`);
}

async function computeThumbhash(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .resize(THUMBHASH_SIDE_PX, THUMBHASH_SIDE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
