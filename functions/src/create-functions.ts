import type { GlobalOptions } from 'firebase-functions/options';

import { command } from './command';
import type { MailSender } from './mail/mail-sender';
import { media } from './media/endpoint';
import { rerouteRequests } from './requests/reroute';

export interface Dependencies {
  mailSender: MailSender;
  /** The secrets that `mailSender` reads. Only the functions that send mail are given them. */
  mailSecrets?: GlobalOptions['secrets'];
}

/** Every Cloud Function, under the name that it is deployed as. */
export function createFunctions(_dependencies: Dependencies): Record<string, unknown> {
  return { command, media, rerouteRequests };
}
