import { DEAL_TYPES, PROPERTY_TYPES, ROOM_OPTIONS } from '@realtor/domain/properties/property';
import { normalizeFilter, type PropertyFilter, type SortOrder } from '@realtor/domain/search/filter';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface PageRequest {
  sortOrder: SortOrder;
  limit: number;
  offset: number;
}

/** Up to this many matches, sorting them all is faster than scanning a sort index for one page of them. */
export const MAX_SORTED_MATCH_COUNT = 4_000;

/** `room_option` is -1 for a property without rooms. */
const ALL_ROOM_OPTIONS = [-1, ...ROOM_OPTIONS];

const SORT_KEYS = {
  newest: { column: sql`created_at`, direction: sql`DESC` },
  price_asc: { column: sql`price`, direction: sql`ASC` },
  price_desc: { column: sql`price`, direction: sql`DESC` },
  area_asc: { column: sql`area_float`, direction: sql`ASC` },
  area_desc: { column: sql`area_float`, direction: sql`DESC` },
};

function listDealTypes({ dealType }: PropertyFilter): RawBuilder<unknown> {
  return sql`${dealType ? [dealType] : DEAL_TYPES}::deal_type[]`;
}

function listPropertyTypes({ type }: PropertyFilter): RawBuilder<unknown> {
  return sql`${type ? [type] : PROPERTY_TYPES}::property_type[]`;
}

/** The condition for every field of a normalized `filter` except `dealType` and `type`. */
function createFieldCondition(filter: PropertyFilter): RawBuilder<unknown> {
  const conditions = [
    sql`status = 'active'`,
    filter.districtIds && sql`district_id = ANY(${filter.districtIds})`,
    filter.rooms && sql`room_option = ANY(${filter.rooms})`,
    filter.priceMin !== undefined && sql`price >= ${filter.priceMin}`,
    filter.priceMax !== undefined && sql`price <= ${filter.priceMax}`,
    filter.areaMin !== undefined && sql`area_float >= ${filter.areaMin}`,
    filter.areaMax !== undefined && sql`area_float <= ${filter.areaMax}`,
    filter.floorMin !== undefined && sql`floor >= ${filter.floorMin}`,
    filter.floorMax !== undefined && sql`floor <= ${filter.floorMax}`,
    filter.newBuildOnly && sql`is_new_build`,
  ];
  return sql.join(conditions.filter(Boolean), sql` AND `);
}

/**
 * The condition for a scan of `properties_search_by_filter`. PostgreSQL 15 has no skip scan, so each
 * unfiltered index column before a filtered one is compared with all of its values.
 */
function createFilterIndexCondition(filter: PropertyFilter): RawBuilder<unknown> {
  const hasPriceBound = filter.priceMin !== undefined || filter.priceMax !== undefined;
  const conditions = [
    sql`deal_type = ANY(${listDealTypes(filter)})`,
    sql`type = ANY(${listPropertyTypes(filter)})`,
    !filter.districtIds &&
      (filter.rooms || hasPriceBound) &&
      sql`district_id = ANY(ARRAY(SELECT id FROM districts))`,
    !filter.rooms && hasPriceBound && sql`room_option = ANY(${ALL_ROOM_OPTIONS})`,
    createFieldCondition(filter),
  ];
  return sql.join(conditions.filter(Boolean), sql` AND `);
}

export async function countProperties(database: Database, filter: PropertyFilter): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    SELECT count(*) FROM properties WHERE ${createFilterIndexCondition(normalizeFilter(filter))}
  `.execute(database);
  return rows[0]?.count ?? 0;
}

/** Selects every match. `OFFSET 0` keeps the planner from switching to a sort index. */
function selectAllMatches(filter: PropertyFilter, { sortOrder }: PageRequest): RawBuilder<unknown> {
  return sql`
    SELECT id, ${SORT_KEYS[sortOrder].column} FROM properties
    WHERE ${createFilterIndexCondition(filter)} OFFSET 0`;
}

/**
 * Repeats the room filter as a range. An ordered scan checks a range inside the index, but `= ANY` only on the
 * rows that it returns, which is several times slower when it skips many, as for studios by falling area.
 */
function createRoomRangeCondition({ rooms }: PropertyFilter): RawBuilder<unknown> {
  return rooms ? sql`room_option BETWEEN ${Math.min(...rooms)} AND ${Math.max(...rooms)}` : sql`TRUE`;
}

/** Selects the leading matches of each deal type and property type from a sort index. */
function selectLeadingMatches(filter: PropertyFilter, page: PageRequest): RawBuilder<unknown> {
  const { column, direction } = SORT_KEYS[page.sortOrder];
  return sql`
    SELECT leading_matches.*
    FROM unnest(${listDealTypes(filter)}) AS listed_deal_type,
      unnest(${listPropertyTypes(filter)}) AS listed_type,
      LATERAL (
        SELECT id, ${column} FROM properties
        WHERE deal_type = listed_deal_type AND type = listed_type
          AND ${createRoomRangeCondition(filter)} AND ${createFieldCondition(filter)}
        ORDER BY ${column} ${direction}, id ${direction} LIMIT ${page.offset + page.limit}
      ) AS leading_matches`;
}

/** Returns the ids of one page of active listings, and the exact number of matches. */
export async function searchPropertyIds(
  database: Database,
  filter: PropertyFilter,
  page: PageRequest,
): Promise<{ ids: string[]; totalCount: number }> {
  const totalCount = await countProperties(database, filter);
  if (page.offset >= totalCount) {
    return { ids: [], totalCount };
  }
  const selectMatches = totalCount <= MAX_SORTED_MATCH_COUNT ? selectAllMatches : selectLeadingMatches;
  const { column, direction } = SORT_KEYS[page.sortOrder];
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM (${selectMatches(normalizeFilter(filter), page)}) AS matches
    ORDER BY ${column} ${direction}, id ${direction} LIMIT ${page.limit} OFFSET ${page.offset}
  `.execute(database);
  return { ids: rows.map(({ id }) => id), totalCount };
}
