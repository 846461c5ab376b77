import type { ImageSize } from '../media/stored-images.ts';

export const SELECTION_PAGE_PREFIX = '/s';

export function getPagePath(token: string): string {
  return `${SELECTION_PAGE_PREFIX}/${token}`;
}

/** The token authorizes the image, so the path works for exactly as long as the link does. */
export function getImagePath(token: string, mediaId: string, size: ImageSize): string {
  return `${getPagePath(token)}/images/${mediaId}/${size}.jpg`;
}
