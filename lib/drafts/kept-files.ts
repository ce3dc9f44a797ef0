import { Directory, File, Paths } from 'expo-file-system';

import { nameOnDisk } from '@/domain/files/file-name';

import type { DraftFile } from './local-draft';

// Worked out afresh each time, because iOS moves the document folder when the app is updated.
const folderOf = (uid: string): Directory => new Directory(Paths.document, 'receipts', uid);

const placeOf = (uid: string, { id, mimeType }: DraftFile): File =>
  new File(folderOf(uid), nameOnDisk(id, mimeType));

/** Copies a file out of a cache that the system may empty at any time. */
export async function keepFile(uid: string, file: DraftFile, uri: string): Promise<void> {
  folderOf(uid).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(placeOf(uid, file));
}

export async function keptFileUri(uid: string, file: DraftFile): Promise<string | null> {
  const kept = placeOf(uid, file);
  return kept.exists ? kept.uri : null;
}

export async function releaseFile(uid: string, file: DraftFile): Promise<void> {
  const kept = placeOf(uid, file);
  if (kept.exists) kept.delete();
}

export async function releaseFilesOf(uid: string): Promise<void> {
  const folder = folderOf(uid);
  if (folder.exists) folder.delete();
}
