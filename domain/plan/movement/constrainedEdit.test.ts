import {
  addRectangle,
  addWallPath,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getNotices,
  getRoomAreas,
  roundExact,
  toExactCoordinates,
  typeLength,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import { findFloorDefect, measureRooms, setWallLength } from '..';
import type { Floor } from '..';

/** A 4 x 3 room whose top and both sides are locked. */
function buildLockedRectangle(): Floor {
  return typeLength(typeLength(typeLength(buildRectangleFloor(4, 3), 2, 0, 4), 0, 1.5, 3), 4, 1.5, 3);
}

describe('conflicts', () => {
  const typeBottom = (floor: Floor, resolution?: 'changeBoth' | 'moveCornerOnly') =>
    setWallLength(floor, { faceId: getFaceAt(floor, 2, 3).id, length: 4.1, resolution });

  test('4.10 opposite a locked 4.00 names the blocking constraint', () => {
    const floor = buildLockedRectangle();
    expect(unwrapError(typeBottom(floor))).toEqual({
      code: 'lengthConflict',
      lengths: { lockedLength: 4 },
      conflict: {
        constraintId: floor.lengthConstraints[0].id,
        roomId: floor.rooms[0].id,
        lockedLength: 4,
        changedLength: expect.closeTo(4.1, 9),
        canMoveCornerOnly: true,
      },
    });
  });

  test('changeBoth releases that lock and gives its new value', () => {
    const result = typeBottom(buildLockedRectangle(), 'changeBoth');
    expect(getFaceLengths(unwrapFloor(result))).toEqual([[4.1, 3, 4.1, 3]]);
    expect(unwrapFloor(result).lengthConstraints.map(({ length }) => length)).toEqual([3, 3, 4.1]);
    expect(getNotices(result)).toEqual([
      { code: 'lockedLengthChanged', lengths: { previousLength: 4, length: expect.closeTo(4.1, 9) } },
    ]);
  });

  test('a lock that would change by less than it displays is no conflict', () => {
    const floor = unwrapFloor(
      typeBottom(typeLength(typeLength(buildRectangleFloor(4, 3), 2, 0, 4), 4, 1.5, 3), 'moveCornerOnly'),
    );
    expect(getFaceLengths(typeLength(floor, 4.05, 1.5, 3.06))).toEqual([[4, 3.06, 4.1, 3]]);
  });

  test('moveCornerOnly keeps all four lengths', () => {
    const floor = unwrapFloor(typeBottom(buildLockedRectangle(), 'moveCornerOnly'));
    expect(getFaceLengths(floor)).toEqual([[4, 3, 4.1, 3]]);
    expect(floor.lengthConstraints).toHaveLength(4);
  });

  test('moveCornerOnly leaves the other three inside corners in place', () => {
    const { outline } = measureRooms(unwrapFloor(typeBottom(buildLockedRectangle(), 'moveCornerOnly')))[0];
    expect([outline[0], outline[1], outline[3]].map(toExactCoordinates)).toEqual([
      [0, 0],
      [4, 0],
      [0, 3],
    ]);
  });

  test('moveCornerOnly keeps the locks of the room next door', () => {
    const locked = [
      [1, 0],
      [0, 1],
      [3, 1],
      [5, 0],
      [6.15, 1],
    ].reduce((floor, [x, y]) => typeLength(floor, x, y, 3), buildTwoRoomFloor());
    const result = setWallLength(locked, {
      faceId: getFaceAt(locked, 1, 3).id,
      length: 3.1,
      resolution: 'moveCornerOnly',
    });
    expect(unwrapFloor(result).lengthConstraints).toHaveLength(6);
    expect(findFloorDefect(unwrapFloor(result))).toBeNull();
  });
});

describe('lengths that need no question', () => {
  test('a cut corner of 1.414 accepts its displayed 1.41 when the other faces are locked', () => {
    const sketch = buildPolygonFloor([
      [0, 0],
      [3, 0],
      [4, 1],
      [4, 3],
      [0, 3],
    ]);
    const locked = [
      [1, 0, 3],
      [4, 2, 2],
      [2, 3, 4],
      [0, 1, 3],
    ].reduce((floor, [x, y, length]) => typeLength(floor, x, y, length), sketch);
    expect(getFaceLengths(typeLength(locked, 3.5, 0.5, 1.41))).toEqual([[3, 1.41, 2, 4, 3]]);
  });

  test('the front of a bay stays parallel to the wall that it projects from', () => {
    const sketch = buildPolygonFloor([
      [0, 0],
      [1, 0],
      [2, -1],
      [4, -1],
      [5, 0],
      [6, 0],
      [6, 3],
      [0, 3],
    ]);
    const floor = [
      [0.5, 0, 1],
      [5.5, 0, 1],
      [3, 3, 6],
      [0, 1, 3],
      [6, 1, 3],
      [3, -1, 2],
      [4.5, -0.5, 1.5],
      [1.5, -0.5, 1.5],
    ].reduce(
      (current, [x, y, length]) =>
        unwrapFloor(setWallLength(current, { faceId: getFaceAt(sketch, x, y).id, length })),
      sketch,
    );
    const { start, end } = getFaceAt(floor, 3, -1);
    expect([end.x - start.x, end.y - start.y]).toEqual([expect.closeTo(2, 6), expect.closeTo(0, 6)]);
  });

  test.each([
    [2, 1.97],
    [1.97, 2],
  ])('depths of %d and %d hold at a cross between walls of different thickness', (leftDepth, rightDepth) => {
    const halved = addWallPath(
      buildRectangleFloor(4, 4),
      [
        [0, 2.035],
        [4, 2.035],
      ],
      0.07,
    );
    const sketch = addWallPath(
      addWallPath(
        halved,
        [
          [2, 0],
          [2, 2.035],
        ],
        0.2,
      ),
      [
        [2, 2.035],
        [2, 4],
      ],
      0.1,
    );
    const floor = typeLength(typeLength(sketch, 1.9, 1, leftDepth), 2.1, 1, rightDepth);
    expect([1.9, 2.1].map((x) => roundExact(getFaceAt(floor, x, 1).length))).toEqual([leftDepth, rightDepth]);
  });

  test('an outer wall steps before a locked face does', () => {
    const leftRooms = addRectangle(buildRectangleFloor(3, 3), 0, 3.15, 3, 3);
    const sketch = addRectangle(leftRooms, 3.15, 0, 3, 6.15);
    const locked = typeLength(typeLength(sketch, 3.15, 2, 6.15), 1, 0, 3);
    const floor = typeLength(locked, 1, 6.15, 2.5);
    expect(getFaceLengths(floor)).toEqual([
      [3, 3, 3, 3],
      [2.5, 3, 2.5, 3],
      [6.15, 3.5, 6.15, 3.5],
    ]);
  });
});

describe('moving the corner only by default', () => {
  test.each([
    [3, 4, 5],
    [3, 5, 4],
    [4, 3, 5],
    [4, 5, 3],
    [5, 3, 4],
    [5, 4, 3],
  ])('a triangle typed as %d, %d and %d has 6.00 m²', (...lengths) => {
    const sketch = buildPolygonFloor([
      [0, 0],
      [3.3, 0],
      [1.2, 2.6],
    ]);
    const floor = measureRooms(sketch)[0].faces.reduce(
      (current, { id }, index) => unwrapFloor(setWallLength(current, { faceId: id, length: lengths[index] })),
      sketch,
    );
    expect(getRoomAreas(floor)).toEqual([6]);
  });

  test('a corner within 15° of straight slides along the face', () => {
    const floor = typeLength(
      buildPolygonFloor([
        [0, 0],
        [3, 0],
        [6, 0.5],
        [6, 3],
        [0, 3],
      ]),
      1,
      0,
      3.5,
    );
    expect(toExactCoordinates(getFaceAt(floor, 1, 0).end)).toEqual([3.5, 0]);
    expect(roundExact(getFaceAt(floor, 3, 3).length)).toBe(6);
  });
});
