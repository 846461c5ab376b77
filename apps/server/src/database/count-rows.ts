import { type SelectQueryBuilder, sql } from 'kysely';

/** Counts the rows of `query`, which must have no selection, order or limit. */
export async function countRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql<number>`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
