import type { default as Decoder, Sharp } from 'sharp';

import type { FileType } from '@/domain/files/attachment';
import { MAX_PHOTO_PIXELS, type Size } from '@/domain/files/photo-size';
import { refuse } from '@/domain/problems';

import { orDamaged } from './or-damaged';

export interface Photo {
  /** Upright, and without the metadata of the file. */
  image: Sharp;
  size: Size;
}

/** Decoders load on first use, so that they never slow another function's cold start. */
async function loadSharp(): Promise<typeof Decoder> {
  const { default: sharp } = await import('sharp');
  // No photo is opened twice, and the cache would hold on to hundreds of megabytes for each.
  sharp.cache(false);
  return sharp;
}

export function openPhoto(bytes: Buffer, mimeType: FileType): Promise<Photo> {
  return mimeType === 'image/heic' ? openHeic(bytes) : openJpegOrPng(bytes);
}

async function openJpegOrPng(bytes: Buffer): Promise<Photo> {
  const sharp = await loadSharp();
  // Some phones write JPEGs that are whole but draw a warning, which sharp fails on by default.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: size } = await orDamaged(image.metadata());
  checkPixels(size);
  return { image, size };
}

async function openHeic(bytes: Buffer): Promise<Photo> {
  if (isCutShort(bytes)) refuse('fileDamaged');
  const sharp = await loadSharp();
  const { default: decode } = await import('heic-decode');
  const pictures = await orDamaged(decode.all({ buffer: bytes }));
  try {
    const [picture] = pictures;
    if (!picture) refuse('fileDamaged');
    checkPixels(picture);
    const { data, ...size } = await orDamaged(picture.decode());
    return { image: sharp(data, { raw: { ...size, channels: 4 } }), size };
  } finally {
    pictures.dispose();
  }
}

/** The HEIC decoder leaves missing tiles blank, so the pixel box's stated length is checked. */
function isCutShort(heic: Buffer): boolean {
  for (let start = 0; start + 16 <= heic.length;) {
    const stated = heic.readUInt32BE(start);
    const length = stated === 1 ? Number(heic.readBigUInt64BE(start + 8)) : stated;
    if (heic.toString('latin1', start + 4, start + 8) === 'mdat')
      return start + length > heic.length;
    start += Math.max(length, 8);
  }
  return false;
}

function checkPixels({ width, height }: Size): void {
  if (width * height > MAX_PHOTO_PIXELS) refuse('tooManyPixels');
}
