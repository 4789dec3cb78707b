import {
  WINDOW_STYLE,
  addOpeningAt,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import { getFloorArea, renameRoom, setRoomType, setWallHeight, setWallMaterial } from '..';

test('a name of 61 characters is refused with the limit', () => {
  const floor = buildRectangleFloor(4, 3);
  expect(unwrapError(renameRoom(floor, { roomId: floor.rooms[0].id, name: 'a'.repeat(61) }))).toEqual({
    code: 'nameTooLong',
    count: 60,
  });
});

test('an unchanged name returns the same floor', () => {
  const floor = buildRectangleFloor(4, 3);
  expect(unwrapFloor(renameRoom(floor, { roomId: floor.rooms[0].id, name: ' ' }))).toBe(floor);
});

test('rooms of one type are numbered from 1', () => {
  const floor = buildTwoRoomFloor();
  const typed = [...floor.rooms]
    .reverse()
    .reduce(
      (current, { id }) => unwrapFloor(setRoomType(current, { roomId: id, roomType: 'bedroom' })),
      floor,
    );
  expect(typed.rooms.map(({ ordinal }) => ordinal)).toEqual([2, 1]);
});

test('a balcony does not count towards the floor area', () => {
  const floor = buildTwoRoomFloor();
  expect(
    getFloorArea(unwrapFloor(setRoomType(floor, { roomId: floor.rooms[0].id, roomType: 'balcony' }))),
  ).toBeCloseTo(9, 9);
});

test('each room paints its own side of a shared wall', () => {
  const floor = buildTwoRoomFloor();
  const [wallId] = getFaceAt(floor, 3, 1).wallIds;
  const { walls } = unwrapFloor(
    setWallMaterial(floor, { sides: [{ wallId, side: 'outside' }], materialId: 'brick' }),
  );
  expect(walls.find(({ id }) => id === wallId)).toMatchObject({
    materialInside: 'paint-white',
    materialOutside: 'brick',
  });
});

test.each([1.99, 6.01, NaN])('a wall height of %d is refused', (wallHeight) => {
  expect(unwrapError(setWallHeight(buildRectangleFloor(4, 3), { wallHeight })).code).toBe(
    'wallHeightOutOfRange',
  );
});

test('the wall height cannot go below the top of an opening', () => {
  const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 }, WINDOW_STYLE);
  expect(unwrapError(setWallHeight(floor, { wallHeight: 2.1 }))).toEqual({
    code: 'wallHeightBelowOpening',
    lengths: { minimum: 2.15 },
  });
});
