import { onDocumentCreated } from 'firebase-functions/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

import { confirmReset, requestResetCode } from './accounts/reset';
import { resetCodeKey } from './accounts/reset-codes';
import { createCallable } from './callable';
import { command } from './command';
import type { MailSender } from './mail/mail-sender';
import { deliverMail } from './mail/outbox';
import { media } from './media/endpoint';
import { readReceipt } from './receipts/endpoint';
import { rerouteRequests } from './requests/reroute';

export interface Dependencies {
  mailSender: MailSender;
  /** The secrets that `mailSender` reads. Only the functions that send mail are given them. */
  mailSecrets?: GlobalOptions['secrets'];
}

/** Every Cloud Function, under the name that it is deployed as. */
export function createFunctions({
  mailSender,
  mailSecrets = [],
}: Dependencies): Record<string, unknown> {
  return {
    command,
    media,
    readReceipt,
    rerouteRequests,
    requestResetCode: createCallable({ secrets: [resetCodeKey, ...mailSecrets] }, ({ data }) =>
      requestResetCode(data, mailSender),
    ),
    confirmReset: createCallable({ secrets: [resetCodeKey] }, ({ data }) => confirmReset(data)),
    sendQueuedMail: onDocumentCreated(
      // Caps concurrent SMTP connections, because an import queues up to 2,000 mails.
      {
        document: 'outbox/{id}',
        secrets: mailSecrets,
        retry: true,
        maxInstances: 1,
        concurrency: 10,
      },
      ({ params }) => deliverMail(params.id, mailSender, Date.now()),
    ),
  };
}
