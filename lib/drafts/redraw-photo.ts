import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { keptPhotoSize } from '@/domain/files/photo-size';

import type { Encoding } from './prepare-file';

export async function redrawPhoto(uri: string, { type, quality }: Encoding): Promise<string> {
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(keptPhotoSize(original)).renderAsync();
    return (await resized.saveAsync({ format, compress: quality })).uri;
  } finally {
    // Ten photos' native bitmaps can exhaust a phone's memory before garbage collection runs.
    for (const nativeObject of [context, original, resized]) nativeObject?.release();
  }
}
