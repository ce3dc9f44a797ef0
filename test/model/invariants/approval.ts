import assert from 'node:assert/strict';

import type { Dossier } from '@/domain/audit';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import type { State } from '../system';
import {
  listActiveMemberIds,
  listRecordChanges,
  REVIEWER_ROLES,
  type Transition,
} from './transition';

/** Maps each stage name to the amount that was requested when the stage approved. */
function getApprovedAmounts({ events }: Dossier): Map<string | null, number> {
  const approvedAmounts = new Map<string | null, number>();
  let requestedMinor = 0;
  for (const { action, stageName, snapshot } of events) {
    requestedMinor = snapshot?.fields.amountMinor ?? requestedMinor;
    if (action === 'approved') approvedAmounts.set(stageName, requestedMinor);
  }
  return approvedAmounts;
}

export function assertEveryStageApproved(transition: Transition): void {
  for (const { current } of listRecordChanges(transition)) {
    const { id, type, status, amountMinor, workflowVersion } = current.request;
    if (status !== 'approved' && status !== 'paid') continue;

    const approvedAmounts = getApprovedAmounts(current);
    const hasApproval = [...approvedAmounts.values()].includes(amountMinor);
    assert(hasApproval, `${id}: no stage approved amountMinor ${amountMinor}`);

    const workflow = transition.after.workflows.find(
      ({ requestType, version }) => requestType === type && version === workflowVersion,
    );
    assert(workflow, `${id}: workflowVersion ${workflowVersion} does not exist`);
    for (const { name, minAmountMinor } of workflow.stages) {
      if (amountMinor < (minAmountMinor ?? 0)) continue;
      const approvedMinor = approvedAmounts.get(name) ?? 0;
      assert(
        approvedMinor >= amountMinor,
        `${id}: ${name} approved ${approvedMinor} of ${amountMinor}`,
      );
    }
  }
}

function isAuthorizedReview(
  { actorId, onBehalfOf, at }: LogEvent & { actorId: string },
  request: SubmittedRequest,
  state: State,
): boolean {
  if (actorId === request.submitterId) return false;
  if (!listActiveMemberIds(state, REVIEWER_ROLES).includes(actorId)) return false;
  if (!onBehalfOf) return request.currentApproverIds.includes(actorId);

  const absence = state.members.find(({ id }) => id === onBehalfOf.id)?.absence;
  return (
    request.currentApproverIds.includes(onBehalfOf.id) &&
    absence?.delegateId === actorId &&
    at < absence.endsAt
  );
}

function isAuthorizedEvent(event: LogEvent, request: SubmittedRequest, state: State): boolean {
  const { action, actorId } = event;
  if (actorId === null) return action === 'rerouted';
  const financeIds = listActiveMemberIds(state, ['finance']);
  const isFinance = financeIds.includes(actorId);
  const isAdmin = listActiveMemberIds(state, ['admin']).includes(actorId);
  const isSubmitter = actorId === request.submitterId;

  switch (action) {
    case 'approved':
    case 'changes_requested':
      return isAuthorizedReview({ ...event, actorId }, request, state);
    case 'rejected':
      if (request.status === 'changes_requested') return isAdmin && !isSubmitter;
      return isAuthorizedReview({ ...event, actorId }, request, state);
    case 'paid':
    case 'offset':
    case 'returned':
      return isFinance && (!isSubmitter || financeIds.length === 1);
    case 'payout_corrected':
      return isFinance;
    case 'reassigned':
      return isAdmin;
    case 'reminded':
      return isSubmitter || isFinance || isAdmin;
    case 'commented':
      return isSubmitter || isFinance || isAdmin || request.participantIds.includes(actorId);
    default:
      return isSubmitter;
  }
}

export function assertActorAuthorized(transition: Transition): void {
  for (const { previous, newEvents } of listRecordChanges(transition)) {
    // Only the first new event was decided on `previous.request`.
    const [event] = newEvents;
    if (!previous || !event) continue;
    assert(
      isAuthorizedEvent(event, previous.request, transition.before),
      `${event.requestId}: actorId ${event.actorId} is not authorized for "${event.action}"`,
    );
  }
}
