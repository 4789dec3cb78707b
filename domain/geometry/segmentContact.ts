import { getDistanceToSegment, intersectSegments } from './segment';
import type { Segment } from './segment';
import { EPSILON } from './vector';
import type { Point } from './vector';

/** A rejection test without allocation: true when the bounding boxes are more than `margin` apart. */
export function areSegmentBoundsApart(a: Segment, b: Segment, margin = EPSILON): boolean {
  return (
    areIntervalsApart(a.start.x, a.end.x, b.start.x, b.end.x, margin) ||
    areIntervalsApart(a.start.y, a.end.y, b.start.y, b.end.y, margin)
  );
}

function areIntervalsApart(a1: number, a2: number, b1: number, b2: number, margin: number): boolean {
  return (
    (a1 < a2 ? a1 : a2) - (b1 > b2 ? b1 : b2) > margin || (b1 < b2 ? b1 : b2) - (a1 > a2 ? a1 : a2) > margin
  );
}

/** Returns a point where the segments cross or come within `tolerance`, collinear overlaps included. */
export function findSegmentContact(a: Segment, b: Segment, tolerance = EPSILON): Point | null {
  if (getDistanceToSegment(a.start, b) <= tolerance) return a.start;
  if (getDistanceToSegment(a.end, b) <= tolerance) return a.end;
  if (getDistanceToSegment(b.start, a) <= tolerance) return b.start;
  if (getDistanceToSegment(b.end, a) <= tolerance) return b.end;
  return intersectSegments(a, b);
}
