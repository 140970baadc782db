import type { Mail, Mailer } from '../../server/mail/Mailer';

export class Mailbox implements Mailer {
  /** Newest first. */
  readonly messages: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.messages.unshift(mail);
  }
}
