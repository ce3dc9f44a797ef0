import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { checkRosterSize } from '@/domain/invites/parse-roster';

// Windows and Android often report Excel's MIME type for a CSV file.
const MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

/** Returns the picked file's text, or null if the picker is cancelled. */
export async function pickRosterText(): Promise<string | null> {
  const asset = (await getDocumentAsync({ type: MIME_TYPES, base64: false })).assets?.[0];
  if (!asset) return null;
  checkRosterSize(asset.size ?? 0);
  // `file` is set only on the web. Native platforms provide `uri`.
  return (asset.file ?? new File(asset.uri)).text();
}
