import type { FileAddress, FileType, FileVariant } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { refuse } from '@/domain/problems';

import { readBytes } from './chunks';
import { requireReadableFile } from './records';

export interface DownloadedFile {
  mimeType: FileType;
  bytes: Buffer;
}

export async function downloadFile(
  member: Member,
  address: FileAddress,
  variant: FileVariant,
): Promise<DownloadedFile> {
  const record = await requireReadableFile(member, address);
  const bytes = await readBytes({ ...address, uploadId: record.uploadId }, variant);
  if (!bytes) refuse('fileNotFound');
  return { bytes, mimeType: variant === 'thumbnail' ? 'image/jpeg' : record.mimeType };
}
