import type { Bounds } from '@/domain/geometry/bounds';
import type { Size } from '../viewTransform';

/** Screen points of penetration that still count as touching. */
const TOLERANCE = 0.01;

/**
 * Returns the maximal rectangles within `rectangles` that overlap none of `obstacles` and are at least
 * `minSize`. The results may overlap each other.
 */
export function subtractObstacles(rectangles: Bounds[], obstacles: Bounds[], minSize: Size): Bounds[] {
  let remaining = rectangles;
  for (let index = 0; index < obstacles.length && remaining.length > 0; index++) {
    remaining = subtractObstacle(remaining, obstacles[index], minSize);
  }
  return remaining;
}

function subtractObstacle(rectangles: Bounds[], obstacle: Bounds, { width, height }: Size): Bounds[] {
  const kept: Bounds[] = [];
  const remainders: Bounds[] = [];
  for (let index = 0; index < rectangles.length; index++) {
    const { minX, minY, maxX, maxY } = rectangles[index];
    const isClear =
      obstacle.minX >= maxX - TOLERANCE ||
      obstacle.maxX <= minX + TOLERANCE ||
      obstacle.minY >= maxY - TOLERANCE ||
      obstacle.maxY <= minY + TOLERANCE;
    if (isClear) {
      kept.push(rectangles[index]);
      continue;
    }
    if (obstacle.minX - minX >= width) remainders.push({ minX, minY, maxX: obstacle.minX, maxY });
    if (maxX - obstacle.maxX >= width) remainders.push({ minX: obstacle.maxX, minY, maxX, maxY });
    if (obstacle.minY - minY >= height) remainders.push({ minX, minY, maxX, maxY: obstacle.minY });
    if (maxY - obstacle.maxY >= height) remainders.push({ minX, minY: obstacle.maxY, maxX, maxY });
  }
  for (let remainder = remainders.pop(); remainder; remainder = remainders.pop()) {
    if (!isContainedInAny(remainder, remainders) && !isContainedInAny(remainder, kept)) kept.push(remainder);
  }
  return kept;
}

function isContainedInAny({ minX, minY, maxX, maxY }: Bounds, rectangles: Bounds[]): boolean {
  for (let index = 0; index < rectangles.length; index++) {
    const other = rectangles[index];
    if (other.minX <= minX && other.minY <= minY && other.maxX >= maxX && other.maxY >= maxY) return true;
  }
  return false;
}
