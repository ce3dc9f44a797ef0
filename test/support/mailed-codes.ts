import { waitForMail } from './mail';

async function readMailedCode(email: string, subject: RegExp, pattern: RegExp): Promise<string> {
  const { text } = await waitForMail(email, subject);
  const code = pattern.exec(text)?.[1];
  if (!code) throw new Error(`The mail to ${email} does not match ${pattern}: ${text}`);
  return code;
}

/** Returns the code in the latest reset mail to `email`. */
export function readResetCode(email: string): Promise<string> {
  return readMailedCode(email, /reset code/, /^(\d{8})$/m);
}

/** Returns the code in the link of the latest invite mail to `email`. */
export function readInviteCode(email: string): Promise<string> {
  return readMailedCode(email, /invited/, /\/join\/(\w{8})$/m);
}
