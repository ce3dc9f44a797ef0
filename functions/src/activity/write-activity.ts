import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ActivityEntry } from '@/domain/activity/activity';
import type { Instant } from '@/domain/days';
import { type Path, paths } from '@/domain/paths';

import type { Call } from '../caller';
import { queueMail } from '../mail/outbox';
import { collection, doc, runTransaction } from '../store';
import type { Notification } from './send-notification';

/** The changes of one command or trigger run. Each recipient gets one mail per batch. */
export interface MailBatch {
  /** Stable across retries. */
  id: string;
  orgId: string;
  now: Instant;
  /** If true, the batch spans several transactions and must end with `queueDeferredMail`. */
  isDeferred: boolean;
}

// Separate from the outbox, so that a write here does not fire the delivery trigger.
const deferredMail: Path<Notification> = 'deferredMail';

export function getMailBatch(
  { caller, operationId, now, defersMail = false }: Call,
  orgId: string,
): MailBatch {
  return { id: `${caller.uid}-${operationId}`, orgId, now, isDeferred: defersMail };
}

/** Writes each entry and queues its mail in `tx`, without reading. */
export function writeActivity(
  tx: Transaction,
  entries: Omit<ActivityEntry, 'id' | 'batchId'>[],
  { id: batchId, orgId, now, isDeferred }: MailBatch,
): void {
  for (const entry of entries) {
    const { recipientId } = entry;
    const ref = collection(paths.activity(orgId, recipientId)).doc();
    tx.create(ref, { ...entry, id: ref.id, batchId });

    if (isDeferred) {
      const notification = { orgId, recipientId, batchId, entryCount: FieldValue.increment(1) };
      tx.set(doc(deferredMail, `${batchId}-${recipientId}`), notification, { merge: true });
    } else {
      queueMail({ orgId, recipientId, batchId, entryCount: 1 }, now, tx);
    }
  }
}

/** Moves the batch's mail to the outbox. Idempotent, so a retry also queues an earlier run's. */
export async function queueDeferredMail({ id, now }: MailBatch): Promise<void> {
  const { docs } = await collection(deferredMail).where('batchId', '==', id).get();
  if (docs.length === 0) return;
  await runTransaction(async (tx) => {
    for (const snapshot of await tx.getAll(...docs.map(({ ref }) => ref))) {
      const notification = snapshot.data();
      if (notification) queueMail(notification, now, tx);
      tx.delete(snapshot.ref);
    }
  });
}
