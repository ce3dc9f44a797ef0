import { type Firestore, getDocsFromServer } from 'firebase/firestore';

import type { Attachment } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';

import { type ListSpec, buildQuery } from '../api/live';
import type { DraftFile, Owner } from './local-draft';

/** Every file that the server holds under one's own request, sealed or not. */
export function ownAttachments({ uid, orgId }: Owner, requestId: string): ListSpec<Attachment> {
  return { path: paths.attachments(orgId, requestId), where: [['submitterId', '==', uid]] };
}

/** Returns the attachments of `requestId` as files that another draft downloads and uploads again. */
export async function fetchFileCopies(
  firestore: Firestore,
  owner: Owner,
  requestId: string,
): Promise<DraftFile[]> {
  const { docs } = await getDocsFromServer(buildQuery(firestore, ownAttachments(owner, requestId)));
  return docs.map((snapshot) => {
    const { id, fileName, mimeType, storagePath } = snapshot.data();
    return { id, fileName, mimeType, uploaded: false, copyOf: storagePath };
  });
}
