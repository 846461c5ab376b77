import { EventEmitter, once } from 'node:events';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from './ports.ts';

/** A real SMTP server on loopback that keeps what it accepts. */
export class SmtpCatcher {
  readonly mails: { recipients: string[]; content: ParsedMail }[] = [];
  /** An SMTP status code with which recipients are refused, or `stall` to leave them unanswered. */
  fault: number | 'stall' | null = null;
  /** Runs after a mail is stored and before the sender learns of it. */
  beforeReply: () => Promise<void> = async () => {};

  readonly #events = new EventEmitter();
  readonly #server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, answer) => {
      if (this.fault !== 'stall') {
        answer(
          this.fault === null ? null : Object.assign(new Error('Refused'), { responseCode: this.fault }),
        );
      }
    },
    onData: (stream, session, answer) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(async (content) => {
        this.mails.push({ recipients, content });
        this.#events.emit('mail');
        await this.beforeReply();
        answer();
      }, answer);
    },
  });

  /** Returns the `smtp://` URL. */
  async start(): Promise<string> {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    return `smtp://127.0.0.1:${getListeningPort(this.#server.server)}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  findMails(recipient: string): ParsedMail[] {
    return this.mails
      .filter(({ recipients }) => recipients.includes(recipient))
      .map(({ content }) => content);
  }

  /** Returns the latest mail to `recipient`, waiting for one if there is none. */
  async waitForMail(recipient: string): Promise<ParsedMail> {
    for (;;) {
      const mail = this.findMails(recipient).at(-1);
      if (mail) {
        return mail;
      }
      await once(this.#events, 'mail');
    }
  }
}
