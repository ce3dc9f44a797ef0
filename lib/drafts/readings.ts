import { listChangedFields } from '@/domain/requests/draft';
import type { Receipt } from '@/domain/requests/suggestions';

import { heldDraft } from '../stores/drafts';
import { applyChanges } from './edits';
import { storeDraft } from './storage';

/** Stores `receipt` on its file and fills the untouched fields. Does nothing if the draft is gone. */
export async function storeReading(
  draftId: string,
  fileId: string,
  receipt: Receipt,
): Promise<void> {
  const draft = heldDraft(draftId);
  if (!draft) return;
  const files = draft.files.map((file) => (file.id === fileId ? { ...file, ...receipt } : file));
  const filled = applyChanges({ ...draft, files }, {});
  const isFormChanged = listChangedFields(draft.form, filled.form).length > 0;
  await storeDraft(isFormChanged ? filled : { ...draft, files });
}

/** Marks every field as touched, so that a later reading cannot change what the user submitted. */
export function stopSuggestions(draftId: string): void {
  const draft = heldDraft(draftId);
  if (draft) void storeDraft({ ...draft, untouchedDefaults: {} });
}
