import { type } from 'arktype';

export const MAX_IMAGE_SIDE_PX = 2048;
export const MAX_IMAGE_MEGAPIXELS = 50;

export const mediaKindSchema = type("'photo' | 'plan'");
export type MediaKind = typeof mediaKindSchema.infer;

/** How many images of each kind one property holds. */
export const MAX_MEDIA_COUNTS: Record<MediaKind, number> = { photo: 20, plan: 5 };

/** `url` is signed and expires, so clients cache the image by `id`. */
export const imageSchema = type({ id: 'string', url: 'string' });
export type Image = typeof imageSchema.infer;
