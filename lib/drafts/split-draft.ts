import { isRefusal } from '@/domain/problems';

import { attachFiles, type AttachResult } from './attach-files';
import { removeFile, type Start } from './edits';

/** Returns the `results` that are still attached, or were refused only for exceeding the limit. */
export function listSplittableFiles(start: Start, results: AttachResult[]): AttachResult[] {
  return results.filter((result) =>
    'fileId' in result
      ? start.form.attachmentIds.includes(result.fileId)
      : isRefusal(result.error, 'tooManyFiles'),
  );
}

/**
 * Moves each of `files` from `start` to a draft of its own. A file is removed from `start` only
 * after the new draft holds a copy.
 */
export async function moveFilesToNewDrafts(
  start: Start,
  files: AttachResult[],
  createStart: () => Start,
): Promise<AttachResult[]> {
  const results: AttachResult[] = [];
  for (const file of files) {
    const copies = await attachFiles(createStart(), [file.pickedFile]);
    const isCopied = copies.every((copy) => 'fileId' in copy);
    if (isCopied && 'fileId' in file) await removeFile(start, file.fileId);
    results.push(...copies);
  }
  return results;
}
