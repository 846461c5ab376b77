import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ValidListing } from './listing-validator.ts';

// Districts and developments are matched by name, ignoring case and the difference between ё and е.

async function readIdsByName<Id>(
  database: Database,
  table: 'districts' | 'developments',
  names: string[],
): Promise<Map<string, Id>> {
  const { rows } = await sql<{ name: string; id: Id }>`
    SELECT given.name, stored.id FROM unnest(${[...new Set(names)]}::text[]) AS given (name)
    JOIN ${sql.table(table)} AS stored ON stored.search_text = normalize_search_text(given.name)`.execute(
    database,
  );
  return new Map(rows.map(({ name, id }) => [name, id]));
}

/** Creates the missing districts of `listings`, and returns the ids of all of them by name. */
export async function storeDistricts(
  database: Database,
  listings: ValidListing[],
): Promise<Map<string, number>> {
  const names = listings.map(({ fields }) => fields.district);
  const storedIds = await readIdsByName<number>(database, 'districts', names);
  const newNames = [...new Set(names)].filter((name) => !storedIds.has(name));
  if (newNames.length === 0) {
    return storedIds;
  }
  await database
    .insertInto('districts')
    .values(newNames.map((name) => ({ name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readIdsByName(database, 'districts', names);
}

/** Creates the missing developments of `listings`, and returns the ids of all of them by name. */
export async function storeDevelopments(
  database: Database,
  listings: ValidListing[],
): Promise<Map<string, string>> {
  const developments = listings
    .filter(({ fields }) => fields.development !== '')
    .map(({ fields }) => ({ name: fields.development, address: fields.address }));
  if (developments.length > 0) {
    await database
      .insertInto('developments')
      .values(developments)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return readIdsByName(
    database,
    'developments',
    developments.map(({ name }) => name),
  );
}

export async function storeCompletion(
  database: Database,
  developmentId: string,
  completion: string,
): Promise<void> {
  await database
    .updateTable('developments')
    .set({ completion })
    .where('id', '=', developmentId)
    .where('completion', 'is distinct from', completion)
    .execute();
}
