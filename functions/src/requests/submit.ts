import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import { REFERENCE_CODE_LENGTH, referenceOf } from '@/domain/requests/request';
import { resubmitRequest, type Submission, submitRequest } from '@/domain/requests/submission';
import { listDuplicateKeys } from '@/domain/requests/warnings';

import type { Call } from '../caller';
import { readableCode } from '../readable-code';
import { doc, read, readExisting, readMany } from '../store';
import { changeRequest, changeRequestAtRevision } from './change-request';
import { tombstones } from './delete-draft';
import { findPossibleDuplicates } from './warnings';

export function handleSubmit(input: CommandInput<'submit'>, call: Call): Promise<void> {
  const { requestId, fields } = input;
  return changeRequest(call, requestId, async (draft, step, tx) => {
    if (draft && draft.status !== 'draft') refuse('alreadyUpdated');
    const { orgId } = step.actor;
    const [submission, workflow, tombstone] = await Promise.all([
      loadSubmission(input, step.actor, tx),
      readExisting(doc(paths.workflows(orgId), fields.type), tx),
      draft ? null : read(doc(tombstones(orgId), requestId), tx),
    ]);
    if (tombstone) refuse('draftDeleted');

    const reference = referenceOf(fields.type, readableCode(REFERENCE_CODE_LENGTH));
    return submitRequest(draft, { ...submission, requestId, reference, workflow }, step);
  });
}

export function handleResubmit(input: CommandInput<'resubmit'>, call: Call): Promise<void> {
  return changeRequestAtRevision(call, input, async (request, step, tx) =>
    resubmitRequest(request, await loadSubmission(input, step.actor, tx), step),
  );
}

async function loadSubmission(
  { requestId, fields }: CommandInput<'submit'>,
  { id: submitterId, orgId }: Member,
  tx: Transaction,
): Promise<Submission> {
  const attachmentIds = fields.attachmentIds.slice(0, MAX_ATTACHMENTS);
  const [organization, attachments, advance] = await Promise.all([
    readExisting(doc(paths.organizations(), orgId), tx),
    readMany(paths.attachments(orgId, requestId), attachmentIds, tx),
    // Not locked: the balance is checked again at payout.
    fields.advanceId === null ? null : read(doc(paths.requests(orgId), fields.advanceId)),
  ]);
  const duplicateKeys = listDuplicateKeys({ fields, attachments }, submitterId);
  const possibleDuplicates = await findPossibleDuplicates(orgId, requestId, duplicateKeys);
  return { fields, organization, attachments, advance, possibleDuplicates };
}
