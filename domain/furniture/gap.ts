import { clipSegment } from '../geometry/clipSegment';
import { fromBoxPoint, getHalfExtent, toBoxPoint } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import type { Segment } from '../geometry/segment';
import { EPSILON, getNormal, offsetPoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';

type Gap = Segment & { distance: number };

/** The nearest part of an edge: its distance from the box's centre, and its range across the strip. */
type NearestSpan = { distance: number; min: number; max: number };

export function getEdgeSegment({ center, axis, halfWidth }: OrientedBox): Segment {
  return { start: offsetPoint(center, axis, -halfWidth), end: offsetPoint(center, axis, halfWidth) };
}

/**
 * Measures from the box along the unit vector `direction` to the nearest edge in the strip that the box
 * would sweep; an edge that only touches the strip does not count. The distance is negative when the edge
 * is between the box's centre and its side.
 */
export function measureGap(box: OrientedBox, direction: Point, edges: Segment[]): Gap | null {
  const halfWidth = getHalfExtent(box, direction);
  const halfDepth = getHalfExtent(box, getNormal(direction));
  const strip: OrientedBox = { center: box.center, axis: direction, halfWidth, halfDepth };
  const stripBounds = { minX: 0, maxX: Infinity, minY: -halfDepth, maxY: halfDepth };

  let nearest: NearestSpan | null = null;
  for (let index = 0; index < edges.length; index++) {
    const start = toBoxPoint(strip, edges[index].start);
    const end = toBoxPoint(strip, edges[index].end);
    if (Math.min(start.y, end.y) > halfDepth - EPSILON || Math.max(start.y, end.y) < EPSILON - halfDepth)
      continue;
    const clipped = clipSegment({ start, end }, stripBounds);
    if (clipped) nearest = selectNearerSpan(nearest, getNearestSpan(clipped));
  }
  if (!nearest) return null;

  const y = (nearest.min + nearest.max) / 2;
  return {
    start: fromBoxPoint(strip, { x: halfWidth, y }),
    end: fromBoxPoint(strip, { x: nearest.distance, y }),
    distance: nearest.distance - halfWidth,
  };
}

function getNearestSpan({ start, end }: Segment): NearestSpan {
  if (Math.abs(start.x - end.x) <= EPSILON) {
    return { distance: start.x, min: Math.min(start.y, end.y), max: Math.max(start.y, end.y) };
  }
  const { x, y } = start.x < end.x ? start : end;
  return { distance: x, min: y, max: y };
}

/** Joins the spans of consecutive collinear edges, so that a split wall is measured like a whole one. */
function selectNearerSpan(a: NearestSpan | null, b: NearestSpan): NearestSpan {
  if (!a || b.distance < a.distance - EPSILON) return b;
  if (b.distance > a.distance + EPSILON) return a;
  if (b.min > a.max + EPSILON || a.min > b.max + EPSILON) return b.max - b.min > a.max - a.min ? b : a;
  return { distance: a.distance, min: Math.min(a.min, b.min), max: Math.max(a.max, b.max) };
}
