import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export function openDownloadFolder(): Directory {
  const folder = new Directory(Paths.cache, 'downloads');
  folder.create({ idempotent: true });
  return folder;
}

export function cacheDownload(bytes: ArrayBuffer, mimeType: string): string {
  const file = new File(openDownloadFolder(), `${randomUUID()}.${mimeType.split('/')[1]}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function emptyDownloadCache(): void {
  openDownloadFolder().delete();
}
