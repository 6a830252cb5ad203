import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  from: string;
  /** The envelope's recipients, separated by commas. */
  to: string;
  subject: string;
  text: string;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** An SMTP server on loopback that keeps every mail and delivers none. */
export async function startMailbox() {
  const messages: CaughtMail[] = [];
  const listeners = new Set<(mail: CaughtMail) => void>();

  async function keep(stream: Readable, to: string) {
    const parsed = await PostalMime.parse(await buffer(stream));
    const { from, subject = '', text = '' } = parsed;
    const mail = { from: from?.address ?? '', to, subject, text };
    messages.push(mail);
    listeners.forEach(listener => listener(mail));
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      keep(stream, to).then(() => done(), done);
    },
  });
  // A sender that hangs up is reported as an error of the whole server.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  let closing: Promise<void> | undefined;

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    /** Oldest first. A mail is here before its sender is told so. */
    messages,
    /** Returns the function that unsubscribes. */
    onMessage(listener: (mail: CaughtMail) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    close: () => (closing ??= new Promise<void>(done => smtp.close(done))),
  };
}
