import { idInputSchema } from '@realtor/domain/validation/field-schemas';
import { retryUntilStored } from '../../database/transient-failures.ts';
import type { Job } from '../../jobs/job-queue.ts';
import { createFeedbackMail } from './feedback-mail.ts';

export const mailFeedbackJob: Job = {
  name: 'mail-feedback',
  // About three days, once the backoff has reached an hour.
  retryLimit: 80,
  run: async ({ database, mailer, configuration, getNow }, data) => {
    const { id } = idInputSchema.assert(data);
    const feedback = await database
      .selectFrom('feedback')
      .innerJoin('staff', 'staff.id', 'userId')
      .select(['category', 'text', 'appVersion', 'fullName', 'email', 'position', 'department'])
      .where('feedback.id', '=', id)
      .where('mailedAt', 'is', null)
      .executeTakeFirst();
    if (feedback) {
      await mailer.send(createFeedbackMail(configuration.feedbackEmail, feedback));
      const mailedAt = getNow().toISOString();
      await retryUntilStored(() =>
        database.updateTable('feedback').set({ mailedAt }).where('id', '=', id).execute(),
      );
    }
  },
};

export const feedbackJobs: Job[] = [mailFeedbackJob];
