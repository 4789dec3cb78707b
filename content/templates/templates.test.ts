import { getBaseElevation, getFitWarnings } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import {
  findFloorDefect,
  findRoomAt,
  getFloorArea,
  getOpeningShapes,
  getWallShapes,
  isOutdoorRoom,
  measureOpening,
} from '@/domain/plan';
import type { Floor, Room, RoomType } from '@/domain/plan';
import { getFloorMaterial, getWallMaterial } from '../materials';
import { getTemplate, quickStartTemplates, templates } from '.';
import type { Template } from '.';

const HABITABLE_ROOM_TYPES: RoomType[] = [
  'livingRoom',
  'livingKitchen',
  'kitchen',
  'bedroom',
  'childBedroom',
  'office',
];

function getRoomItems(floor: Floor, room: Room): FurnitureItem[] {
  return floor.furniture.filter((item) => findRoomAt(floor, item)?.id === room.id);
}

function hasItem(floor: Floor, room: Room, catalogIdPattern: RegExp): boolean {
  return getRoomItems(floor, room).some(({ catalogId }) => catalogIdPattern.test(catalogId));
}

function hasDaylight(floor: Floor, room: Room): boolean {
  return getOpeningShapes(floor)
    .filter(({ opening }) => opening.kind === 'window' || opening.kind === 'slidingBay')
    .some(({ wallShape: { inside, outside } }) => inside.roomId === room.id || outside.roomId === room.id);
}

function findRoomTypes(floors: Floor[], predicate: (floor: Floor, room: Room) => boolean): RoomType[] {
  return floors
    .flatMap((floor) => floor.rooms.filter((room) => predicate(floor, room)))
    .map(({ roomType }) => roomType);
}

function countTemplates(predicate: (floor: Floor) => boolean): number {
  return templates.filter(({ planJson }) => planJson.floors.some(predicate)).length;
}

describe('templates', () => {
  it('has twelve distinct ids', () => {
    expect(new Set(templates.map(({ id }) => id)).size).toBe(12);
  });

  it('is ordered by area', () => {
    const areas = templates.map(({ area }) => area);
    expect(areas).toEqual([...areas].sort((a, b) => a - b));
  });

  it('has four homes with several floors', () => {
    expect(templates.map(({ floorCount }) => floorCount).filter((count) => count > 1)).toEqual([2, 2, 3, 2]);
  });

  it('has one home with slanted walls', () => {
    expect(
      countTemplates((floor) =>
        getWallShapes(floor).some(({ direction: { x, y } }) => Math.abs(x * y) > 0.1),
      ),
    ).toBe(1);
  });

  it('has seven homes with an outdoor room', () => {
    expect(countTemplates(({ rooms }) => rooms.some(isOutdoorRoom))).toBe(7);
  });

  it('offers a studio, a flat and a family home as quick starts', () => {
    expect(quickStartTemplates.map(({ id }) => id)).toEqual(['studio', 'one-bed-flat', 'family-home']);
  });

  it('builds a plan only once', () => {
    expect(getTemplate('studio').planJson).toBe(getTemplate('studio').planJson);
  });

  it('throws for an unknown templateId', () => {
    expect(() => getTemplate('castle')).toThrow('No template has templateId "castle"');
  });
});

describe.each<Template>(templates)('the $id template', ({ area, floorCount, planJson: { floors } }) => {
  it('declares its floor count', () => {
    expect(floors).toHaveLength(floorCount);
  });

  it('declares its indoor area', () => {
    expect(Math.round(floors.reduce((sum, floor) => sum + getFloorArea(floor), 0))).toBe(area);
  });

  it('has valid floors', () => {
    expect(floors.map(findFloorDefect).filter(Boolean)).toEqual([]);
  });

  it('has no opening half a centimetre from a whole one, which would round both ways', () => {
    const distances = floors.flatMap((floor) =>
      floor.openings.map(({ id }) => measureOpening(floor, id).startDistance),
    );
    expect(distances.filter((distance) => distance.toFixed(6).endsWith('5000'))).toEqual([]);
  });

  it('has no fit warnings', () => {
    expect(floors.flatMap(getFitWarnings)).toEqual([]);
  });

  it('has a type for every room, so that its name is translated', () => {
    expect(findRoomTypes(floors, (_floor, { roomType, name }) => roomType === 'room' || name !== '')).toEqual(
      [],
    );
  });

  it('uses only known floor materials', () => {
    const ids = floors.flatMap(({ rooms }) => rooms.map(({ floorMaterial }) => floorMaterial));
    expect(ids.filter((id) => getFloorMaterial(id).id !== id)).toEqual([]);
  });

  it('uses only known wall materials', () => {
    const ids = floors.flatMap(({ walls }) =>
      walls.flatMap((wall) => [wall.materialInside, wall.materialOutside]),
    );
    expect(ids.filter((id) => getWallMaterial(id).id !== id)).toEqual([]);
  });

  it('has daylight in every habitable room', () => {
    const isDark = (floor: Floor, room: Room) =>
      HABITABLE_ROOM_TYPES.includes(room.roomType) && !hasDaylight(floor, room);
    expect(findRoomTypes(floors, isDark)).toEqual([]);
  });

  it('has a radiator in every habitable room and bathroom', () => {
    const isUnheated = (floor: Floor, room: Room) =>
      [...HABITABLE_ROOM_TYPES, 'bathroom'].includes(room.roomType) && !hasItem(floor, room, /^radiator/);
    expect(findRoomTypes(floors, isUnheated)).toEqual([]);
  });

  it('has a ceiling light in every indoor room', () => {
    const isUnlit = (floor: Floor, room: Room) =>
      !isOutdoorRoom(room) && !hasItem(floor, room, /^(ceiling-light|pendant|chandelier|spotlight)/);
    expect(findRoomTypes(floors, isUnlit)).toEqual([]);
  });

  it('has one kitchen with a sink, a hob and a fridge', () => {
    const isKitchen = (floor: Floor, room: Room) =>
      [/^kitchen.*sink/, /hob|range-cooker/, /^fridge/].every((pattern) => hasItem(floor, room, pattern));
    expect(findRoomTypes(floors, isKitchen)).toHaveLength(1);
  });

  it('has a bath or a shower, a basin and a toilet in every bathroom', () => {
    const isIncomplete = (floor: Floor, room: Room) =>
      room.roomType === 'bathroom' &&
      ![/^(bathtub|shower)/, /^(basin|vanity|washstand)/, /^toilet/].every((pattern) =>
        hasItem(floor, room, pattern),
      );
    expect(findRoomTypes(floors, isIncomplete)).toEqual([]);
  });

  it('rests every surface item on furniture', () => {
    const unsupportedItems = floors.flatMap((floor) =>
      floor.furniture.filter((item) => item.mount === 'surface' && getBaseElevation(floor, item) === 0),
    );
    expect(unsupportedItems).toEqual([]);
  });
});
