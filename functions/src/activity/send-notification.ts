import { FieldValue } from 'firebase-admin/firestore';

import { DEFAULT_PREFERENCES } from '@/domain/accounts/preferences';
import { DAY_MS, dayAt, type Instant } from '@/domain/days';
import { type Path, paths } from '@/domain/paths';

import { type MailSender, PermanentMailError } from '../mail/mail-sender';
import { collection, doc, find, read } from '../store';
import { formatNotificationMail } from './notification-mail';

/** Identifies the activity entries that one mail reports. */
export interface Notification {
  orgId: string;
  recipientId: string;
  batchId: string;
  entryCount: number;
}

const MAX_LISTED_ENTRY_COUNT = 20;

// Addresses are unverified, so one account could otherwise direct unlimited mail to a stranger.
// The counter is not transactional, because concurrent deliveries would contend on it.
const MAX_DAILY_MAIL_COUNT = 200;
const mailCounts: Path<{ count: number; expiresAt: Instant }> = 'mailCounts';

/** Sends nothing if the recipient has opted out or is no longer active. */
export async function sendNotification(
  { orgId, recipientId, batchId, entryCount }: Notification,
  sender: MailSender,
  now: Instant,
): Promise<void> {
  const activity = collection(paths.activity(orgId, recipientId));
  const mailCountRef = doc(mailCounts, `${recipientId}-${dayAt(now, 0)}`);
  const [recipient, preferences, mailCount, entries] = await Promise.all([
    read(doc(paths.members(orgId), recipientId)),
    read(doc(paths.preferences(), recipientId)),
    read(mailCountRef),
    find(activity.where('batchId', '==', batchId).limit(MAX_LISTED_ENTRY_COUNT)),
  ]);
  const { mailEnabled } = { ...DEFAULT_PREFERENCES, ...preferences };
  if (!recipient?.active || !mailEnabled) return;
  if (mailCount && mailCount.count >= MAX_DAILY_MAIL_COUNT) {
    throw new PermanentMailError(
      `Recipient ${recipientId} reached ${MAX_DAILY_MAIL_COUNT} mails today`,
    );
  }

  await sender.send({ to: recipient.email, ...formatNotificationMail(entries, entryCount) });
  await mailCountRef.set(
    { count: FieldValue.increment(1), expiresAt: now + DAY_MS },
    { merge: true },
  );
}
