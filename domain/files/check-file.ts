import { MAX_FILE_BYTES, type FileType } from './attachment';
import type { FileReason } from './reasons';

/** How much of a file's start `checkFile` needs: a PDF's header may sit anywhere in it. */
export const LEADING_BYTES = 1024;

export type FileCheck = { ok: true; mimeType: FileType } | { ok: false; reason: FileReason };

/** Judges a file by its size and content. Its name and claimed type count for nothing. */
export function checkFile(sizeBytes: number, leadingBytes: Uint8Array): FileCheck {
  if (sizeBytes === 0) return { ok: false, reason: 'fileEmpty' };
  const mimeType = typeOf(String.fromCharCode(...leadingBytes.subarray(0, LEADING_BYTES)));
  if (!mimeType) return { ok: false, reason: 'fileTypeNotSupported' };
  if (sizeBytes > MAX_FILE_BYTES) return { ok: false, reason: 'fileTooLarge' };
  return { ok: true, mimeType };
}

function typeOf(start: string): FileType | null {
  if (start.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (isHeic(start)) return 'image/heic';
  if (/%PDF-\d/.test(start)) return 'application/pdf';
  return null;
}

/** HEIC shares its container with AVIF and video; the first box lists what is inside. */
function isHeic(start: string): boolean {
  const brands = start.slice(8, start.charCodeAt(3));
  return start.startsWith('ftyp', 4) && /hei[cx]|hev[cx]/.test(brands);
}
