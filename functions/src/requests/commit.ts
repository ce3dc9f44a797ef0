import { FieldValue, GrpcStatus, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import { fromStored, toStored } from '@/domain/instants';
import { type Path, paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Change, LogEvent } from '@/domain/requests/log';
import type { StoredRequest } from '@/domain/requests/request';
import { totalsDelta } from '@/domain/totals';

import { db, doc } from '../store';
import { addToTotals } from './totals';

// Racers that each read a request inside their transaction lock one another out for seconds. So
// the request is read outside it, and written on condition that it has not changed since. A loser
// learns that at once, reads again and decides again.

const MAX_ATTEMPTS = 25;
const OVERTAKEN: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

export async function transactUntilFirst(work: (tx: Transaction) => Promise<void>): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      return await db.runTransaction(work);
    } catch (error) {
      if (!OVERTAKEN.includes((error as { code?: unknown }).code)) throw error;
    }
  }
  refuse('alreadyUpdated');
}

export interface Glimpse {
  request: StoredRequest | null;
  updateTime: Timestamp | undefined;
  /** Present when this operation has run before. */
  earlierEvent: LogEvent | null;
}

/** Reads a request and an operation's event as of one moment, taking no lock. */
export async function glimpse(
  orgId: string,
  requestId: string,
  operationId: string,
): Promise<Glimpse> {
  const snapshots = await db.getAll(
    db.collection(paths.requests(orgId)).doc(requestId),
    db.collection(paths.logEvents(orgId, requestId)).doc(operationId),
  );
  const [request, event] = snapshots.map((snapshot) => snapshot.data());
  return {
    request: request ? fromStored(request) : null,
    updateTime: snapshots[0]?.updateTime,
    earlierEvent: event ? fromStored(event) : null,
  };
}

const references = (orgId: string): Path<{ requestId: string }> =>
  `organizations/${orgId}/references`;

/** Writes all that follows from a change: the request, its event, the totals and the rest. */
export function commitChange(
  tx: Transaction,
  before: Glimpse,
  { request, event, payout }: Change,
): void {
  const { orgId, id } = request;
  const ref = db.collection(paths.requests(orgId)).doc(id);
  if (before.updateTime) {
    const draftOnly = Object.keys(before.request ?? {}).filter((key) => !(key in request));
    const dropped = Object.fromEntries(draftOnly.map((key) => [key, FieldValue.delete()]));
    tx.update(ref, { ...dropped, ...toStored(request) }, { lastUpdateTime: before.updateTime });
  } else {
    tx.create(ref, toStored(request));
  }
  tx.create(doc(paths.logEvents(orgId, id), event.id), event);
  addToTotals(tx, orgId, totalsDelta(before.request, request));

  if (event.action === 'submitted')
    tx.create(doc(references(orgId), request.reference), { requestId: id });
  for (const file of event.snapshot?.files ?? []) {
    tx.update(doc(paths.attachments(orgId, id), file.id), { sealed: true });
  }
  if (payout) tx.create(doc(paths.payouts(orgId), id), payout);
}
