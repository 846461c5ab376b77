import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Properties } from '../../database/generated-types.ts';

/** The SQL name of each column that an import writes. */
const COLUMN_NAMES = {
  id: 'id',
  externalId: 'external_id',
  ownerId: 'owner_id',
  dealType: 'deal_type',
  type: 'type',
  districtId: 'district_id',
  developmentId: 'development_id',
  address: 'address',
  price: 'price',
  rooms: 'rooms',
  area: 'area',
  floor: 'floor',
  floorsTotal: 'floors_total',
  description: 'description',
  metroStation: 'metro_station',
  metroWalkMinutes: 'metro_walk_minutes',
} satisfies Partial<Record<keyof Properties, string>>;

export type PropertyRow = Pick<Selectable<Properties>, keyof typeof COLUMN_NAMES>;

const SQL_NAMES = new Map(Object.entries(COLUMN_NAMES));
const COLUMN_LIST = sql.join([...SQL_NAMES.values()].map((name) => sql.id(name)));

/** One JSON parameter is several times cheaper to build and to plan than a parameter for each value. */
function createRecordset(rows: PropertyRow[]) {
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [SQL_NAMES.get(key), value])),
  );
  return sql`json_populate_recordset(NULL::properties, ${JSON.stringify(records)})`;
}

/** Locks the stored properties among `externalIds`, and returns them by external id. */
export async function lockPropertyRows(
  transaction: Database,
  externalIds: string[],
): Promise<Map<string | null, PropertyRow>> {
  const { rows } = await sql<PropertyRow>`
    SELECT ${COLUMN_LIST} FROM properties WHERE external_id = ANY(${externalIds}) FOR NO KEY UPDATE`.execute(
    transaction,
  );
  return new Map(rows.map((row) => [row.externalId, row]));
}

// Inserts and updates are separate because an upsert would use up a listing number for every row.

export async function insertPropertyRows(transaction: Database, rows: PropertyRow[]): Promise<void> {
  await sql`INSERT INTO properties (${COLUMN_LIST}) SELECT ${COLUMN_LIST} FROM ${createRecordset(rows)}`.execute(
    transaction,
  );
}

export async function updatePropertyRows(transaction: Database, rows: PropertyRow[]): Promise<void> {
  const newValues = sql.join([...SQL_NAMES.values()].map((name) => sql.id('given', name)));
  await sql`
    UPDATE properties SET (${COLUMN_LIST}) = (${newValues})
    FROM ${createRecordset(rows)} AS given WHERE properties.id = given.id`.execute(transaction);
}
