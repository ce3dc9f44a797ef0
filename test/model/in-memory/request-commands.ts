import type { CommandInput } from '@/domain/commands';
import { refuse } from '@/domain/problems';
import { recordReturn } from '@/domain/requests/advance-return';
import type { Change } from '@/domain/requests/log';
import { addComment, sendReminder } from '@/domain/requests/messages';
import { correctPayout, payRequest } from '@/domain/requests/payout';
import { checkFresh, mayRead } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import {
  approveRequest,
  rejectRequest,
  requestChanges,
  withdrawRequest,
} from '@/domain/requests/review';
import { needsRouting, reassignRequest, routeChange } from '@/domain/requests/routing';
import { resubmitRequest, type Submission, submitRequest } from '@/domain/requests/submission';
import type { Step } from '@/domain/step';

import type { Command } from '../system';
import type { InMemoryOrganization } from './organization';

export type RequestCommand = Exclude<
  Extract<Command, { input: { requestId: string } }>,
  { name: 'deleteDraft' }
>;

/** Mirrors `changeRequest` in functions/src/requests/change-request.ts. */
export function runRequestCommand(
  organization: InMemoryOrganization,
  command: RequestCommand,
  step: Step,
): void {
  const record = organization.recordsByRequestId.get(command.input.requestId);
  if (record && !mayRead(step.actor, record.request)) refuse('notFound');
  if (record?.events.some(({ id }) => id === step.operationId)) return;
  if (record && 'revision' in command.input) checkFresh(record.request, command.input);

  const change = computeChange(organization, command, step);
  const isUnrouted = needsRouting(record?.request ?? null, change);
  organization.commitChange(isUnrouted ? routeChange(change, organization.members) : change);
  if (change.advanceChange) organization.commitChange(change.advanceChange);
}

function computeChange(
  organization: InMemoryOrganization,
  { name, input }: RequestCommand,
  step: Step,
): Change & { advanceChange?: Change | null } {
  const { members } = organization;
  const { requestId } = input;
  if (name === 'submit') {
    const workflow = organization.getWorkflow(input.fields.type);
    const submission = getSubmission(organization, input);
    return submitRequest(null, { ...submission, requestId, reference: requestId, workflow }, step);
  }

  const { request } = organization.getRecord(requestId);
  const submitter = organization.getMember(request.submitterId);
  switch (name) {
    case 'resubmit':
      return resubmitRequest(request, getSubmission(organization, input), step);
    case 'approve':
      return approveRequest(request, input.comment ?? '', step);
    case 'reject':
      return rejectRequest(request, { ...input, submitter }, step);
    case 'requestChanges':
      return requestChanges(request, { ...input, submitter }, step);
    case 'withdraw':
      return withdrawRequest(request, step);
    case 'reassignRequest': {
      const approver = organization.getMember(input.approverId);
      return reassignRequest(request, { ...input, approver }, step);
    }
    case 'addComment': {
      const commenters = members.filter(({ id }) => request.commenterIds.includes(id));
      return addComment(request, { ...input, commenters }, step);
    }
    case 'sendReminder':
      return sendReminder(request, step);
    case 'pay': {
      const advanceId = input.payment.offset?.advanceId ?? request.advanceId;
      const advance = findRequest(organization, advanceId);
      return payRequest(request, { ...input, advance, financeMembers: members }, step);
    }
    case 'recordReturn':
      return recordReturn(request, { ...input, financeMembers: members }, step);
    case 'correctPayout':
      return correctPayout(request, input, step);
  }
}

function findRequest(
  organization: InMemoryOrganization,
  requestId: string | null,
): SubmittedRequest | null {
  return requestId === null ? null : organization.getRecord(requestId).request;
}

function getSubmission(
  organization: InMemoryOrganization,
  { requestId, fields }: CommandInput<'submit'>,
): Submission {
  return {
    fields,
    organization: organization.settings,
    attachments: organization.attachmentsByRequestId.get(requestId) ?? [],
    advance: findRequest(organization, fields.advanceId),
    possibleDuplicates: [],
  };
}
