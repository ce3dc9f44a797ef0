import { startSmtpServer, type TestSmtpServer } from '@/test/support/smtp-server';

import { type Mail, type MailSender, PermanentMailError } from './mail-sender';
import { createSmtpSender, type SmtpSettings } from './smtp-sender';

const MAIL: Mail = { to: 'dana@acme.test', subject: 'Approved: Café ₹', text: 'Total: ₹1,250' };

let server: TestSmtpServer;

afterEach(() => server.stop());

function createSender(overrides?: Partial<SmtpSettings>): Required<MailSender> {
  return createSmtpSender(() => ({ ...server.settings, ...overrides }));
}

function startRejectingServer(responseCode: number): Promise<TestSmtpServer> {
  return startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('Recipient rejected'), { responseCode })),
  });
}

describe('with a STARTTLS server', () => {
  beforeEach(async () => {
    server = await startSmtpServer();
  });

  test('delivers the mail over TLS', async () => {
    await createSender().send(MAIL);
    expect(server.received).toMatchObject([
      {
        isEncrypted: true,
        recipients: [MAIL.to],
        message: { subject: MAIL.subject, text: expect.stringContaining(MAIL.text) },
      },
    ]);
  });

  test('a line break in the subject does not add a header', async () => {
    await createSender().send({ ...MAIL, subject: 'Taxi\r\nCc: other@acme.test' });
    const [mail] = server.received;
    expect(mail?.message.subject).toBe('Taxi Cc: other@acme.test');
    expect(mail?.message.cc).toBeUndefined();
  });

  test('markup in the text is sent as plain text', async () => {
    await createSender().send({ ...MAIL, text: '<b>Taxi</b>' });
    expect(server.received).toMatchObject([{ message: { html: false, text: '<b>Taxi</b>\n' } }]);
  });

  test('a wrong password fails with EAUTH', async () => {
    const sender = createSender({ password: 'wrong' });
    await expect(sender.send(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
  });

  test('an untrusted certificate is rejected', async () => {
    await expect(createSender({ tls: undefined }).send(MAIL)).rejects.toThrow(/certificate/);
  });

  test('verifyConnection sends no mail', async () => {
    await createSender().verifyConnection();
    expect(server.received).toEqual([]);
  });

  test('verifyConnection fails with a wrong password', async () => {
    const sender = createSender({ password: 'wrong' });
    await expect(sender.verifyConnection()).rejects.toMatchObject({ code: 'EAUTH' });
  });
});

test('a server without STARTTLS fails with ETLS', async () => {
  server = await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  await expect(createSender().send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

test('a server that never sends its greeting fails with ETIMEDOUT', async () => {
  server = await startSmtpServer({ onConnect: () => undefined });
  const sender = createSender({ timeoutMs: 300 });
  await expect(sender.send(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('a 550 reply to RCPT TO is a PermanentMailError', async () => {
  server = await startRejectingServer(550);
  await expect(createSender().send(MAIL)).rejects.toBeInstanceOf(PermanentMailError);
});

test('a 451 reply to RCPT TO is not a PermanentMailError', async () => {
  server = await startRejectingServer(451);
  await expect(createSender().send(MAIL)).rejects.not.toBeInstanceOf(PermanentMailError);
});
