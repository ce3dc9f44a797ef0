import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export const downloadFolder = (): Directory => new Directory(Paths.cache, 'downloads');

export function cacheDownload(bytes: ArrayBuffer, mimeType: string): string {
  downloadFolder().create({ idempotent: true });
  const file = new File(downloadFolder(), `${randomUUID()}.${mimeType.split('/')[1]}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function emptyDownloadCache(): void {
  if (downloadFolder().exists) downloadFolder().delete();
}
