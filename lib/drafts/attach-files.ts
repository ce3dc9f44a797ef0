import { t } from 'i18next';

import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import { fileLabel } from '@/domain/files/file-name';
import { Refusal, refuse } from '@/domain/problems';

import { errorText } from '../i18n/problem-text';
import { newId } from '../new-id';
import { addFile, latestOf, type Start } from './edits';
import { keepFile } from './kept-files';
import type { PickedFile } from './pick-files';
import { prepareFile } from './prepare-file';

export type AttachResult = { pickedFile: PickedFile } & ({ fileId: string } | { error: unknown });

let queue: Promise<AttachResult[]> = Promise.resolve([]);

/** Returns one result per picked file. Files are processed serially, to bound memory use. */
export function attachFiles(start: Start, pickedFiles: PickedFile[]): Promise<AttachResult[]> {
  queue = queue.then(() => attachFilesSerially(start, pickedFiles));
  return queue;
}

export async function waitForAttachments(): Promise<void> {
  await queue;
}

export function listAttachErrors(results: AttachResult[]): string[] {
  return results
    .filter((result) => 'error' in result)
    .map(({ pickedFile, error }) => {
      const cause = error instanceof Refusal ? errorText(error) : t('editor.files.notKept');
      return t('editor.files.problem', { name: fileLabel(pickedFile.name), cause });
    });
}

async function attachFilesSerially(
  start: Start,
  pickedFiles: PickedFile[],
): Promise<AttachResult[]> {
  const results: AttachResult[] = [];
  let draft = start;
  for (const pickedFile of pickedFiles) {
    try {
      if (latestOf(draft).form.attachmentIds.length >= MAX_ATTACHMENTS) refuse('tooManyFiles');
      const { uri, mimeType } = await prepareFile(pickedFile);
      const file = { id: newId(), fileName: fileLabel(pickedFile.name), mimeType, uploaded: false };
      await keepFile(draft.uid, file, uri);
      draft = addFile(draft, file);
      results.push({ pickedFile, fileId: file.id });
    } catch (error) {
      results.push({ pickedFile, error });
    }
  }
  return results;
}
