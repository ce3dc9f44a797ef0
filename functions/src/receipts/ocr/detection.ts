import type { Size } from '@/domain/files/photo-size';

import { type Bitmap, rotateClockwise } from './bitmap';
import { findConnectedComponents } from './connected-components';
import { fitLayout, getLineFraction, type Layout } from './layout';
import { loadModels } from './models';

const TARGET_PIXEL_COUNT = 600_000;
const MAX_PIXEL_COUNT = 1_400_000;
const MIN_SHORT_SIDE = 416;
/** The detector requires sides that are multiples of this. */
const STRIDE = 32;
/** With this fraction of the text in horizontal lines, the page is not sideways. */
const MIN_HORIZONTAL_FRACTION = 0.4;

/** Returns the size to which a photo is scaled for `detectLayout`. */
export function getDetectionSize({ width, height }: Size): Size {
  const targetScale = Math.sqrt(TARGET_PIXEL_COUNT / (width * height));
  const minScale = MIN_SHORT_SIDE / Math.min(width, height);
  const maxScale = Math.min(
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_PIXEL_COUNT / STRIDE / Math.max(width, height),
  );
  const scale = Math.min(Math.max(targetScale, minScale), maxScale);
  const scaleSide = (side: number): number =>
    STRIDE * Math.max(1, Math.round((side * scale) / STRIDE));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** The detector is trained on horizontal lines, so a page with few is also tried rotated by 90°. */
export async function detectLayout(page: Bitmap): Promise<Layout> {
  const { runDetection } = await loadModels();
  const layout = fitLayout(findConnectedComponents(await runDetection(page), page.width));
  const horizontalFraction = getLineFraction(layout) * Math.abs(Math.cos(layout.angle));
  if (horizontalFraction >= MIN_HORIZONTAL_FRACTION) return layout;

  const probabilities = await runDetection(rotateClockwise(page));
  const sidewaysLayout = fitLayout(
    findConnectedComponents(probabilities, page.height).map((points) =>
      points.map(({ x, y }) => ({ x: y, y: page.height - 1 - x })),
    ),
  );
  const verticalFraction =
    getLineFraction(sidewaysLayout) * Math.abs(Math.sin(sidewaysLayout.angle));
  return verticalFraction > horizontalFraction ? sidewaysLayout : layout;
}
