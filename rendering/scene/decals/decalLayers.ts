import { findRoomAt, measureRooms } from '@/domain/plan';
import type { Floor, RoomMeasurement } from '@/domain/plan';
import { isIndoorRoom } from '../building/wallLayout';
import type { WallLayout } from '../building/wallLayout';
import type { Decal, DecalPlane } from './decal';
import { findShadowOnWall, getContactShadow } from './furnitureShadows';
import { FLOOR_PLANE, getCeilingEdgeShadows, getFloorEdgeShadows, getWindowLights } from './wallShadows';

/** A view without walls shows the first layer, the dollhouse the first two, and walk mode all three. */
type DecalLayers = Record<'furniture' | 'walls' | 'ceiling', Decal[]>;

/** Just above the top of a rug. */
const RUG_PLANE: DecalPlane = { kind: 'horizontal', height: 0.02, facing: 'up' };

export function createDecalLayers(floor: Floor, layout: WallLayout): DecalLayers {
  const layers: DecalLayers = { furniture: [], walls: [], ceiling: [] };
  const indoorRoomIds = new Set(floor.rooms.filter(isIndoorRoom).map((room) => room.id));
  const rugs = floor.furniture.filter((item) => item.overlapGroup === 'rug');
  const roomsWithRug = new Set(rugs.map((rug) => findRoomAt(floor, rug)));
  const getTopPlane = (room: RoomMeasurement | null) => (roomsWithRug.has(room) ? RUG_PLANE : FLOOR_PLANE);

  floor.furniture.forEach((item) => {
    if (item.mount === 'ceiling' || item.mount === 'surface' || item.overlapGroup === 'rug') return;
    const room = findRoomAt(floor, item);
    const shadowOnWall = room && findShadowOnWall(item, room, floor, layout);
    if (shadowOnWall) layers.walls.push(shadowOnWall);
    if (item.mount === 'floor') layers.furniture.push(getContactShadow(item, room, getTopPlane(room)));
  });
  measureRooms(floor).forEach((room) => {
    layers.walls.push(...getFloorEdgeShadows(room, layout));
    if (!indoorRoomIds.has(room.id)) return;
    layers.walls.push(...getWindowLights(room, layout, getTopPlane(room)));
    layers.ceiling.push(...getCeilingEdgeShadows(room, layout));
  });
  return layers;
}
