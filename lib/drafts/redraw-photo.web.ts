import { keptPhotoSize } from '@/domain/files/photo-size';

import type { Encoding } from './prepare-file';

export async function redrawPhoto(uri: string, encoding: Encoding): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = keptPhotoSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(await canvas.convertToBlob(encoding));
}
