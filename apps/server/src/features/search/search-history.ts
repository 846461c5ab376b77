import type { Page, PageRange } from '@realtor/domain/api/pagination';
import { MAX_HISTORY_ENTRY_COUNT, type SearchHistoryEntry } from '@realtor/domain/search/endpoints';
import { normalizeFilter, type PropertyFilter } from '@realtor/domain/search/filter';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { countProperties } from './search-properties.ts';

const ENTRY_COLUMNS = ['id', sql<PropertyFilter>`filter`.as('filter'), 'resultCount', 'createdAt'] as const;

function selectLatestEntries(database: Database, userId: string) {
  return database
    .selectFrom('searchHistory')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(MAX_HISTORY_ENTRY_COUNT);
}

export async function listSearchHistory(
  database: Database,
  userId: string,
  { limit, offset }: PageRange,
): Promise<Page<SearchHistoryEntry>> {
  const entries = await selectLatestEntries(database, userId).select(ENTRY_COLUMNS).execute();
  return { items: entries.slice(offset, offset + limit), totalCount: entries.length };
}

/** Adds `filter` to the history, or moves its existing entry to the top, and drops entries past the limit. */
export async function saveSearch(
  database: Database,
  userId: string,
  filter: PropertyFilter,
  now: Date,
): Promise<SearchHistoryEntry> {
  const latestRun = { resultCount: await countProperties(database, filter), createdAt: now.toISOString() };
  const entry = await database
    .insertInto('searchHistory')
    .values({ userId, filter: JSON.stringify(normalizeFilter(filter)), ...latestRun })
    .onConflict((conflict) => conflict.columns(['userId', 'filter']).doUpdateSet(latestRun))
    .returning(ENTRY_COLUMNS)
    .executeTakeFirstOrThrow();
  await database
    .deleteFrom('searchHistory')
    .where('userId', '=', userId)
    .where('id', 'not in', selectLatestEntries(database, userId).select('id'))
    .execute();
  return entry;
}

export async function clearSearchHistory(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('searchHistory').where('userId', '=', userId).execute();
}
