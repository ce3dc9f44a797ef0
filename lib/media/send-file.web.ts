import type { Reply, Transfer } from './transfer';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function sendFile(
  uri: string,
  { url, headers, signal, onProgress }: Transfer,
): Promise<Reply> {
  const file = await (await fetch(uri)).blob();
  signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut off'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}
