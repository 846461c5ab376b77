import { RESET_CODE_LIFETIME_MINUTES } from '@realtor/domain/auth/credentials';
import type { Language } from '@realtor/domain/formats/language';
import type { Mail } from '../../mail/mailer.ts';
import { renderTemplate } from '../../templates/render-template.ts';

const MESSAGES = {
  en: {
    subject: 'Your code to set a password',
    instruction: `Enter this code in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
    footer: 'If you did not ask for it, ignore this message. Your password stays the same.',
  },
  ru: {
    subject: 'Код для установки пароля',
    instruction: `Введите этот код в приложении в течение ${RESET_CODE_LIFETIME_MINUTES} минут.`,
    footer: 'Если вы не запрашивали код, ничего делать не нужно. Пароль останется прежним.',
  },
};

export function createResetCodeMail(to: string, code: string, language: Language): Mail {
  const messages = MESSAGES[language];
  return {
    to,
    subject: messages.subject,
    text: [messages.instruction, code, messages.footer].join('\n\n'),
    html: renderTemplate('features/auth/reset-code-mail.eta', { ...messages, code, language }),
  };
}
