import {
  addWallPath,
  buildFourRoomFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getRoomSizes,
  roundExact,
  toExactCoordinates,
  typeLength,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import { createFloor, findFloorDefect, getFloorBounds, measureRooms, setWallThickness } from '..';
import type { EditResult, Floor } from '..';

function typeThickness(floor: Floor, x: number, y: number, thickness: number): EditResult {
  return setWallThickness(floor, { faceId: getFaceAt(floor, x, y).id, thickness });
}

test('a 6.00 room with 0.20 walls is 6.40 overall', () => {
  const floor = unwrapFloor(
    typeThickness(unwrapFloor(typeThickness(buildRectangleFloor(6, 3), 0, 1, 0.2)), 6, 1, 0.2),
  );
  const { minX, maxX } = getFloorBounds(floor)!;
  expect(roundExact(maxX - minX)).toBe(6.4);
  expect(getRoomSizes(floor)).toEqual([[6, 3]]);
});

test('a shared wall grows into the unlocked room behind the face', () => {
  expect(getRoomSizes(unwrapFloor(typeThickness(buildTwoRoomFloor(), 3, 1, 0.4)))).toEqual([
    [3, 3],
    [2.75, 3],
  ]);
});

test('a locked room behind the face is pushed along', () => {
  const floor = unwrapFloor(typeThickness(typeLength(buildTwoRoomFloor(), 5, 0, 3), 3, 1, 0.4));
  expect(getRoomSizes(floor)).toEqual([
    [3, 3],
    [3, 3],
  ]);
});

test('the walls that continue the face keep their thickness and their rooms', () => {
  const floor = unwrapFloor(typeThickness(buildFourRoomFloor(), 3, 1, 0.3));
  expect(getRoomSizes(floor)).toEqual([
    [3, 3],
    [2.85, 3],
    [3, 3],
    [3, 3],
  ]);
  expect(findFloorDefect(floor)).toBeNull();
});

test('thickening an outer wall room by room leaves one straight wall', () => {
  const floor = unwrapFloor(
    typeThickness(unwrapFloor(typeThickness(buildTwoRoomFloor(), 1, 0, 0.3)), 5, 0, 0.3),
  );
  expect(floor.walls).toHaveLength(7);
  expect(measureRooms(floor)[1].outline.map(toExactCoordinates)).toContainEqual([6.15, 0]);
});

test('a wall that bounds no room grows around its centreline', () => {
  const floor = addWallPath(createFloor(), [
    [0, 0],
    [3, 0],
  ]);
  expect(getFloorBounds(unwrapFloor(typeThickness(floor, 1, 0, 0.5)))).toEqual({
    minX: 0,
    minY: -0.25,
    maxX: 3,
    maxY: 0.25,
  });
});

test('a partition between locked lengths names the blocking one', () => {
  const divided = addWallPath(typeLength(buildRectangleFloor(6.15, 3), 1, 0, 6.15), [
    [3.075, -0.075],
    [3.075, 3.075],
  ]);
  const floor = typeLength(typeLength(divided, 1, 0, 3), 5, 0, 3);
  expect(unwrapError(typeThickness(floor, 3, 1, 0.3)).code).toBe('lengthConflict');
});

test.each([0.04, 1.01, NaN])('a thickness of %d is refused with the range', (thickness) => {
  expect(unwrapError(typeThickness(buildRectangleFloor(4, 3), 2, 0, thickness))).toEqual({
    code: 'wallThicknessOutOfRange',
    lengths: { minimum: 0.05, maximum: 1 },
  });
});
