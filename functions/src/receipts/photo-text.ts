import { keptPhotoSize } from '@/domain/files/photo-size';
import type { TextBox } from '@/domain/receipts/text-box';

import type { Photo } from '../media/open-photo';
import { type Bitmap, createBitmap } from './ocr/bitmap';
import { detectLayout, getDetectionSize } from './ocr/detection';
import { getDeskewedCenter, type Layout } from './ocr/layout';
import { recognizeRegion } from './ocr/recognition';

const MAX_SAMPLE_COUNT = 6;
const SAMPLE_MIN_ASPECT_RATIO = 3;
const SAMPLE_MAX_ASPECT_RATIO = 5;
/** Inverted text does not reach this confidence, so the second orientation need not be tried. */
const UPRIGHT_CONFIDENCE = 0.92;
/** Bounds the time spent on a long receipt, whose fields are near its top and bottom. */
const MAX_REGION_COUNT = 180;

/** Recognizes the text of a photo taken at any angle. Positions are those on the upright page. */
export async function extractPhotoText({ image, size }: Photo): Promise<TextBox[]> {
  const detectionSize = getDetectionSize(size);
  const detectedLayout = await detectLayout(await createBitmap(image, detectionSize));

  const scale = Math.max(1, Math.round(keptPhotoSize(size).width / detectionSize.width));
  const page = await createBitmap(image, {
    width: detectionSize.width * scale,
    height: detectionSize.height * scale,
  });
  const layout = await orientLayout(page, scaleLayout(detectedLayout, scale));

  const lines = layout.regions
    .map((region) => ({ region, center: getDeskewedCenter(region, layout) }))
    .sort((a, b) => a.center.y - b.center.y);
  lines.splice(MAX_REGION_COUNT / 3, lines.length - MAX_REGION_COUNT);

  const boxes: TextBox[] = [];
  for (const { region, center } of lines) {
    const { text, confidence } = await recognizeRegion(page, region);
    if (text)
      boxes.push({ text, confidence, ...center, width: region.width, height: region.height });
  }
  return boxes;
}

function scaleLayout(layout: Layout, scale: number): Layout {
  const regions = layout.regions.map(({ x, y, width, height, angle }) => ({
    x: (x + 0.5) * scale,
    y: (y + 0.5) * scale,
    width: width * scale,
    height: height * scale,
    angle,
  }));
  return { ...layout, regions };
}

/** Returns `layout` or its rotation by π, whichever is recognized with the higher confidence. */
async function orientLayout(page: Bitmap, layout: Layout): Promise<Layout> {
  const confidence = await sampleConfidence(page, layout);
  if (confidence >= UPRIGHT_CONFIDENCE) return layout;
  const inverted = {
    angle: layout.angle + Math.PI,
    regions: layout.regions.map((region) => ({ ...region, angle: region.angle + Math.PI })),
  };
  return (await sampleConfidence(page, inverted)) > confidence ? inverted : layout;
}

/** Returns the mean recognition confidence over short crops of lines spread across the page. */
async function sampleConfidence(page: Bitmap, { regions }: Layout): Promise<number> {
  const lines = regions.filter(({ width, height }) => width >= SAMPLE_MIN_ASPECT_RATIO * height);
  const stride = Math.ceil(lines.length / MAX_SAMPLE_COUNT);
  const samples = lines.filter((_, index) => index % stride === 0);
  let confidenceSum = 0;
  for (const region of samples) {
    const width = Math.min(region.width, SAMPLE_MAX_ASPECT_RATIO * region.height);
    confidenceSum += (await recognizeRegion(page, { ...region, width })).confidence;
  }
  return confidenceSum / Math.max(1, samples.length);
}
