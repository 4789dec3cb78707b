import { getRingEdges, getSignedArea } from '../../geometry/polygon';
import { translateSegment } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import type { Point } from '../../geometry/vector';
import { refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { findPositionError } from '../limits';
import type { Floor } from '../types';
import { commitDraft } from './commitDraft';
import { findPathError, lockDrawnEdges, reversePath, simplifyPath } from './drawnOutline';
import type { DrawnRoomOptions } from './drawnOutline';
import { insertSegment } from './insertSegment';
import { joinFreeEnds } from './joinFreeEnds';
import { mergeStraightWalls } from './mergeStraightWalls';
import { getAlignmentDisplacement } from './roomAlignment';
import { createRoomEdge, getCenterlineCorner, insertRoomWall } from './roomEdges';
import { createWallDraft } from './wallDraft';
import type { WallDraft } from './wallDraft';

const MIN_CORNER_COUNT = 3;

/**
 * Builds walls outside `insideCorners`, which can run in either direction. A wall that would overlap a
 * parallel wall reuses it, and the room shifts onto that wall's face so that it keeps its drawn size.
 */
export function addRoom(floor: Floor, insideCorners: Point[], options: DrawnRoomOptions = {}): EditResult {
  const positionError = findPositionError(insideCorners);
  if (positionError) return refuseEdit(positionError);
  const drawnEdges = getRingEdges(insideCorners);
  const simplifiedEdges = simplifyPath(drawnEdges, true);
  if (simplifiedEdges.length < MIN_CORNER_COUNT) return refuseEdit({ code: 'tooFewCorners' });
  const pathError = findPathError(simplifiedEdges, true);
  if (pathError) return refuseEdit(pathError);

  const orient = getSignedArea(insideCorners) > 0 ? (edges: Segment[]) => edges : reversePath;
  const draft = createWallDraft(floor);
  const displacement = getAlignmentDisplacement(
    orient(simplifiedEdges).map((edge) => createRoomEdge(draft.walls, edge)),
  );
  const transformEdges = (edges: Segment[]) =>
    orient(edges).map((edge) => translateSegment(edge, displacement));

  insertRoomWalls(draft, transformEdges(simplifiedEdges));
  const result = commitDraft(draft);
  if (result.ok && result.floor.rooms === floor.rooms && result.floor.walls !== floor.walls) {
    return refuseEdit({ code: 'roomTooSmall' });
  }
  return lockDrawnEdges(
    result,
    transformEdges(drawnEdges.filter((_, index) => options.lockedEdgeIndices?.includes(index))),
  );
}

function insertRoomWalls(draft: WallDraft, drawnEdges: Segment[]): void {
  const existingWalls = [...draft.walls];
  const edges = drawnEdges.map((edge) => createRoomEdge(existingWalls, edge));
  const corners = edges.map((edge, index) => getCenterlineCorner(edges[(index || edges.length) - 1], edge));
  edges.forEach((edge, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    insertRoomWall(draft, existingWalls, edge, { start: corners[index].end, end: nextCorner.start });
    insertSegment(draft, nextCorner, edge.thickness);
  });
  joinFreeEnds(draft);
  mergeStraightWalls(draft);
}
