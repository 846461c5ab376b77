import type { Selection } from '@realtor/domain/selections/selection';
import { type Expression, expressionBuilder, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated-types.ts';
import type { Dependencies } from '../../dependencies.ts';
import { signImageUrl } from '../media/stored-images.ts';
import { getImagePath, getPagePath } from './selection-links.ts';

const SELECTION_COLUMNS = [
  'selections.id',
  'selections.requestId',
  'selections.token',
  'selections.channel',
  'selections.message',
  'selections.createdAt',
  'selections.sentAt',
  'selections.revokedAt',
] as const;

function selectItems() {
  const builder = expressionBuilder<DB, 'selections'>();
  return jsonArrayFrom(
    builder
      .selectFrom('selectionItems')
      .innerJoin('properties', 'properties.id', 'selectionItems.propertyId')
      .select(['reaction', 'note', 'reactedAt', 'properties.id', 'properties.status', 'properties.dealType'])
      .select(['properties.type', 'properties.address', 'price', 'properties.rooms', 'area'])
      .select((item) =>
        jsonObjectFrom(
          item
            .selectFrom('media')
            .select(['media.id', 'media.objectKey'])
            .whereRef('media.propertyId', '=', 'properties.id')
            .where('kind', '=', 'photo')
            .orderBy('media.position')
            .limit(1),
        ).as('photo'),
      )
      .whereRef('selectionItems.selectionId', '=', 'selections.id')
      .orderBy('selectionItems.position'),
  ).as('items');
}

export function selectSelections(database: Database) {
  return database.selectFrom('selections').select([...SELECTION_COLUMNS, selectItems()]);
}

export type SelectionRow = InferResult<ReturnType<typeof selectSelections>>[number];

/** A JSON subquery of a request's sent selections, newest first. Map its rows with `toSelection`. */
export function selectRequestSelections(requestId: Expression<string>) {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('selections')
      .select([...SELECTION_COLUMNS, selectItems()])
      .where('selections.requestId', '=', requestId)
      .where('selections.sentAt', 'is not', null)
      .orderBy('selections.sentAt', 'desc')
      .orderBy('selections.id'),
  );
}

/**
 * Photos go through the link, because a signed URL would expire in a phone's cache.
 * A revoked link serves no images, so its selection gets signed URLs.
 */
export function toSelection(
  { token, items, ...selection }: SelectionRow,
  { configuration: { publicUrl }, urlSigner }: Pick<Dependencies, 'configuration' | 'urlSigner'>,
): Selection {
  const getPhotoUrl = ({ id, objectKey }: { id: string; objectKey: string }): string =>
    selection.revokedAt === null
      ? publicUrl + getImagePath(token, id, 'card')
      : signImageUrl(urlSigner, objectKey, 'card');
  return {
    ...selection,
    url: publicUrl + getPagePath(token),
    items: items.map(({ reaction, note, reactedAt, photo, ...property }) => ({
      property: { ...property, photo: photo && { id: photo.id, url: getPhotoUrl(photo) } },
      reaction,
      note,
      reactedAt,
    })),
  };
}
