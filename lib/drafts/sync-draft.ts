import { t } from 'i18next';

import { formOf } from '@/domain/requests/draft';

import { sendCommand } from '../api/commands';
import { newId } from '../new-id';
import { toast } from '../stores/toast';
import { exchange } from './exchange';
import { forgetDraft } from './forget-drafts';
import { keepBoth } from './keep-both';
import { amend, current, type Sync } from './sync-context';
import { syncFiles } from './sync-files';

/** Brings one draft into step with the server. It is safe to cut off anywhere and run again. */
export async function syncDraft(sync: Sync): Promise<void> {
  const { step, local, server } = await exchange(sync);
  const editedMeanwhile = current(sync).updatedAt !== local.updatedAt;
  if (editedMeanwhile && (step === 'pull' || step === 'drop')) return syncDraft(sync);

  switch (step) {
    case 'keep':
      return syncFiles(sync);
    case 'push':
      await amend(sync, () => ({
        baseRevision: (server?.revision ?? 0) + 1,
        edited: editedMeanwhile,
        pushes: [],
      }));
      return syncFiles(sync);
    case 'pull':
      if (!server) return;
      await amend(sync, ({ locale }) => ({
        form: formOf(server, locale),
        updatedAt: server.updatedAt,
        baseRevision: server.revision,
        edited: false,
        pushes: [],
      }));
      return syncFiles(sync);
    case 'keepBoth':
      return keepBoth(sync, server);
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
