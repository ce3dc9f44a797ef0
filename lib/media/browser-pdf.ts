import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';

export async function loadPdf(uri: string, password?: string): Promise<PDFDocumentLoadingTask> {
  // With its worker's module already loaded, pdf.js needs no script to be hosted for it.
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = await (await fetch(uri)).arrayBuffer();
  return getDocument({ data, password, verbosity: VerbosityLevel.ERRORS });
}

export async function pagesOf(loading: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await loading.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws a page `width` pixels wide. Its words go inside the canvas, for screen readers. */
export async function drawPage(page: PDFPageProxy, width: number): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}
