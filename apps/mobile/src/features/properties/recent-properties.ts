import { type PropertyCard, propertyCardSchema } from '@realtor/domain/properties/property';
import { type PropertyDetail, propertyDetailSchema } from '@realtor/domain/properties/property-detail';
import type { SqliteDatabase } from '../../adapters/sqlite.ts';

const MAX_RECENT_PROPERTY_COUNT = 200;

const strippedCardSchema = propertyCardSchema.onUndeclaredKey('delete');

/** Stores `property` as the most recently opened one, and drops the oldest past the limit. */
export function saveRecentProperty(database: SqliteDatabase, property: PropertyDetail): Promise<void> {
  return database.transaction(async (transaction) => {
    // REPLACE deletes the previous copy, and the new row gets the highest position.
    await transaction.query('INSERT OR REPLACE INTO recent_properties (id, card, detail) VALUES (?, ?, ?)', [
      property.id,
      JSON.stringify(strippedCardSchema.assert(property)),
      JSON.stringify(property),
    ]);
    await transaction.query(
      `DELETE FROM recent_properties
       WHERE position NOT IN (SELECT position FROM recent_properties ORDER BY position DESC LIMIT ?)`,
      [MAX_RECENT_PROPERTY_COUNT],
    );
  });
}

export function deleteRecentProperty(database: SqliteDatabase, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.query('DELETE FROM recent_properties WHERE id = ?', [id]);
  });
}

export async function readRecentProperty(
  database: SqliteDatabase,
  id: string,
): Promise<PropertyDetail | null> {
  const [row] = await database.query<{ detail: string }>(
    'SELECT detail FROM recent_properties WHERE id = ?',
    [id],
  );
  return row ? propertyDetailSchema.assert(JSON.parse(row.detail)) : null;
}

/** The most recently opened comes first. */
export async function listRecentProperties(database: SqliteDatabase): Promise<PropertyCard[]> {
  const rows = await database.query<{ card: string }>(
    'SELECT card FROM recent_properties ORDER BY position DESC',
  );
  return rows.map(({ card }) => propertyCardSchema.assert(JSON.parse(card)));
}
