import type { Attachment } from '../files/attachment';
import type { Organization } from '../organization/organization';
import type { Workflow } from '../organization/workflow';
import { refuse, refuseIfAny } from '../problems';
import type { Step } from '../step';
import type { Draft } from './draft';
import { fieldProblems, type RequestFields } from './fields';
import { type Change, revise, type Snapshot } from './log';
import { mayEdit } from './permissions';
import type { SubmittedRequest } from './request';
import { currentStage, startStages } from './stages';

export interface Submission {
  fields: RequestFields;
  organization: Organization;
  /** Those of `fields.attachmentIds` that the server has recorded under this request. */
  attachments: Attachment[];
}

interface FirstSubmission extends Submission {
  requestId: string;
  reference: string;
  workflow: Workflow;
}

/** `draft` is null when the request is submitted before any draft of it reached the server. */
export function submit(draft: Draft | null, submission: FirstSubmission, step: Step): Change {
  const { fields, organization, workflow } = submission;
  const { actor, now, today } = step;
  refuseIfAny(fieldProblems(fields, { organization, today }));

  const request: SubmittedRequest = {
    ...fields,
    ...startStages(workflow.stages, fields.amountMinor),
    id: submission.requestId,
    orgId: organization.id,
    reference: submission.reference,
    submitterId: actor.id,
    submitterName: actor.displayName,
    currency: organization.currency,
    status: 'pending',
    revision: draft?.revision ?? 0,
    workflowVersion: workflow.version,
    currentApproverIds: [],
    participantIds: [],
    eventCount: 0,
    paidMinor: null,
    // A draft is dated by its device, whose clock may run ahead.
    createdAt: Math.min(draft?.createdAt ?? now, now),
    submittedAt: now,
    stageEnteredAt: now,
    approvedAt: null,
    updatedAt: now,
  };
  const snapshot = snapshotOf(submission, actor.id);
  return revise(request, { action: 'submitted', stage: currentStage(request), snapshot }, step);
}

export function resubmit(previous: SubmittedRequest, submission: Submission, step: Step): Change {
  const { fields, organization } = submission;
  if (!mayEdit(step.actor, previous)) refuse('notAllowed');
  refuseIfAny(fieldProblems(fields, { organization, today: step.today, previous }));

  return revise(
    { ...previous, ...fields, status: 'pending', stageEnteredAt: step.now },
    {
      action: 'resubmitted',
      stage: currentStage(previous),
      snapshot: snapshotOf(submission, step.actor.id),
    },
    step,
  );
}

function snapshotOf({ fields, attachments }: Submission, submitterId: string): Snapshot {
  const files = fields.attachmentIds.map((id) => {
    const file = attachments.find((attachment) => attachment.id === id);
    if (file?.submitterId !== submitterId) refuse('uploadsUnfinished', { field: 'attachmentIds' });
    const { sha256, fileName, mimeType, storagePath } = file;
    return { id, sha256, fileName, mimeType, storagePath };
  });
  return { fields, files };
}
