import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { HOUR_MS, type Instant, MINUTE_MS } from '@/domain/days';
import type { Path } from '@/domain/paths';

import { type Notification, sendNotification } from '../activity/send-notification';
import { collection, doc, read, runTransaction } from '../store';
import { type Mail, type MailSender, PermanentMailError } from './mail-sender';

export interface QueuedMail {
  /** A notification is rendered at delivery, so the state change does not read its recipient. */
  content: Mail | Notification;
  expiresAt: Instant;
  /** Set while a delivery holds the lease, so that a duplicate event does not send it again. */
  leasedAt: Instant | null;
}

export const outbox: Path<QueuedMail> = 'outbox';

// Shorter than the platform's 24-hour retry window, so that a final retry deletes unsent mail.
const MAX_AGE_MS = 20 * HOUR_MS;
// Longer than the function's timeout, so that only a terminated delivery loses its lease.
const LEASE_DURATION_MS = 2 * MINUTE_MS;

/** A trigger sends `content` after the commit, so SMTP cannot delay or fail `tx`. */
export function queueMail(content: QueuedMail['content'], now: Instant, tx: Transaction): void {
  tx.create(collection(outbox).doc(), { content, expiresAt: now + MAX_AGE_MS, leasedAt: null });
}

/** Sends and deletes the queued mail `id`. Idempotent; throws if the event should be retried. */
export async function deliverMail(id: string, sender: MailSender, now: Instant): Promise<void> {
  const mail = await acquireLease(id, now);
  if (!mail) return;

  const { content, expiresAt } = mail;
  try {
    if (expiresAt <= now) throw new PermanentMailError(`expiresAt ${expiresAt} has passed`);
    if ('to' in content) await sender.send(content);
    else await sendNotification(content, sender, now);
  } catch (error) {
    if (!(error instanceof PermanentMailError)) {
      await doc(outbox, id).update({ leasedAt: null });
      throw error;
    }
    warn(`Discarded mail ${id}: ${error.message}`);
  }
  await doc(outbox, id).delete();
}

/** Returns null if the mail `id` is no longer queued. */
function acquireLease(id: string, now: Instant): Promise<QueuedMail | null> {
  const ref = doc(outbox, id);
  return runTransaction(async (tx) => {
    const mail = await read(ref, tx);
    if (!mail) return null;
    if (mail.leasedAt !== null && mail.leasedAt > now - LEASE_DURATION_MS) {
      throw new Error(`Mail ${id} is leased by another delivery (leasedAt ${mail.leasedAt})`);
    }
    tx.set(ref, { ...mail, leasedAt: now });
    return mail;
  });
}
