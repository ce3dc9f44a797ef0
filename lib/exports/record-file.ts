import { t } from 'i18next';

import type { RecordReceipt } from '@/domain/reports/record-html';
import type { SealedFile } from '@/domain/requests/log';

/** A sealed file that has been downloaded to the local `uri`. */
export type RecordFile = SealedFile & { uri: string };

/** The hash lets an auditor match the printed receipt to the sealed file. */
export function createReceipt(
  { fileName, sha256 }: RecordFile,
  imageUrls: string[],
  note?: string,
): RecordReceipt {
  const hashNote = t('finance.record.hash', { sha256 });
  return { fileName, imageUrls, notes: note ? [hashNote, note] : [hashNote] };
}
