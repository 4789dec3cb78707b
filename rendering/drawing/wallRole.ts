import { isOutdoorRoom } from '@/domain/plan';
import type { WallShape } from '@/domain/plan/measurementTypes';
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
