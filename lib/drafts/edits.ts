import type { Member } from '@/domain/organization/member';
import type { Organization } from '@/domain/organization/organization';
import { blankForm, formOf, type RequestForm } from '@/domain/requests/draft';
import type { StoredRequest } from '@/domain/requests/request';

import { deviceLocale, today } from '../locale';
import { newId } from '../new-id';
import { heldDraft } from '../stores/drafts';
import { releaseFile } from './kept-files';
import type { DraftFile, LocalDraft } from './local-draft';
import { storeDraft } from './storage';

/** What editing starts from. Nothing is stored until the first edit. */
export type Start = Pick<
  LocalDraft,
  'id' | 'uid' | 'orgId' | 'currency' | 'form' | 'baseRevision' | 'sentBack'
> &
  Partial<LocalDraft>;

export function blankStart(id: string, member: Member, organization: Organization): Start {
  return {
    id,
    uid: member.id,
    orgId: organization.id,
    currency: organization.currency,
    form: blankForm(organization, today()),
    baseRevision: 0,
    sentBack: false,
  };
}

export function startFrom(request: StoredRequest): Start {
  const { id, orgId, currency, createdAt } = request;
  return {
    id,
    uid: request.submitterId,
    orgId,
    currency,
    createdAt,
    form: formOf(request, deviceLocale),
    baseRevision: request.revision,
    sentBack: request.status !== 'draft',
  };
}

/** The draft as it is now, even if it has moved to its spare id since. */
export function latestOf(start: Start): LocalDraft {
  return (
    heldDraft(start.id) ??
    heldDraft(start.spareId ?? start.id) ?? {
      locale: deviceLocale,
      files: [],
      removedIds: [],
      createdAt: Date.now(),
      updatedAt: Date.now(),
      edited: false,
      pushes: [],
      deleted: false,
      spareId: newId(),
      ...start,
    }
  );
}

function withChanges(draft: LocalDraft, changes: Partial<RequestForm>): LocalDraft {
  return {
    ...draft,
    form: { ...draft.form, ...changes },
    locale: 'amount' in changes ? deviceLocale : draft.locale,
    edited: true,
    updatedAt: Math.max(Date.now(), draft.updatedAt + 1),
  };
}

/** Answers whether the device stored the result. */
export function editDraft(start: Start, changes: Partial<RequestForm>): Promise<boolean> {
  return storeDraft(withChanges(latestOf(start), changes));
}

export function addFile(start: Start, file: DraftFile): LocalDraft {
  const before = latestOf(start);
  const attachmentIds = [...before.form.attachmentIds, file.id];
  const after = { ...withChanges(before, { attachmentIds }), files: [...before.files, file] };
  void storeDraft(after);
  return after;
}

export function removeFile(start: Start, fileId: string): Promise<void> {
  const draft = latestOf(start);
  const attachmentIds = draft.form.attachmentIds.filter((id) => id !== fileId);
  return storeWithout([fileId], withChanges(draft, { attachmentIds }));
}

/** Goes back to the request as it was sent back. */
export function discardEdits(request: StoredRequest): Promise<void> {
  const start = startFrom(request);
  const draft = withChanges(latestOf(start), start.form);
  const addedIds = draft.files.map(({ id }) => id);
  return storeWithout(addedIds, { ...draft, edited: false });
}

async function storeWithout(fileIds: string[], draft: LocalDraft): Promise<void> {
  const removed = draft.files.filter(({ id }) => fileIds.includes(id));
  const stored = await storeDraft({
    ...draft,
    files: draft.files.filter((file) => !removed.includes(file)),
    removedIds: [...draft.removedIds, ...fileIds],
  });
  if (stored) await Promise.all(removed.map((file) => releaseFile(draft.uid, file)));
}
