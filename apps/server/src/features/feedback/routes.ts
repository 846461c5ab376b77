import { ApiError } from '@realtor/domain/api/api-error';
import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import { MAX_FEEDBACK_COUNT_PER_HOUR } from '@realtor/domain/feedback/feedback';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { mailFeedbackJob } from './jobs.ts';

/** Counts stored rows rather than attempts, so that a replay or a failed call costs the user nothing. */
async function assertBelowHourlyLimit(transaction: Database, userId: string, now: Date): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext(${`feedback:${userId}`}))`.execute(transaction);
  const recentRows = await transaction
    .selectFrom('feedback')
    .select('id')
    .where('userId', '=', userId)
    .where('createdAt', '>', DateTime.fromJSDate(now).minus({ hours: 1 }).toJSDate().toISOString())
    .execute();
  if (recentRows.length >= MAX_FEEDBACK_COUNT_PER_HOUR) {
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
