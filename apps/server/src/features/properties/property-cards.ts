import { MAX_CARD_PHOTO_COUNT, type PropertyCard } from '@realtor/domain/properties/property';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies.ts';
import { signImageUrl } from '../media/stored-images.ts';

/** Returns the cards of the existing properties among `propertyIds`, in that order. */
export async function readPropertyCards(
  { database, urlSigner }: Pick<Dependencies, 'database' | 'urlSigner'>,
  propertyIds: string[],
): Promise<PropertyCard[]> {
  if (propertyIds.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('properties')
    .innerJoin('districts', 'districts.id', 'properties.districtId')
    .select([
      'properties.id',
      'number',
      'status',
      'dealType',
      'type',
      'districtId',
      'districts.name as districtName',
      'address',
      'price',
      'rooms',
      'area',
      'floor',
      'floorsTotal',
      'metroStation',
      'metroWalkMinutes',
      'isNewBuild',
    ])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('media')
          .select(['media.id', 'objectKey', 'thumbhash'])
          .whereRef('media.propertyId', '=', 'properties.id')
          .where('kind', '=', 'photo')
          .orderBy('position'),
      ).as('photos'),
    )
    .where('properties.id', '=', sql<string>`ANY(${propertyIds}::uuid[])`)
    .orderBy(sql`array_position(${propertyIds}::uuid[], properties.id)`)
    .execute();

  return rows.map(({ photos, ...row }) => ({
    ...row,
    photos: photos
      .slice(0, MAX_CARD_PHOTO_COUNT)
      .map(({ id, objectKey }) => ({ id, url: signImageUrl(urlSigner, objectKey, 'card') })),
    photoCount: photos.length,
    thumbhash: photos[0]?.thumbhash ?? null,
  }));
}
