import type { FileType } from '@/domain/files/attachment';
import type { TextBox } from '@/domain/receipts/text-box';

import { readPdf } from '../media/open-pdf';
import { openPhoto } from '../media/open-photo';
import { extractPdfText } from './pdf-text';
import { extractPhotoText } from './photo-text';

/** Extracts the text of a photo or a PDF in this process. A password-protected PDF has none. */
export async function extractText(bytes: Buffer, mimeType: FileType): Promise<TextBox[]> {
  if (mimeType === 'application/pdf') return (await readPdf(bytes, extractPdfText)) ?? [];
  return extractPhotoText(await openPhoto(bytes, mimeType));
}
