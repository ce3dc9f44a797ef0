import sharp from 'sharp';

import type { FileToUpload } from '@/dev/client/drafts';

/** Returns an 8 × 8 JPEG, for tests in which the content of the receipt is irrelevant. */
export async function createSmallReceipt(): Promise<FileToUpload> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'ivory' } });
  return { name: 'receipt.jpg', bytes: await image.jpeg().toBuffer() };
}
