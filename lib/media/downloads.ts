import { refuse } from '@/domain/problems';

import { cacheDownload, emptyDownloadCache } from './download-cache';

export interface Download {
  bytes: ArrayBuffer;
  mimeType: string;
}

let localUrls = new Map<string, string>();

/** A stored file never changes, so each is fetched once while the app runs. */
export async function downloadOnce(
  url: string,
  download: () => Promise<Download>,
): Promise<string> {
  const known = localUrls.get(url);
  if (known) return known;

  const urlsAtStart = localUrls;
  const { bytes, mimeType } = await download();
  if (localUrls !== urlsAtStart) refuse('signedOut');

  // Nothing points to what an earlier run of the app downloaded.
  if (localUrls.size === 0) emptyDownloadCache();
  const localUrl = cacheDownload(bytes, mimeType);
  localUrls.set(url, localUrl);
  return localUrl;
}

/** For sign-out. A download that is still on its way is dropped when it arrives. */
export function clearDownloads(): void {
  localUrls = new Map();
  emptyDownloadCache();
}
