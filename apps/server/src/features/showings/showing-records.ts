import type { DoorContact, Showing, ShowingClient, ShowingProperty } from '@realtor/domain/showings/showing';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { getImageSizeKey } from '../media/stored-images.ts';
import type { UrlSigner } from '../media/url-signer.ts';

/** A phone keeps a showing until its revision changes, and may first load the photo months later. */
const PHOTO_URL_LIFETIME_SECONDS = 365 * 24 * 3600;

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

/** Builds the query for showings as `viewerId` may see them. The caller restricts the rows. */
export function selectShowings(database: Database, viewerId: string) {
  return database
    .selectFrom('showings')
    .select(['id', 'revision', 'ownerId', 'status', 'requestId', 'propertyId', 'startsAt', 'address'])
    .select(['reminderMin', 'notes', 'outcome', 'resultNote'])
    .select([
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
    url: urlSigner.signUrl(
      'GET',
      getImageSizeKey(property.photo.objectKey, 'card'),
      PHOTO_URL_LIFETIME_SECONDS,
    ),
  };
  return { ...row, property: { ...property, photo } };
}

/** Returns those of the showings `ids` that belong to `ownerId`. */
export async function readOwnShowings(
  database: Database,
  urlSigner: UrlSigner,
  ownerId: string,
  ids: string[],
): Promise<Showing[]> {
  const rows = await selectShowings(database, ownerId)
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => toShowing(row, urlSigner));
}
