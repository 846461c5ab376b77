import { splitSearchWords } from '@realtor/domain/formats/search-text';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** True when `searchText`, a `normalize_search_text` column, contains every word of `query` as plain text. */
export function containsSearchWords(
  searchText: Expression<string | null>,
  query: string,
): RawBuilder<SqlBool> {
  const conditions = splitSearchWords(query).map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${searchText} LIKE ${pattern}`;
  });
  return sql<SqlBool>`(${sql.join([sql`TRUE`, ...conditions], sql` AND `)})`;
}

/** True when every word of `query` is among `prefixes`, a result of `list_word_prefixes`. */
export function hasWordPrefixes(prefixes: Expression<string[]>, query: string): RawBuilder<SqlBool> {
  const text = splitSearchWords(query).join(' ');
  return text === '' ? sql`TRUE` : sql`${prefixes} @> split_words(${text})`;
}
