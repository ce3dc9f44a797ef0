import { appendFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { MailSender } from '@/functions/src/mail/mail-sender';

export type Mail = Parameters<MailSender['send']>[0];

export interface Mailbox extends MailSender {
  /** Everything sent so far, oldest first. */
  read(): Promise<Mail[]>;
  empty(): Promise<void>;
}

/** Stands in for the SMTP server: prints each mail, and keeps it in a file that tests can read. */
export function createMailbox(stackFolder: string): Mailbox {
  const file = path.join(stackFolder, 'mail.jsonl');
  return {
    async send(mail) {
      console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
      await appendFile(file, `${JSON.stringify(mail)}\n`);
    },
    async read() {
      const lines = (await readFile(file, { encoding: 'utf8', flag: 'a+' })).split('\n');
      return lines.slice(0, -1).map((line) => JSON.parse(line) as Mail);
    },
    empty: () => rm(file, { force: true }),
  };
}
