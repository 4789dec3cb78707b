import { isOutdoorRoom } from '@/domain/plan';
import type { WallShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import type { FloorGeometry } from './floorGeometry';

/** A `low` wall, such as a parapet or a fence, borders outdoor rooms only. An `inside` wall has two indoor sides. */
export const WALL_ROLES = ['outside', 'inside', 'low'] as const;
export type WallRole = (typeof WALL_ROLES)[number];

export function getWallRole({ roomsById }: FloorGeometry, { inside, outside }: WallShape): WallRole {
  const rooms = [inside, outside].flatMap(({ roomId }) => (roomId && roomsById.get(roomId)) || []);
  const indoorSideCount = rooms.filter((room) => !isOutdoorRoom(room)).length;
  if (indoorSideCount === 2) return 'inside';
  return indoorSideCount === 0 && rooms.length > 0 ? 'low' : 'outside';
}

/**
 * Returns the building alone, or the floor itself when it has no outdoor room. The remaining walls are mitred
 * again, so that the junctions of the low ones leave no notch.
 */
export const removeLowWalls = memoizeByIdentity((geometry: FloorGeometry): Floor => {
  const { floor, wallShapes } = geometry;
  if (!floor.rooms.some(isOutdoorRoom)) return floor;
  const walls = wallShapes.filter((shape) => getWallRole(geometry, shape) !== 'low').map(({ wall }) => wall);
  return { ...floor, walls, rooms: [], openings: [], lengthConstraints: [] };
});
