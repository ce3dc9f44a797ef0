import '../support/admin';

import { error as logError } from 'firebase-functions/logger';

import { requestResetCode } from '@/functions/src/accounts/reset';
import type { MailSender } from '@/functions/src/mail/mail-sender';
import { createSmtpSender } from '@/functions/src/mail/smtp-sender';

import { createPerson, newEmail } from '../support/company';
import { startSmtpServer } from '../support/smtp-server';

jest.mock('firebase-functions/logger');

process.env.RESET_CODE_KEY = 'test-key';

test.each([
  ['registered', async () => (await createPerson()).email],
  ['unregistered', async () => newEmail()],
])('an SMTP outage is reported for an address that is %s', async (_kind, createEmail) => {
  const server = await startSmtpServer();
  await server.stop();
  const sender = createSmtpSender(() => server.settings);
  const input = { email: await createEmail() };
  await expect(requestResetCode(input, sender)).rejects.toThrow('resetMailFailed');
});

test('the code is redacted from a logged error that quotes the mail', async () => {
  const sender: MailSender = { send: ({ text }) => Promise.reject(new Error(text)) };
  const { email } = await createPerson();
  await expect(requestResetCode({ email }, sender)).rejects.toThrow('resetMailFailed');

  expect(logError).toHaveBeenLastCalledWith(expect.stringContaining('[redacted]'));
  expect(logError).not.toHaveBeenCalledWith(expect.stringMatching(/\d{8}/));
});
