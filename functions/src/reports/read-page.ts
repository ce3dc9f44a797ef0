import type { Query } from 'firebase-admin/firestore';

import type { Instant } from '@/domain/days';
import { fromStored } from '@/domain/instants';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { ExportCursor } from '@/domain/reports/commands';
import type { RequestSpec } from '@/domain/reports/queries';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import { collection, db, doc, find } from '../store';

interface Page<Row> {
  rows: Row[];
  nextCursor: ExportCursor | null;
}

/** `spec.orderBy` must be immutable, or a concurrent update could move a row across `cursor`. */
export async function readRequestPage(
  spec: RequestSpec,
  cursor: ExportCursor | null,
  pageSize: number,
): Promise<Page<SubmittedRequest>> {
  let query: Query<SubmittedRequest> = collection(spec.path);
  for (const condition of spec.where) query = query.where(...condition);
  query = query.orderBy(...spec.orderBy).limit(pageSize);
  if (spec.startAt) query = query.startAt(spec.startAt);
  if (spec.endAt) query = query.endAt(spec.endAt);
  if (cursor) {
    const snapshot = await doc(spec.path, cursor.requestId).get();
    if (!snapshot.get('submittedAt')) refuse('notFound');
    query = query.startAfter(snapshot);
  }

  const rows = await find(query);
  const lastRow = rows[pageSize - 1];
  return { rows, nextCursor: lastRow ? { requestId: lastRow.id, eventId: null } : null };
}

export async function readEventPage(
  { orgId, startsAt, endsAt }: { orgId: string; startsAt: Instant; endsAt: Instant },
  cursor: ExportCursor | null,
  pageSize: number,
): Promise<Page<LogEvent>> {
  let query = db
    .collectionGroup('logEvents')
    .where('orgId', '==', orgId)
    .where('at', '>=', new Date(startsAt))
    .where('at', '<', new Date(endsAt))
    .orderBy('at')
    .limit(pageSize);
  if (cursor) {
    const eventId = cursor.eventId ?? refuse('notFound');
    const snapshot = await doc(paths.logEvents(orgId, cursor.requestId), eventId).get();
    if (!snapshot.exists) refuse('notFound');
    query = query.startAfter(snapshot);
  }

  const rows = (await find(query)).map((document) => fromStored<LogEvent>(document));
  const lastRow = rows[pageSize - 1];
  return {
    rows,
    nextCursor: lastRow ? { requestId: lastRow.requestId, eventId: lastRow.id } : null,
  };
}
