import { getRingEdges } from './polygon';
import { areSegmentBoundsApart, findSegmentContact } from './segmentContact';
import type { Point } from './vector';

/** Returns a point where two non-adjacent edges of `rings` cross or touch, or null when there is none. */
export function findRingCrossing(rings: Point[][]): Point | null {
  const edges = rings.flatMap(getRingEdges);
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    for (let otherIndex = index + 1; otherIndex < edges.length; otherIndex++) {
      const other = edges[otherIndex];
      if (edge.end === other.start || edge.start === other.end) continue;
      if (areSegmentBoundsApart(edge, other)) continue;
      const contact = findSegmentContact(edge, other);
      if (contact) return contact;
    }
  }
  return null;
}
