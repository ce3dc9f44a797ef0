import { Platform } from 'react-native';

import type { Services } from '../services';
import { setEntry, useDrafts } from '../stores/drafts';
import { startEngine } from './engine';
import { releaseUploadedFiles } from './forget-drafts';
import type { LocalDraft, Owner } from './local-draft';
import { draftPrefix, parseDraft, readDrafts } from './storage';
import { watchOtherTabs, whileInUse } from './tabs';

/** Shows and syncs one person's drafts in one organization, until `signal` aborts. */
export async function openDrafts(
  services: Services,
  owner: Owner,
  signal: AbortSignal,
): Promise<void> {
  const saved = await readDrafts(owner);
  if (signal.aborted) return;
  saved.forEach(showSaved);
  useDrafts.setState({ owner });

  const prefix = draftPrefix(owner);
  const stopWatching = watchOtherTabs((key, json) => {
    if (!key.startsWith(prefix)) return;
    const draft = json && parseDraft(json);
    if (draft) showSaved(draft);
    else setEntry('drafts', key.slice(prefix.length));
  });
  const stopSyncing = whileInUse(() => startEngine(services));

  signal.addEventListener('abort', () => {
    stopWatching();
    stopSyncing();
    closeDrafts();
  });

  if (Platform.OS === 'android') await (await import('./recover-photos')).recoverPhotos(owner.uid);
}

function showSaved(draft: LocalDraft): void {
  setEntry('written', draft.id, true);
  setEntry('drafts', draft.id, draft);
}

function closeDrafts(): void {
  const { drafts, written } = useDrafts.getState();
  for (const draft of Object.values(drafts)) {
    // After a failed write, the stored draft may still list these files as not uploaded.
    if (written[draft.id]) void releaseUploadedFiles(draft);
  }
  useDrafts.setState(useDrafts.getInitialState());
}
