import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { PropertyRow } from './property-rows.ts';

/** Returns, by property id, the row that the latest import gave for each of `propertyIds`. */
export async function readImportedRows(
  transaction: Database,
  propertyIds: string[],
): Promise<Map<string, PropertyRow>> {
  const { rows } = await sql<{ propertyId: string; columns: PropertyRow }>`
    SELECT property_id, columns FROM imported_rows WHERE property_id = ANY(${propertyIds})
  `.execute(transaction);
  return new Map(rows.map(({ propertyId, columns }) => [propertyId, columns]));
}

export async function storeImportedRows(transaction: Database, fileRows: PropertyRow[]): Promise<void> {
  await sql`
    INSERT INTO imported_rows (property_id, columns)
    SELECT (columns ->> 'id')::uuid, columns FROM jsonb_array_elements(${JSON.stringify(fileRows)}) AS columns
    ON CONFLICT (property_id) DO UPDATE SET columns = excluded.columns
  `.execute(transaction);
}
