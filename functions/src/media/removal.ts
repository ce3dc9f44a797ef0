import type { FileAddress } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import { db, doc, read } from '../store';
import { deleteBytes } from './chunks';
import { changeFiles, recordsOf } from './records';

/** Safe to repeat, and to run for a file that is still on its way. */
export async function removeFile(member: Member, address: FileAddress): Promise<void> {
  const ref = doc(recordsOf(address), address.attachmentId);
  await changeFiles(member, address, async ({ tx, removedIds }) => {
    if ((await read(ref))?.sealed) refuse('fileSealed');
    tx.delete(ref);
    removedIds.add(ref.id);
  });
  await deleteBytes(address, ({ attachmentId }) => attachmentId === ref.id);
}

/** For a draft that has just been deleted: an upload still running then clears up after itself. */
export async function deleteRequestFiles(orgId: string, requestId: string): Promise<void> {
  await deleteBytes({ orgId, requestId }, () => true);
  await db.recursiveDelete(doc(paths.requests(orgId), requestId));
}
