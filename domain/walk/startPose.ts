import type { FurnitureItem } from '../furniture/types';
import { getAngleDeg, getUnitVector, rotateVector } from '../geometry/angle';
import { getBounds, getBoundsCenter, isPointInBounds } from '../geometry/bounds';
import { findInteriorPoint } from '../geometry/interiorPoint';
import { isPointInPolygon, isPointInRing } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import type { Segment } from '../geometry/segment';
import { EPSILON, getDirection, offsetPoint, subtractVectors } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { getOpeningShapes, getWallShapes, isOutdoorRoom, measureRooms } from '../plan';
import type { RoomMeasurement } from '../plan/measurementTypes';
import type { Floor } from '../plan/types';
import { findContact } from './collision';
import { DEFAULT_PITCH_DEG, WALKER_RADIUS } from './constants';
import { getObstacles } from './obstacles';
import type { Walker } from './types';
import { getRoomContents, scoreView } from './viewScore';

/** Candidate positions along each side of a room's bounds. */
const GRID_SIZE = 7;
/** Metres between a candidate position and the walls, furniture and open door leaves. */
const WALL_CLEARANCE = 0.35;
const FURNITURE_CLEARANCE = 0.15;
const DOOR_LEAF_CLEARANCE = 0.3;
/** Candidate headings, relative to the direction of the room's centre. */
const HEADING_OFFSETS_DEG = [0, -16, 16];
/** Exceeds any view's score, so that an occupied position is used only in a room with no free one. */
const OCCUPIED_PENALTY = 100;

/**
 * Returns a walker in free floor space with a good view of the room `roomId`. Falls back to the largest
 * room that has space, indoors first, and then to a view of the walls from outside.
 */
export function findStartWalker(floor: Floor, roomId: string | null): Walker {
  for (const room of sortRoomsByPreference(floor, roomId)) {
    const walker = findBestViewpoint(floor, room);
    if (walker) return walker;
  }
  const { walkableBounds } = getObstacles(floor);
  return createWalker({ x: getBoundsCenter(walkableBounds).x, y: walkableBounds.maxY }, { x: 0, y: -1 });
}

/** Returns whether the walker fits at `position`, which a plan edit may have put in a wall. */
export function isWalkablePosition(floor: Floor, position: Point): boolean {
  const { findEdgesNear, walkableBounds } = getObstacles(floor);
  const edges = findEdgesNear(position);
  return (
    isPointInBounds(position, walkableBounds) &&
    !findContact(edges, position, WALKER_RADIUS - 2 * EPSILON) &&
    !isInsideThickWall(floor, position)
  );
}

function isInsideThickWall(floor: Floor, position: Point): boolean {
  return getWallShapes(floor).some(
    ({ wall, outline }) => wall.thickness > 2 * WALKER_RADIUS && isPointInRing(position, outline),
  );
}

function sortRoomsByPreference(floor: Floor, roomId: string | null): RoomMeasurement[] {
  const outdoorIds = new Set(floor.rooms.filter(isOutdoorRoom).map(({ id }) => id));
  const getRank = ({ id }: RoomMeasurement) => (id === roomId ? 0 : outdoorIds.has(id) ? 2 : 1);
  return [...measureRooms(floor)].sort((a, b) => getRank(a) - getRank(b) || b.area - a.area);
}

function findBestViewpoint(floor: Floor, room: RoomMeasurement): Walker | null {
  const items = floor.furniture.filter((item) => item.overlapGroup !== 'rug' && isPointInPolygon(item, room));
  const doorLeaves = getDoorLeaves(floor, room);
  const contents = getRoomContents(floor, room, items, doorLeaves);
  const center = findInteriorPoint(room);
  let bestWalker: Walker | null = null;
  let bestScore = -Infinity;

  for (const position of [center, ...getGridPoints(room)]) {
    if (!isPointInPolygon(position, room) || findContact(contents.edges, position, WALKER_RADIUS)) continue;
    const isOccupied =
      items.some((item) => isNearFurniture(position, item)) ||
      doorLeaves.some((leaf) => getDistanceToSegment(position, leaf) < DOOR_LEAF_CLEARANCE);
    const penalty = isOccupied ? OCCUPIED_PENALTY : 0;
    const centerHeadingDeg = getAngleDeg(getDirection(position, center));
    for (const offsetDeg of HEADING_OFFSETS_DEG) {
      const direction = getUnitVector(centerHeadingDeg + offsetDeg);
      const score = scoreView(contents, position, direction) - penalty;
      if (score <= bestScore) continue;
      bestScore = score;
      bestWalker = createWalker(position, direction);
    }
  }
  return bestWalker;
}

function getGridPoints({ outline }: RoomMeasurement): Point[] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const getCoordinates = (min: number, max: number) =>
    Array.from(
      { length: GRID_SIZE },
      (_, index) => min + WALL_CLEARANCE + ((max - min - 2 * WALL_CLEARANCE) * index) / (GRID_SIZE - 1),
    );
  return getCoordinates(minX, maxX).flatMap((x) => getCoordinates(minY, maxY).map((y) => ({ x, y })));
}

function getDoorLeaves(floor: Floor, room: RoomMeasurement): Segment[] {
  return getOpeningShapes(floor)
    .flatMap(({ swings }) => swings)
    .map(({ hinge, openDirection, radius }) => ({
      start: hinge,
      end: offsetPoint(hinge, openDirection, radius),
    }))
    .filter(({ end }) => isPointInPolygon(end, room));
}

function isNearFurniture(position: Point, item: FurnitureItem): boolean {
  const { x, y } = rotateVector(subtractVectors(position, item), -item.rotationDeg);
  return (
    Math.abs(x) < item.width / 2 + FURNITURE_CLEARANCE && Math.abs(y) < item.depth / 2 + FURNITURE_CLEARANCE
  );
}

function createWalker(position: Point, direction: Point): Walker {
  return {
    position,
    headingDeg: getAngleDeg(direction),
    pitchDeg: DEFAULT_PITCH_DEG,
    speed: 0,
    turnSpeedDeg: 0,
  };
}
