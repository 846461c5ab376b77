import { expressionBuilder, sql } from 'kysely';
import type { Job } from '../jobs/job-queue.ts';
import type { DB } from './generated-types.ts';

/**
 * The tables that have an `update_row_counts` trigger.
 *
 * | Table                 | category | subcategory   |
 * | client_requests       | status   | type          |
 * | internal_requests     | status   | assignee_role |
 * | mortgage_applications | status   |               |
 * | ratings               | period   | score         |
 */
type CountedTable = 'client_requests' | 'internal_requests' | 'mortgage_applications' | 'ratings';

/** A subquery that counts the rows of `tableName` without reading them. Narrow it by `category` and `subcategory`. */
export function selectRowCount(tableName: CountedTable) {
  return expressionBuilder<DB>()
    .selectFrom('rowCounts')
    .select(sql<number>`coalesce(sum(row_count), 0)`.as('rowCount'))
    .where('tableName', '=', tableName);
}

/** Replaces the rows that the triggers have appended with one for each table, category and subcategory. */
export const mergeRowCountsJob: Job = {
  name: 'merge-row-counts',
  schedule: '* * * * *',
  retryLimit: 0,
  run: async ({ database }) => {
    const key = sql`table_name, category, subcategory`;
    await sql`
      WITH deleted AS (
        DELETE FROM row_counts
        WHERE (${key}) IN (SELECT ${key} FROM row_counts GROUP BY ${key} HAVING count(*) > 1)
        RETURNING *
      )
      INSERT INTO row_counts SELECT ${key}, sum(row_count) FROM deleted GROUP BY ${key}
    `.execute(database);
  },
};
