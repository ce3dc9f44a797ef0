import { getDocsFromServer } from 'firebase/firestore';
import { t } from 'i18next';

import type { StoredRequest } from '@/domain/requests/request';

import { buildQuery } from '../api/live';
import { newId } from '../new-id';
import { heldDraft, setEntry } from '../stores/drafts';
import { toast } from '../stores/toast';
import { type DraftFile, type Overtaken, waitingFiles } from './local-draft';
import { ownAttachments } from './own-attachments';
import { eraseDraft, storeDraft } from './storage';
import { current, type Sync } from './sync-context';

/** Leaves the server's version alone, and moves this device's to a new draft, files and all. */
export async function keepBoth(sync: Sync, server: StoredRequest | null): Promise<void> {
  const stored = await storedFiles(sync);
  const local = current(sync);
  if (heldDraft(local.spareId)) return eraseDraft(local);

  const available = [...waitingFiles(local), ...stored];
  const files = local.form.attachmentIds.flatMap(
    (fileId) => available.find(({ id }) => id === fileId) ?? [],
  );
  for (const { id } of files) setEntry('uploads', id);

  const moved = await storeDraft({
    ...local,
    id: local.spareId,
    spareId: newId(),
    movedBecause: causeOf(server),
    form: { ...local.form, attachmentIds: files.map(({ id }) => id) },
    files,
    removedIds: [],
    baseRevision: 0,
    edited: true,
    pushes: [],
    sentBack: false,
  });
  if (moved) await eraseDraft(local);
  toast(t('editor.moved.notice'), 'orange');
}

async function storedFiles(sync: Sync): Promise<DraftFile[]> {
  const query = buildQuery(sync.services.firestore, ownAttachments(current(sync), sync.id));
  return (await getDocsFromServer(query)).docs.map((row) => {
    const { id, fileName, mimeType, storagePath } = row.data();
    return { id, fileName, mimeType, uploaded: false, copyOf: storagePath };
  });
}

function causeOf(server: StoredRequest | null): Overtaken {
  if (!server) return 'deleted';
  return server.status === 'draft' ? 'edited' : 'submitted';
}
