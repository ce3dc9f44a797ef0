import type { Member } from '@/domain/organization/member';
import type { Organization } from '@/domain/organization/organization';
import { createBlankForm, createForm, type RequestForm } from '@/domain/requests/draft';
import type { StoredRequest } from '@/domain/requests/request';
import { applySuggestions, pickValues } from '@/domain/requests/suggestions';

import { deviceLocale, today } from '../locale';
import { newId } from '../new-id';
import { heldDraft } from '../stores/drafts';
import { releaseFile } from './kept-files';
import { createSuggestionInput, type DraftFile, type LocalDraft } from './local-draft';
import { storeDraft } from './storage';

/** What editing starts from. Nothing is stored until the first edit. */
export type Start = Pick<
  LocalDraft,
  'id' | 'uid' | 'orgId' | 'currency' | 'form' | 'untouchedDefaults' | 'baseRevision' | 'sentBack'
> &
  Partial<LocalDraft>;

export function createBlankStart(id: string, member: Member, organization: Organization): Start {
  const form = createBlankForm(organization, today());
  return {
    id,
    uid: member.id,
    orgId: organization.id,
    currency: organization.currency,
    form,
    untouchedDefaults: pickValues(form, () => true),
    baseRevision: 0,
    sentBack: false,
  };
}

export function createStartFromRequest(request: StoredRequest): Start {
  const { id, orgId, currency, createdAt } = request;
  const form = createForm(request, deviceLocale);
  const sentBack = request.status !== 'draft';
  return {
    id,
    uid: request.submitterId,
    orgId,
    currency,
    createdAt,
    form,
    // The server does not record which fields were edited, so only empty ones count as untouched.
    untouchedDefaults: sentBack ? {} : pickValues(form, (field) => form[field] === ''),
    baseRevision: request.revision,
    sentBack,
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

/** Marks the fields in `changes` as touched, and recomputes the suggestions for the others. */
export function applyChanges(draft: LocalDraft, changes: Partial<RequestForm>): LocalDraft {
  const changed = {
    ...draft,
    form: { ...draft.form, ...changes },
    untouchedDefaults: pickValues(draft.untouchedDefaults, (field) => !(field in changes)),
    locale: 'amount' in changes ? deviceLocale : draft.locale,
    edited: true,
    updatedAt: Math.max(Date.now(), draft.updatedAt + 1),
  };
  return { ...changed, form: applySuggestions(createSuggestionInput(changed)) };
}

/** Returns false if the write to device storage fails. */
export function editDraft(start: Start, changes: Partial<RequestForm>): Promise<boolean> {
  return storeDraft(applyChanges(latestOf(start), changes));
}

export function addFile(start: Start, file: DraftFile): LocalDraft {
  const before = latestOf(start);
  const attachmentIds = [...before.form.attachmentIds, file.id];
  const after = { ...applyChanges(before, { attachmentIds }), files: [...before.files, file] };
  void storeDraft(after);
  return after;
}

export function removeFile(start: Start, fileId: string): Promise<void> {
  const draft = latestOf(start);
  const attachmentIds = draft.form.attachmentIds.filter((id) => id !== fileId);
  return storeWithout([fileId], applyChanges(draft, { attachmentIds }));
}

/** Resets the local draft to the fields of `request`, and removes the files added locally. */
export function discardEdits(request: StoredRequest): Promise<void> {
  const start = createStartFromRequest(request);
  const draft = applyChanges(latestOf(start), start.form);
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
