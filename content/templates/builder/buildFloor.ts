import { addFurniture } from '@/domain/furniture';
import { findInteriorPoint } from '@/domain/geometry/interiorPoint';
import { createFloor, findRoomAt, setFloorMaterial, setRoomType, setWallHeight } from '@/domain/plan';
import type { Floor, RoomMeasurement } from '@/domain/plan';
import type { FloorDefinition, RoomDefinition } from './definitions';
import { createRoomItems } from './furniture';
import { getEditedFloor } from './getEditedFloor';
import { addRoomOpening } from './openings';
import { addWalls, getOutlineCorners, paintWalls } from './walls';

type ResolvedRoom = { room: RoomMeasurement; definition: RoomDefinition };

function createEmptyFloor({ type, wallHeight }: FloorDefinition): Floor {
  const floor = { ...createFloor(), floorType: type };
  return wallHeight ? getEditedFloor(setWallHeight(floor, { wallHeight }), 'wallHeight') : floor;
}

function resolveRoom(floor: Floor, definition: RoomDefinition): ResolvedRoom {
  const point = findInteriorPoint({ outline: getOutlineCorners(definition.outline), holes: [] });
  const room = findRoomAt(floor, point);
  if (!room) throw new Error(`Outline ${JSON.stringify(definition.outline)} encloses no room`);
  return { room, definition };
}

function addOpenings(floor: Floor, { room, definition: { openings = [] } }: ResolvedRoom): Floor {
  return openings.reduce((edited, opening) => addRoomOpening(edited, room, opening), floor);
}

function setRoomProperties(floor: Floor, { room: { id: roomId }, definition }: ResolvedRoom): Floor {
  const { type: roomType, floor: materialId } = definition;
  const typed = getEditedFloor(setRoomType(floor, { roomId, roomType }), roomType);
  return getEditedFloor(setFloorMaterial(typed, { roomId, materialId }), materialId);
}

function furnishRoom(floor: Floor, { room, definition }: ResolvedRoom): Floor {
  return createRoomItems(floor, room, definition).reduce(
    (edited, item) => getEditedFloor(addFurniture(edited, item), item.catalogId),
    floor,
  );
}

export function buildFloor(definition: FloorDefinition): Floor {
  const walled = addWalls(createEmptyFloor(definition), definition);
  const rooms = definition.rooms.map((room) => resolveRoom(walled, room));
  const roomsById = new Map(rooms.map((resolved) => [resolved.room.id, resolved.definition]));
  const painted = paintWalls(rooms.reduce(addOpenings, walled), definition, roomsById);
  return rooms.reduce(furnishRoom, rooms.reduce(setRoomProperties, painted));
}
