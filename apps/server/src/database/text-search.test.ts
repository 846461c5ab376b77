import { normalizeSearchText } from '@realtor/domain/formats/search-text';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../../test/test-api.ts';
import { containsSearchWords } from './text-search.ts';

const api = setUpTestApi();

async function matchesQuery(text, query) {
  const condition = containsSearchWords(sql`normalize_search_text(${text})`, query);
  const { rows } = await sql`SELECT ${condition} AS matches`.execute(api.database);
  return rows[0].matches;
}

test('normalizes Russian and English text in SQL as the domain does', async () => {
  const text = 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ ёЕ\u0308 ABC xyz 100% №5';

  const { rows } = await sql`SELECT normalize_search_text(${text} COLLATE "C") AS text`.execute(api.database);

  expect(rows[0].text).toBe(normalizeSearchText(text));
});

test.each(['федоров', 'ФЁДОРОВ', 'иван федоров'])('finds "Фёдоров Иван" by %s', async (query) => {
  expect(await matchesQuery('Фёдоров Иван', query)).toBe(true);
});

test.each(['100%', '_', "'", '\\'])('treats %s as plain text', async (query) => {
  expect(await matchesQuery('1000 metres', query)).toBe(false);
});
