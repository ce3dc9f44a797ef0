import type { PDFDocumentProxy } from 'pdfjs-dist';

import { refuse } from '@/domain/problems';

/** An A4 scan at 400 dpi. pdf.js skips larger images, whose decoding would exceed 1 GiB. */
const MAX_IMAGE_PIXEL_COUNT = 16_000_000;

/** Passes the opened PDF to `read`, then closes it. Returns null if it requires a password. */
export async function readPdf<T>(
  bytes: Buffer,
  read: (pdf: PDFDocumentProxy) => Promise<T>,
): Promise<T | null> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // A copy, because pdf.js detaches the buffer that it receives.
  const loading = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    maxImageSize: MAX_IMAGE_PIXEL_COUNT,
  });
  try {
    return await read(await loading.promise);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return null;
    refuse('fileDamaged');
  } finally {
    await loading.destroy();
  }
}
