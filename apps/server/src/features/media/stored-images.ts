import type { MediaStorage } from './media-storage.ts';
import type { ProcessedImage } from './process-image.ts';
import type { UrlSigner } from './url-signer.ts';

export type ImageSize = 'full' | 'card';

/** Long enough for a cached list to load its photos during a working day. */
export const IMAGE_URL_LIFETIME_SECONDS = 12 * 3600;

export function createPropertyImageKey(propertyId: string, mediaId: string): string {
  return `properties/${propertyId}/${mediaId}.jpg`;
}

/** Returns the object key of one size of the image at `objectKey`. */
export function getImageSizeKey(objectKey: string, size: ImageSize): string {
  return size === 'full' ? objectKey : objectKey.replace(/\.jpg$/, '.card.jpg');
}

export async function storeImage(
  storage: MediaStorage,
  objectKey: string,
  image: ProcessedImage,
): Promise<void> {
  await storage.writeObject(getImageSizeKey(objectKey, 'card'), image.card);
  await storage.writeObject(objectKey, image.full);
}

export async function deleteImage(storage: MediaStorage, objectKey: string): Promise<void> {
  await storage.deleteObject(objectKey);
  await storage.deleteObject(getImageSizeKey(objectKey, 'card'));
}

export function signImageUrl(urlSigner: UrlSigner, objectKey: string, size: ImageSize): string {
  return urlSigner.signUrl('GET', getImageSizeKey(objectKey, size), IMAGE_URL_LIFETIME_SECONDS);
}
