import type { Status, StoredRequest } from '@/domain/requests/request';
import { type SuggestedValues, suggestValues } from '@/domain/requests/suggestions';

import type { Live, LivePage } from '../api/live';
import { useRequest } from '../api/request';
import { useOnline } from '../hooks/use-online';
import { useDrafts } from '../stores/drafts';
import { createSuggestionInput, isUnsynced, listUnreadFiles, type LocalDraft } from './local-draft';
import { mergeDrafts, applyLocalDraft } from './merge-drafts';

export type SavedState = 'saving' | 'onDevice' | 'synced' | 'syncFailed' | 'saveFailed';

export function useLocalDraft(requestId: string): LocalDraft | undefined {
  return useDrafts(({ drafts }) => drafts[requestId]);
}

/** Adds this device's drafts to a list of one's own requests, which may be of one `status`. */
export function useWithLocalDrafts(
  page: LivePage<StoredRequest>,
  status?: Status,
): LivePage<StoredRequest> {
  const drafts = useDrafts((state) => state.drafts);
  if (status && status !== 'draft') return page;
  const rows = mergeDrafts(page.data ?? [], drafts);
  return page.data || rows.length > 0 ? { ...page, data: rows } : page;
}

export function useRequestOrDraft(requestId: string): Live<StoredRequest | null> {
  const live = useRequest(requestId);
  const local = useLocalDraft(requestId);
  const opened = useDrafts(({ owner }) => owner !== null);
  return { ...live, data: opened ? applyLocalDraft(live.data, local) : undefined };
}

export function useSavedState(requestId: string): SavedState {
  const online = useOnline();
  return useDrafts(({ drafts, written, syncProblems }) => {
    const local = drafts[requestId];
    if (!local || !isUnsynced(local)) return 'synced';
    if (!written[requestId]) return requestId in written ? 'saveFailed' : 'saving';
    return online && requestId in syncProblems ? 'syncFailed' : 'onDevice';
  });
}

export function useUnsyncedCount(): number {
  return useDrafts(({ drafts }) => Object.values(drafts).filter(isUnsynced).length);
}

/** Returns the draft's current values that came from a receipt. */
export function useSuggestedValues(requestId: string): SuggestedValues {
  const local = useLocalDraft(requestId);
  return local ? suggestValues(createSuggestionInput(local)) : {};
}

/** True while a receipt that could fill a field is being uploaded or read. */
export function useIsReading(requestId: string): boolean {
  const online = useOnline();
  return useDrafts(({ drafts, uploads }) => {
    const local = drafts[requestId];
    if (!online || !local || Object.keys(local.untouchedDefaults).length === 0) return false;
    return listUnreadFiles(local).some(
      ({ id, uploaded }) => uploaded || 'progress' in (uploads[id] ?? {}),
    );
  });
}
