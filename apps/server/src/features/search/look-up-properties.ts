import type { DevelopmentHeading } from '@realtor/domain/developments/development';
import {
  getLookupText,
  MAX_LOOKUP_MATCH_COUNT,
  parseListingNumber,
} from '@realtor/domain/search/lookup-query';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import { containsSearchWords, hasWordPrefixes } from '../../database/text-search.ts';

const MAX_DEVELOPMENT_COUNT = 5;
/** Most listings have one of these, so reading their index entries costs more than checking the other words' matches. */
const COMMON_WORDS = new Set(['улица', 'ул', 'метро', 'street', 'st', 'metro']);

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

function matchesAddress(text: string): RawBuilder<SqlBool> {
  const prefixes = sql<string[]>`list_word_prefixes(search_text)`;
  const words = text.split(' ');
  const commonText = words.filter((word) => COMMON_WORDS.has(word)).join(' ');
  const otherText = words.filter((word) => !COMMON_WORDS.has(word)).join(' ');
  return getLookupText(otherText) === null
    ? hasWordPrefixes(prefixes, text)
    : sql`${hasWordPrefixes(prefixes, otherText)} AND ${containsSearchWords(sql.ref('searchText'), commonText)}`;
}

/** Each branch stops at the match limit before sorting, so a common word does not sort the whole table. */
async function findIdsByText(database: Database, text: string, developmentIds: string[]): Promise<string[]> {
  const candidates = sql`
    SELECT id, status, number, split_words(search_text) @> split_words(${text}) AS has_whole_words
    FROM properties WHERE status <> 'archived'`;
  const { rows } = await sql<{ id: string }>`
    (${candidates} AND ${matchesAddress(text)} LIMIT ${MAX_LOOKUP_MATCH_COUNT})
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
