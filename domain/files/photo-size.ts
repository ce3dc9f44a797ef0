export interface Size {
  width: number;
  height: number;
}

/** The most that is ever decoded. A 64-megapixel camera fits. */
export const MAX_PHOTO_PIXELS = 65_000_000;

const KEPT_PIXELS = 3_200_000;
const READABLE_SHORT_SIDE = 1000;

/**
 * The size at which a photo is kept. It is bounded by area and not by its longer side, so that a
 * long till roll stays wide enough to read.
 */
export function keptPhotoSize({ width, height }: Size): Size {
  const toFitArea = Math.sqrt(KEPT_PIXELS / (width * height));
  const toStayReadable = READABLE_SHORT_SIDE / Math.min(width, height);
  const scale = Math.min(1, Math.max(toFitArea, toStayReadable));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
