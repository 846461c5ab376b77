import type { DoorContact, Showing, ShowingClient, ShowingProperty } from '@realtor/domain/showings/showing';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { IMAGE_URL_LIFETIME_SECONDS, signImageUrl } from '../media/stored-images.ts';
import { getUrlExpiry, type UrlSigner } from '../media/url-signer.ts';

/** An older showing is not pulled again for its photo, which phones take from their image cache. */
const PHOTO_RENEWAL_DAY_COUNT = 30;

type PropertyJson = Omit<ShowingProperty, 'photo'> & { photo: { id: string; objectKey: string } | null };

const propertyJson = sql<PropertyJson | null>`(
  SELECT json_build_object(
    'status', properties.status, 'dealType', deal_type, 'type', type, 'price', price, 'rooms', rooms,
    'area', area, 'floor', floor, 'floorsTotal', floors_total, 'metroStation', metro_station,
    'metroWalkMinutes', metro_walk_minutes, 'thumbhash', photo.thumbhash,
    'photo', CASE WHEN photo.id IS NOT NULL THEN json_build_object('id', photo.id, 'objectKey', object_key) END)
  FROM properties
  LEFT JOIN LATERAL (
    SELECT * FROM media WHERE media.property_id = properties.id AND kind = 'photo' ORDER BY position LIMIT 1
  ) AS photo ON true
  WHERE properties.id = showings.property_id)`;

function selectClient(viewerId: string): RawBuilder<ShowingClient | null> {
  return sql`(
    SELECT json_build_object('name', client_name, 'phone', client_phone, 'requestNumber', number)
    FROM client_requests
    WHERE client_requests.id = showings.request_id AND client_requests.owner_id = ${viewerId})`;
}

function selectDoorContact(viewerId: string): RawBuilder<DoorContact | null> {
  return sql`(
    SELECT CASE
      WHEN agent.id = ${viewerId}
        THEN json_build_object('kind', 'seller', 'phone', seller_phone, 'accessNotes', access_notes)
      WHEN agent.is_active
        THEN json_build_object('kind', 'agent', 'name', agent.full_name, 'phone', agent.phone)
    END
    FROM properties JOIN staff AS agent ON agent.id = properties.owner_id
    WHERE properties.id = showings.property_id)`;
}

/** Also changes with the expiry of the photo's URL, so that a pull replaces the URL before it expires. */
function selectRevision(now: Date): RawBuilder<number> {
  const periodIndex = getUrlExpiry(now, IMAGE_URL_LIFETIME_SECONDS) / IMAGE_URL_LIFETIME_SECONDS;
  const cutoff = sql`${now.toISOString()}::timestamptz - make_interval(days => ${PHOTO_RENEWAL_DAY_COUNT})`;
  return sql`CASE WHEN property_id IS NOT NULL AND starts_at > ${cutoff}
    THEN revision # ${periodIndex} ELSE revision END`;
}

export function selectShowingManifest(database: Database, ownerId: string, now: Date) {
  return database
    .selectFrom('showings')
    .select(['id', selectRevision(now).as('revision')])
    .where('ownerId', '=', ownerId);
}

/** Builds the query for showings as `viewerId` may see them. The caller restricts the rows. */
export function selectShowings(database: Database, viewerId: string, now: Date) {
  return database
    .selectFrom('showings')
    .select(['id', 'ownerId', 'status', 'requestId', 'propertyId', 'startsAt', 'address'])
    .select(['reminderMin', 'notes', 'outcome', 'resultNote'])
    .select([
      selectRevision(now).as('revision'),
      propertyJson.as('property'),
      selectClient(viewerId).as('client'),
      selectDoorContact(viewerId).as('doorContact'),
    ]);
}

export function toShowing(
  { property, ...row }: Omit<Showing, 'property'> & { property: PropertyJson | null },
  urlSigner: UrlSigner,
): Showing {
  if (property === null) {
    return { ...row, property };
  }
  const photo = property.photo && {
    id: property.photo.id,
    url: signImageUrl(urlSigner, property.photo.objectKey, 'card'),
  };
  return { ...row, property: { ...property, photo } };
}

/** Returns those of the showings `ids` that belong to `ownerId`. */
export async function readOwnShowings(
  { database, urlSigner, getNow }: Pick<Dependencies, 'database' | 'urlSigner' | 'getNow'>,
  ownerId: string,
  ids: string[],
): Promise<Showing[]> {
  const rows = await selectShowings(database, ownerId, getNow())
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => toShowing(row, urlSigner));
}
