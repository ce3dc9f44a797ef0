import {
  getAngleDifference,
  getBoundingRegion,
  getPrincipalAngle,
  type Point,
  type Region,
  rotatePoint,
} from './geometry';

export interface Layout {
  regions: Region[];
  /** The dominant direction of the text lines, in radians. */
  angle: number;
}

/** Below this ratio of width to height, a component's own angle is unreliable. */
const MIN_LINE_ASPECT_RATIO = 4;
const MAX_ANGLE_DEVIATION = 0.3;
/** The detector marks a shrunken core of each line. This is DBNet's ratio for expanding it. */
const UNCLIP_RATIO = 1.6;
/** The vertical distance, in line heights, over which lines are assumed to share a slope. */
const SLOPE_RADIUS = 5;

/** Fits a region to each component. Shape alone leaves every angle ambiguous by π. */
export function fitLayout(components: Point[][]): Layout {
  const fits = components.map((points) => ({
    points,
    region: getBoundingRegion(points, getPrincipalAngle(points)),
  }));
  const angle = getMedianAngle(fits.map(({ region }) => region).filter(isLine));
  const regions = fits.map(({ points, region }) => {
    const deviation = getAngleDifference(angle, region.angle);
    const hasOwnAngle = isLine(region) && Math.abs(deviation) < MAX_ANGLE_DEVIATION;
    return unclipRegion(getBoundingRegion(points, hasOwnAngle ? angle + deviation : angle));
  });
  return { regions: regions.filter(({ width, height }) => width > height / 2), angle };
}

/** Returns the fraction of the text's area that lies in long lines, from 0 to 1. */
export function getLineFraction({ regions }: Layout): number {
  return regions.length === 0 ? 0 : sumAreas(regions.filter(isLine)) / sumAreas(regions);
}

/**
 * Returns the center of `region` on the deskewed page. Perspective and curled paper make the slope
 * vary down the page, so `y` is also corrected by the mean slope of the nearby lines.
 */
export function getDeskewedCenter(region: Region, { regions, angle }: Layout): Point {
  const center = rotatePoint(region, -angle);
  let weightSum = 0;
  let slopeSum = 0;
  let widthSum = 0;
  let xSum = 0;
  for (const line of regions.filter(isLine)) {
    const { x, y } = rotatePoint(line, -angle);
    const distance = (y - center.y) / (SLOPE_RADIUS * line.height);
    const weight = line.width ** 2 / (1 + distance ** 4);
    weightSum += weight;
    slopeSum += weight * Math.tan(line.angle - angle);
    widthSum += line.width;
    xSum += line.width * x;
  }
  if (weightSum === 0) return center;
  return { x: center.x, y: center.y - (center.x - xSum / widthSum) * (slopeSum / weightSum) };
}

function sumAreas(regions: Region[]): number {
  return regions.reduce((sum, { width, height }) => sum + width * height, 0);
}

function isLine({ width, height }: Region): boolean {
  return width >= MIN_LINE_ASPECT_RATIO * height;
}

/** Returns the width-weighted median angle, which is robust to stamps and handwriting. */
function getMedianAngle(lines: Region[]): number {
  const deviations = lines.map(({ angle }) =>
    lines.reduce(
      (sum, line) => sum + line.width * Math.abs(getAngleDifference(angle, line.angle)),
      0,
    ),
  );
  return lines[deviations.indexOf(Math.min(...deviations))]?.angle ?? 0;
}

function unclipRegion(region: Region): Region {
  const { width, height } = region;
  const margin = (UNCLIP_RATIO * width * height) / (width + height);
  return { ...region, width: width + margin, height: height + margin };
}
