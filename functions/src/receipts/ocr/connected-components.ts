import type { Point } from './geometry';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 12;

/** Groups the text pixels of the detector's probability map into 4-connected components. */
export function findConnectedComponents(probabilities: Float32Array, width: number): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const components: Point[][] = [];

  probabilities.forEach((startProbability, startIndex) => {
    if (startProbability < MIN_PIXEL_PROBABILITY || isVisited[startIndex]) return;
    const points: Point[] = [];
    const queue = [startIndex];
    let probabilitySum = 0;
    for (const index of queue) {
      const probability = probabilities[index] ?? 0;
      if (probability < MIN_PIXEL_PROBABILITY || isVisited[index]) continue;
      isVisited[index] = 1;
      probabilitySum += probability;
      const x = index % width;
      points.push({ x, y: Math.floor(index / width) });
      queue.push(index - width, index + width);
      if (x > 0) queue.push(index - 1);
      if (x < width - 1) queue.push(index + 1);
    }
    const meanProbability = probabilitySum / points.length;
    if (points.length >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY) {
      components.push(points);
    }
  });
  return components;
}
