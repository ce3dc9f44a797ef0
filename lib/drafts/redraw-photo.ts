import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { keptPhotoSize } from '@/domain/files/photo-size';

import type { Encoding } from './prepare-file';

export async function redrawPhoto(uri: string, { type, quality }: Encoding): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const shrunk = await context.resize(keptPhotoSize(upright)).renderAsync();
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await shrunk.saveAsync({ format, compress: quality });
  // Left to the garbage collector, ten photos' pixels could exhaust a small phone's memory.
  for (const pixels of [context, upright, shrunk]) pixels.release();
  return saved.uri;
}
