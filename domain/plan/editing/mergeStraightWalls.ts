import { areDirectionsEqual } from '../../geometry/direction';
import { getDirection, getDistance } from '../../geometry/vector';
import { getFloorLayout } from '../graph/floorLayout';
import { isStraightJoint } from '../graph/wallGraph';
import type { Vertex } from '../types';
import { getOtherVertex, getWallsAt, reconnectWall, removeDraftWall } from './wallDraft';
import type { WallDraft } from './wallDraft';

/**
 * Merges the pairs of collinear walls of one thickness that the edit left without a junction between them.
 * A straight joint that the floor had before is a split point that the user made, and stays.
 */
export function mergeStraightWalls(draft: WallDraft): void {
  const { outgoingByVertexId } = getFloorLayout(draft.floor);
  const degrees = new Map<Vertex, number>();
  draft.walls.forEach(({ start, end }) => {
    degrees.set(start, (degrees.get(start) ?? 0) + 1);
    degrees.set(end, (degrees.get(end) ?? 0) + 1);
  });
  degrees.forEach((degree, vertex) => {
    if (degree === 2 && !isStraightJoint(outgoingByVertexId.get(vertex.id) ?? []))
      mergeWallsAt(draft, vertex);
  });
}

/** The longer wall keeps its id and materials. */
function mergeWallsAt(draft: WallDraft, vertex: Vertex): void {
  const [longer, shorter] = getWallsAt(draft, vertex).sort(
    (a, b) => getDistance(b.start, b.end) - getDistance(a.start, a.end),
  );
  const longerEnd = getOtherVertex(longer, vertex);
  const shorterEnd = getOtherVertex(shorter, vertex);
  if (longer.wall.thickness !== shorter.wall.thickness) return;
  if (!areDirectionsEqual(getDirection(longerEnd, vertex), getDirection(vertex, shorterEnd))) return;

  draft.walls[draft.walls.indexOf(longer)] =
    longer.start === vertex
      ? reconnectWall(longer.wall, shorterEnd, longerEnd)
      : reconnectWall(longer.wall, longerEnd, shorterEnd);
  removeDraftWall(draft, shorter);
}
