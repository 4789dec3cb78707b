import { doBoundsOverlap } from './bounds';
import type { Bounds } from './bounds';

/** Returns null for bounds that are disjoint. */
export function intersectBounds(a: Bounds, b: Bounds): Bounds | null {
  if (!doBoundsOverlap(a, b)) return null;
  return {
    minX: Math.max(a.minX, b.minX),
    minY: Math.max(a.minY, b.minY),
    maxX: Math.min(a.maxX, b.maxX),
    maxY: Math.min(a.maxY, b.maxY),
  };
}
