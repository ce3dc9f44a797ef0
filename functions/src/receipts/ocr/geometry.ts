export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle: its center, its size, and the direction of its width in radians. */
export interface Region extends Point {
  width: number;
  height: number;
  angle: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns `to - from` modulo π, in the range -π/2 to π/2, since a line has no direction. */
export function getAngleDifference(from: number, to: number): number {
  return Math.atan(Math.tan(to - from));
}

/** Returns the angle of the axis along which `points` have the greatest variance. */
export function getPrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the smallest region at `angle` that contains `points`. */
export function getBoundingRegion(points: Point[], angle: number): Region {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left + 1, height: bottom - top + 1, angle };
}
