import { buildRectangleFloor, toPoint } from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import { createFloor } from '..';
import { alignClosedOutline, alignOpenOutline } from './alignOutline';

const ROOM_FLOOR = buildRectangleFloor(4, 3);

function createOutline(points: Coordinates[], lockedEdgeIndices: number[] = []) {
  return { points: points.map(toPoint), lockedEdgeIndices };
}

describe('alignOpenOutline', () => {
  it('starts at the face of the wall that the chain leaves', () => {
    const outline = createOutline([
      [4, 1],
      [7, 1],
    ]);
    expect(alignOpenOutline(ROOM_FLOOR, outline).map(toCoordinates)).toEqual([
      [4.15, 1],
      [7, 1],
    ]);
  });

  it('moves an edge that continues a wall to the side on which the room lies', () => {
    const outline = createOutline([
      [4.15, -0.15],
      [7, -0.15],
      [7, 2],
    ]);
    expect(alignOpenOutline(ROOM_FLOOR, outline).map(toCoordinates)).toEqual([
      [4.15, 0],
      [7, 0],
      [7, 2],
    ]);
  });

  it('keeps a typed length when an earlier edge moves', () => {
    const outline = createOutline(
      [
        [4.15, -0.15],
        [7, -0.15],
        [7, 2],
      ],
      [1],
    );
    expect(alignOpenOutline(ROOM_FLOOR, outline).map(toCoordinates)).toEqual([
      [4.15, 0],
      [7, 0],
      [7, 2.15],
    ]);
  });
});

describe('alignClosedOutline', () => {
  it('puts an outline traced on the wrong wall sides onto the right ones', () => {
    const outline = createOutline([
      [4, -0.15],
      [4, 3.15],
      [7, 3.15],
      [7, -0.15],
    ]);
    expect(alignClosedOutline(ROOM_FLOOR, outline).map(toCoordinates)).toEqual([
      [4.15, 0],
      [4.15, 3],
      [7, 3],
      [7, 0],
    ]);
  });

  it('stretches an untyped first edge to square the closing edge', () => {
    const outline = createOutline(
      [
        [0, 0],
        [4, 0],
        [4, 3],
        [-0.1, 3],
      ],
      [2],
    );
    expect(toCoordinates(alignClosedOutline(createFloor(), outline)[0])).toEqual([-0.1, 0]);
  });

  it('leaves the closing edge out of square between two typed lengths', () => {
    const outline = createOutline(
      [
        [0, 0],
        [4, 0],
        [4, 3],
        [-0.1, 3],
      ],
      [0, 2],
    );
    expect(alignClosedOutline(createFloor(), outline).map(toCoordinates)).toEqual([
      [0, 0],
      [4, 0],
      [4, 3],
      [-0.1, 3],
    ]);
  });
});
