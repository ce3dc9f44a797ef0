import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storagePathOf } from '@/domain/files/attachment';
import type { Receipt } from '@/domain/requests/suggestions';

import { useLiveList } from '../api/live';
import type { FileSource, ShownFile } from '../media/shown-file';
import { useMember } from '../stores/session';
import { keptFileUri } from './kept-files';
import type { DraftFile } from './local-draft';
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

  const localFiles = addedHere.filter(prefersLocalCopy);
  const uriQueries = useQueries({
    queries: localFiles.map((file) => ({
      queryKey: ['keptFile', file.id],
      queryFn: () => keptFileUri(uid, file),
      networkMode: 'always' as const,
    })),
  });

  function getSource(file: DraftFile): FileSource {
    if (file.copyOf && !file.uploaded) return { storagePath: file.copyOf };
    const uriQuery = uriQueries[localFiles.indexOf(file)];
    const isLocal = !file.uploaded || uriQuery?.isPending || uriQuery?.data;
    if (isLocal) return { uri: uriQuery?.data ?? '' };
    return { storagePath: storagePathOf(orgId, requestId, file.id) };
  }

  return attachmentIds.map((id): ListedFile => {
    const added = addedHere.find((file) => file.id === id);
    if (added)
      return { ...added, ...getSource(added), place: added.uploaded ? 'server' : 'thisDevice' };

    const attachment = stored.data?.find((file) => file.id === id);
    if (attachment) return { ...attachment, place: 'server' };

    const place = stored.isCurrent ? 'anotherDevice' : 'server';
    return { id, fileName: t('editor.files.unnamed'), mimeType: 'image/jpeg', uri: '', place };
  });
}

/**
 * Also true after the upload, because changing the source would reload an open viewer. A HEIC is
 * the exception: the device could not decode it, and the server's copy is a JPEG.
 */
function prefersLocalCopy({ copyOf, uploaded, mimeType }: DraftFile): boolean {
  return !copyOf && !(uploaded && mimeType === 'image/heic');
}
