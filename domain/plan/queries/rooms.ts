import { memoizeByIdentity } from '@/utils/memoize';
import { sumValues } from '@/utils/numbers';
import { getBounds, isPointInBounds } from '../../geometry/bounds';
import { getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import { isPointInPolygon } from '../../geometry/polygon';
import { getDirection } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { RoomMeasurement } from '../measurementTypes';
import type { Floor, Room, RoomType } from '../types';
import { getRoomLayout } from './roomLayout';

const OUTDOOR_ROOM_TYPES: RoomType[] = ['balcony', 'terrace', 'garden'];

const getBoundsOfRooms = memoizeByIdentity((rooms: RoomMeasurement[]) =>
  rooms.map(({ outline }) => getBounds(outline)),
);

/** A room that an edit did not touch keeps its `RoomMeasurement` object. */
export function measureRooms(floor: Floor): RoomMeasurement[] {
  return getRoomLayout(floor).measurements;
}

export function findRoom(floor: Floor, roomId: string | null | undefined): Room | undefined {
  return floor.rooms.find(({ id }) => id === roomId);
}

export function findRoomMeasurement(floor: Floor, roomId: string | null): RoomMeasurement | undefined {
  return measureRooms(floor).find(({ id }) => id === roomId);
}

export function findRoomAt(floor: Floor, point: Point): RoomMeasurement | null {
  const rooms = measureRooms(floor);
  const index = getBoundsOfRooms(rooms).findIndex(
    (bounds, roomIndex) => isPointInBounds(point, bounds) && isPointInPolygon(point, rooms[roomIndex]),
  );
  return rooms[index] ?? null;
}

export function isOutdoorRoom({ roomType }: Pick<Room, 'roomType'>): boolean {
  return OUTDOOR_ROOM_TYPES.includes(roomType);
}

/** Returns the total area of the indoor rooms. */
export function getFloorArea(floor: Floor): number {
  return sumValues(floor.rooms.filter((room) => !isOutdoorRoom(room)).map((room) => room.area));
}

/** Returns the smallest enclosing rectangle that is aligned with a face. `width` is nearer horizontal. */
export function getRoomSize({ outline, faces }: RoomMeasurement): { width: number; depth: number } {
  const sizes = faces.map(({ start, end }) => {
    const axis = getDirection(start, end);
    const along = getExtent(outline.map((point) => getDistanceAlong(start, axis, point)));
    const across = getExtent(outline.map((point) => getDistanceAcross(start, axis, point)));
    return Math.abs(axis.x) >= Math.abs(axis.y)
      ? { width: along, depth: across }
      : { width: across, depth: along };
  });
  return sizes.reduce((best, size) => (size.width * size.depth < best.width * best.depth ? size : best));
}

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}
