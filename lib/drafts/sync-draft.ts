import { t } from 'i18next';

import { createForm } from '@/domain/requests/draft';
import type { StoredRequest } from '@/domain/requests/request';
import { pickValues } from '@/domain/requests/suggestions';

import { sendCommand } from '../api/commands';
import { newId } from '../new-id';
import { toast } from '../stores/toast';
import { reconcileDraft } from './exchange';
import { forgetDraft } from './forget-drafts';
import { forkDraft } from './fork-draft';
import type { LocalDraft } from './local-draft';
import { amend, current, type Sync } from './sync-context';
import { syncFiles } from './sync-files';

/** Synchronizes one draft with the server. Idempotent, so it can be rerun after an interruption. */
export async function syncDraft(sync: Sync): Promise<void> {
  const { step, local, server } = await reconcileDraft(sync);
  const wasEditedDuringSync = current(sync).updatedAt !== local.updatedAt;
  if (wasEditedDuringSync && (step === 'pull' || step === 'drop')) return syncDraft(sync);

  switch (step) {
    case 'keep':
      return syncFiles(sync);
    case 'push':
      await amend(sync, () => ({
        baseRevision: (server?.revision ?? 0) + 1,
        edited: wasEditedDuringSync,
        pushes: [],
      }));
      return syncFiles(sync);
    case 'pull':
      if (!server) return;
      await amend(sync, (draft) => getPulledChanges(draft, server));
      return syncFiles(sync);
    case 'keepBoth':
      return forkDraft(sync, server);
    case 'delete':
      await sendCommand(sync.services, {
        name: 'deleteDraft',
        input: { requestId: local.id },
        orgId: local.orgId,
        operationId: newId(),
      });
      return forgetDraft(current(sync));
    case 'drop':
      if (local.deleted && server) toast(t('editor.delete.overtaken'), 'orange');
      return forgetDraft(local);
  }
}

function getPulledChanges(local: LocalDraft, server: StoredRequest): Partial<LocalDraft> {
  const form = createForm(server, local.locale);
  return {
    form,
    // A field that changed on another device counts as touched.
    untouchedDefaults: pickValues(
      local.untouchedDefaults,
      (field) => form[field] === local.form[field],
    ),
    updatedAt: server.updatedAt,
    baseRevision: server.revision,
    edited: false,
    pushes: [],
  };
}
