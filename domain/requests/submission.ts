import type { Attachment } from '../files/attachment';
import type { Organization } from '../organization/organization';
import type { Workflow } from '../organization/workflow';
import { type Problem, refuse, refuseIfAny } from '../problems';
import type { Step } from '../step';
import { searchTermsOf } from '../text';
import { isOpenAdvance } from './advance';
import type { Draft } from './draft';
import { listFieldProblems, type RequestFields } from './fields';
import { type Change, reviseRequest, type Snapshot } from './log';
import { mayEdit } from './permissions';
import type { StoredRequest, SubmittedRequest } from './request';
import { currentStage, startStages } from './stages';
import { listDuplicateKeys, listWarnings, type PossibleDuplicate } from './warnings';

export interface Submission {
  fields: RequestFields;
  organization: Organization;
  /** Those of `fields.attachmentIds` that the server has recorded under this request. */
  attachments: Attachment[];
  /** The request with the id `fields.advanceId`, if it exists. */
  advance: StoredRequest | null;
  /** Other requests that share one of this submission's `duplicateKeys`. */
  possibleDuplicates: PossibleDuplicate[];
}

interface FirstSubmission extends Submission {
  requestId: string;
  reference: string;
  workflow: Workflow;
}

/** `draft` is null when the request is submitted before any draft of it reached the server. */
export function submitRequest(
  draft: Draft | null,
  submission: FirstSubmission,
  step: Step,
): Change {
  const { fields, organization, workflow } = submission;
  const { actor, now, today } = step;
  refuseIfAny([
    ...listFieldProblems(fields, { organization, today }),
    ...listAdvanceProblems(submission, actor.id),
  ]);

  const request: SubmittedRequest = {
    ...fields,
    ...startStages(workflow.stages, fields.amountMinor),
    ...computeDerivedFields(submission, submission.reference, actor.id),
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
    delegations: [],
    inboxIds: [],
    participantIds: [],
    deciderIds: [],
    commenterIds: [],
    stageDurations: [],
    eventCount: 0,
    payout: null,
    paidMinor: null,
    paidOn: null,
    settlements: [],
    hasOpenBalance: false,
    returnMonths: [],
    // `draft.createdAt` comes from the device's clock, which may be ahead of `now`.
    createdAt: Math.min(draft?.createdAt ?? now, now),
    submittedAt: now,
    stageEnteredAt: now,
    remindedAt: null,
    approvedAt: null,
    updatedAt: now,
  };
  const snapshot = snapshotOf(submission, actor.id);
  return reviseRequest(
    request,
    { action: 'submitted', stage: currentStage(request), snapshot },
    step,
  );
}

export function resubmitRequest(
  previous: SubmittedRequest,
  submission: Submission,
  step: Step,
): Change {
  const { fields, organization } = submission;
  if (!mayEdit(step.actor, previous)) refuse('notAllowed');
  refuseIfAny([
    ...listFieldProblems(fields, { organization, today: step.today, previous }),
    ...listAdvanceProblems(submission, step.actor.id),
  ]);

  const derivedFields = computeDerivedFields(submission, previous.reference, step.actor.id);
  return reviseRequest(
    { ...previous, ...fields, ...derivedFields, status: 'pending', stageEnteredAt: step.now },
    {
      action: 'resubmitted',
      stage: currentStage(previous),
      snapshot: snapshotOf(submission, step.actor.id),
    },
    step,
  );
}

function listAdvanceProblems({ fields, advance }: Submission, submitterId: string): Problem[] {
  if (fields.advanceId === null || isOpenAdvance(advance, submitterId)) return [];
  return [{ reason: 'advanceNotOpen', field: 'advanceId' }];
}

function computeDerivedFields(
  submission: Submission,
  reference: string,
  submitterId: string,
): Pick<SubmittedRequest, 'advanceReference' | 'duplicateKeys' | 'warnings' | 'searchTerms'> {
  const { fields, advance } = submission;
  return {
    advanceReference: isOpenAdvance(advance, submitterId) ? advance.reference : null,
    duplicateKeys: listDuplicateKeys(submission, submitterId),
    warnings: listWarnings(submission, submitterId),
    searchTerms: searchTermsOf(fields.title, reference, reference.replace('-', '')),
  };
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
