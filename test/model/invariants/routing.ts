import assert from 'node:assert/strict';

import type { SubmittedRequest } from '@/domain/requests/request';

import type { State } from '../system';
import { listActiveMemberIds, REVIEWER_ROLES, type Transition } from './transition';

function listPendingRequests({ records }: State): SubmittedRequest[] {
  return records.map(({ request }) => request).filter(({ status }) => status === 'pending');
}

function listEligibleIds({ submitterId }: SubmittedRequest, state: State): string[] {
  return listActiveMemberIds(state, REVIEWER_ROLES).filter((id) => id !== submitterId);
}

/** Lists the members whom the request's current stage names, eligible or not. */
function listNamedIds(request: SubmittedRequest, { members }: State): string[] {
  const stage = request.stages[request.stageIndex];
  if (stage?.approverMode === 'members') return stage.approverIds;
  const managerId = members.find(({ id }) => id === request.submitterId)?.managerId;
  return managerId ? [managerId] : [];
}

export function assertApproversAreEligible({ after }: Transition): void {
  for (const { request } of after.records) {
    const eligibleIds = request.status === 'pending' ? listEligibleIds(request, after) : [];
    for (const id of request.currentApproverIds) {
      assert(eligibleIds.includes(id), `${request.id}: approver ${id} is not eligible`);
    }
  }
}

/** A request may have no approver only if none is eligible, and the Dashboard must count it. */
export function assertUnroutedRequestsAreReported({ after }: Transition): void {
  const unrouted = listPendingRequests(after).filter(
    ({ currentApproverIds }) => currentApproverIds.length === 0,
  );
  for (const request of unrouted) {
    const eligibleIds = listEligibleIds(request, after);
    const fallbackIds = listActiveMemberIds(after, ['admin', 'finance']);
    for (const id of [...listNamedIds(request, after), ...fallbackIds]) {
      assert(!eligibleIds.includes(id), `${request.id}: no approver, though ${id} is eligible`);
    }
  }
  assert.equal(after.totals.organization?.unrouted?.count ?? 0, unrouted.length);
}

export function assertRequestsFollowTheManager({ before, after }: Transition): void {
  for (const request of listPendingRequests(after)) {
    const [managerId] = listNamedIds(request, after);
    const [previousManagerId] = listNamedIds(request, before);
    if (!managerId || managerId === previousManagerId) continue;
    if (!listEligibleIds(request, after).includes(managerId)) continue;
    assert.equal(request.currentApproverIds.join(), managerId);
  }
}

/** The unexpired delegations must equal the current approvers' absences, without chains. */
export function assertDelegationsMatchAbsences({ after }: Transition): void {
  for (const request of listPendingRequests(after)) {
    const eligibleIds = listEligibleIds(request, after);
    const expected = after.members
      .filter(({ id }) => request.currentApproverIds.includes(id))
      .flatMap(({ absence }) => (absence && after.now < absence.endsAt ? absence.delegateId : []))
      .filter((delegateId) => eligibleIds.includes(delegateId));
    const actual = request.delegations
      .filter(({ endsAt }) => after.now < endsAt)
      .map(({ delegateId }) => delegateId);
    assert.equal(actual.sort().join(), expected.sort().join());

    for (const id of [...request.currentApproverIds, ...expected]) {
      assert(request.inboxIds.includes(id), `${request.id}: inboxIds lacks ${id}`);
    }
  }
}

export function assertAnAdminRemains({ after }: Transition): void {
  assert(listActiveMemberIds(after, ['admin']).length > 0, 'No active member has the admin role');
}
