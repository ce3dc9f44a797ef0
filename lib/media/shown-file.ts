import type { Attachment } from '@/domain/files/attachment';

/** A file that the server has, or one that is so far only on this device. */
export type ShownFile = Pick<Attachment, 'id' | 'fileName' | 'mimeType'> &
  ({ storagePath: string } | { uri: string });
