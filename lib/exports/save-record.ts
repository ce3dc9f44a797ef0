import type { PDFDocument } from '@cantoo/pdf-lib';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';

import {
  type PrintableRecord,
  type RecordReceipt,
  renderRecordHtml,
} from '@/domain/reports/record-html';

import { openDownloadFolder } from '../media/download-cache';
import { createReceipt, type RecordFile } from './record-file';

/** In points. iOS ignores the style sheet's `@page` margin. */
const IOS_MARGINS = { top: 42, right: 42, bottom: 42, left: 42 };

/** Renders `record` and `files` to one PDF, and opens the share sheet with it. */
export async function saveRecord(record: PrintableRecord, files: RecordFile[]): Promise<void> {
  const receipts: RecordReceipt[] = [];
  const pdfReceipts: PDFDocument[] = [];
  for (const file of files) {
    if (file.mimeType === 'application/pdf') {
      const pdf = await loadPdf(new File(file.uri)).catch(() => null);
      const note = t(pdf ? 'finance.record.appended' : 'finance.record.unreadable');
      receipts.push(createReceipt(file, [], note));
      if (pdf) pdfReceipts.push(pdf);
    } else {
      // The web view that prints on iOS cannot load `file:` URLs.
      const dataUrl = `data:${file.mimeType};base64,${await new File(file.uri).base64()}`;
      receipts.push(createReceipt(file, [dataUrl]));
    }
  }

  const output = await printHtml(renderRecordHtml(record, receipts));
  for (const pdf of pdfReceipts) {
    for (const page of await output.copyPages(pdf, pdf.getPageIndices())) output.addPage(page);
  }

  const outputFile = new File(openDownloadFolder(), `${record.reference}.pdf`);
  outputFile.write(await output.save());
  await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function printHtml(html: string): Promise<PDFDocument> {
  const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
  const temporaryFile = new File(uri);
  try {
    return await loadPdf(temporaryFile);
  } finally {
    temporaryFile.delete();
  }
}

/** Rejects if `file` needs a password. The empty one opens a PDF that only restricts editing. */
async function loadPdf(file: File): Promise<PDFDocument> {
  const pdfLib = await import('@cantoo/pdf-lib');
  return pdfLib.PDFDocument.load(await file.bytes(), { password: '' });
}
