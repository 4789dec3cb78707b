import { areDirectionsEqual } from '../../geometry/direction';
import { areSegmentBoundsApart, findSegmentContact } from '../../geometry/segmentContact';
import type { Point } from '../../geometry/vector';
import type { HalfEdge, WallGraph } from './wallGraph';

/** Centrelines nearer than this touch. Vertices are kept farther apart by every edit. */
const CONTACT_DISTANCE = 1e-7;

/** Returns a point where one of `edges` meets a wall of `graph` other than at a shared vertex. */
export function findWallCrossing(graph: WallGraph, edges: HalfEdge[]): Point | null {
  for (const edge of edges) {
    for (let index = 0; index < graph.edges.length; index++) {
      const other = graph.edges[index];
      if (other === edge || areSegmentBoundsApart(edge, other)) continue;
      const crossing = findCrossing(edge, other);
      if (crossing) return { x: crossing.x, y: crossing.y };
    }
  }
  return null;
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
