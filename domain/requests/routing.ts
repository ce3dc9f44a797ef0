import { sameItems, unique } from '../ids';
import { holds, type Member } from '../organization/member';
import { MAX_STAGE_APPROVERS } from '../organization/workflow';
import { refuse } from '../problems';
import type { Step } from '../step';
import { assignDelegates, hasSameDelegations } from './delegation';
import { appendEvent, type Cause, type Change, type RequestUpdate, reviseRequest } from './log';
import { canReassignRequest, isEligible } from './permissions';
import type { StoredRequest, SubmittedRequest } from './request';
import { currentStage, updateCurrentStage } from './stages';

/** Who reviews, in order, when a stage names nobody who can. */
export const FALLBACK_ROLES = ['admin', 'finance'] as const;

export type RoutableRequest = Pick<
  SubmittedRequest,
  'submitterId' | 'amountMinor' | 'stages' | 'stageIndex' | 'currentApproverIds'
>;

// `members` need not be the whole organization: those who could matter are enough.

/** Returns the ids that the current stage's rule selects, including ineligible members. */
export function listNamedApproverIds(request: RoutableRequest, members: Member[]): string[] {
  const { approverMode, approverIds } = currentStage(request);
  if (approverMode === 'members') return approverIds;
  const managerId = members.find(({ id }) => id === request.submitterId)?.managerId;
  return managerId ? [managerId] : [];
}

function filterEligibleIds(ids: string[], request: RoutableRequest, members: Member[]): string[] {
  return unique(ids).filter((id) =>
    members.some((member) => member.id === id && isEligible(member, request)),
  );
}

function hasIneligibleApprover(request: RoutableRequest, members: Member[]): boolean {
  const { currentApproverIds } = request;
  return filterEligibleIds(currentApproverIds, request, members).length < currentApproverIds.length;
}

/** Returns the current stage's eligible approver ids, or else those of `FALLBACK_ROLES`. */
export function resolveApprovers(request: RoutableRequest, members: Member[]): string[] {
  const namedIds = filterEligibleIds(listNamedApproverIds(request, members), request, members);
  const [admins = [], finance = []] = FALLBACK_ROLES.map((role) => {
    const holderIds = members.filter((member) => holds(member, role)).map(({ id }) => id);
    return filterEligibleIds(holderIds.sort(), request, members).slice(0, MAX_STAGE_APPROVERS);
  });

  // If one of several approvers becomes ineligible, the admins are added to the remaining ones.
  const needsReplacement =
    currentStage(request).approverMode === 'members' && hasIneligibleApprover(request, members);
  const approverIds =
    namedIds.length > 0 && !needsReplacement ? namedIds : unique([...namedIds, ...admins]);
  return approverIds.length > 0 ? approverIds : finance;
}

/** True if `change` produced a new pending revision, whose routing fields are empty. */
export function needsRouting(before: StoredRequest | null, { request }: Change): boolean {
  return request.status === 'pending' && request.revision !== before?.revision;
}

/** Assigns approvers and delegates to a change for which `needsRouting` is true. */
export function routeChange(change: Change, members: Member[]): Change {
  const { request, event } = change;
  const approverIds = resolveApprovers(request, members);
  // After the first submission there is no draft to keep, so the request stays pending, unrouted.
  if (approverIds.length === 0 && event.action === 'submitted') refuse('noApprover');
  const routed = assignDelegates(
    { ...request, currentApproverIds: approverIds },
    members,
    event.at,
  );
  return { ...change, request: routed };
}

/** Recomputes approvers and delegates from `members`. Returns null if both are unchanged. */
export function rerouteRequest(
  request: SubmittedRequest,
  members: Member[],
  cause: Cause,
): RequestUpdate | null {
  if (request.status !== 'pending') return null;
  const stage = currentStage(request);
  const keepsApprovers =
    stage.approverMode === 'members' &&
    request.currentApproverIds.length > 0 &&
    !hasIneligibleApprover(request, members);
  const approverIds = keepsApprovers
    ? request.currentApproverIds
    : resolveApprovers(request, members);
  const rerouted = assignDelegates(
    { ...request, currentApproverIds: approverIds },
    members,
    cause.now,
  );

  if (sameItems(approverIds, request.currentApproverIds)) {
    return hasSameDelegations(request, rerouted) ? null : { request: rerouted, event: null };
  }
  const approverNames = approverIds.flatMap(
    (id) => members.find((member) => member.id === id)?.displayName ?? [],
  );
  return appendEvent(rerouted, { action: 'rerouted', stage, approverNames }, cause);
}

/** Replaces the current stage's rule, so the choice also holds after a resubmit or a reroute. */
export function reassignRequest(
  request: SubmittedRequest,
  { approver, comment }: { approver: Member | null; comment: string },
  step: Step,
): Change {
  if (!canReassignRequest(step.actor, request)) refuse('notAllowed');
  if (!approver || !isEligible(approver, request)) {
    refuse('approverIneligible', { field: 'approverId' });
  }
  const stages = updateCurrentStage(request, {
    approverMode: 'members',
    approverIds: [approver.id],
  });
  const approverNames = [approver.displayName];
  return reviseRequest(
    { ...request, stages },
    { action: 'reassigned', stage: currentStage(request), approverNames, comment },
    step,
  );
}
