import type { Bounds } from './bounds';
import type { Segment } from './segment';
import { interpolatePoints } from './vector';

/** Returns the part of the segment within `bounds`, which may be infinite; null when there is none. */
export function clipSegment({ start, end }: Segment, bounds: Bounds): Segment | null {
  const rangeX = getRatioRange(start.x, end.x, bounds.minX, bounds.maxX);
  if (!rangeX) return null;
  const rangeY = getRatioRange(start.y, end.y, bounds.minY, bounds.maxY);
  if (!rangeY) return null;
  const startRatio = Math.max(0, rangeX.min, rangeY.min);
  const endRatio = Math.min(1, rangeX.max, rangeY.max);
  if (startRatio > endRatio) return null;
  return { start: interpolatePoints(start, end, startRatio), end: interpolatePoints(start, end, endRatio) };
}

function getRatioRange(start: number, end: number, min: number, max: number) {
  if ((start < min && end < min) || (start > max && end > max)) return null;
  if (start === end) return { min: 0, max: 1 };
  const ratioAtMin = (min - start) / (end - start);
  const ratioAtMax = (max - start) / (end - start);
  return { min: Math.min(ratioAtMin, ratioAtMax), max: Math.max(ratioAtMin, ratioAtMax) };
}
