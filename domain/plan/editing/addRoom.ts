import { getRingEdges, getSignedArea } from '../../geometry/polygon';
import { intersectLines } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import { EPSILON, addVectors, getDotProduct, getNormal, scaleVector } from '../../geometry/vector';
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
import { createRoomEdge, getCenterlineCorner, insertRoomWall } from './roomEdges';
import type { RoomEdge } from './roomEdges';
import { createWallDraft } from './wallDraft';
import type { DraftWall, WallDraft } from './wallDraft';

const MIN_CORNER_COUNT = 3;
const NO_DISPLACEMENT: Point = { x: 0, y: 0 };
/** Two reused walls fix the room's position only when they are at least 30° apart. */
const MAX_ALIGNMENT_COSINE = 0.87;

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
  const displacement = getAlignmentDisplacement(draft.walls, orient(simplifiedEdges));
  const place = (edges: Segment[]) => orient(edges).map((edge) => translateSegment(edge, displacement));

  insertRoomWalls(draft, place(simplifiedEdges));
  const result = commitDraft(draft);
  if (result.ok && result.floor.rooms === floor.rooms && result.floor.walls !== floor.walls) {
    return refuseEdit({ code: 'roomTooSmall' });
  }
  return lockDrawnEdges(
    result,
    place(drawnEdges.filter((_, index) => options.lockedEdgeIndices?.includes(index))),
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

function translateSegment({ start, end }: Segment, displacement: Point): Segment {
  return { start: addVectors(start, displacement), end: addVectors(end, displacement) };
}

/** Returns the translation that puts the edges on the faces of the walls that they reuse, where one exists. */
function getAlignmentDisplacement(walls: DraftWall[], drawnEdges: Segment[]): Point {
  const reusingEdges = drawnEdges
    .map((edge) => createRoomEdge(walls, edge))
    .filter((edge) => edge.faceOffset !== null);
  const alignableEdges = reusingEdges.filter((edge) =>
    reusingEdges.every((other) => canAlignBoth(edge, other)),
  );
  const [first] = alignableEdges;
  if (!first) return NO_DISPLACEMENT;

  const second = alignableEdges.find((edge) => !areNearlyParallel(edge, first));
  const firstLine = { origin: getFaceDisplacement(first), direction: first.direction };
  const displacement = second
    ? intersectLines(firstLine, { origin: getFaceDisplacement(second), direction: second.direction })
    : firstLine.origin;
  return displacement ?? NO_DISPLACEMENT;
}

function getFaceDisplacement({ direction, faceOffset }: RoomEdge): Point {
  return scaleVector(getNormal(direction), faceOffset ?? 0);
}

function areNearlyParallel(a: RoomEdge, b: RoomEdge): boolean {
  return Math.abs(getDotProduct(a.direction, b.direction)) > MAX_ALIGNMENT_COSINE;
}

function canAlignBoth(a: RoomEdge, b: RoomEdge): boolean {
  if (!areNearlyParallel(a, b)) return true;
  return (
    Math.abs(getDotProduct(getFaceDisplacement(a), getNormal(b.direction)) - (b.faceOffset ?? 0)) < EPSILON
  );
}
