import { refuse } from '@/domain/problems';

import type { Services } from '../services';
import { heldDraft } from '../stores/drafts';
import type { LocalDraft } from './local-draft';
import { storeDraft } from './storage';

/** The syncing of one draft. */
export interface Sync {
  id: string;
  services: Services;
  /** Aborts when the draft is gone, the person or organization changes, or another tab takes over. */
  signal: AbortSignal;
}

/** Read again after every wait: the person types on, and a stopped sync must go no further. */
export function current({ id, signal }: Sync): LocalDraft {
  return (signal.aborted ? undefined : heldDraft(id)) ?? refuse('alreadyUpdated');
}

export async function amend(
  sync: Sync,
  change: (draft: LocalDraft) => Partial<LocalDraft>,
): Promise<void> {
  const draft = current(sync);
  await storeDraft({ ...draft, ...change(draft) });
}
