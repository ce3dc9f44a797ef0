import type { ActivityEntry, ActivityKind } from '@/domain/activity/activity';
import { formatAmount } from '@/domain/money';

import { buildWebLink } from '../mail/links';
import type { Mail } from '../mail/mail-sender';

// The server does not know the recipient's locale.
const MAIL_LOCALE = 'en';

const HEADLINES: Record<ActivityKind, string> = {
  review_requested: 'Your turn to review',
  reminded: 'Still waiting for your review',
  approved: 'Approved',
  rejected: 'Rejected',
  changes_requested: 'Changes requested',
  paid: 'Paid',
  commented: 'New comment',
};

/** `entries` may be the first few of `entryCount`. */
export function formatNotificationMail(
  entries: ActivityEntry[],
  entryCount: number,
): Omit<Mail, 'to'> {
  const paragraphs = entries.map(formatEntry);
  if (entryCount > entries.length) {
    paragraphs.push(`And ${entryCount - entries.length} more:\n${buildWebLink('/activity')}`);
  }
  paragraphs.push(
    `To stop these e-mails, turn them off in Settings:\n${buildWebLink('/settings')}`,
  );
  return { subject: formatSubject(entries, entryCount), text: paragraphs.join('\n\n') };
}

function formatSubject(entries: ActivityEntry[], entryCount: number): string {
  const [first] = entries;
  if (!first || entries.some(({ kind }) => kind !== first.kind)) {
    return `Updates on ${entryCount} requests`;
  }
  const topic = entryCount === 1 ? `${first.title} (${first.reference})` : `${entryCount} requests`;
  return `${HEADLINES[first.kind]}: ${topic}`;
}

function formatEntry(entry: ActivityEntry): string {
  const { kind, title, reference, submitterName, amountMinor, offsetMinor, currency } = entry;
  const lines = [
    `${HEADLINES[kind]}: ${title}`,
    `${reference} · ${submitterName} · ${formatAmount(amountMinor, currency, MAIL_LOCALE)}`,
  ];
  if (kind === 'paid' && offsetMinor > 0) {
    lines.push(
      `${formatAmount(offsetMinor, currency, MAIL_LOCALE)} of it was covered by your advance.`,
    );
  }
  if (entry.comment !== null) lines.push(`${entry.actorName} wrote: ${entry.comment}`);
  return [...lines, buildWebLink(`/requests/${entry.requestId}`)].join('\n');
}
