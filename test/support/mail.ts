import { createMailbox, type Mail } from '@/dev/mailbox';
import { testStack } from '@/dev/stack/local-stacks';
import { waitUntil } from './wait-until';

/** The mail sent to an address so far, oldest first. */
export async function mailTo(address: string): Promise<Mail[]> {
  return (await createMailbox(testStack.folder).read()).filter(({ to }) => to === address);
}

/** The newest mail to an address whose subject matches, once there is one. */
export function waitForMail(address: string, subject = /./): Promise<Mail> {
  return waitUntil(async () => {
    const mail = (await mailTo(address)).findLast((sent) => subject.test(sent.subject));
    if (!mail) throw new Error(`No mail to ${address} with a subject matching ${subject}`);
    return mail;
  });
}
