import { Image } from 'react-native';

import { type FileType, MAX_FILE_BYTES } from '@/domain/files/attachment';
import { checkFile, LEADING_BYTES } from '@/domain/files/check-file';
import { MAX_PHOTO_PIXELS } from '@/domain/files/photo-size';
import { Refusal, refuse } from '@/domain/problems';

import type { PickedFile } from './pick-files';
import { readUpTo } from './read-file';
import { redrawPhoto } from './redraw-photo';

export interface Encoding {
  type: 'image/jpeg' | 'image/png';
  quality: number;
}

interface PreparedFile {
  uri: string;
  mimeType: FileType;
}

const JPEG_QUALITY = 0.8;
const PDF_END = [...'%%EOF'].map((character) => character.charCodeAt(0));

/** Gives what to upload in a picked file's place, or refuses it while the person can pick again. */
export async function prepareFile({ uri, fromCamera }: PickedFile): Promise<PreparedFile> {
  // Nobody chooses how heavy their camera's pictures are, and they are about to be shrunk.
  const bytes = await readUpTo(uri, fromCamera ? LEADING_BYTES : MAX_FILE_BYTES + 1);
  const check = checkFile(bytes.length, bytes);
  if (!check.ok) refuse(check.reason);

  const { mimeType } = check;
  if (mimeType !== 'application/pdf') return preparePhoto({ uri, mimeType });
  return hasPdfEnd(bytes) ? { uri, mimeType } : refuse('fileDamaged');
}

/** Drawing a photo afresh turns it upright, shrinks it, and leaves its location behind. */
async function preparePhoto(photo: PreparedFile): Promise<PreparedFile> {
  const type = photo.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  try {
    if ((await pixelCount(photo.uri)) > MAX_PHOTO_PIXELS) refuse('tooManyPixels');
    return { uri: await redrawPhoto(photo.uri, { type, quality: JPEG_QUALITY }), mimeType: type };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // Most browsers and older Android phones cannot read HEIC, so the server converts it.
    return photo.mimeType === 'image/heic' ? photo : refuse('fileDamaged');
  }
}

function pixelCount(uri: string): Promise<number> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width * height), reject),
  );
}

/** A download that was cut short lacks it. The server looks deeper. */
function hasPdfEnd(bytes: Uint8Array): boolean {
  for (let start = bytes.length - PDF_END.length; start >= 0; start -= 1) {
    if (PDF_END.every((byte, offset) => bytes[start + offset] === byte)) return true;
  }
  return false;
}
