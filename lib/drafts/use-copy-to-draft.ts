import { useMutation, onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { StackActions, useNavigation } from '@react-navigation/native';

import { refuse } from '@/domain/problems';
import { createForm } from '@/domain/requests/draft';
import type { SubmittedRequest } from '@/domain/requests/request';

import { useFirestore } from '../api/refs';
import { errorText } from '../i18n/problem-text';
import { deviceLocale } from '../locale';
import { newId } from '../new-id';
import { useMember, useOrganization } from '../stores/session';
import { toast } from '../stores/toast';
import { createBlankStart, editDraft } from './edits';
import { fetchFileCopies } from './own-attachments';

interface CopyToDraft {
  /** Creates the draft and opens it in the editor. Errors are shown as a toast. */
  copyToDraft(): void;
  busy: boolean;
}

/** Offer it if `canCopyRequest` is true. The sync worker uploads the draft's copies of the files. */
export function useCopyToDraft(request: SubmittedRequest): CopyToDraft {
  const firestore = useFirestore();
  const navigation = useNavigation();
  const member = useMember();
  const organization = useOrganization();

  async function createCopy(): Promise<string> {
    const { attachmentIds } = request;
    if (!onlineManager.isOnline()) refuse('offline');
    const start = createBlankStart(newId(), member, organization);
    const copies = await fetchFileCopies(firestore, start, request.id).catch(() =>
      refuse('unreachable'),
    );
    const files = attachmentIds
      .flatMap((fileId) => copies.find(({ id }) => id === fileId) ?? [])
      .map((file) => ({ ...file, id: newId() }));
    const form = { ...createForm(request, deviceLocale), attachmentIds: files.map(({ id }) => id) };
    await editDraft({ ...start, files }, form);
    return start.id;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: createCopy,
    onSuccess: (requestId) => {
      toast(t('editor.copied', { reference: request.reference }));
      navigation.dispatch(StackActions.push('Editor', { requestId }));
    },
    onError: (error) => toast(errorText(error), 'red'),
  });
  return { copyToDraft: () => mutate(), busy: isPending };
}
