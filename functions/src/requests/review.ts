import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { assignDelegates } from '@/domain/requests/delegation';
import type { Seen } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import {
  approveRequest,
  rejectRequest,
  requestChanges,
  withdrawRequest,
} from '@/domain/requests/review';
import { reassignRequest } from '@/domain/requests/routing';

import type { Call } from '../caller';
import { doc, read, readExisting, readMany } from '../store';
import { changeRequestAtRevision, type ComputeChange } from './change-request';

export function handleApprove(input: CommandInput<'approve'>, call: Call): Promise<void> {
  return reviewRequest(call, input, (request, step) =>
    approveRequest(request, input.comment ?? '', step),
  );
}

export function handleReject(input: CommandInput<'reject'>, call: Call): Promise<void> {
  return reviewRequest(call, input, async (request, step, tx) => {
    const submitter = await readSubmitter(request, tx);
    return rejectRequest(request, { comment: input.comment, submitter }, step);
  });
}

export function handleRequestChanges(
  input: CommandInput<'requestChanges'>,
  call: Call,
): Promise<void> {
  return reviewRequest(call, input, async (request, step, tx) => {
    const submitter = await readSubmitter(request, tx);
    return requestChanges(request, { comment: input.comment, submitter }, step);
  });
}

export function handleWithdraw(input: CommandInput<'withdraw'>, call: Call): Promise<void> {
  return changeRequestAtRevision(call, input, withdrawRequest);
}

export function handleReassignRequest(
  input: CommandInput<'reassignRequest'>,
  call: Call,
): Promise<void> {
  return changeRequestAtRevision(call, input, async (request, step, tx) => {
    const approver = await read(doc(paths.members(request.orgId), input.approverId), tx);
    return reassignRequest(request, { approver, comment: input.comment }, step);
  });
}

/** A trigger updates `request.delegations` asynchronously, so they are recomputed for a delegate. */
function reviewRequest(
  call: Call,
  expected: Seen,
  computeChange: ComputeChange<SubmittedRequest>,
): Promise<void> {
  return changeRequestAtRevision(call, expected, async (request, step, tx) => {
    const { orgId, currentApproverIds } = request;
    if (currentApproverIds.includes(step.actor.id)) return computeChange(request, step, tx);
    const approvers = await readMany(paths.members(orgId), currentApproverIds, tx);
    return computeChange(assignDelegates(request, [step.actor, ...approvers], step.now), step, tx);
  });
}

function readSubmitter({ orgId, submitterId }: SubmittedRequest, tx: Transaction): Promise<Member> {
  return readExisting(doc(paths.members(orgId), submitterId), tx);
}
