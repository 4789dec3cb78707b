import { MAX_NAME_LENGTH, WALL_HEIGHT_RANGE } from '@/constants/limits';
import { EPSILON } from '../../geometry/vector';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { SELECTION_NOT_FOUND, findRangeError } from '../limits';
import type { Floor, Room, RoomType, WallSide } from '../types';
import { getFreeOrdinal } from './reconcileRooms';
import { removeRecords, updateRecord, updateRecordById } from './records';

type RoomTarget = { roomId: string };
type WallSideTarget = { wallId: string; side: WallSide };

export function renameRoom(floor: Floor, { roomId, name }: RoomTarget & { name: string }): EditResult {
  const trimmedName = name.trim();
  if (trimmedName.length > MAX_NAME_LENGTH)
    return refuseEdit({ code: 'nameTooLong', count: MAX_NAME_LENGTH });
  return editRoom(floor, roomId, { name: trimmedName });
}

/** Clears the room's own name, so that the translated name of `roomType` is displayed. */
export function setRoomType(
  floor: Floor,
  { roomId, roomType }: RoomTarget & { roomType: RoomType },
): EditResult {
  const hasType = floor.rooms.some((room) => room.id === roomId && room.roomType === roomType);
  const typeChanges = hasType ? {} : { roomType, ordinal: getFreeOrdinal(floor.rooms, roomType) };
  return editRoom(floor, roomId, { ...typeChanges, name: '' });
}

export function setFloorMaterial(
  floor: Floor,
  { roomId, materialId }: RoomTarget & { materialId: string },
): EditResult {
  return editRoom(floor, roomId, { floorMaterial: materialId });
}

export function setWallMaterial(
  floor: Floor,
  { sides, materialId }: { sides: WallSideTarget[]; materialId: string },
): EditResult {
  let { walls } = floor;
  for (const { wallId, side } of sides) {
    if (!walls.some(({ id }) => id === wallId)) return refuseEdit(SELECTION_NOT_FOUND);
    walls = updateRecordById(
      walls,
      wallId,
      side === 'inside' ? { materialInside: materialId } : { materialOutside: materialId },
    );
  }
  return acceptEdit(updateRecord(floor, { walls }));
}

export function setWallHeight(floor: Floor, { wallHeight }: { wallHeight: number }): EditResult {
  const rangeError = findRangeError(wallHeight, WALL_HEIGHT_RANGE, 'wallHeightOutOfRange');
  if (rangeError) return refuseEdit(rangeError);
  const highestTop = Math.max(0, ...floor.openings.map(({ sillHeight, height }) => sillHeight + height));
  if (wallHeight < highestTop - EPSILON) {
    return refuseEdit({ code: 'wallHeightBelowOpening', lengths: { minimum: highestTop } });
  }
  return acceptEdit(updateRecord(floor, { wallHeight }));
}

export function releaseLengthConstraint(
  floor: Floor,
  { constraintId }: { constraintId: string },
): EditResult {
  const lengthConstraints = removeRecords(floor.lengthConstraints, ({ id }) => id === constraintId);
  if (lengthConstraints === floor.lengthConstraints) return refuseEdit(SELECTION_NOT_FOUND);
  return acceptEdit({ ...floor, lengthConstraints });
}

function editRoom(floor: Floor, roomId: string, changes: Partial<Room>): EditResult {
  if (!floor.rooms.some(({ id }) => id === roomId)) return refuseEdit(SELECTION_NOT_FOUND);
  return acceptEdit(updateRecord(floor, { rooms: updateRecordById(floor.rooms, roomId, changes) }));
}
