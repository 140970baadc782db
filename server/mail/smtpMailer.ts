import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

// Nodemailer would wait ten minutes, in a job slot that settling payments also needs.
const SILENCE_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SILENCE_MS,
      greetingTimeout: SILENCE_MS,
      socketTimeout: SILENCE_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      // As an object, the address is not parsed for names, comments or further recipients.
      await transport.sendMail({ ...mail, to: { name: '', address: mail.to } });
    },
  };
}
