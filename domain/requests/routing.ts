import { sameItems, unique } from '../ids';
import { holds, type Member } from '../organization/member';
import { MAX_STAGE_APPROVERS } from '../organization/workflow';
import { refuse } from '../problems';
import { type Cause, type Change, note } from './log';
import { isEligible } from './permissions';
import type { SubmittedRequest } from './request';
import { currentStage } from './stages';

/** Who reviews, in order, when a stage names nobody who can. */
export const FALLBACK_ROLES = ['admin', 'finance'] as const;

// `members` need not be the whole organization: those who could matter are enough.

/** Whom the current stage's rule names, whether or not they can review. */
export function namedApproverIds(request: SubmittedRequest, members: Member[]): string[] {
  const { approverMode, approverIds } = currentStage(request);
  if (approverMode === 'members') return approverIds;
  const managerId = members.find(({ id }) => id === request.submitterId)?.managerId;
  return managerId ? [managerId] : [];
}

function eligibleIds(ids: string[], request: SubmittedRequest, members: Member[]): string[] {
  return unique(ids).filter((id) =>
    members.some((member) => member.id === id && isEligible(member, request)),
  );
}

function lostAnApprover(request: SubmittedRequest, members: Member[]): boolean {
  const { currentApproverIds } = request;
  return eligibleIds(currentApproverIds, request, members).length < currentApproverIds.length;
}

/** Who can act at the current stage, by its frozen rule and today's members. */
export function resolveApprovers(request: SubmittedRequest, members: Member[]): string[] {
  const named = eligibleIds(namedApproverIds(request, members), request, members);
  const [admins = [], finance = []] = FALLBACK_ROLES.map((role) => {
    const holders = members.filter((member) => holds(member, role)).map(({ id }) => id);
    return eligibleIds(holders.sort(), request, members).slice(0, MAX_STAGE_APPROVERS);
  });

  // One of several approvers who goes is replaced by the admins, and the others stay.
  const shortHanded =
    currentStage(request).approverMode === 'members' && lostAnApprover(request, members);
  const approverIds = named.length > 0 && !shortHanded ? named : unique([...named, ...admins]);
  return approverIds.length > 0 ? approverIds : finance;
}

function waitingOn(request: SubmittedRequest, currentApproverIds: string[]): SubmittedRequest {
  const participantIds = unique([...request.participantIds, ...currentApproverIds]);
  return { ...request, currentApproverIds, participantIds };
}

/** Completes a change that brought a request to a stage, by finding that stage's approvers. */
export function route(change: Change, members: Member[]): Change {
  if (change.request.status !== 'pending') return change;
  const approverIds = resolveApprovers(change.request, members);
  // Later on there is no draft to go back to, so the request waits in view of the admins.
  if (approverIds.length === 0 && change.event.action === 'submitted') refuse('noApprover');
  return { ...change, request: waitingOn(change.request, approverIds) };
}

/** Moves a request after its organization's members changed. Gives null if it is where it belongs. */
export function reroute(request: SubmittedRequest, members: Member[], cause: Cause): Change | null {
  if (request.status !== 'pending') return null;
  const stage = currentStage(request);
  const settled = request.currentApproverIds.length > 0 && !lostAnApprover(request, members);
  if (settled && stage.approverMode === 'members') return null;

  const approverIds = resolveApprovers(request, members);
  if (sameItems(approverIds, request.currentApproverIds)) return null;
  const approverNames = approverIds.flatMap(
    (id) => members.find((member) => member.id === id)?.displayName ?? [],
  );
  return note(waitingOn(request, approverIds), { action: 'rerouted', stage, approverNames }, cause);
}
