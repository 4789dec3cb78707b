import { DEFAULT_WALL_THICKNESS } from '@/constants/limits';
import { areParallel, getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import { intersectLines } from '../../geometry/segment';
import type { Line, Segment } from '../../geometry/segment';
import {
  EPSILON,
  getCrossProduct,
  getDirection,
  getDistance,
  getNormal,
  offsetPoint,
} from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { WELD_DISTANCE, insertSegment } from './insertSegment';
import type { DraftWall, WallDraft } from './wallDraft';

/** One drawn edge of a new room, with the room on its right, and the wall that will stand behind it. */
export type RoomEdge = Segment & {
  direction: Point;
  thickness: number;
  /** Distance from the drawn edge to the face of the wall that it reuses; null for a new wall. */
  faceOffset: number | null;
  centerline: Line;
};

/** Centrelines nearer parallel than this, and not collinear, are linked by a step and not extended to meet. */
const MIN_CORNER_SINE = 0.25;

/** A parallel wall within `reach` behind the edge is reused. */
export function createRoomEdge(
  walls: DraftWall[],
  { start, end }: Segment,
  reach = DEFAULT_WALL_THICKNESS,
): RoomEdge {
  const direction = getDirection(start, end);
  const reusable = walls.filter((draftWall) => isWallReusable(draftWall, { start, end }, reach));
  const faceOffsets = reusable.map(
    (other) => getDistanceAcross(start, direction, other.start) + other.wall.thickness / 2,
  );
  const distances = faceOffsets.map(Math.abs);
  const nearestIndex = distances.indexOf(Math.min(...distances));
  const faceOffset = faceOffsets[nearestIndex] ?? null;
  const thickness = reusable[nearestIndex]?.wall.thickness ?? DEFAULT_WALL_THICKNESS;
  const origin = offsetPoint(start, getNormal(direction), (faceOffset ?? 0) - thickness / 2);
  return { start, end, direction, thickness, faceOffset, centerline: { origin, direction } };
}

/** True when the wall is parallel to the edge and its body touches the edge or lies within `reach` behind it. */
function isWallReusable(draftWall: DraftWall, edge: Segment, reach: number): boolean {
  const direction = getDirection(edge.start, edge.end);
  if (!areParallel(direction, getDirection(draftWall.start, draftWall.end))) return false;
  const centerOffset = getDistanceAcross(edge.start, direction, draftWall.start);
  const halfThickness = draftWall.wall.thickness / 2;
  if (centerOffset - halfThickness > EPSILON) return false;
  if (centerOffset + halfThickness < -reach + EPSILON) return false;
  const [from, to] = getInterval(draftWall, edge.start, direction);
  return Math.min(to, getDistance(edge.start, edge.end)) - Math.max(from, 0) > halfThickness + WELD_DISTANCE;
}

function getInterval({ start, end }: Segment, origin: Point, direction: Point): [number, number] {
  const a = getDistanceAlong(origin, direction, start);
  const b = getDistanceAlong(origin, direction, end);
  return a < b ? [a, b] : [b, a];
}

/** Returns the centreline's end for `incoming` and its start for `outgoing`: one point, except at a step. */
export function getCenterlineCorner(incoming: RoomEdge, outgoing: RoomEdge): Segment {
  const start = projectOnCenterline(incoming, incoming.end);
  const end = projectOnCenterline(outgoing, outgoing.start);
  const isShallow = Math.abs(getCrossProduct(incoming.direction, outgoing.direction)) < MIN_CORNER_SINE;
  const isOffsetEqual =
    Math.abs(getDistance(start, incoming.end) - getDistance(end, outgoing.start)) < EPSILON;
  const crossing =
    isShallow && !isOffsetEqual ? null : intersectLines(incoming.centerline, outgoing.centerline);
  return crossing ? { start: crossing, end: crossing } : { start, end };
}

export function projectOnCenterline({ centerline: { origin, direction } }: RoomEdge, point: Point): Point {
  return offsetPoint(origin, direction, getDistanceAlong(origin, direction, point));
}

/** Adds the wall behind `edge` along `centerline`, except where one of `existingWalls` is reused. */
export function insertRoomWall(
  draft: WallDraft,
  existingWalls: DraftWall[],
  edge: RoomEdge,
  centerline: Segment,
): void {
  const { start, end } = centerline;
  const { direction, thickness } = edge;
  const length = getDistanceAlong(start, direction, end);
  const reusedIntervals = existingWalls
    .filter((draftWall) => isWallReusable(draftWall, edge, DEFAULT_WALL_THICKNESS))
    .map((draftWall) => getInterval(draftWall, start, direction))
    .sort((a, b) => a[0] - b[0]);
  if (reusedIntervals.length === 0) return insertSegment(draft, centerline, thickness);

  let distance = 0;
  for (const [from, to] of reusedIntervals) {
    const gapEnd = Math.min(from, length);
    if (gapEnd > distance) {
      insertSegment(
        draft,
        { start: offsetPoint(start, direction, distance), end: offsetPoint(start, direction, gapEnd) },
        thickness,
      );
    }
    distance = Math.max(distance, to);
  }
  if (length > distance)
    insertSegment(draft, { start: offsetPoint(start, direction, distance), end }, thickness);
}
