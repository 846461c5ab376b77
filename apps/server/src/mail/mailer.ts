import { createTransport, type Transporter } from 'nodemailer';
import type { Configuration } from '../configuration.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: { name: string; address: string };
}

/** Below the app's 10 s request timeout, so that a stalled SMTP server is reported instead of retried. */
const SMTP_TIMEOUT_MS = 7_000;

export class Mailer {
  readonly #transport: Transporter;

  constructor({ smtpUrl, mailFrom }: Pick<Configuration, 'smtpUrl' | 'mailFrom'>) {
    this.#transport = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: mailFrom },
    );
  }

  /** Resolves when the SMTP server has accepted `mail`. A refusal rejects with its `responseCode`. */
  async send(mail: Mail): Promise<void> {
    await this.#transport.sendMail(mail);
  }
}
