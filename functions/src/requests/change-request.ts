import type { Transaction } from 'firebase-admin/firestore';

import { refuse } from '@/domain/problems';
import type { Change } from '@/domain/requests/log';
import { checkFresh, mayRead, type Seen } from '@/domain/requests/permissions';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';
import { route } from '@/domain/requests/routing';
import type { Step } from '@/domain/step';

import { type Call, stepOf } from '../caller';
import { candidatesFor } from './candidates';
import { commitChange, glimpse, transactUntilFirst } from './commit';

type Decide<Request> = (request: Request, step: Step, tx: Transaction) => Change | Promise<Change>;

/**
 * The path of every command on a request. It checks "may read", then "is a repeat", and leaves
 * "is stale" and "may act" to `decide`, in that order, so a race's loser is told that they lost.
 */
export function changeRequest(
  call: Call,
  requestId: string,
  decide: Decide<StoredRequest | null>,
): Promise<void> {
  const orgId = call.orgId ?? refuse('notMember');
  return transactUntilFirst(async (tx) => {
    const [step, before] = await Promise.all([
      stepOf(call, tx),
      glimpse(orgId, requestId, call.operationId),
    ]);
    if (before.request && !mayRead(step.actor, before.request)) refuse('notFound');
    if (before.earlierEvent?.actorId === step.actor.id) return;
    if (before.earlierEvent) refuse('invalidInput', { field: 'operationId' });

    const change = await decide(before.request, step, tx);
    commitChange(tx, before, route(change, await candidatesFor(change.request, [step.actor], tx)));
  });
}

/** Changes a submitted request, provided that it is still as the caller saw it. */
export function changeSeenRequest(
  call: Call,
  seen: Seen,
  decide: Decide<SubmittedRequest>,
): Promise<void> {
  return changeRequest(call, seen.requestId, (request, step, tx) => {
    if (!request || request.status === 'draft') refuse('notFound');
    checkFresh(request, seen);
    return decide(request, step, tx);
  });
}
