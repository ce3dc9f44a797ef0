import type { FileAddress, FileVariant } from '@/domain/files/attachment';
import { type Path, paths } from '@/domain/paths';

import { collection, find } from '../store';

// The only module that knows where bytes are kept. A Firestore document holds 1 MiB and a commit a
// few, so a file is cut into chunks that are written and deleted one to a commit.

const CHUNK_BYTES = 900 * 1024;

/** One try at storing a file. Each has its own chunks, so racing tries cannot mix their bytes. */
export interface Upload extends FileAddress {
  uploadId: string;
}

type RequestAddress = Omit<FileAddress, 'attachmentId'>;
type ChunkOwner = Pick<Upload, 'attachmentId' | 'uploadId'>;

interface Chunk extends ChunkOwner {
  variant: FileVariant;
  index: number;
  count: number;
  bytes: Buffer;
}

const chunksOf = ({ orgId, requestId }: RequestAddress): Path<Chunk> =>
  `${paths.requests(orgId)}/${requestId}/fileChunks`;

export async function writeBytes(
  upload: Upload,
  variant: FileVariant,
  file: Buffer,
): Promise<void> {
  const { attachmentId, uploadId } = upload;
  const chunks = collection(chunksOf(upload));
  const count = Math.ceil(file.length / CHUNK_BYTES);
  for (let index = 0; index < count; index += 1) {
    const bytes = file.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    await chunks.add({ attachmentId, uploadId, variant, index, count, bytes });
  }
}

/** All of the bytes, or `null` if any are missing. */
export async function readBytes(upload: Upload, variant: FileVariant): Promise<Buffer | null> {
  const chunks = await find(
    collection(chunksOf(upload))
      .where('uploadId', '==', upload.uploadId)
      .where('variant', '==', variant),
  );
  if (chunks.length !== chunks[0]?.count) return null;
  return Buffer.concat(chunks.sort((a, b) => a.index - b.index).map(({ bytes }) => bytes));
}

export async function deleteBytes(
  request: RequestAddress,
  isUnwanted: (owner: ChunkOwner) => boolean,
): Promise<void> {
  const { docs } = await collection(chunksOf(request)).select('attachmentId', 'uploadId').get();
  const unwanted = docs.filter((chunk) => isUnwanted(chunk.data() as ChunkOwner));
  await Promise.all(unwanted.map((chunk) => chunk.ref.delete()));
}
