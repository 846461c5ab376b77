import { idInputSchema } from '@realtor/domain/validation/field-schemas';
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
      await database
        .updateTable('feedback')
        .set({ mailedAt: getNow().toISOString() })
        .where('id', '=', id)
        .execute();
    }
  },
};

export const feedbackJobs: Job[] = [mailFeedbackJob];
