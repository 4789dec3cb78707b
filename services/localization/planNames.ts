import type { TFunction } from 'i18next';
import type { Floor, Room } from '@/domain/plan/types';

export function getRoomName(room: Room, t: TFunction): string {
  if (room.name) return room.name;
  const typeName = t(`common.roomTypes.${room.roomType}`);
  return room.ordinal > 1 || room.roomType === 'room' ? `${typeName} ${room.ordinal}` : typeName;
}

export function getFloorName(floor: Floor, t: TFunction): string {
  return floor.name || t(`common.floorTypes.${floor.floorType}`);
}
