import type { Transaction } from 'firebase-admin/firestore';

import type { Instant } from '@/domain/days';
import type { Path } from '@/domain/paths';

import { doc, read } from './store';

/** A sliding window: at most `max` uses in any interval of `windowMs`. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

export interface Quota {
  remaining: number;
  /** Writes in the transaction, so call it after the transaction's last read, and only once. */
  consume(count?: number): void;
}

interface Usage {
  uses: { at: Instant; count: number }[];
  expiresAt: Instant;
}

const rateLimits: Path<Usage> = 'rateLimits';

/** Returns the quota of `subjectId`, such as a user id or an organization id, at `now`. */
export async function readQuota(
  { name, max, windowMs }: RateLimit,
  subjectId: string,
  now: Instant,
  tx: Transaction,
): Promise<Quota> {
  const ref = doc(rateLimits, `${name}-${subjectId}`);
  const uses = (await read(ref, tx))?.uses.filter(({ at }) => at > now - windowMs) ?? [];
  return {
    remaining: max - uses.reduce((total, { count }) => total + count, 0),
    consume(count = 1) {
      tx.set(ref, { uses: [...uses, { at: now, count }], expiresAt: now + windowMs });
    },
  };
}
