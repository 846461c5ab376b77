import { ApiError } from '@realtor/domain/api/api-error';
import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import { MAX_FEEDBACK_COUNT_PER_HOUR } from '@realtor/domain/feedback/feedback';
import { sql } from 'kysely';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { mailFeedbackJob } from './jobs.ts';

/** Counts stored rows rather than attempts, so that a replay or a failed call costs the user nothing. */
async function assertBelowHourlyLimit(transaction: Database, userId: string, now: Date): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext(${`feedback:${userId}`}))`.execute(transaction);
  const hourAgo = new Date(now.getTime() - 3_600_000).toISOString();
  const recentCount = await countRows(
    transaction.selectFrom('feedback').where('userId', '=', userId).where('createdAt', '>', hourAgo),
  );
  if (recentCount >= MAX_FEEDBACK_COUNT_PER_HOUR) {
    throw new ApiError(
      429,
      'rate_limited',
      `More than ${MAX_FEEDBACK_COUNT_PER_HOUR} feedback messages in an hour`,
    );
  }
}

export function registerFeedbackRoutes(router: Router, { jobQueue, getNow }: Dependencies): void {
  router.addWriteRoute(sendFeedbackEndpoint, {
    apply: async ({ input, user, transaction }) => {
      await assertBelowHourlyLimit(transaction, user.id, getNow());
      const { id } = await transaction
        .insertInto('feedback')
        .values({ ...input, userId: user.id, createdAt: getNow().toISOString() })
        .returning('id')
        .executeTakeFirstOrThrow();
      await enqueueJob(jobQueue, transaction, mailFeedbackJob, { id });
      return { id };
    },
    respond: ({ outcome }) => outcome,
  });
}
