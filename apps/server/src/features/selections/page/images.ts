import { idSchema } from '@realtor/domain/validation/field-schemas';
import type { Database } from '../../../database/database.ts';
import { getImageSizeKey } from '../../media/stored-images.ts';
import { assertTokenFormat, createUnknownLinkError } from '../public-selection.ts';

export interface ImageParameters {
  token: string;
  mediaId: string;
  size: string;
}

/** Throws 404 unless the image belongs to a listing of a selection whose link is not revoked. */
export async function getSelectionImageKey(
  database: Database,
  { token, mediaId, size }: ImageParameters,
): Promise<string> {
  assertTokenFormat(token);
  if (!idSchema.allows(mediaId) || (size !== 'card' && size !== 'full')) {
    throw createUnknownLinkError();
  }
  const { objectKey } = await database
    .selectFrom('selections')
    .innerJoin('selectionItems', 'selectionItems.selectionId', 'selections.id')
    .innerJoin('media', 'media.propertyId', 'selectionItems.propertyId')
    .select('objectKey')
    .where('token', '=', token)
    .where('revokedAt', 'is', null)
    .where('media.id', '=', mediaId)
    .executeTakeFirstOrThrow(createUnknownLinkError);
  return getImageSizeKey(objectKey, size);
}
