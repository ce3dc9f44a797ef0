import { setTimeout } from 'node:timers/promises';

import { error as logError } from 'firebase-functions/logger';

import { RESET_CODE_MINUTES, resetRequestSchema, resetSchema } from '@/domain/accounts/reset';
import type { Instant } from '@/domain/days';
import { paths } from '@/domain/paths';
import { parseOrRefuse, refuse } from '@/domain/problems';

import { type Mail, type MailSender, PermanentMailError } from '../mail/mail-sender';
import { auth, doc, runTransaction } from '../store';
import { readAccount, saveAccount } from './enrolment';
import { ignoreUserNotFound } from './auth-errors';
import { issueResetCode, redeemResetCode } from './reset-codes';

// Hides the latency difference between `send` and `verifyConnection`.
const MIN_RESPONSE_TIME_MS = 1500;

/** Neither the response nor its latency reveals whether `email` is registered. */
export async function requestResetCode(input: unknown, sender: MailSender): Promise<void> {
  const { email } = parseOrRefuse(resetRequestSchema, input);
  const now = Date.now();
  const user = await auth.getUserByEmail(email).catch(ignoreUserNotFound);
  const code = await issueResetCode(email, user?.uid ?? null, now);
  try {
    // Sent directly, because the outbox would store the code in plain text.
    await (user ? sender.send(buildResetMail(email, code)) : sender.verifyConnection?.());
  } catch (error) {
    // An SMTP error may quote the message, so the code is redacted.
    logError(`Failed to send a reset code: ${String(error).replaceAll(code, '[redacted]')}`);
    if (!(error instanceof PermanentMailError)) refuse('resetMailFailed');
  } finally {
    await sleepUntil(now + MIN_RESPONSE_TIME_MS);
  }
}

export async function confirmReset(input: unknown): Promise<void> {
  const { email, code, newPassword } = parseOrRefuse(resetSchema, input);
  const uid = await redeemResetCode(email, code, Date.now());
  await auth.updateUser(uid, { password: newPassword });
  await auth.revokeRefreshTokens(uid);
  await revokeSessions(uid);
}

/** `auth_time` is in whole seconds, so the cutoff is the next second. Resolves once it has passed. */
async function revokeSessions(uid: string): Promise<void> {
  const signInsValidFrom = Math.floor(Date.now() / 1000) + 1;
  await runTransaction(async (tx) => {
    const account = await readAccount(uid, tx);
    saveAccount({ ...account, signInsValidFrom }, tx);
    for (const orgId of account.orgIds) {
      tx.update(doc(paths.members(orgId), uid), { signInsValidFrom });
    }
  });
  await sleepUntil(signInsValidFrom * 1000);
}

function sleepUntil(instant: Instant): Promise<void> {
  return setTimeout(Math.max(0, instant - Date.now()));
}

function buildResetMail(to: string, code: string): Mail {
  return {
    to,
    // Mail servers log subjects and lock screens show them, so the code is only in the body.
    subject: 'Your Pocketback reset code',
    text: [
      'Enter this code in Pocketback to choose a new password:',
      code,
      `It works once, for ${RESET_CODE_MINUTES} minutes. If you didn’t ask for it, ignore this mail: your password stays as it is.`,
    ].join('\n\n'),
  };
}
