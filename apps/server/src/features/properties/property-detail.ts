import { createNotFoundError } from '@realtor/domain/api/api-error';
import type { GalleryImage, PropertyDetail } from '@realtor/domain/properties/property-detail';
import type { Dependencies } from '../../dependencies.ts';
import { readDevelopmentSummary } from '../developments/read-development.ts';
import { signImageUrl } from '../media/stored-images.ts';
import { STAFF_COLUMNS } from '../staff/staff-columns.ts';
import { readPropertyCards } from './property-cards.ts';

type ReadDependencies = Pick<Dependencies, 'database' | 'urlSigner'>;

/** Returns every photo of a property, then every plan. */
export async function readGallery(
  { database, urlSigner }: ReadDependencies,
  propertyId: string,
): Promise<GalleryImage[]> {
  const rows = await database
    .selectFrom('media')
    .select(['id', 'kind', 'objectKey', 'width', 'height', 'thumbhash'])
    .where('propertyId', '=', propertyId)
    .orderBy('kind')
    .orderBy('position')
    .execute();
  return rows.map(({ objectKey, ...image }) => ({
    ...image,
    url: signImageUrl(urlSigner, objectKey, 'card'),
    fullUrl: signImageUrl(urlSigner, objectKey, 'full'),
  }));
}

/** Returns the property as the staff member `readerId` may see it. Throws 404 when it does not exist. */
export async function getPropertyDetail(
  dependencies: ReadDependencies,
  propertyId: string,
  readerId: string,
): Promise<PropertyDetail> {
  const [card] = await readPropertyCards(dependencies, [propertyId]);
  const row = await dependencies.database
    .selectFrom('properties')
    .innerJoin('staff', 'staff.id', 'properties.ownerId')
    .select(['description', 'developmentId', 'sellerPhone', 'accessNotes', 'properties.updatedAt'])
    .select([...STAFF_COLUMNS, 'staff.isActive'])
    .where('properties.id', '=', propertyId)
    .executeTakeFirst();
  if (!card || !row) {
    throw createNotFoundError('Property', propertyId);
  }
  const { description, developmentId, sellerPhone, accessNotes, updatedAt, isActive, ...owner } = row;
  return {
    ...card,
    description,
    updatedAt,
    owner: isActive ? owner : null,
    privateDetails: owner.id === readerId ? { sellerPhone, accessNotes } : null,
    gallery: await readGallery(dependencies, propertyId),
    development: developmentId === null ? null : await readDevelopmentSummary(dependencies, developmentId),
  };
}
