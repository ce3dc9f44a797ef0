import { storagePathOf } from '@/domain/files/attachment';
import { isRefusal, type Problem, type Reason, refuse, refuseIfAny } from '@/domain/problems';

import { problemsIn } from '../i18n/problem-text';
import { heldDraft, setEntry, type Upload, useDrafts } from '../stores/drafts';
import { keptFileUri } from './kept-files';
import { type DraftFile, waitingFiles } from './local-draft';
import { amend, current, type Sync } from './sync-context';

const FINAL_REASONS: Reason[] = [
  'fileTypeNotSupported',
  'fileTooLarge',
  'fileEmpty',
  'fileDamaged',
  'tooManyPixels',
  'fileNotFound',
  'fileIdUsed',
];

/** Whether the fault is in the file itself, so that sending it again cannot help. */
export function isRefused(upload: Upload | undefined): boolean {
  return !!upload && 'problem' in upload && FINAL_REASONS.includes(upload.problem.reason);
}

/** Removals go first, since they make room under the limit. */
export async function syncFiles(sync: Sync): Promise<void> {
  for (const fileId of current(sync).removedIds) await removeFromServer(sync, fileId);

  const passing: Problem[] = [];
  for (const file of waitingFiles(current(sync))) {
    if (!isWanted(sync, file) || isRefused(useDrafts.getState().uploads[file.id])) continue;
    const [problem] = await upload(sync, file).then(() => [], problemsIn);
    const failure = problem && isWanted(sync, file) ? { problem } : undefined;
    setEntry('uploads', file.id, failure);
    if (failure && !isRefused(failure)) passing.push(failure.problem);
  }
  refuseIfAny(passing);
}

async function removeFromServer(sync: Sync, fileId: string): Promise<void> {
  const { orgId } = current(sync);
  try {
    await sync.services.mediaStoreFor(orgId).remove(storagePathOf(orgId, sync.id, fileId));
  } catch (error) {
    // A submitted file stays for the record. Leaving it out of the resubmit is all it takes.
    if (!isRefusal(error, 'fileSealed')) throw error;
  }
  await amend(sync, ({ removedIds }) => ({ removedIds: removedIds.filter((id) => id !== fileId) }));
}

function isWanted({ id, signal }: Sync, file: DraftFile): boolean {
  const draft = heldDraft(id);
  return !signal.aborted && !!draft && !draft.deleted && draft.form.attachmentIds.includes(file.id);
}

async function upload(sync: Sync, file: DraftFile): Promise<void> {
  const { uid, orgId } = current(sync);
  const media = sync.services.mediaStoreFor(orgId);
  const onProgress = (progress: number): void => setEntry('uploads', file.id, { progress });
  onProgress(0);

  const transfer = new AbortController();
  const stopWatching = useDrafts.subscribe(() => {
    if (!isWanted(sync, file)) transfer.abort();
  });
  try {
    const uri = await (file.copyOf ? media.getUrl(file.copyOf) : keptFileUri(uid, file));
    const local = { ...file, uri: uri ?? refuse('fileNotFound') };
    await media.put(sync.id, local, { onProgress, signal: transfer.signal });
  } finally {
    stopWatching();
  }

  await amend(sync, ({ files }) => ({
    files: files.map((other) => (other.id === file.id ? { ...other, uploaded: true } : other)),
  }));
}
