import { randomUUID } from 'node:crypto';

import type { Query } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { sameItems } from '@/domain/ids';
import { fromStored } from '@/domain/instants';
import { isSameAbsence } from '@/domain/organization/absence';
import { isReviewer, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { rerouteRequest } from '@/domain/requests/routing';
import { loadRoutingMembers } from '@/domain/requests/routing-members';

import { type MailBatch, queueDeferredMail } from '../activity/write-activity';
import { collection, db, find } from '../store';
import { commitChange, readRequestVersion, runOptimisticTransaction } from './commit';
import { createMemberSource } from './member-source';

const PAGE_SIZE = 20;

/**
 * Routing is computed from the current member documents, not from the event's data, so a late,
 * duplicate or interrupted delivery is safe.
 */
export const rerouteRequests = onDocumentWritten(
  { document: 'organizations/{orgId}/members/{memberId}', retry: true, timeoutSeconds: 540 },
  async ({ id, data }) => {
    const [before, after] = [data?.before.data(), data?.after.data()].map(
      (stored) => stored && fromStored<Member>(stored),
    );
    if (!after) return;
    const queries = await listAffectedQueries(before, after);
    if (queries.length === 0) return;
    const mailBatch = { id, orgId: after.orgId, now: Date.now(), isDeferred: true };
    for (const query of queries) await rerouteQueryResults(query, mailBatch);
    await queueDeferredMail(mailBatch);
  },
);

/** Returns queries for the requests whose routing may depend on this change to a member. */
async function listAffectedQueries(before: Member | undefined, after: Member): Promise<Query[]> {
  const pending = db.collection(paths.requests(after.orgId)).where('status', '==', 'pending');
  const queryInbox = ({ id }: Member): Query => pending.where('inboxIds', 'array-contains', id);
  const hasAccessChanged = before?.active !== after.active || !sameItems(before.roles, after.roles);

  const queries: Query[] = [];
  if (hasAccessChanged && isReviewer(after)) {
    queries.push(pending.where('currentApproverIds', '==', []));
  }
  if (!before) return queries;

  if ((isReviewer(before) && !isReviewer(after)) || !isSameAbsence(before.absence, after.absence)) {
    queries.push(queryInbox(after));
  }
  if (!isReviewer(before) && isReviewer(after)) {
    const members = collection(paths.members(after.orgId));
    const delegators = await find(members.where('absence.delegateId', '==', after.id));
    queries.push(...delegators.map(queryInbox));
  }
  if (before.managerId !== after.managerId) {
    queries.push(pending.where('submitterId', '==', after.id));
  }
  return queries;
}

async function rerouteQueryResults(query: Query, mailBatch: MailBatch): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(({ id }) => rerouteById(id, mailBatch)));
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

function rerouteById(requestId: string, mailBatch: MailBatch): Promise<void> {
  const { orgId } = mailBatch;
  const now = Date.now();
  return runOptimisticTransaction(async (tx) => {
    const before = await readRequestVersion(orgId, requestId);
    if (before.request?.status !== 'pending') return;
    const source = createMemberSource(orgId, tx);
    const members = await loadRoutingMembers(before.request, source, { loadedMembers: [], now });
    const cause = { actor: null, operationId: randomUUID(), now };
    const change = rerouteRequest(before.request, members, cause);
    if (change) commitChange(tx, before, change, mailBatch);
  });
}
