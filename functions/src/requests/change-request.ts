import type { Transaction } from 'firebase-admin/firestore';

import { refuse } from '@/domain/problems';
import type { Change } from '@/domain/requests/log';
import { checkFresh, mayRead, type Seen } from '@/domain/requests/permissions';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';
import { needsRouting, routeChange } from '@/domain/requests/routing';
import { loadRoutingMembers } from '@/domain/requests/routing-members';
import type { Step } from '@/domain/step';

import { getMailBatch } from '../activity/write-activity';
import { type Call, stepOf } from '../caller';
import { commitChange, readRequestVersionAndEvent, runOptimisticTransaction } from './commit';
import { createMemberSource } from './member-source';

export type ComputeChange<Request> = (
  request: Request,
  step: Step,
  tx: Transaction,
) => Change | Promise<Change>;

/**
 * Runs a command on one request. Checks read access, then idempotency. `computeChange` checks the
 * revision before permissions, so the loser of a race gets `alreadyUpdated`, not `notAllowed`.
 */
export function changeRequest(
  call: Call,
  requestId: string,
  computeChange: ComputeChange<StoredRequest | null>,
): Promise<void> {
  const orgId = call.orgId ?? refuse('notMember');
  return runOptimisticTransaction(async (tx) => {
    const [step, before] = await Promise.all([
      stepOf(call, tx),
      readRequestVersionAndEvent(orgId, requestId, call.operationId),
    ]);
    if (before.request && !mayRead(step.actor, before.request)) refuse('notFound');
    if (before.existingEvent?.actorId === step.actor.id) return;
    if (before.existingEvent) refuse('invalidInput', { field: 'operationId' });

    let change = await computeChange(before.request, step, tx);
    if (needsRouting(before.request, change)) {
      const members = await loadRoutingMembers(change.request, createMemberSource(orgId, tx), {
        loadedMembers: [step.actor],
        now: step.now,
      });
      change = routeChange(change, members);
    }
    commitChange(tx, before, change, getMailBatch(call, orgId));
  });
}

/** Changes a submitted request at any revision. */
export function changeSubmittedRequest(
  call: Call,
  requestId: string,
  computeChange: ComputeChange<SubmittedRequest>,
): Promise<void> {
  return changeRequest(call, requestId, (request, step, tx) => {
    if (!request || request.status === 'draft') refuse('notFound');
    return computeChange(request, step, tx);
  });
}

/** Changes a submitted request only if it has the `expected` revision and stage index. */
export function changeRequestAtRevision(
  call: Call,
  expected: Seen,
  computeChange: ComputeChange<SubmittedRequest>,
): Promise<void> {
  return changeSubmittedRequest(call, expected.requestId, (request, step, tx) => {
    checkFresh(request, expected);
    return computeChange(request, step, tx);
  });
}
