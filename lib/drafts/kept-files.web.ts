import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { DraftFile } from './local-draft';

const store = createStore('pocketback', 'receipts');
const urls = new Map<string, string>();

const keyOf = (uid: string, { id }: DraftFile): string => `${uid}/${id}`;

/** Stores the bytes themselves: a picked file is only a pointer to something that may be moved. */
export async function keepFile(uid: string, file: DraftFile, uri: string): Promise<void> {
  await set(keyOf(uid, file), await (await fetch(uri)).arrayBuffer(), store);
}

export async function keptFileUri(uid: string, file: DraftFile): Promise<string | null> {
  const key = keyOf(uid, file);
  const bytes = await get<ArrayBuffer>(key, store);
  if (!bytes) return null;
  const url = urls.get(key) ?? URL.createObjectURL(new Blob([bytes], { type: file.mimeType }));
  urls.set(key, url);
  return url;
}

export async function releaseFile(uid: string, file: DraftFile): Promise<void> {
  const key = keyOf(uid, file);
  await del(key, store);
  URL.revokeObjectURL(urls.get(key) ?? '');
  urls.delete(key);
}

export async function releaseFilesOf(uid: string): Promise<void> {
  const theirs = (await keys<string>(store)).filter((key) => key.startsWith(`${uid}/`));
  await delMany(theirs, store);
}
