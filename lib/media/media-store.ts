import type { FileVariant } from '@/domain/files/attachment';

export interface LocalFile {
  /** Made on the device and kept across retries. It becomes the attachment's id. */
  id: string;
  fileName: string;
  /** A `file:` URI on a phone, a `blob:` URL on the web. */
  uri: string;
}

export interface PutOptions {
  /** Called with the share of the file that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Where one organization's files are kept. `put` and `remove` are safe to repeat. */
export interface MediaStore {
  /** Stores the file under a request that the server already has, and gives its storage path. */
  put(requestId: string, file: LocalFile, options?: PutOptions): Promise<string>;
  /** Gives a URL on this device, of the same kind as `LocalFile.uri`. */
  getUrl(storagePath: string, variant?: FileVariant): Promise<string>;
  /** Removes a file that was never submitted. Its id cannot be used again in that request. */
  remove(storagePath: string): Promise<void>;
}
