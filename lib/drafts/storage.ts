import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportError } from '../crash-reports/crash-reports';
import { setEntry, useDrafts } from '../stores/drafts';
import type { LocalDraft, Owner } from './local-draft';

// These are not copies, so a new version must carry the old one's drafts over.
const VERSION = 1;

export const personPrefix = (uid: string): string => `drafts/v${VERSION}/${uid}/`;

export const draftPrefix = ({ uid, orgId }: Owner): string => `${personPrefix(uid)}${orgId}/`;

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns null if `json` is corrupt, so that one entry cannot block the app and the other drafts. */
export function parseDraft(json: string): LocalDraft | null {
  try {
    return JSON.parse(json) as LocalDraft;
  } catch {
    // The `SyntaxError` is not reported, because its message quotes the user's text.
    reportError(new Error(`A stored draft of length ${json.length} is not valid JSON`));
    return null;
  }
}

export async function readDrafts(owner: Owner): Promise<LocalDraft[]> {
  const entries = await AsyncStorage.multiGet(await keysUnder(draftPrefix(owner)));
  return entries.flatMap(([, json]) => (json ? (parseDraft(json) ?? []) : []));
}

/** A photo may finish being prepared after its owner has signed out. It is saved, but not shown. */
function isShown({ uid, orgId }: Owner): boolean {
  const { owner } = useDrafts.getState();
  return owner?.uid === uid && owner.orgId === orgId;
}

/** Shows the draft at once, and answers whether the device stored it. */
export async function storeDraft(draft: LocalDraft): Promise<boolean> {
  if (isShown(draft)) setEntry('drafts', draft.id, draft);
  const written = await AsyncStorage.setItem(
    draftPrefix(draft) + draft.id,
    JSON.stringify(draft),
  ).then(
    () => true,
    () => false,
  );
  if (isShown(draft)) setEntry('written', draft.id, written);
  return written;
}

export async function eraseDraft(draft: LocalDraft): Promise<void> {
  setEntry('drafts', draft.id);
  await AsyncStorage.removeItem(draftPrefix(draft) + draft.id);
}
