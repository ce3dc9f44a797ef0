import { File } from 'expo-file-system';

import type { Reply, Transfer } from './transfer';

/** The system streams the file from disk, and on iOS carries on with the app in the background. */
export function sendFile(
  uri: string,
  { url, headers, signal, onProgress }: Transfer,
): Promise<Reply> {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}
