import {
  buildRectangleFloor,
  getRoomAreas,
  getRoomSizes,
  toPoint,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { addRoomAlongWalls } from '..';
import type { Floor } from '..';

describe('addRoomAlongWalls', () => {
  const addChain = (floor: Floor, corners: Coordinates[]) => addRoomAlongWalls(floor, corners.map(toPoint));

  test('three sides drawn from one corner of a room to another close along the existing wall', () => {
    const floor = unwrapFloor(
      addChain(buildRectangleFloor(3, 3), [
        [3.15, 0],
        [7.15, 0],
        [7.15, 3],
        [3.15, 3],
      ]),
    );
    expect(getRoomAreas(floor)).toEqual([9, 12]);
    expect(floor.walls).toHaveLength(7);
  });

  test('the chain can run in either direction', () => {
    expect(
      getRoomAreas(
        unwrapFloor(
          addChain(buildRectangleFloor(3, 3), [
            [3.15, 3],
            [7.15, 3],
            [7.15, 0],
            [3.15, 0],
          ]),
        ),
      ),
    ).toEqual([9, 12]);
  });

  test('a chain from the outer corners extends the existing wall', () => {
    const floor = unwrapFloor(
      addChain(buildRectangleFloor(3, 3), [
        [3.15, -0.15],
        [7.15, -0.15],
        [7.15, 3.15],
        [3.15, 3.15],
      ]),
    );
    expect(getRoomSizes(floor)[1]).toEqual([4, 3.3]);
  });

  test('a chain across the corner of a room makes a closet of the drawn size', () => {
    expect(
      getRoomSizes(
        unwrapFloor(
          addChain(buildRectangleFloor(5, 4), [
            [1.5, 0],
            [1.5, 1],
            [0, 1],
          ]),
        ),
      )[1],
    ).toEqual([1.5, 1]);
  });

  test('a chain around the outside of a corner closes along two walls', () => {
    const chain: Coordinates[] = [
      [3.15, 2],
      [5, 2],
      [5, 5],
      [2, 5],
      [2, 3.15],
    ];
    expect(getRoomAreas(unwrapFloor(addChain(buildRectangleFloor(3, 3), chain)))).toEqual([9, 7.6775]);
  });

  test('a chain with a free end is refused', () => {
    expect(
      unwrapError(
        addChain(buildRectangleFloor(3, 3), [
          [3.15, 0],
          [7, 0],
          [7, 3],
        ]),
      ).code,
    ).toBe('outlineNotClosed');
  });
});
