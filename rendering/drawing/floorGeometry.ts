import { isStairs } from '@/content/catalog/isStairs';
import { getFootprintBounds } from '@/domain/furniture/footprint';
import { getBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getBoxBounds } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import { getFloorBounds, getOpeningShapes, getWallShapes, measureRooms } from '@/domain/plan';
import type { OpeningShape, RoomMeasurement, WallShape } from '@/domain/plan/measurementTypes';
import type { Floor, Room } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import { getOpeningBox } from './layers/openingLayer';

export type RoomGeometry = {
  room: Room;
  measurement: RoomMeasurement;
  /** The outline, then the holes. */
  rings: Point[][];
  bounds: Bounds;
};

/** A floor's measurements, joined with its records. All in plan coordinates. */
export type FloorGeometry = {
  floor: Floor;
  rooms: RoomGeometry[];
  roomsById: Map<string, Room>;
  wallShapes: WallShape[];
  openingShapes: OpeningShape[];
  /** Of the wall bodies; null without walls. */
  bounds: Bounds | null;
};

export const getFloorGeometry = memoizeByIdentity((floor: Floor): FloorGeometry => {
  const roomsById = new Map<string, Room>();
  floor.rooms.forEach((room) => roomsById.set(room.id, room));
  const rooms: RoomGeometry[] = [];
  measureRooms(floor).forEach((measurement) => {
    const room = roomsById.get(measurement.id);
    if (room) rooms.push(getRoomGeometry(room, measurement));
  });
  return {
    floor,
    rooms,
    roomsById,
    wallShapes: getWallShapes(floor),
    openingShapes: getOpeningShapes(floor),
    bounds: getFloorBounds(floor),
  };
});

const roomGeometries = new WeakMap<RoomMeasurement, RoomGeometry>();

/** Keeps its identity while the room and its measurement do. */
function getRoomGeometry(room: Room, measurement: RoomMeasurement): RoomGeometry {
  const cached = roomGeometries.get(measurement);
  if (cached?.room === room) return cached;
  const { outline, holes } = measurement;
  const geometry = { room, measurement, rings: [outline, ...holes], bounds: getBounds(outline) };
  roomGeometries.set(measurement, geometry);
  return geometry;
}

export const getWallShapesById = memoizeByIdentity((shapes: WallShape[]) => {
  const shapesById = new Map<string, WallShape>();
  shapes.forEach((shape) => shapesById.set(shape.wall.id, shape));
  return shapesById;
});

/** Returns the bounds of the walls, the door swings and the furniture; null for an empty floor. */
export function getDrawnBounds(floor: Floor, includesFurniture = true): Bounds | null {
  const { bounds, openingShapes } = getFloorGeometry(floor);
  const parts = [
    ...(bounds ? [bounds] : []),
    ...openingShapes.map((shape) => getBoxBounds(getOpeningBox(shape))),
    ...floor.furniture.filter((item) => includesFurniture || isStairs(item)).map(getFootprintBounds),
  ];
  return parts.length > 0 ? parts.reduce(mergeBounds) : null;
}
