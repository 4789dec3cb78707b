import type { Bounds } from '../../geometry/bounds';
import { areDirectionsEqual } from '../../geometry/direction';
import { findSegmentContact } from '../../geometry/segmentContact';
import type { Point } from '../../geometry/vector';
import type { HalfEdge, WallGraph } from './wallGraph';

/** Centrelines nearer than this touch. Vertices are kept farther apart by every edit. */
const CONTACT_DISTANCE = 1e-7;

/** Returns a point where one of `edges` meets a wall of `graph` other than at a shared vertex. */
export function findWallCrossing(graph: WallGraph, edges: HalfEdge[]): Point | null {
  const boundsByWallIndex = graph.edges.map(getContactBounds);
  for (const edge of edges) {
    const { minX, minY, maxX, maxY } = boundsByWallIndex[edge.wallIndex];
    for (let index = 0; index < boundsByWallIndex.length; index++) {
      // Inlined, because a drag runs this for thousands of pairs in each frame.
      const other = boundsByWallIndex[index];
      if (other.minX > maxX || other.maxX < minX || other.minY > maxY || other.maxY < minY) continue;
      const crossing = index !== edge.wallIndex && findCrossing(edge, graph.edges[index]);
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
