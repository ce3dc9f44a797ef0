import { t } from 'i18next';

import { dotted } from '@/components/requests/wording';
import type { Organization } from '@/domain/organization/organization';
import type { Settlement } from '@/domain/requests/advance';
import type { LogEvent, SealedFile, Snapshot } from '@/domain/requests/log';
import type { PayoutDetails } from '@/domain/requests/payment';
import { dayText, moneyText, timeText } from '@/lib/format';

import { FIELD_NAMES, formatFields } from './field-texts';

const PAYOUT_DETAIL_NAMES = ['paidOn', 'method', 'reference'] as const;

interface EventText {
  title: string;
  /** The actor and the time. */
  caption: string;
  /** What the event changed, one line each. Excludes `event.comment`. */
  details: string[];
}

/** `events` is the whole log, which a resubmission needs for its previous snapshot. */
export function formatEvent(
  event: LogEvent,
  events: LogEvent[],
  organization: Organization,
): EventText {
  return {
    title: t(`requests.timeline.action.${event.action}`, { stageName: event.stageName ?? '' }),
    caption: dotted(formatActor(event), timeText(event.at)),
    details: listEventDetails(event, events, organization),
  };
}

/** Lists the files of `snapshot` that `other` does not have. */
export function listExclusiveFiles(snapshot: Snapshot, other: Snapshot): SealedFile[] {
  return snapshot.files.filter(({ id }) => !other.fields.attachmentIds.includes(id));
}

function formatActor({ actorName, onBehalfOf }: LogEvent): string {
  if (actorName === null) return t('requests.timeline.automatic');
  if (!onBehalfOf) return actorName;
  return t('requests.timeline.onBehalfOf', { actorName, name: onBehalfOf.name });
}

function listEventDetails(
  event: LogEvent,
  events: LogEvent[],
  organization: Organization,
): string[] {
  const { approverNames, settlement, correction, snapshot, sequence } = event;
  if (approverNames?.length === 0) return [t('requests.noApprover')];
  if (approverNames) return [t('requests.timeline.movedTo', { names: approverNames.join(', ') })];
  if (settlement) return [formatSettlement(settlement, organization.currency)];
  if (correction) return listPayoutChanges(correction.before, correction.after);

  const previous = events.findLast((other) => other.snapshot && other.sequence < sequence);
  if (!snapshot || !previous?.snapshot) return [];
  return listSnapshotChanges(previous.snapshot, snapshot, organization);
}

function formatSettlement(settlement: Settlement, currency: string): string {
  const amount = moneyText(settlement.amountMinor, currency);
  return settlement.kind === 'offset'
    ? t('requests.timeline.offset', { amount, reference: settlement.requestReference })
    : t('requests.timeline.returned', { amount, day: dayText(settlement.returnedOn) });
}

function listPayoutChanges(before: PayoutDetails, after: PayoutDetails): string[] {
  const oldValues = formatPayoutDetails(before);
  const newValues = formatPayoutDetails(after);
  return PAYOUT_DETAIL_NAMES.filter((name) => before[name] !== after[name]).map((name) =>
    formatChange(t(`requests.timeline.payoutDetail.${name}`), oldValues[name], newValues[name]),
  );
}

function formatPayoutDetails({
  paidOn,
  method,
  reference,
}: PayoutDetails): Record<keyof PayoutDetails, string> {
  return { paidOn: dayText(paidOn), method: t(`terms.method.${method}`), reference };
}

function listSnapshotChanges(
  before: Snapshot,
  after: Snapshot,
  organization: Organization,
): string[] {
  const oldValues = formatFields(before.fields, organization);
  const newValues = formatFields(after.fields, organization);
  const changes = FIELD_NAMES.filter((name) => oldValues[name] !== newValues[name]).map((name) =>
    formatChange(t(`requests.field.${name}`), oldValues[name], newValues[name]),
  );
  if (before.fields.advanceId !== after.fields.advanceId) {
    changes.push(t('requests.timeline.advanceChanged'));
  }
  for (const { fileName } of listExclusiveFiles(after, before)) {
    changes.push(t('requests.timeline.added', { fileName }));
  }
  for (const { fileName } of listExclusiveFiles(before, after)) {
    changes.push(t('requests.timeline.removed', { fileName }));
  }
  return changes.length > 0 ? changes : [t('requests.timeline.unchanged')];
}

function formatChange(label: string, oldValue: string, newValue: string): string {
  const blank = t('requests.timeline.blank');
  return t('requests.timeline.changed', {
    label,
    before: oldValue || blank,
    after: newValue || blank,
  });
}
