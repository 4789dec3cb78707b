import {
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
