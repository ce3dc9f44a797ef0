import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import type { SmtpSettings } from '@/functions/src/mail/smtp-sender';

const HOST = '127.0.0.1';
const USER = 'pocketback';
const PASSWORD = 'smtp-password';
const IP_ADDRESS_ALT_NAME = 7;

export interface ReceivedMail {
  message: ParsedMail;
  recipients: string[];
  isEncrypted: boolean;
}

export interface TestSmtpServer {
  /** Valid settings for this server, including its certificate. */
  settings: SmtpSettings;
  received: ReceivedMail[];
  stop(): Promise<void>;
  /** Listens on the same port again after `stop`. */
  restart(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port, with STARTTLS and authentication. */
export async function startSmtpServer(overrides?: SMTPServerOptions): Promise<TestSmtpServer> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: HOST }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_ALT_NAME, ip: HOST }] }],
  });
  const received: ReceivedMail[] = [];
  const options: SMTPServerOptions = {
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      if (username === USER && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        received.push({ message, recipients, isEncrypted: secure });
        callback();
      }, callback);
    },
    ...overrides,
  };

  let server = await listenOnPort(0, options);
  const { port } = server.server.address() as AddressInfo;
  return {
    settings: {
      host: HOST,
      port,
      user: USER,
      password: PASSWORD,
      from: 'Pocketback <expenses@acme.test>',
      timeoutMs: 10_000,
      tls: { ca: cert },
    },
    received,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
    async restart() {
      server = await listenOnPort(port, options);
    },
  };
}

async function listenOnPort(port: number, options: SMTPServerOptions): Promise<SMTPServer> {
  const server = new SMTPServer(options);
  // A client that aborts the TLS handshake emits `error` here. Tests assert on the client's error.
  server.on('error', () => undefined);
  await once(server.listen(port, HOST), 'listening');
  return server;
}
