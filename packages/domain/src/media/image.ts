import { type } from 'arktype';

export const MAX_IMAGE_SIDE_PX = 2048;

/** `url` is signed and expires, so clients cache the image by `id`. */
export const imageSchema = type({ id: 'string', url: 'string' });
export type Image = typeof imageSchema.infer;
