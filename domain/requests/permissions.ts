import { DAY_MS, type Instant } from '../days';
import { holds, isReviewer, type Member, oversees } from '../organization/member';
import { refuse } from '../problems';
import type { Delegation } from './delegation';
import type { StoredRequest, SubmittedRequest } from './request';

// Screens show a button by the same function that the server allows its command by.

export function owns(member: Member, request: StoredRequest): boolean {
  return member.active && member.id === request.submitterId;
}

export function mayRead(member: Member, request: StoredRequest): boolean {
  if (owns(member, request)) return true;
  if (request.status === 'draft' || !member.active) return false;
  return oversees(member) || request.participantIds.includes(member.id);
}

/** Editing takes in adding and removing files. */
export function mayEdit(member: Member, request: StoredRequest): boolean {
  return (
    owns(member, request) && (request.status === 'draft' || request.status === 'changes_requested')
  );
}

export function mayWithdraw(member: Member, request: StoredRequest): boolean {
  return owns(member, request) && request.status === 'pending';
}

export function isEligible(member: Member, request: Pick<StoredRequest, 'submitterId'>): boolean {
  return isReviewer(member) && member.id !== request.submitterId;
}

export function canReviewRequest(member: Member, request: StoredRequest, now: Instant): boolean {
  if (request.status !== 'pending' || !isEligible(member, request)) return false;
  return (
    request.currentApproverIds.includes(member.id) || findDelegation(member, request, now) !== null
  );
}

/** Returns the unexpired delegation to `member`, or null if they are a current approver. */
export function findDelegation(
  member: Member,
  { currentApproverIds, delegations }: SubmittedRequest,
  now: Instant,
): Delegation | null {
  if (currentApproverIds.includes(member.id)) return null;
  return (
    delegations.find(({ delegateId, endsAt }) => delegateId === member.id && now < endsAt) ?? null
  );
}

export function canReassignRequest(member: Member, request: StoredRequest): boolean {
  return request.status === 'pending' && holds(member, 'admin');
}

/** Ignores the daily limit: see `isReminderThrottled`. */
export function canSendReminder(member: Member, request: StoredRequest): boolean {
  return (
    request.status === 'pending' &&
    request.currentApproverIds.some((id) => id !== member.id) &&
    (owns(member, request) || oversees(member))
  );
}

export function isReminderThrottled({ remindedAt }: SubmittedRequest, now: Instant): boolean {
  return remindedAt !== null && now - remindedAt < DAY_MS;
}

/** A request sent back to someone who has since gone would otherwise stay open for ever. */
export function mayCloseAbandoned(
  member: Member,
  request: StoredRequest,
  submitter: Member,
): boolean {
  return request.status === 'changes_requested' && !submitter.active && holds(member, 'admin');
}

export function mayPay(member: Member, request: StoredRequest): boolean {
  return request.status === 'approved' && holds(member, 'finance');
}

/**
 * Finance members can record money on their own request only if no other is active.
 * `financeMembers` is read only if `member` is the submitter, and two entries are sufficient.
 */
export function requiresOtherFinanceMember(
  member: Member,
  request: StoredRequest,
  financeMembers: Member[],
): boolean {
  return (
    owns(member, request) &&
    financeMembers.some((other) => other.id !== member.id && holds(other, 'finance'))
  );
}

export function canCorrectPayout(member: Member, request: StoredRequest): boolean {
  return request.status === 'paid' && holds(member, 'finance');
}

export function canRecordReturn(member: Member, request: StoredRequest): boolean {
  return request.status === 'paid' && request.hasOpenBalance && holds(member, 'finance');
}

/** The state of a request that a person had before them when they chose to act. */
export interface Seen {
  requestId: string;
  stageIndex: number;
  revision: number;
}

export function seenOf({ id, stageIndex, revision }: SubmittedRequest): Seen {
  return { requestId: id, stageIndex, revision };
}

export function checkFresh(request: SubmittedRequest, seen: Seen): void {
  if (request.revision !== seen.revision || request.stageIndex !== seen.stageIndex) {
    refuse('alreadyUpdated');
  }
}
