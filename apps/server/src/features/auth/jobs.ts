import { requestPasswordResetEndpoint } from '@realtor/domain/auth/endpoints';
import type { Job } from '../../jobs/job-queue.ts';
import { createResetCodeMail } from './reset-code-mail.ts';
import { issueResetCode } from './reset-codes.ts';

/** The account lookup runs here, so the reply to the request takes equally long for every address. */
export const sendResetCodeJob: Job = {
  name: 'send-reset-code',
  // About a quarter of an hour, after which the user has stopped waiting.
  retryLimit: 8,
  run: async (dependencies, data) => {
    const { email, language } = requestPasswordResetEndpoint.input.assert(data);
    const code = await issueResetCode(dependencies, email);
    if (code !== null) {
      await dependencies.mailer.send(createResetCodeMail(email, code, language));
    }
  },
};

const deleteExpiredAuthRowsJob: Job = {
  name: 'delete-expired-auth-rows',
  schedule: '17 2 * * *',
  retryLimit: 0,
  run: async ({ database, getNow }) => {
    const now = getNow();
    // Sessions of deactivated staff stay, so that their phones can still learn to erase local data.
    await database
      .deleteFrom('sessions')
      .where('expiresAt', '<', now.toISOString())
      .where('staffId', 'in', database.selectFrom('staff').select('id').where('isActive', '=', true))
      .execute();
    await database.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
  },
};

export const authJobs: Job[] = [sendResetCodeJob, deleteExpiredAuthRowsJob];
