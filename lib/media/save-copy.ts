import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openDownloadFolder } from './download-cache';

/** Opens the system's share sheet, which also saves to Files, on a copy that has the right name. */
export async function saveCopy(uri: string, name: string, mimeType: string): Promise<void> {
  const copy = new File(openDownloadFolder(), name);
  await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType });
}
