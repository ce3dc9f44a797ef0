import { randomUUID } from 'node:crypto';

import type { Query } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { sameItems } from '@/domain/ids';
import { fromStored } from '@/domain/instants';
import { isReviewer, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { reroute } from '@/domain/requests/routing';

import { db } from '../store';
import { candidatesFor } from './candidates';
import { commitChange, glimpse, transactUntilFirst } from './commit';

const PAGE_SIZE = 20;

/**
 * Each request is judged by today's members, not by this event, so a late, repeated or
 * interrupted delivery does no harm.
 */
export const rerouteRequests = onDocumentWritten(
  { document: 'organizations/{orgId}/members/{memberId}', retry: true, timeoutSeconds: 540 },
  async ({ data }) => {
    const [before, after] = [data?.before.data(), data?.after.data()].map(
      (stored) => stored && fromStored<Member>(stored),
    );
    if (!after) return;
    for (const query of affectedRequests(before, after)) await rerouteAll(after.orgId, query);
  },
);

function affectedRequests(before: Member | undefined, after: Member): Query[] {
  const requests = db.collection(paths.requests(after.orgId));
  const pending = requests.where('status', '==', 'pending');
  const standingChanged = before?.active !== after.active || !sameItems(before.roles, after.roles);

  const queries: Query[] = [];
  if (standingChanged && isReviewer(after))
    queries.push(pending.where('currentApproverIds', '==', []));
  if (before && isReviewer(before) && !isReviewer(after)) {
    queries.push(requests.where('currentApproverIds', 'array-contains', after.id));
  }
  if (before && before.managerId !== after.managerId)
    queries.push(pending.where('submitterId', '==', after.id));
  return queries;
}

async function rerouteAll(orgId: string, query: Query): Promise<void> {
  const pages = query.select().limit(PAGE_SIZE);
  for (
    let page = await pages.get();
    !page.empty;
    page = await pages.startAfter(page.docs.at(-1)).get()
  ) {
    await Promise.all(page.docs.map(({ id }) => rerouteOne(orgId, id)));
  }
}

function rerouteOne(orgId: string, requestId: string): Promise<void> {
  const cause = { actor: null, operationId: randomUUID(), now: Date.now() };
  return transactUntilFirst(async (tx) => {
    const before = await glimpse(orgId, requestId, cause.operationId);
    if (before.request?.status !== 'pending') return;
    const change = reroute(before.request, await candidatesFor(before.request, [], tx), cause);
    if (change) commitChange(tx, before, change);
  });
}
