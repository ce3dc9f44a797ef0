/** Plain text only, so that user input is never interpreted as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
  /** Connects and authenticates without sending, so it has the latency and errors of `send`. */
  verifyConnection?(): Promise<void>;
}

/** A permanent delivery failure, such as a rejected recipient. The mail must not be retried. */
export class PermanentMailError extends Error {}
