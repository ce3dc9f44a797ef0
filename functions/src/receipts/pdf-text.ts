import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import type { TextBox } from '@/domain/receipts/text-box';

import { openPhoto } from '../media/open-photo';
import { rotatePoint } from './ocr/geometry';
import { extractPhotoText } from './photo-text';

const MAX_PAGE_COUNT = 10;
const MAX_OCR_PAGE_COUNT = 3;
/** A text layer with fewer digits is a scanner's watermark or a page number. */
const MIN_TEXT_LAYER_DIGIT_COUNT = 6;
const RENDER_PIXEL_COUNT = 3_000_000;

/** Returns the text of the pages, stacked vertically. A page without a text layer goes to OCR. */
export async function extractPdfText(pdf: PDFDocumentProxy): Promise<TextBox[]> {
  const boxes: TextBox[] = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_PAGE_COUNT); pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const textLayer = await extractTextLayer(page);
    const digitCount = textLayer.flatMap(({ text }) => text.match(/\d/g) ?? []).length;
    const needsOcr = digitCount < MIN_TEXT_LAYER_DIGIT_COUNT && pageNumber <= MAX_OCR_PAGE_COUNT;
    const pageBoxes = needsOcr ? await recognizePage(page) : textLayer;
    page.cleanup();

    const previousBottom = boxes.reduce((max, { y, height }) => Math.max(max, y + height), 0);
    const pageTop = pageBoxes.reduce((min, { y, height }) => Math.min(min, y - height), Infinity);
    for (const box of pageBoxes) boxes.push({ ...box, y: box.y - pageTop + previousBottom });
  }
  return boxes;
}

async function extractTextLayer(page: PDFPageProxy): Promise<TextBox[]> {
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const { str: text, width, height } = item;
    const [cos = 1, sin = 0, , , x = 0, y = 0] = item.transform as number[];
    // The transform locates the start of the baseline, on a y axis that points up.
    const origin = rotatePoint({ x, y }, -Math.atan2(sin, cos));
    return {
      text,
      x: origin.x + width / 2,
      y: -origin.y - height / 2,
      width,
      height,
      confidence: 1,
    };
  });
}

async function recognizePage(page: PDFPageProxy): Promise<TextBox[]> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(RENDER_PIXEL_COUNT / (width * height)) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  return extractPhotoText(await openPhoto(await canvas.encode('png'), 'image/png'));
}
