import { cacheDownload } from '../media/download-cache';
import { saveCopy } from '../media/save-copy';

const MIME_TYPE = 'text/csv';

export async function saveCsv(fileName: string, text: string): Promise<void> {
  const url = cacheDownload(new TextEncoder().encode(text).buffer, MIME_TYPE);
  await saveCopy(url, fileName, MIME_TYPE);
}
