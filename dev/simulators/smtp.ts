import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  /** What a server takes as `SMTP_URL`. */
  url: string;
  messages: { to: string[]; source: string }[];
  close(): Promise<void>;
}

const PASSWORD = 'simulated-mail-password';

/** A mail server on loopback that keeps what it is sent. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: SmtpInbox['messages'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === PASSWORD ? username : undefined }),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, source: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://liftlane:${PASSWORD}@127.0.0.1:${port}`,
    messages,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
