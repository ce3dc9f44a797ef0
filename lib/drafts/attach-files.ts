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

let lastInLine: Promise<string[]> = Promise.resolve([]);

/**
 * Adds the files that pass, and says in words why each of the others did not. They are prepared
 * one at a time, so that memory only ever holds one photo.
 */
export function attachFiles(start: Start, picked: PickedFile[]): Promise<string[]> {
  lastInLine = lastInLine.then(() => attachEach(start, picked));
  return lastInLine;
}

export async function whenAttached(): Promise<void> {
  await lastInLine;
}

async function attachEach(start: Start, picked: PickedFile[]): Promise<string[]> {
  const refusals: string[] = [];
  let draft = start;
  for (const original of picked) {
    const fileName = fileLabel(original.name);
    try {
      if (latestOf(draft).form.attachmentIds.length >= MAX_ATTACHMENTS) refuse('tooManyFiles');
      const { uri, mimeType } = await prepareFile(original);
      const file = { id: newId(), fileName, mimeType, uploaded: false };
      await keepFile(draft.uid, file, uri);
      draft = addFile(draft, file);
    } catch (error) {
      const cause = error instanceof Refusal ? errorText(error) : t('editor.files.notKept');
      refusals.push(t('editor.files.problem', { name: fileName, cause }));
    }
  }
  return refusals;
}
