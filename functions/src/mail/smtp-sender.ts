import type { ConnectionOptions } from 'node:tls';

import type { Transporter } from 'nodemailer';

import { type MailSender, PermanentMailError } from './mail-sender';

export interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  from: string;
  /** Applies separately to DNS lookup, connection, greeting and socket inactivity. */
  timeoutMs: number;
  tls?: Pick<ConnectionOptions, 'ca'>;
}

const IMPLICIT_TLS_PORT = 465;

/** Takes `getSettings` because parameters and secrets have values only during an invocation. */
export function createSmtpSender(getSettings: () => SmtpSettings): Required<MailSender> {
  return {
    async send({ to, subject, text }) {
      const settings = getSettings();
      const headers = { 'Auto-Submitted': 'auto-generated' };
      const transport = await createSmtpTransport(settings);
      await transport
        .sendMail({ from: settings.from, to, subject: escapeEncodedWords(subject), text, headers })
        .catch(rethrowSmtpError);
    },
    async verifyConnection() {
      const transport = await createSmtpTransport(getSettings());
      await transport.verify();
    },
  };
}

/** Inserts a word joiner into `=?`, which a mail client would decode as an RFC 2047 encoded word. */
function escapeEncodedWords(text: string): string {
  return text.replaceAll('=?', '=\u2060?');
}

async function createSmtpTransport(settings: SmtpSettings): Promise<Transporter> {
  // Imported lazily, to shorten the cold start of the functions that send no mail.
  const { createTransport } = await import('nodemailer');
  const { host, port, tls, user, password, timeoutMs } = settings;
  return createTransport({
    host,
    port,
    tls,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user, pass: password },
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
}

/** Only a 5xx reply to `RCPT TO` is permanent: other errors can be fixed in the settings. */
function rethrowSmtpError(error: Error & { command?: string; responseCode?: number }): never {
  const isPermanent = error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
  throw isPermanent ? new PermanentMailError(`RCPT TO returned ${error.responseCode}`) : error;
}
