import { t } from 'i18next';

import {
  type PrintableRecord,
  type RecordReceipt,
  renderRecordHtml,
} from '@/domain/reports/record-html';

import { drawPage, loadPdf, pagesOf } from '../media/browser-pdf';
import { createReceipt, type RecordFile } from './record-file';

const PDF_PAGE_WIDTH_PIXELS = 1400;

/** Opens the browser's print dialog, which saves `record` and `files` as one PDF. */
export async function saveRecord(record: PrintableRecord, files: RecordFile[]): Promise<void> {
  const receipts: RecordReceipt[] = [];
  for (const file of files) {
    const isPdf = file.mimeType === 'application/pdf';
    receipts.push(isPdf ? await rasterizePdf(file) : createReceipt(file, [file.uri]));
  }

  const frame = await appendFrame(renderRecordHtml(record, receipts));
  // The browser takes the default file name from the top document's title.
  const previousTitle = document.title;
  document.title = record.reference;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = previousTitle;
    frame.remove();
  });
  frame.contentWindow?.print();
}

async function rasterizePdf(file: RecordFile): Promise<RecordReceipt> {
  const loadingTask = await loadPdf(file.uri);
  try {
    const imageUrls: string[] = [];
    for (const page of await pagesOf(loadingTask)) {
      const canvas = await drawPage(page, PDF_PAGE_WIDTH_PIXELS);
      imageUrls.push(canvas.toDataURL('image/jpeg'));
    }
    return createReceipt(file, imageUrls);
  } catch {
    return createReceipt(file, [], t('finance.record.unreadable'));
  } finally {
    await loadingTask.destroy();
  }
}

/** Resolves when the frame and its images have loaded. */
function appendFrame(html: string): Promise<HTMLIFrameElement> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}
