import { getFirestore } from 'firebase/firestore';
import { t } from 'i18next';

import type { StoredRequest } from '@/domain/requests/request';

import { newId } from '../new-id';
import { heldDraft, setEntry } from '../stores/drafts';
import { toast } from '../stores/toast';
import { releaseUploadedFiles } from './forget-drafts';
import { type Overtaken, waitingFiles } from './local-draft';
import { fetchFileCopies } from './own-attachments';
import { eraseDraft, storeDraft } from './storage';
import { current, type Sync } from './sync-context';

/** Moves the local version and its files to a new draft with the id `spareId`. `server` is unchanged. */
export async function forkDraft(sync: Sync, server: StoredRequest | null): Promise<void> {
  const copies = await fetchFileCopies(getFirestore(sync.services.app), current(sync), sync.id);
  const local = current(sync);
  if (heldDraft(local.spareId)) return eraseDraft(local);

  const available = [...waitingFiles(local), ...copies];
  const files = local.form.attachmentIds.flatMap(
    (fileId) => available.find(({ id }) => id === fileId) ?? [],
  );
  for (const { id } of files) setEntry('uploads', id);

  const moved = await storeDraft({
    ...local,
    id: local.spareId,
    spareId: newId(),
    movedBecause: getForkCause(server),
    form: { ...local.form, attachmentIds: files.map(({ id }) => id) },
    // The copies have no readings yet, which would reset the suggested fields.
    untouchedDefaults: copies.length > 0 ? {} : local.untouchedDefaults,
    files,
    removedIds: [],
    baseRevision: 0,
    edited: true,
    pushes: [],
    sentBack: false,
  });
  if (moved) await eraseDraft(local);
  await releaseUploadedFiles(local);
  toast(t('editor.moved.notice'), 'orange');
}

function getForkCause(server: StoredRequest | null): Overtaken {
  if (!server) return 'deleted';
  return server.status === 'draft' ? 'edited' : 'submitted';
}
