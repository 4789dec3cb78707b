import { DEFAULT_WALL_THICKNESS } from '@/constants/limits';
import type { Segment } from '@/domain/geometry/segment';
import { getDirection, getDistance, getDotProduct } from '@/domain/geometry/vector';
import { addRoom, addRoomAlongWalls, addWall, setWallLength } from '@/domain/plan';
import { acceptEdit } from '@/domain/plan/editResult';
import type { EditResult } from '@/domain/plan/editResult';
import { alignClosedOutline } from '@/domain/plan/snapping/alignOutline';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import type { Floor } from '@/domain/plan/types';
import { findDraftCrossing, findFaceAlong, getDraftEdges, getMeasuredEdge, isOnWall } from './draftEdits';

export function addClosedRoom(floor: Floor, outline: Outline): EditResult {
  return addRoom(floor, alignClosedOutline(floor, outline), { lockedEdgeIndices: outline.lockedEdgeIndices });
}

/** Returns null unless the draft runs from a wall to a wall and encloses a new room with them. */
export function tryAddRoomAlongWalls(
  floor: Floor,
  { points, lockedEdgeIndices }: Outline,
): EditResult | null {
  const isBetweenWalls =
    points.length > 1 && isOnWall(floor, points[0]) && isOnWall(floor, points[points.length - 1]);
  if (!isBetweenWalls || findDraftCrossing(points)) return null;
  const result = addRoomAlongWalls(floor, points, { lockedEdgeIndices });
  return result.ok && result.floor.rooms.length > floor.rooms.length ? result : null;
}

/** Types the length of `edge` on the face that it became, so that the face reads and holds that value. */
function lockWallLength(floor: Floor, edge: Segment): EditResult {
  const face = findFaceAlong(floor, edge);
  if (!face) return acceptEdit(floor);
  const isForward = getDotProduct(getDirection(face.start, face.end), getDirection(edge.start, edge.end)) > 0;
  const length = getDistance(edge.start, edge.end);
  return setWallLength(floor, { faceId: face.id, length, movingEnd: isForward ? 'end' : 'start' });
}

export function addWallChain(floor: Floor, { points, lockedEdgeIndices }: Outline): EditResult {
  const edges = getDraftEdges(points);
  const edits = [
    ...edges.map(
      (edge) => (current: Floor) => addWall(current, { ...edge, thickness: DEFAULT_WALL_THICKNESS }),
    ),
    ...lockedEdgeIndices.map(
      (index) => (current: Floor) => lockWallLength(current, getMeasuredEdge(floor, 'wall', edges[index])),
    ),
  ];
  return edits.reduce((result: EditResult, edit) => {
    if (!result.ok) return result;
    const nextResult = edit(result.floor);
    return nextResult.ok
      ? acceptEdit(nextResult.floor, [...result.notices, ...nextResult.notices])
      : nextResult;
  }, acceptEdit(floor));
}
