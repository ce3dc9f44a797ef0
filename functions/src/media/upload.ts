import { createHash, randomUUID } from 'node:crypto';

import {
  type Attachment,
  type FileAddress,
  MAX_ATTACHMENTS,
  storagePathOf,
} from '@/domain/files/attachment';
import { checkFile } from '@/domain/files/check-file';
import { fileLabel } from '@/domain/files/file-name';
import type { Member } from '@/domain/organization/member';
import { refuse } from '@/domain/problems';
import { mayEdit } from '@/domain/requests/permissions';

import { collection, doc, find, read } from '../store';
import { deleteBytes, type Upload, writeBytes } from './chunks';
import { prepareFile } from './prepare-file';
import { changeFiles, type FileRecord, ownRequest, recordsOf } from './records';

interface SentFile {
  name: string;
  bytes: Buffer;
}

/** Writes the bytes first and the record last, so that a recorded file is always whole. */
export async function uploadFile(
  member: Member,
  address: FileAddress,
  sent: SentFile,
): Promise<Attachment> {
  const { orgId, requestId, attachmentId } = address;
  await ownRequest(member, address);
  const check = checkFile(sent.bytes.length, sent.bytes);
  if (!check.ok) refuse(check.reason);
  const { mimeType, full, thumbnail } = await prepareFile(sent.bytes, check.mimeType);

  const upload = { ...address, uploadId: randomUUID() };
  let recorded: FileRecord | null;
  try {
    await writeBytes(upload, 'full', full);
    if (thumbnail) await writeBytes(upload, 'thumbnail', thumbnail);
    await addRecord(member, address, {
      id: attachmentId,
      requestId,
      submitterId: member.id,
      storagePath: storagePathOf(orgId, requestId, attachmentId),
      fileName: fileLabel(sent.name),
      mimeType,
      sizeBytes: full.length,
      sha256: sha256(full),
      sentSha256: sha256(sent.bytes),
      uploadId: upload.uploadId,
      uploadedAt: Date.now(),
      uploadState: 'uploaded',
      sealed: false,
    });
  } finally {
    // Read back rather than assumed: a commit can succeed and still report a failure.
    recorded = await read(doc(recordsOf(address), attachmentId));
    await deleteSpareBytes(upload, recorded);
  }
  return recorded ?? refuse('fileIdUsed');
}

function addRecord(member: Member, address: FileAddress, record: FileRecord): Promise<void> {
  const records = collection(recordsOf(address));
  return changeFiles(member, address, async ({ tx, request, removedIds }) => {
    const files = await find(records);
    const earlier = files.find(({ id }) => id === record.id);
    if (earlier?.sentSha256 === record.sentSha256) return;

    if (earlier?.sealed) refuse('fileSealed');
    if (earlier || removedIds.has(record.id)) refuse('fileIdUsed');
    if (!mayEdit(member, request)) refuse('filesClosed');
    if (files.filter(({ sealed }) => !sealed).length >= MAX_ATTACHMENTS) refuse('tooManyFiles');
    tx.create(records.doc(record.id), record);
  });
}

/** Once one try is recorded no other can be, so the bytes of the rest go too, crashed ones included. */
function deleteSpareBytes(upload: Upload, recorded: FileRecord | null): Promise<void> {
  return deleteBytes(upload, ({ attachmentId, uploadId }) =>
    recorded
      ? attachmentId === recorded.id && uploadId !== recorded.uploadId
      : uploadId === upload.uploadId,
  );
}

function sha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
