/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

/** Thrown by a sender when the recipient was refused for good, so that trying again is pointless. */
export class UndeliverableMail extends Error {}
