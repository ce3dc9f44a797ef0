import type { Sharp } from 'sharp';

import type { Size } from '@/domain/files/photo-size';

import { type Region, rotatePoint } from './geometry';

/** An 8-bit grayscale image in row-major order. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

const WHITE = 255;

export async function createBitmap(image: Sharp, size: Size): Promise<Bitmap> {
  const pixels = await image
    .flatten({ background: 'white' })
    .resize({ ...size, fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();
  return { pixels, ...size };
}

export function rotateClockwise({ pixels, width, height }: Bitmap): Bitmap {
  const rotated = new Uint8Array(pixels.length).map((_, index) => {
    const x = index % height;
    const y = Math.floor(index / height);
    return pixels[(height - 1 - x) * width + y] ?? WHITE;
  });
  return { pixels: rotated, width: height, height: width };
}

/** Crops `region` from `page`, rotated to be horizontal and scaled to `size`. */
export function cropRegion(page: Bitmap, region: Region, { width, height }: Size): Bitmap {
  const columnStep = rotatePoint({ x: region.width / width, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.height / height }, region.angle);
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const column = (index % width) - width / 2;
    const row = Math.floor(index / width) - height / 2;
    return samplePixel(
      page,
      region.x + column * columnStep.x + row * rowStep.x,
      region.y + column * columnStep.y + row * rowStep.y,
    );
  });
  return { pixels, width, height };
}

/** Bilinear interpolation. Points outside the bitmap are white. */
function samplePixel({ pixels, width }: Bitmap, x: number, y: number): number {
  if (x < 0 || x > width - 1 || y < 0) return WHITE;
  const index = Math.floor(y) * width + Math.floor(x);
  const top = interpolateLevel(pixels[index], pixels[index + 1], x % 1);
  const bottom = interpolateLevel(pixels[index + width], pixels[index + width + 1], x % 1);
  return interpolateLevel(top, bottom, y % 1);
}

function interpolateLevel(from = WHITE, to = WHITE, fraction: number): number {
  return from + (to - from) * fraction;
}
