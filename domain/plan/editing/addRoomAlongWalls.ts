import { DEFAULT_WALL_THICKNESS } from '@/constants/limits';
import { areParallel } from '../../geometry/direction';
import { getRingEdges } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import { getDirection, getMidpoint, getNormal, offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { findBoundedFaceAt, getFloorLayout } from '../graph/floorLayout';
import { findPositionError } from '../limits';
import type { Floor } from '../types';
import { commitDraft } from './commitDraft';
import { findPathError, lockDrawnEdges, reversePath, simplifyPath } from './drawnOutline';
import type { DrawnRoomOptions } from './drawnOutline';
import { insertSegment } from './insertSegment';
import { connectToWall, findJoinPoint, findWallAround, joinFreeEnds } from './joinFreeEnds';
import { mergeStraightWalls } from './mergeStraightWalls';
import { createRoomEdge, getCenterlineCorner, insertRoomWall, projectOnCenterline } from './roomEdges';
import type { RoomEdge } from './roomEdges';
import { createWallDraft, getDraftRecords } from './wallDraft';
import type { DraftWall, WallDraft } from './wallDraft';

/** Covers an end on the mitred corner of a wall, which is farther from the centreline than its faces. */
const TOUCH_DISTANCE = DEFAULT_WALL_THICKNESS;
const PROBE_DISTANCE = 0.01;

/**
 * Builds walls outside the open chain `insideCorners`, whose ends touch existing walls. Those walls close
 * the room. Where the chain divides a room, the new room is the smaller part.
 */
export function addRoomAlongWalls(
  floor: Floor,
  insideCorners: Point[],
  options: DrawnRoomOptions = {},
): EditResult {
  const positionError = findPositionError(insideCorners);
  if (positionError) return refuseEdit(positionError);
  const drawnEdges = getRingEdges(insideCorners).slice(0, -1);
  const simplifiedEdges = simplifyPath(drawnEdges, false);
  if (simplifiedEdges.length === 0) return refuseEdit({ code: 'tooFewCorners' });
  const pathError = findPathError(simplifiedEdges, false);
  if (pathError) return refuseEdit(pathError);

  const orient = isRoomOnRight(floor, simplifiedEdges) ? (edges: Segment[]) => edges : reversePath;
  const draft = createWallDraft(floor);
  insertChainWalls(
    draft,
    orient(simplifiedEdges).map((edge) => createRoomEdge(draft.walls, edge)),
  );
  const result = commitDraft(draft);
  if (result.ok && result.floor.rooms.length <= floor.rooms.length)
    return refuseEdit({ code: 'outlineNotClosed' });
  return lockDrawnEdges(
    result,
    orient(drawnEdges.filter((_, index) => options.lockedEdgeIndices?.includes(index))),
  );
}

/** Inserts the chain as centrelines into a trial draft and compares the areas on its two sides. */
function isRoomOnRight(floor: Floor, edges: Segment[]): boolean {
  const draft = createWallDraft(floor);
  const trialEdges = edges.map(({ start, end }): RoomEdge => {
    const edge = createRoomEdge([], { start, end });
    return { ...edge, centerline: { origin: start, direction: edge.direction } };
  });
  insertChainWalls(draft, trialEdges);
  const layout = getFloorLayout(getDraftRecords(draft));
  const getSmallestArea = (distance: number) =>
    Math.min(
      ...trialEdges.map(({ start, end, direction }) => {
        const probe = offsetPoint(getMidpoint(start, end), getNormal(direction), distance);
        return findBoundedFaceAt(layout, probe)?.region.area ?? Infinity;
      }),
    );
  return getSmallestArea(PROBE_DISTANCE) <= getSmallestArea(-PROBE_DISTANCE);
}

function insertChainWalls(draft: WallDraft, edges: RoomEdge[]): void {
  const existingWalls = [...draft.walls];
  const first = edges[0];
  const last = edges[edges.length - 1];
  let start = joinChainEnd(draft, existingWalls, first, first.start);
  const chainEnd = joinChainEnd(draft, existingWalls, last, last.end);
  edges.forEach((edge, index) => {
    const corner =
      edge === last ? { start: chainEnd, end: chainEnd } : getCenterlineCorner(edge, edges[index + 1]);
    insertRoomWall(draft, existingWalls, edge, { start, end: corner.start });
    insertSegment(draft, corner, edge.thickness);
    start = corner.end;
  });
  joinFreeEnds(draft);
  mergeStraightWalls(draft);
}

/** Returns where the centreline of `edge` ends near `drawnEnd`, and continues the touched wall to there. */
function joinChainEnd(draft: WallDraft, existingWalls: DraftWall[], edge: RoomEdge, drawnEnd: Point): Point {
  const crossingWalls = existingWalls.filter(
    ({ start, end }) => !areParallel(getDirection(start, end), edge.direction),
  );
  const host =
    findWallAround(crossingWalls, drawnEnd, TOUCH_DISTANCE) ??
    findWallAround(existingWalls, drawnEnd, TOUCH_DISTANCE);
  const point = projectOnCenterline(edge, drawnEnd);
  if (!host) return point;
  const joinPoint = findJoinPoint(point, edge.direction, host);
  connectToWall(draft, joinPoint, host, host.wall.thickness);
  return joinPoint;
}
