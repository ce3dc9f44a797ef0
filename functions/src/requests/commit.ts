import { FieldValue, GrpcStatus, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import { listActivityEntries } from '@/domain/activity/activity';
import { computeTotalsDelta } from '@/domain/contributions';
import { fromStored, toStored } from '@/domain/instants';
import { type Path, paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { LogEvent, RequestUpdate } from '@/domain/requests/log';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';

import { type MailBatch, writeActivity } from '../activity/write-activity';
import { db, doc, runTransaction } from '../store';
import { addToTotals } from './totals';

const MAX_ATTEMPTS = 25;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/**
 * Runs `update` again whenever one of its write preconditions fails. Transactions that read one
 * contended document block each other for seconds, so callers read it outside `tx` and write it
 * with a `lastUpdateTime` precondition.
 */
export async function runOptimisticTransaction(
  update: (tx: Transaction) => Promise<void>,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      return await runTransaction(update);
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  }
  refuse('alreadyUpdated');
}

function isWriteConflict(error: unknown): boolean {
  const { code, message = '' } = error as { code?: unknown; message?: string };
  // Firestore also uses FAILED_PRECONDITION for a query whose index is missing or still building.
  return CONFLICT_CODES.includes(code) && !/requires .*index/.test(message);
}

/** A request as read without a lock. `updateTime` is the precondition for writing it. */
export interface RequestVersion {
  request: StoredRequest | null;
  updateTime: Timestamp | undefined;
}

export async function readRequestVersion(
  orgId: string,
  requestId: string,
): Promise<RequestVersion> {
  const snapshot = await doc(paths.requests(orgId), requestId).get();
  return { request: snapshot.data() ?? null, updateTime: snapshot.updateTime };
}

/** Reads both from one snapshot. `existingEvent` is non-null if `operationId` has already run. */
export async function readRequestVersionAndEvent(
  orgId: string,
  requestId: string,
  operationId: string,
): Promise<RequestVersion & { existingEvent: LogEvent | null }> {
  const snapshots = await db.getAll(
    db.collection(paths.requests(orgId)).doc(requestId),
    db.collection(paths.logEvents(orgId, requestId)).doc(operationId),
  );
  const [request, event] = snapshots.map((snapshot) => snapshot.data());
  return {
    request: request ? fromStored(request) : null,
    updateTime: snapshots[0]?.updateTime,
    existingEvent: event ? fromStored(event) : null,
  };
}

const references = (orgId: string): Path<{ requestId: string }> =>
  `organizations/${orgId}/references`;

/** Writes the request, its log event, payout, totals and notifications in `tx`. */
export function commitChange(
  tx: Transaction,
  before: RequestVersion,
  change: RequestUpdate,
  mailBatch: MailBatch,
): void {
  const { request, event, payout } = change;
  const { orgId } = request;
  writeRequest(tx, before, request);
  if (event) writeEvent(tx, event);
  if (payout) tx.create(doc(paths.payouts(orgId), payout.id), payout);
  addToTotals(tx, orgId, computeTotalsDelta(before.request, request));
  writeActivity(tx, listActivityEntries(before.request, change, mailBatch.now), mailBatch);
}

function writeRequest(tx: Transaction, before: RequestVersion, request: SubmittedRequest): void {
  const ref = db.collection(paths.requests(request.orgId)).doc(request.id);
  if (!before.updateTime) {
    tx.create(ref, toStored(request));
    return;
  }
  // `revision` is always written, because Firestore rejects an update with no fields.
  const fields = { ...getChangedFields(before.request, request), revision: request.revision };
  tx.update(ref, toStored(fields), { lastUpdateTime: before.updateTime });
}

/** Compares by identity, and deletes the fields that `next` lacks, such as a draft's typed text. */
function getChangedFields(previous: object | null, next: object): object {
  const previousValues = new Map(Object.entries(previous ?? {}));
  const removedKeys = [...previousValues.keys()].filter((key) => !(key in next));
  return Object.fromEntries([
    ...removedKeys.map((key) => [key, FieldValue.delete()]),
    ...Object.entries(next).filter(([key, value]) => value !== previousValues.get(key)),
  ]);
}

function writeEvent(tx: Transaction, event: LogEvent): void {
  const { orgId, requestId } = event;
  tx.create(doc(paths.logEvents(orgId, requestId), event.id), event);
  if (event.action === 'submitted') {
    tx.create(doc(references(orgId), event.requestReference), { requestId });
  }
  for (const file of event.snapshot?.files ?? []) {
    tx.update(doc(paths.attachments(orgId, requestId), file.id), { sealed: true });
  }
}
