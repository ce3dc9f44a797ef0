import { unique } from '../ids';
import type { Member } from '../organization/member';
import { refuse } from '../problems';
import type { Step } from '../step';
import { appendEvent, type Change } from './log';
import { canSendReminder, isReminderThrottled, mayRead } from './permissions';
import type { SubmittedRequest } from './request';
import { currentStage } from './stages';

// The detail screen reads the whole log, so comments must not make it unbounded.
const MAX_EVENT_COUNT_FOR_COMMENTS = 200;

/** `commenters` are the members with the ids `request.commenterIds`. */
export function addComment(
  request: SubmittedRequest,
  { comment, commenters }: { comment: string; commenters: Member[] },
  step: Step,
): Change {
  if (request.eventCount >= MAX_EVENT_COUNT_FOR_COMMENTS) {
    refuse('tooManyComments', { field: 'comment', values: { max: MAX_EVENT_COUNT_FOR_COMMENTS } });
  }
  // Notifications include the comment, so commenters who lost read access are removed.
  const readerIds = commenters.filter((member) => mayRead(member, request)).map(({ id }) => id);
  const commenterIds = unique([...readerIds, step.actor.id]);
  return appendEvent({ ...request, commenterIds }, { action: 'commented', comment }, step);
}

export function sendReminder(request: SubmittedRequest, step: Step): Change {
  if (!canSendReminder(step.actor, request)) refuse('notAllowed');
  if (isReminderThrottled(request, step.now)) refuse('reminderThrottled');
  return appendEvent(
    { ...request, remindedAt: step.now },
    { action: 'reminded', stage: currentStage(request) },
    step,
  );
}
