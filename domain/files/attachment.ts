import * as z from 'zod';

import { idSchema } from '../ids';
import type { ReceiptReading } from '../receipts/reading';

export const MAX_ATTACHMENTS = 10;
export const MAX_FILE_BYTES = 10 * 1024 ** 2;

export const FILE_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;
export type FileType = (typeof FILE_TYPES)[number];

/** The server records only `uploaded`; the other two describe a file still on the device. */
export type UploadState = 'pending' | 'uploaded' | 'failed';

/** Only photos have a thumbnail. */
export type FileVariant = 'full' | 'thumbnail';

export interface Attachment {
  id: string;
  requestId: string;
  submitterId: string;
  storagePath: string;
  /** Type, size and hash describe the stored bytes: a HEIC upload is kept as a JPEG. */
  mimeType: FileType;
  sizeBytes: number;
  sha256: string;
  fileName: string;
  uploadedAt: number;
  uploadState: UploadState;
  /** Set by the submit that includes the file. From then on it can never change or go. */
  sealed: boolean;
  /** Written once, by the `readReceipt` function. It may arrive after the file is sealed. */
  reading?: ReceiptReading;
}

export interface FileAddress {
  orgId: string;
  requestId: string;
  attachmentId: string;
}

export function storagePathOf(orgId: string, requestId: string, attachmentId: string): string {
  return `${orgId}/${requestId}/${attachmentId}`;
}

const pathSchema = z.tuple([idSchema, idSchema, idSchema]);

export function parseStoragePath(storagePath: string): FileAddress | null {
  const parsed = pathSchema.safeParse(storagePath.split('/'));
  if (!parsed.success) return null;
  const [orgId, requestId, attachmentId] = parsed.data;
  return { orgId, requestId, attachmentId };
}
