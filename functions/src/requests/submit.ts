import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import { REFERENCE_CODE_LENGTH, referenceOf } from '@/domain/requests/request';
import * as rules from '@/domain/requests/submission';

import type { Call } from '../caller';
import { readableCode } from '../readable-code';
import { doc, read, readExisting, readMany } from '../store';
import { changeRequest, changeSeenRequest } from './change-request';
import { tombstones } from './delete-draft';

export function submit(input: CommandInput<'submit'>, call: Call): Promise<void> {
  const { requestId, fields } = input;
  return changeRequest(call, requestId, async (draft, step, tx) => {
    if (draft && draft.status !== 'draft') refuse('alreadyUpdated');
    const { orgId } = step.actor;
    const [submission, workflow, tombstone] = await Promise.all([
      loadSubmission(input, orgId, tx),
      readExisting(doc(paths.workflows(orgId), fields.type), tx),
      draft ? null : read(doc(tombstones(orgId), requestId), tx),
    ]);
    if (tombstone) refuse('draftDeleted');

    const reference = referenceOf(fields.type, readableCode(REFERENCE_CODE_LENGTH));
    return rules.submit(draft, { ...submission, requestId, reference, workflow }, step);
  });
}

export function resubmit(input: CommandInput<'resubmit'>, call: Call): Promise<void> {
  return changeSeenRequest(call, input, async (request, step, tx) =>
    rules.resubmit(request, await loadSubmission(input, request.orgId, tx), step),
  );
}

async function loadSubmission(
  { requestId, fields }: CommandInput<'submit'>,
  orgId: string,
  tx: Transaction,
): Promise<rules.Submission> {
  const [organization, attachments] = await Promise.all([
    readExisting(doc(paths.organizations(), orgId), tx),
    readMany(
      paths.attachments(orgId, requestId),
      fields.attachmentIds.slice(0, MAX_ATTACHMENTS),
      tx,
    ),
  ]);
  return { fields, organization, attachments };
}
