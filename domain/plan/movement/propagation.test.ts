import {
  WINDOW_STYLE,
  addItemAt,
  addOpeningAt,
  addRectangle,
  addWallPath,
  buildFourRoomFloor,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getRoomAreas,
  getRoomSizes,
  toExactCoordinates,
  typeLength,
  unwrapError,
} from '@/test/builders/floors';
import { findFloorDefect, findWallFace, setWallLength } from '..';
import type { Floor } from '..';

function getDegrees(floor: Floor): number[] {
  return floor.vertices.map(
    ({ id }) => floor.walls.filter((wall) => wall.startVertexId === id || wall.endVertexId === id).length,
  );
}

describe('propagation', () => {
  test('typing 4.10 for the right room and then 3.60 for the left keeps both', () => {
    const floor = typeLength(typeLength(buildTwoRoomFloor(), 5, 0, 4.1), 1, 0, 3.6);
    expect(getRoomSizes(floor)).toEqual([
      [3.6, 3],
      [4.1, 3],
    ]);
  });

  test('an unlocked neighbour absorbs the change', () => {
    expect(getRoomSizes(typeLength(buildTwoRoomFloor(), 1, 0, 4))).toEqual([
      [4, 3],
      [2, 3],
    ]);
  });

  test('typing 6.50 for the left room carries the right one along', () => {
    expect(getRoomSizes(typeLength(buildTwoRoomFloor(), 1, 0, 6.5))).toEqual([
      [6.5, 3],
      [3, 3],
    ]);
  });

  test('a room that moves whole carries its furniture', () => {
    const floor = typeLength(addItemAt(addItemAt(buildTwoRoomFloor(), 1, 1), 4, 1), 1, 0, 6.5);
    expect(floor.furniture.map(toExactCoordinates)).toEqual([
      [1, 1],
      [7.5, 1],
    ]);
  });

  test('a face that would lose its window is carried', () => {
    const floor = addOpeningAt(buildTwoRoomFloor(), { x: 4.5, y: 0 }, WINDOW_STYLE);
    expect(getRoomSizes(typeLength(floor, 1, 0, 5.5))).toEqual([
      [5.5, 3],
      [3, 3],
    ]);
  });

  test('a length that leaves no space within an overall lock is a conflict', () => {
    const floor = addWallPath(typeLength(buildRectangleFloor(6, 3), 2, 0, 6), [
      [3, -0.075],
      [3, 3.075],
    ]);
    const error = unwrapError(setWallLength(floor, { faceId: getFaceAt(floor, 1, 0).id, length: 5.9 }));
    expect(error.conflict).toMatchObject({ lockedLength: 6 });
  });

  test('a wall that would cross a free-standing closet is refused', () => {
    const floor = addRectangle(buildRectangleFloor(6, 5), 3, 1, 2, 2);
    expect(unwrapError(setWallLength(floor, { faceId: getFaceAt(floor, 1, 0).id, length: 4 })).code).toBe(
      'wallsCross',
    );
  });

  test('a slanted wall pivots when the square walls around it are all locked', () => {
    const sketch = buildPolygonFloor([
      [0, 0],
      [4, 0],
      [4, 2],
      [3, 3],
      [0, 3],
    ]);
    const floor = typeLength(
      typeLength(typeLength(typeLength(sketch, 2, 0, 4), 0, 1, 3), 4, 1, 2.2),
      1,
      3,
      3.4,
    );
    expect(getFaceLengths(floor)).toEqual([[4, 2.2, 1, 3.4, 3]]);
  });
});

describe('division at a junction', () => {
  test('depths of 3.00 and 3.80 both hold, and the outer wall steps', () => {
    const floor = typeLength(typeLength(buildTwoRoomFloor(), 0, 1, 3), 6.15, 1, 3.8);
    expect(getRoomSizes(floor)).toEqual([
      [3, 3],
      [3, 3.8],
    ]);
    expect(findFloorDefect(floor)).toBeNull();
  });

  test('retyping the first depth removes the step', () => {
    const stepped = typeLength(typeLength(buildTwoRoomFloor(), 0, 1, 3), 6.15, 1, 3.8);
    expect(typeLength(stepped, 6.15, 1, 3).walls).toHaveLength(7);
  });

  test('the step can pass to the other side', () => {
    const stepped = typeLength(typeLength(buildTwoRoomFloor(), 0, 1, 3), 6.15, 1, 3.8);
    expect(getRoomSizes(typeLength(stepped, 0, 1, 4.5))).toEqual([
      [3, 4.5],
      [3, 3.8],
    ]);
  });

  test('widths of 3.60 and 3.40 both hold, and the cross becomes two Ts', () => {
    const floor = typeLength(typeLength(buildFourRoomFloor(), 1, 0, 3.6), 1, 6.15, 3.4);
    expect(getRoomSizes(floor)).toEqual([
      [3.6, 3],
      [2.4, 3],
      [3.4, 3],
      [2.6, 3],
    ]);
    expect(getDegrees(floor).sort()).toEqual([2, 2, 2, 2, 3, 3, 3, 3, 3, 3]);
  });

  test('the typed face keeps its id', () => {
    const floor = typeLength(buildFourRoomFloor(), 1, 0, 3.6);
    const { id } = getFaceAt(floor, 1, 3.15);
    expect(findWallFace(typeLength(floor, 1, 3.15, 3.4), id)?.id).toBe(id);
  });

  test('a T gains a step in the face of the hall behind it', () => {
    const floor = typeLength(
      typeLength(addRectangle(buildTwoRoomFloor(), 0, 3.15, 6.15, 2), 0, 1, 3),
      6.15,
      1,
      3.4,
    );
    expect(getFaceLengths(floor).map((lengths) => lengths.length)).toEqual([4, 4, 6]);
    expect(getRoomSizes(floor).slice(0, 2)).toEqual([
      [3, 3],
      [3, 3.4],
    ]);
  });

  test('a difference of 2 cm steps the outer wall and leaves the hall straight', () => {
    const floor = typeLength(
      typeLength(addRectangle(buildTwoRoomFloor(), 0, 3.15, 6.15, 2), 0, 1, 3),
      6.15,
      1,
      3.02,
    );
    expect(getFaceLengths(floor).map((lengths) => lengths.length)).toEqual([4, 4, 4]);
    expect(getRoomSizes(floor).slice(0, 2)).toEqual([
      [3, 3],
      [3, 3.02],
    ]);
  });

  test('correcting a mistyped length removes the step from the hall', () => {
    const stepped = typeLength(
      typeLength(addRectangle(buildTwoRoomFloor(), 0, 3.15, 6.15, 2), 0, 1, 3),
      6.15,
      1,
      3.4,
    );
    expect(getRoomAreas(typeLength(stepped, 6.15, 1, 3))).toEqual([9, 9, 12.3]);
  });
});
