import type { FeedbackCategory } from '@realtor/domain/feedback/feedback';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Mail } from '../../mail/mailer.ts';
import { renderTemplate } from '../../templates/render-template.ts';

const CATEGORY_NAMES: Record<FeedbackCategory, string> = {
  problem: 'Problem',
  idea: 'Idea',
  other: 'Feedback',
};

interface AuthoredFeedback extends Pick<StaffMember, 'fullName' | 'email' | 'position' | 'department'> {
  category: FeedbackCategory;
  text: string;
  appVersion: string;
}

export function createFeedbackMail(to: string, feedback: AuthoredFeedback): Mail {
  const { category, text, appVersion, fullName, email, position, department } = feedback;
  const subject = `${CATEGORY_NAMES[category]} from ${fullName}`;
  const details = [`${position} · ${department} · ${email}`, `App version ${appVersion}`];
  return {
    to,
    subject,
    replyTo: { name: fullName, address: email },
    text: [text, '', ...details].join('\n'),
    html: renderTemplate('features/feedback/feedback-mail.eta', { subject, text, details, language: 'en' }),
  };
}
