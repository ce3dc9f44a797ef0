import type { Member } from '../organization/member';
import { refuse } from '../problems';
import type { Step } from '../step';
import { type Change, revise } from './log';
import { mayCloseAbandoned, mayReview, mayWithdraw } from './permissions';
import type { SubmittedRequest } from './request';
import { currentStage, stagesAhead } from './stages';

interface Objection {
  comment: string;
  submitter: Member;
}

export function approve(request: SubmittedRequest, comment: string, step: Step): Change {
  if (!mayReview(step.actor, request)) refuse('notAllowed');

  const stage = currentStage(request);
  const stages = request.stages.map((each) =>
    each === stage ? { ...stage, approvedMinor: request.amountMinor } : each,
  );
  const [next] = stagesAhead(request);
  return revise(
    next
      ? { ...request, stages, stageIndex: next.index, stageEnteredAt: step.now }
      : { ...request, stages, status: 'approved', approvedAt: step.now },
    { action: 'approved', stage, comment },
    step,
  );
}

export function reject(
  request: SubmittedRequest,
  { comment, submitter }: Objection,
  step: Step,
): Change {
  if (!mayReview(step.actor, request) && !mayCloseAbandoned(step.actor, request, submitter)) {
    refuse('notAllowed');
  }
  return halt(request, 'rejected', comment, step);
}

export function requestChanges(
  request: SubmittedRequest,
  { comment, submitter }: Objection,
  step: Step,
): Change {
  if (!mayReview(step.actor, request)) refuse('notAllowed');
  if (!submitter.active) refuse('submitterGone');
  return halt(request, 'changes_requested', comment, step);
}

export function withdraw(request: SubmittedRequest, step: Step): Change {
  if (!mayWithdraw(step.actor, request)) refuse('notAllowed');
  return halt(request, 'withdrawn', '', step);
}

function halt(
  request: SubmittedRequest,
  status: 'rejected' | 'changes_requested' | 'withdrawn',
  comment: string,
  step: Step,
): Change {
  return revise(
    { ...request, status },
    { action: status, stage: currentStage(request), comment },
    step,
  );
}
