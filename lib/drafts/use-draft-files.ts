import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storagePathOf } from '@/domain/files/attachment';
import type { Receipt } from '@/domain/requests/suggestions';

import { useLiveList } from '../api/live';
import type { ShownFile } from '../media/shown-file';
import { useMember } from '../stores/session';
import { keptFileUri } from './kept-files';
import { ownAttachments } from './own-attachments';
import { useLocalDraft } from './use-drafts';

export type ListedFile = ShownFile & Receipt & { place: 'server' | 'thisDevice' | 'anotherDevice' };

/** The files of one's own request, wherever each of them is by now. */
export function useDraftFiles(requestId: string, attachmentIds: string[]): ListedFile[] {
  const { t } = useTranslation();
  const { id: uid, orgId } = useMember();
  const addedHere = useLocalDraft(requestId)?.files ?? [];
  const allAddedHere = attachmentIds.every((fileId) => addedHere.some(({ id }) => id === fileId));
  const stored = useLiveList(allAddedHere ? null : ownAttachments({ uid, orgId }, requestId));

  const kept = addedHere.filter(({ uploaded, copyOf }) => !uploaded && !copyOf);
  const uris = useQueries({
    queries: kept.map((file) => ({
      queryKey: ['keptFile', file.id],
      queryFn: () => keptFileUri(uid, file),
      networkMode: 'always' as const,
    })),
  });

  return attachmentIds.map((id): ListedFile => {
    const storagePath = storagePathOf(orgId, requestId, id);
    const added = addedHere.find((file) => file.id === id);
    if (added && !added.uploaded) {
      const uri = uris[kept.indexOf(added)]?.data ?? '';
      const source = added.copyOf ? { storagePath: added.copyOf } : { uri };
      return { ...added, ...source, place: 'thisDevice' };
    }
    const known = added ?? stored.data?.find((file) => file.id === id);
    if (known) return { ...known, storagePath, place: 'server' };

    const place = stored.isCurrent ? 'anotherDevice' : 'server';
    return { id, fileName: t('editor.files.unnamed'), mimeType: 'image/jpeg', uri: '', place };
  });
}
