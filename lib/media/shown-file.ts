import type { Attachment } from '@/domain/files/attachment';

/** A path on the server, or a URI on this device. */
export type FileSource = { storagePath: string } | { uri: string };

export type ShownFile = Pick<Attachment, 'id' | 'fileName' | 'mimeType'> & FileSource;
