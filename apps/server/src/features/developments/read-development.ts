import type { Page, PageRange } from '@realtor/domain/api/pagination';
import type { DevelopmentSummary, Unit, UnitStatus } from '@realtor/domain/developments/development';
import type { Image } from '@realtor/domain/media/image';
import { sql } from 'kysely';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { signImageUrl } from '../media/stored-images.ts';

type ReadDependencies = Pick<Dependencies, 'database' | 'urlSigner'>;

const PHOTO_SAMPLE_LISTING_COUNT = 20;

const unitStatus = sql<UnitStatus>`
  CASE
    WHEN properties.id IS NULL THEN units.status
    WHEN properties.status = 'active' THEN 'available'
    WHEN properties.status = 'reserved' THEN 'reserved'
    ELSE 'sold'
  END`;

function selectUnits(database: Database, developmentId: string) {
  return database
    .selectFrom('units')
    .leftJoin('properties', 'properties.id', 'units.propertyId')
    .where('units.developmentId', '=', developmentId);
}

export function readUnits(database: Database, developmentId: string): Promise<Unit[]> {
  return selectUnits(database, developmentId)
    .select(['units.floor', 'unitNo', 'propertyId', 'price', unitStatus.as('status')])
    .select(({ fn }) => fn.coalesce('properties.rooms', 'units.rooms').as('rooms'))
    .orderBy('units.floor')
    .orderBy('unitNo')
    .execute();
}

/**
 * A development has no images of its own. The photo that its listings repeat most is usually of the building;
 * equal photos have equal thumbhashes.
 */
async function readPhoto(
  { database, urlSigner }: ReadDependencies,
  developmentId: string,
): Promise<Image | null> {
  const earliestListingIds = database
    .selectFrom('properties')
    .select('id')
    .where('developmentId', '=', developmentId)
    .orderBy('number')
    .limit(PHOTO_SAMPLE_LISTING_COUNT);
  const photo = await database
    .selectFrom('media')
    .select(['id', 'objectKey'])
    .where('propertyId', 'in', earliestListingIds)
    .where('kind', '=', 'photo')
    .orderBy(sql`count(*) OVER (PARTITION BY thumbhash)`, 'desc')
    .orderBy('position')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return photo ? { id: photo.id, url: signImageUrl(urlSigner, photo.objectKey, 'card') } : null;
}

export async function readDevelopmentSummary(
  dependencies: ReadDependencies,
  developmentId: string,
): Promise<DevelopmentSummary | null> {
  const { database } = dependencies;
  const activeListings = database
    .selectFrom('properties')
    .where((builder) => builder.and({ developmentId, status: 'active' }));
  const activeListingCount = activeListings.select(sql`count(*)`.as('count'));
  // HAVING makes the subquery null for a development without units.
  const availableUnitCount = selectUnits(database, developmentId)
    .select(sql`count(*) FILTER (WHERE ${unitStatus} = 'available')`.as('count'))
    .having(sql`count(*)`, '>', 0);

  const development = await database
    .selectFrom('developments')
    .select(['id', 'name', 'address', 'completion', 'floors', 'unitsPerFloor'])
    .select(sql<number>`coalesce(${availableUnitCount}, ${activeListingCount})`.as('availableCount'))
    .select(
      activeListings
        .where('dealType', '=', 'sale')
        .select(({ fn }) => fn.min('price').as('minPrice'))
        .as('minPrice'),
    )
    .where('id', '=', developmentId)
    .executeTakeFirst();
  return development ? { ...development, photo: await readPhoto(dependencies, developmentId) } : null;
}

/** Active listings come first, each status by rising price. */
export async function listDevelopmentPropertyIds(
  database: Database,
  developmentId: string,
  { limit, offset }: PageRange,
): Promise<Page<string>> {
  const listings = database
    .selectFrom('properties')
    .where('developmentId', '=', developmentId)
    .where('status', '<>', 'archived');
  const totalCount = await countRows(listings);
  const rows = await listings
    .select('id')
    .orderBy('status')
    .orderBy('price')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return { items: rows.map(({ id }) => id), totalCount };
}
