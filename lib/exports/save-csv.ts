import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openDownloadFolder } from '../media/download-cache';

/** Opens the share sheet. The file is in the download cache, which sign-out deletes. */
export async function saveCsv(fileName: string, text: string): Promise<void> {
  const file = new File(openDownloadFolder(), fileName);
  // Written as bytes, because a native string conversion can drop the byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
