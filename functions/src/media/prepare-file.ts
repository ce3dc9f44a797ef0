import { MAX_FILE_BYTES, type FileType } from '@/domain/files/attachment';
import { keptPhotoSize } from '@/domain/files/photo-size';

import { readPdf } from './open-pdf';
import { openPhoto, type Photo } from './open-photo';
import { orDamaged } from './or-damaged';

export interface PreparedFile {
  mimeType: FileType;
  full: Buffer;
  thumbnail?: Buffer;
}

const THUMBNAIL_SIDE = 320;

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * Turns an upload into what is stored, or refuses it. Files are decoded one at a time, so that an
 * instance's peak memory is that of one photo however many arrive together.
 */
export function prepareFile(bytes: Buffer, mimeType: FileType): Promise<PreparedFile> {
  const prepared = lastInLine.then(() => processFile(bytes, mimeType));
  lastInLine = Promise.allSettled([prepared]);
  return prepared;
}

async function processFile(bytes: Buffer, mimeType: FileType): Promise<PreparedFile> {
  if (mimeType === 'application/pdf') {
    await readPdf(bytes, (pdf) => pdf.getPage(pdf.numPages));
    return { mimeType, full: bytes };
  }
  return orDamaged(encodePhoto(await openPhoto(bytes, mimeType), mimeType));
}

/** Encoding afresh is what drops the location, and anything else that rode along with the pixels. */
async function encodePhoto({ image, size }: Photo, sentAs: FileType): Promise<PreparedFile> {
  const onWhite = image.flatten({ background: 'white' });
  const thumbnail = await onWhite
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { position: 'top' })
    .jpeg()
    .toBuffer();
  const kept = onWhite.resize({ ...keptPhotoSize(size), fit: 'fill' });

  // A screenshot's text stays crisp as PNG.
  const png = sentAs === 'image/png' ? await kept.png().toBuffer() : null;
  if (png && png.length <= MAX_FILE_BYTES) return { mimeType: 'image/png', full: png, thumbnail };
  return { mimeType: 'image/jpeg', full: await kept.jpeg().toBuffer(), thumbnail };
}
