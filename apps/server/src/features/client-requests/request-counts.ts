import type { RequestStatus, RequestType } from '@realtor/domain/client-requests/client-request';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Job } from '../../jobs/job-queue.ts';

/** Counts the whole agency's requests without reading them. An empty list does not filter. */
export async function countAgencyRequests(
  database: Database,
  statuses: readonly RequestStatus[],
  types: readonly RequestType[],
): Promise<number> {
  const { requestCount } = await database
    .selectFrom('requestCounts')
    .select(sql<number>`coalesce(sum(request_count), 0)`.as('requestCount'))
    .$if(statuses.length > 0, (query) => query.where('status', 'in', statuses))
    .$if(types.length > 0, (query) => query.where('type', 'in', types))
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** Replaces the rows that the triggers have appended with one for each status and type. */
export const mergeRequestCountsJob: Job = {
  name: 'merge-request-counts',
  schedule: '* * * * *',
  retryLimit: 0,
  run: async ({ database }) => {
    await sql`
      WITH deleted AS (DELETE FROM request_counts RETURNING *)
      INSERT INTO request_counts SELECT status, type, sum(request_count) FROM deleted GROUP BY status, type
    `.execute(database);
  },
};
