import type { PDFDocumentProxy } from 'pdfjs-dist';

import { refuse } from '@/domain/problems';

/** Opens a PDF for the length of `read`. One that needs a password gives `null`. */
export async function withPdf<T>(
  bytes: Buffer,
  read: (pdf: PDFDocumentProxy) => Promise<T>,
): Promise<T | null> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // A copy, because pdf.js takes the memory that it is given.
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS });
  try {
    return await read(await loading.promise);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return null;
    refuse('fileDamaged');
  } finally {
    await loading.destroy();
  }
}
