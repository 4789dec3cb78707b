import type { Point } from './vector';

/** Unit vectors whose cross product is below this value are parallel. */
const PARALLEL_SINE = 1e-6;

/** True for unit vectors with the same or the opposite direction. */
export function areParallel(a: Point, b: Point): boolean {
  return Math.abs(a.x * b.y - a.y * b.x) < PARALLEL_SINE;
}

export function areDirectionsEqual(a: Point, b: Point): boolean {
  return a.x * b.x + a.y * b.y > 0 && areParallel(a, b);
}

/** Returns the signed distance from `origin` to `point`, measured along the unit vector `direction`. */
export function getDistanceAlong(origin: Point, direction: Point, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Returns the distance of `point` from the line through `origin`, positive on the right of `direction`. */
export function getDistanceAcross(origin: Point, direction: Point, point: Point): number {
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}
