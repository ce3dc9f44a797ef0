import { dayAt, getMonth } from '../days';
import { unique } from '../ids';
import type { Member } from '../organization/member';
import { refuse } from '../problems';
import type { Step } from '../step';
import { type Change, reviseRequest } from './log';
import { canReviewRequest, findDelegation, mayCloseAbandoned, mayWithdraw } from './permissions';
import type { SubmittedRequest } from './request';
import { currentStage, type StageDuration, stagesAhead, updateCurrentStage } from './stages';

interface Objection {
  comment: string;
  submitter: Member;
}

interface Decision {
  action: 'approved' | 'rejected' | 'changes_requested';
  comment: string;
  update: Partial<SubmittedRequest>;
}

export function approveRequest(request: SubmittedRequest, comment: string, step: Step): Change {
  const { actor, now } = step;
  if (!canReviewRequest(actor, request, now)) refuse('notAllowed');

  const stages = updateCurrentStage(request, {
    approvedMinor: request.amountMinor,
    approvedByName: actor.displayName,
  });
  const [nextStage] = stagesAhead(request);
  const update: Decision['update'] = nextStage
    ? { stages, stageIndex: nextStage.index, stageEnteredAt: now }
    : { stages, status: 'approved', approvedAt: now };
  return recordDecision(request, { action: 'approved', comment, update }, step);
}

export function rejectRequest(
  request: SubmittedRequest,
  { comment, submitter }: Objection,
  step: Step,
): Change {
  const { actor, now } = step;
  if (!canReviewRequest(actor, request, now) && !mayCloseAbandoned(actor, request, submitter)) {
    refuse('notAllowed');
  }
  const update: Decision['update'] = { status: 'rejected', duplicateKeys: [] };
  return recordDecision(request, { action: 'rejected', comment, update }, step);
}

export function requestChanges(
  request: SubmittedRequest,
  { comment, submitter }: Objection,
  step: Step,
): Change {
  if (!canReviewRequest(step.actor, request, step.now)) refuse('notAllowed');
  if (!submitter.active) refuse('submitterGone');
  const update: Decision['update'] = { status: 'changes_requested' };
  return recordDecision(request, { action: 'changes_requested', comment, update }, step);
}

export function withdrawRequest(request: SubmittedRequest, step: Step): Change {
  if (!mayWithdraw(step.actor, request)) refuse('notAllowed');
  return reviseRequest(
    { ...request, status: 'withdrawn', duplicateKeys: [] },
    { action: 'withdrawn', stage: currentStage(request) },
    step,
  );
}

function recordDecision(
  request: SubmittedRequest,
  { action, comment, update }: Decision,
  step: Step,
): Change {
  const deciderIds = unique([...request.deciderIds, step.actor.id]);
  // An admin who rejects an abandoned request was never routed to.
  const participantIds = unique([...request.participantIds, step.actor.id]);
  // While the status is `changes_requested`, the elapsed time is the submitter's.
  const stageDurations =
    request.status === 'pending'
      ? [...request.stageDurations, measureStageDuration(request, step)]
      : request.stageDurations;
  const delegation = findDelegation(step.actor, request, step.now);
  const onBehalfOf = delegation && { id: delegation.approverId, name: delegation.approverName };
  return reviseRequest(
    { ...request, ...update, deciderIds, participantIds, stageDurations },
    { action, stage: currentStage(request), comment, ...(onBehalfOf && { onBehalfOf }) },
    step,
  );
}

function measureStageDuration(request: SubmittedRequest, { now }: Step): StageDuration {
  return {
    stageName: currentStage(request).name,
    month: getMonth(dayAt(now, 0)),
    seconds: Math.round((now - request.stageEnteredAt) / 1000),
  };
}
