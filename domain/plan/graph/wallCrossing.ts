import { mergeBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/bounds';
import { areDirectionsEqual } from '../../geometry/direction';
import { findSegmentContact } from '../../geometry/segmentContact';
import type { Point } from '../../geometry/vector';
import type { HalfEdge, WallGraph } from './wallGraph';

/** Centrelines nearer than this touch. Vertices are kept farther apart by every edit. */
const CONTACT_DISTANCE = 1e-7;

/** Returns a point where one of `edges` meets a wall of `graph` other than at a shared vertex. */
export function findWallCrossing(graph: WallGraph, edges: HalfEdge[]): Point | null {
  if (edges.length === 0) return null;
  const searchBounds = edges.map(getContactBounds).reduce(mergeBounds);
  const candidates = graph.edges.filter((edge) => isEdgeInBounds(edge, searchBounds));
  const candidateBounds = candidates.map(getContactBounds);
  for (const edge of edges) {
    const { minX, minY, maxX, maxY } = getContactBounds(edge);
    for (let index = 0; index < candidates.length; index++) {
      // Inlined, because a drag runs this for thousands of pairs in each frame.
      const other = candidateBounds[index];
      if (other.minX > maxX || other.maxX < minX || other.minY > maxY || other.maxY < minY) continue;
      const candidate = candidates[index];
      const crossing = candidate.wallIndex !== edge.wallIndex && findCrossing(edge, candidate);
      if (crossing) return { x: crossing.x, y: crossing.y };
    }
  }
  return null;
}

function getContactBounds({ start, end }: HalfEdge): Bounds {
  return {
    minX: Math.min(start.x, end.x) - CONTACT_DISTANCE,
    minY: Math.min(start.y, end.y) - CONTACT_DISTANCE,
    maxX: Math.max(start.x, end.x) + CONTACT_DISTANCE,
    maxY: Math.max(start.y, end.y) + CONTACT_DISTANCE,
  };
}

/** True when the bounding box of the edge overlaps `bounds`. */
function isEdgeInBounds({ start, end }: HalfEdge, { minX, minY, maxX, maxY }: Bounds): boolean {
  return (
    (start.y <= maxY || end.y <= maxY) &&
    (start.y >= minY || end.y >= minY) &&
    (start.x <= maxX || end.x <= maxX) &&
    (start.x >= minX || end.x >= minX)
  );
}

function findCrossing(a: HalfEdge, b: HalfEdge): Point | null {
  if (a.start === b.start) return findOverlap(a, b);
  if (a.start === b.end) return findOverlap(a, b.twin);
  if (a.end === b.start) return findOverlap(a.twin, b);
  if (a.end === b.end) return findOverlap(a.twin, b.twin);
  return findSegmentContact(a, b, CONTACT_DISTANCE);
}

/** `a` and `b` leave the same vertex. */
function findOverlap(a: HalfEdge, b: HalfEdge): Point | null {
  return areDirectionsEqual(a.direction, b.direction) ? a.start : null;
}
