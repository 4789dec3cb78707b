import { clamp } from '@/utils/numbers';
import {
  addVectors,
  getCrossProduct,
  getDistance,
  interpolatePoints,
  offsetPoint,
  subtractVectors,
} from './vector';
import type { Point } from './vector';

export type Segment = { start: Point; end: Point };
export type Line = { origin: Point; direction: Point };

const PARALLEL_TOLERANCE = 1e-9;

/** Returns where `point` projects on the segment's line: 0 at its start, 1 at its end, unclamped. */
export function getProjectionRatio(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return squaredLength === 0
    ? 0
    : ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
}

export function getClosestPointOnSegment(point: Point, segment: Segment): Point {
  return interpolatePoints(segment.start, segment.end, clamp(getProjectionRatio(point, segment), 0, 1));
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPointOnSegment(point, segment));
}

export function translateSegment({ start, end }: Segment, displacement: Point): Segment {
  return { start: addVectors(start, displacement), end: addVectors(end, displacement) };
}

export function reverseSegment({ start, end }: Segment): Segment {
  return { start: end, end: start };
}

/** Returns null for parallel lines. */
export function intersectLines(a: Line, b: Line): Point | null {
  const denominator = getCrossProduct(a.direction, b.direction);
  if (Math.abs(denominator) < PARALLEL_TOLERANCE) return null;
  const distance = getCrossProduct(subtractVectors(b.origin, a.origin), b.direction) / denominator;
  return offsetPoint(a.origin, a.direction, distance);
}

/** Endpoints count as intersections. Returns null for disjoint or parallel segments. */
export function intersectSegments(a: Segment, b: Segment): Point | null {
  const deltaA = subtractVectors(a.end, a.start);
  const deltaB = subtractVectors(b.end, b.start);
  const denominator = getCrossProduct(deltaA, deltaB);
  if (Math.abs(denominator) < PARALLEL_TOLERANCE) return null;
  const startOffset = subtractVectors(b.start, a.start);
  const ratioA = getCrossProduct(startOffset, deltaB) / denominator;
  const ratioB = getCrossProduct(startOffset, deltaA) / denominator;
  return isUnitRatio(ratioA) && isUnitRatio(ratioB) ? offsetPoint(a.start, deltaA, ratioA) : null;
}

function isUnitRatio(ratio: number): boolean {
  return ratio >= -PARALLEL_TOLERANCE && ratio <= 1 + PARALLEL_TOLERANCE;
}
