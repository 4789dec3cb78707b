import type { Bounds } from './bounds';
import { interpolatePoints } from './vector';
import type { Point } from './vector';

/**
 * Returns the part of `ring` within `bounds`, which may be infinite. Where a concave ring is cut into
 * several parts, edges of zero area along the bounds join them.
 */
export function clipRing(ring: Point[], { minX, minY, maxX, maxY }: Bounds): Point[] {
  const clippedInX = clipToHalfPlane(clipToHalfPlane(ring, 1, 0, minX), -1, 0, -maxX);
  return clipToHalfPlane(clipToHalfPlane(clippedInX, 0, 1, minY), 0, -1, -maxY);
}

/** Keeps the points whose projection on the normal is at least `limit`. */
export function clipToHalfPlane(ring: Point[], normalX: number, normalY: number, limit: number): Point[] {
  if (ring.length === 0 || limit === -Infinity) return ring;
  const clipped: Point[] = [];
  let previous = ring[ring.length - 1];
  let previousDistance = previous.x * normalX + previous.y * normalY - limit;
  for (let index = 0; index < ring.length; index++) {
    const point = ring[index];
    const distance = point.x * normalX + point.y * normalY - limit;
    if (distance * previousDistance < 0) {
      clipped.push(interpolatePoints(previous, point, previousDistance / (previousDistance - distance)));
    }
    if (distance >= 0) clipped.push(point);
    previous = point;
    previousDistance = distance;
  }
  return clipped;
}
