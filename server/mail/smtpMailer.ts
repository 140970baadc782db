import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async send(mail) {
      // As an object, the address is not parsed for names, comments or further recipients.
      await transport.sendMail({ ...mail, to: { name: '', address: mail.to } });
    },
  };
}
