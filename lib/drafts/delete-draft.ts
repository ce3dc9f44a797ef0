import { t } from 'i18next';

import type { Draft } from '@/domain/requests/draft';

import { confirm } from '../stores/confirm';
import { toast } from '../stores/toast';
import { latestOf, createStartFromRequest } from './edits';
import { forgetDraft } from './forget-drafts';
import { storeDraft } from './storage';

/** Answers whether the person went ahead. Offline, the server's copy goes on reconnecting. */
export async function confirmAndDeleteDraft(draft: Draft): Promise<boolean> {
  const agreed = await confirm({
    title: t('editor.delete.title'),
    message: t('editor.delete.message'),
    action: t('editor.delete.action'),
    destructive: true,
  });
  if (!agreed) return false;

  const local = latestOf(createStartFromRequest(draft));
  const neverSent = local.baseRevision === 0 && local.pushes.length === 0;
  void (neverSent ? forgetDraft(local) : storeDraft({ ...local, deleted: true }));
  toast(t('editor.delete.done'));
  return true;
}
