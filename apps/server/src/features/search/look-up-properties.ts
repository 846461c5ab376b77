import type { DevelopmentHeading } from '@realtor/domain/developments/development';
import {
  getLookupText,
  MAX_LOOKUP_MATCH_COUNT,
  parseListingNumber,
} from '@realtor/domain/search/lookup-query';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { containsSearchWords } from '../../database/text-search.ts';

const MAX_DEVELOPMENT_COUNT = 5;

function findDevelopments(database: Database, text: string): Promise<DevelopmentHeading[]> {
  return database
    .selectFrom('developments')
    .select(['id', 'name', 'address'])
    .where(containsSearchWords(sql.ref('searchText'), text))
    .orderBy((builder) => builder.fn('length', ['name']))
    .orderBy('name')
    .limit(MAX_DEVELOPMENT_COUNT)
    .execute();
}

async function findIdsByNumber(database: Database, number: number): Promise<string[]> {
  const rows = await database.selectFrom('properties').select('id').where('number', '=', number).execute();
  return rows.map(({ id }) => id);
}

/** Each branch stops at the match limit before sorting, so a common word does not sort the whole table. */
async function findIdsByText(database: Database, text: string, developmentIds: string[]): Promise<string[]> {
  const words = sql`split_words(${text})`;
  const candidates = sql`
    SELECT id, status, number, split_words(search_text) @> ${words} AS has_whole_words
    FROM properties WHERE status <> 'archived'`;
  const { rows } = await sql<{ id: string }>`
    (${candidates} AND list_word_prefixes(search_text) @> ${words} LIMIT ${MAX_LOOKUP_MATCH_COUNT})
    UNION
    (${candidates} AND development_id = ANY(${developmentIds}) LIMIT ${MAX_LOOKUP_MATCH_COUNT})
    ORDER BY has_whole_words DESC, status, number DESC
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Returns the listing that has `query` as its number, then text matches: whole words first, then by status and age. */
export async function lookUpProperties(
  database: Database,
  query: string,
): Promise<{ propertyIds: string[]; developments: DevelopmentHeading[] }> {
  const number = parseListingNumber(query);
  const text = getLookupText(query);
  const developments = text === null ? [] : await findDevelopments(database, text);
  const developmentIds = developments.map(({ id }) => id);
  const idsByNumber = number === null ? [] : await findIdsByNumber(database, number);
  const idsByText = text === null ? [] : await findIdsByText(database, text, developmentIds);
  const propertyIds = [...new Set([...idsByNumber, ...idsByText])].slice(0, MAX_LOOKUP_MATCH_COUNT);
  return { propertyIds, developments };
}
