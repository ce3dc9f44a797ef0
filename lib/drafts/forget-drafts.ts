import AsyncStorage from '@react-native-async-storage/async-storage';

import { releaseFile, releaseFilesOf } from './kept-files';
import type { LocalDraft } from './local-draft';
import { eraseDraft, keysUnder, personPrefix } from './storage';

export async function forgetDraft(draft: LocalDraft): Promise<void> {
  await eraseDraft(draft);
  await Promise.all(draft.files.map((file) => releaseFile(draft.uid, file)));
}

export async function releaseUploadedFiles({ uid, files }: LocalDraft): Promise<void> {
  const uploadedFiles = files.filter(({ uploaded }) => uploaded);
  await Promise.all(uploadedFiles.map((file) => releaseFile(uid, file)));
}

/** For a deleted account. A sign-out keeps them for that person's next sign-in. */
export async function forgetDraftsOf(uid: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(personPrefix(uid)));
  await releaseFilesOf(uid);
}
