import type { Sharp } from 'sharp';

import type { FileType } from '@/domain/files/attachment';
import { MAX_PHOTO_PIXELS, type Size } from '@/domain/files/photo-size';
import { refuse } from '@/domain/problems';

import { orDamaged } from './or-damaged';

export interface Photo {
  /** Upright, and without the metadata of the file. */
  image: Sharp;
  size: Size;
}

// The decoders load on first use, so that they never slow another function's cold start.
export function openPhoto(bytes: Buffer, mimeType: FileType): Promise<Photo> {
  return mimeType === 'image/heic' ? openHeic(bytes) : openJpegOrPng(bytes);
}

async function openJpegOrPng(bytes: Buffer): Promise<Photo> {
  const { default: sharp } = await import('sharp');
  // Some phones write JPEGs that are whole but draw a warning, which sharp fails on by default.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: size } = await orDamaged(image.metadata());
  checkPixels(size);
  return { image, size };
}

async function openHeic(bytes: Buffer): Promise<Photo> {
  const { default: sharp } = await import('sharp');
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

function checkPixels({ width, height }: Size): void {
  if (width * height > MAX_PHOTO_PIXELS) refuse('tooManyPixels');
}
