import { ACTIVE_FIELDS } from '@realtor/domain/client-requests/status-transitions';
import type { Job } from '../../jobs/job-queue.ts';

export const resumeRequestsJob: Job = {
  name: 'resume-postponed-requests',
  schedule: '* * * * *',
  retryLimit: 0,
  run: async ({ database, getNow }) => {
    // A request that another transaction has locked is resumed by the next run.
    await database
      .with('due', (query) =>
        query
          .selectFrom('clientRequests')
          .select(['id', 'resumeAt'])
          .where('status', '=', 'postponed')
          .where('resumeAt', '<=', getNow().toISOString())
          .forNoKeyUpdate()
          .skipLocked(),
      )
      .with('resumed', (query) =>
        query
          .updateTable('clientRequests')
          .set(ACTIVE_FIELDS)
          .from('due')
          .whereRef('clientRequests.id', '=', 'due.id')
          .returning(['due.id', 'due.resumeAt']),
      )
      .insertInto('requestEvents')
      .columns(['requestId', 'createdAt', 'kind'])
      .expression((builder) =>
        builder.selectFrom('resumed').select(['id', 'resumeAt', builder.val('resumed').as('kind')]),
      )
      .execute();
  },
};

export const clientRequestJobs: Job[] = [resumeRequestsJob];
