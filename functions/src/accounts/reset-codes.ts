import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { defineSecret } from 'firebase-functions/params';

import {
  RESEND_INTERVAL_MS,
  MAX_RESET_ATTEMPTS,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MS,
  MAX_RESET_CODES_PER_DAY,
} from '@/domain/accounts/reset';
import { DAY_MS, type Instant } from '@/domain/days';
import type { Path } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import { readQuota, type RateLimit } from '../rate-limit';
import { doc, read, runTransaction } from '../store';

interface ResetCode {
  /** Null for an unregistered address, which also gets a code so that responses are identical. */
  uid: string | null;
  hash: string;
  failedAttempts: number;
  expiresAt: Instant;
}

/** Keyed by the HMAC of the address, so each address has one valid code and is never stored. */
export const resetCodes: Path<ResetCode> = 'resetCodes';

export const resetCodeKey = defineSecret('RESET_CODE_KEY');

const RESEND_LIMIT: RateLimit = { name: 'resetResends', max: 1, windowMs: RESEND_INTERVAL_MS };
const DAILY_LIMIT: RateLimit = {
  name: 'resetCodes',
  max: MAX_RESET_CODES_PER_DAY,
  windowMs: DAY_MS,
};

// An unkeyed hash of an 8-digit code could be brute-forced in seconds.
function computeHmac(...parts: string[]): string {
  return createHmac('sha256', resetCodeKey.value()).update(parts.join('\n')).digest('hex');
}

export async function issueResetCode(
  email: string,
  uid: string | null,
  now: Instant,
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const id = computeHmac(email);
  await runTransaction(async (tx) => {
    const resendQuota = await readQuota(RESEND_LIMIT, id, now, tx);
    const dailyQuota = await readQuota(DAILY_LIMIT, id, now, tx);
    if (dailyQuota.remaining < 1) refuse('resetTooOften', { values: { max: DAILY_LIMIT.max } });
    if (resendQuota.remaining < 1) refuse('resetTooSoon');

    resendQuota.consume();
    dailyQuota.consume();
    tx.set(doc(resetCodes, id), {
      uid,
      hash: computeHmac(email, code),
      failedAttempts: 0,
      expiresAt: now + RESET_CODE_LIFETIME_MS,
    });
  });
  return code;
}

/** Deletes the code if it matches, and returns the uid that it was issued for. */
export async function redeemResetCode(email: string, code: string, now: Instant): Promise<string> {
  const ref = doc(resetCodes, computeHmac(email));
  const actualHash = Buffer.from(computeHmac(email, code));
  const uid = await runTransaction(async (tx) => {
    const stored = await read(ref, tx);
    if (!stored || stored.expiresAt <= now) refuse('resetCodeExpired', { field: 'code' });
    if (stored.failedAttempts >= MAX_RESET_ATTEMPTS) refuse('resetCodeLocked', { field: 'code' });

    if (stored.uid && timingSafeEqual(actualHash, Buffer.from(stored.hash))) {
      tx.delete(ref);
      return stored.uid;
    }
    // Throwing inside the transaction would roll back `failedAttempts`.
    tx.update(ref, { failedAttempts: stored.failedAttempts + 1 });
    return null;
  });
  return uid ?? refuse('resetCodeWrong', { field: 'code' });
}
