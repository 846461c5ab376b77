import { ApiError } from '@realtor/domain/api/api-error';
import { MAX_IMAGE_SIDE_PX } from '@realtor/domain/media/image';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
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
  const { data: full, info } = await encodeFullSize(source);
  const card = await sharp(full)
    .resize({ width: CARD_WIDTH_PX, withoutEnlargement: true })
    .jpeg({ quality: 72, mozjpeg: true })
    .toBuffer();
  return { full, card, width: info.width, height: info.height, thumbhash: await computeThumbhash(card) };
}

async function encodeFullSize(source: string | Buffer) {
  const image = sharp(source, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT, autoOrient: true, failOn: 'error' });
  try {
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.has(format)) {
      throw new Error(`format ${format} is not JPEG, PNG or WebP`);
    }
    return await image
      .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    // sharp reports every decoding failure as a plain Error.
    const cause = error instanceof Error ? error.message : String(error);
    throw new ApiError(422, 'invalid_image', `The image cannot be used: ${cause}`);
  }
}

async function computeThumbhash(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .resize(THUMBHASH_SIDE_PX, THUMBHASH_SIDE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
