import { isIP } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Context } from './context';
import { Refused } from './http/refusals';
import type { Settings } from './settings';

/** For each step of the exchange; nodemailer's own defaults are minutes. */
const PATIENCE_MS = 4000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Resolves once the mail server has taken the mail, or throws a 503 refusal. */
export type SendMail = (mail: Mail) => Promise<void>;

const unavailable = () =>
  new Refused(503, {
    code: 'mail_unavailable',
    message: 'We could not send the e-mail. Please try again in a few minutes.',
  });

function sender({ mailFrom, publicUrl }: Settings) {
  const host = publicUrl ? new URL(publicUrl).hostname : '';
  const isDomain = host.includes('.') && !isIP(host);
  return mailFrom ?? `no-reply@${isDomain ? host : 'localhost'}`;
}

export function createMailer({ settings, log }: Context): SendMail {
  if (!settings.smtpUrl) {
    return async () => {
      log.error('cannot send mail without SMTP_URL');
      throw unavailable();
    };
  }
  const from = sender(settings);
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return async ({ to, ...content }) => {
    try {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        ...content,
      });
    } catch (error) {
      log.error({ error }, 'mail failed');
      throw unavailable();
    }
  };
}
