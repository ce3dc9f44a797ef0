import type { Instant } from '../days';
import { sameItems, unique } from '../ids';
import { getActiveAbsence } from '../organization/absence';
import type { Member } from '../organization/member';
import { isEligible } from './permissions';
import type { SubmittedRequest } from './request';

/** Lets `delegateId` review one request on behalf of `approverId` until `endsAt`. */
export interface Delegation {
  approverId: string;
  approverName: string;
  delegateId: string;
  delegateName: string;
  endsAt: Instant;
}

/** Considers only the absences of `currentApproverIds`, so delegation is not transitive. */
export function listDelegations(
  request: Pick<SubmittedRequest, 'submitterId' | 'currentApproverIds'>,
  members: Member[],
  now: Instant,
): Delegation[] {
  return request.currentApproverIds.flatMap((approverId) => {
    const approver = members.find(({ id }) => id === approverId);
    const absence = approver && getActiveAbsence(approver, now);
    const delegate = members.find(({ id }) => id === absence?.delegateId);
    if (!absence || !delegate || !isEligible(delegate, request)) return [];
    return {
      approverId,
      approverName: approver.displayName,
      delegateId: delegate.id,
      delegateName: delegate.displayName,
      endsAt: absence.endsAt,
    };
  });
}

/** Recomputes `delegations`, `inboxIds` and `participantIds` from `currentApproverIds`. */
export function assignDelegates(
  request: SubmittedRequest,
  members: Member[],
  now: Instant,
): SubmittedRequest {
  const delegations = listDelegations(request, members, now);
  const delegateIds = delegations.map(({ delegateId }) => delegateId);
  const inboxIds = unique([...request.currentApproverIds, ...delegateIds]);
  const participantIds = unique([...request.participantIds, ...inboxIds]);
  return { ...request, delegations, inboxIds, participantIds };
}

export function hasSameDelegations(left: SubmittedRequest, right: SubmittedRequest): boolean {
  return sameItems(left.delegations.map(getDelegationKey), right.delegations.map(getDelegationKey));
}

function getDelegationKey({ approverId, delegateId, endsAt }: Delegation): string {
  return `${approverId} ${delegateId} ${endsAt}`;
}
