import type { ConnectionOptions } from 'node:tls';

import { type MailSender, UndeliverableMail } from './mail-sender';

export interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  from: string;
  /** How long the server may stay silent at any step. */
  timeoutMs: number;
  tls?: Pick<ConnectionOptions, 'ca'>;
}

const IMPLICIT_TLS_PORT = 465;

/** `settings` is a function because parameters and secrets have values only while one runs. */
export function createSmtpSender(settings: () => SmtpSettings): MailSender {
  return {
    async send({ to, subject, text }) {
      // Loaded here, so that the functions that send no mail start sooner.
      const { createTransport } = await import('nodemailer');
      const { user, password, from, timeoutMs, ...server } = settings();
      const transport = createTransport({
        ...server,
        secure: server.port === IMPLICIT_TLS_PORT,
        requireTLS: true,
        auth: { user, pass: password },
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from, to, subject, text, headers }).catch(explain);
    },
  };
}

function explain(error: Error & { command?: string; responseCode?: number }): never {
  const refusedForGood = error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
  throw refusedForGood ? new UndeliverableMail(`SMTP ${error.responseCode}`) : error;
}
