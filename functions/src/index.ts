import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createSmtpSender } from './mail/smtp-sender';

const host = defineString('SMTP_HOST', { description: 'The mail server, which must offer TLS' });
const port = defineInt('SMTP_PORT', { default: 587 });
const user = defineString('SMTP_USER');
const password = defineSecret('SMTP_PASSWORD');
const from = defineString('MAIL_FROM', {
  description: 'The sender of all mail, such as Pocketback <expenses@example.com>',
});

export = createFunctions({
  mailSender: createSmtpSender(() => ({
    host: host.value(),
    port: port.value(),
    user: user.value(),
    password: password.value(),
    from: from.value(),
    timeoutMs: 10_000,
  })),
  mailSecrets: [password],
});
