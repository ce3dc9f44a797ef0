import { t } from 'i18next';

import type { Draft } from '@/domain/requests/draft';

import { confirm } from '../stores/confirm';
import { toast } from '../stores/toast';
import { latestOf, createStartFromRequest } from './edits';
import { forgetDraft } from './forget-drafts';
import { storeDraft } from './storage';

/** Returns false if the user cancels. Offline, the server's copy is deleted on reconnection. */
export async function confirmAndDeleteDraft(draft: Draft): Promise<boolean> {
  const isConfirmed = await confirm({
    title: t('editor.delete.title'),
    message: t('editor.delete.message'),
    action: t('editor.delete.action'),
    destructive: true,
  });
  if (!isConfirmed) return false;

  const local = latestOf(createStartFromRequest(draft));
  const isLocalOnly = local.baseRevision === 0 && local.pushes.length === 0;
  void (isLocalOnly ? forgetDraft(local) : storeDraft({ ...local, deleted: true }));
  toast(t('editor.delete.done'));
  return true;
}
