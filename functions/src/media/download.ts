import type { FileAddress, FileType, FileVariant } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { refuse } from '@/domain/problems';
import { owns } from '@/domain/requests/permissions';

import { doc, read } from '../store';
import { readBytes } from './chunks';
import { readableRequest, recordsOf } from './records';

export interface DownloadedFile {
  mimeType: FileType;
  bytes: Buffer;
}

export async function downloadFile(
  member: Member,
  address: FileAddress,
  variant: FileVariant,
): Promise<DownloadedFile> {
  const [request, record] = await Promise.all([
    readableRequest(member, address),
    read(doc(recordsOf(address), address.attachmentId)),
  ]);
  if (!record || !(record.sealed || owns(member, request))) refuse('fileNotFound');

  const bytes = await readBytes({ ...address, uploadId: record.uploadId }, variant);
  if (!bytes) refuse('fileNotFound');
  return { bytes, mimeType: variant === 'thumbnail' ? 'image/jpeg' : record.mimeType };
}
