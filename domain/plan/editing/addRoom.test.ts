import { rotateVector } from '@/domain/geometry/angle';
import {
  addOpeningAt,
  addRectangle,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getRectangleCorners,
  getRoomAreas,
  getRoomSizes,
  toExactCoordinates,
  toPoint,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import {
  addRoom,
  createFloor,
  findFloorDefect,
  getConstraintSpans,
  getOpeningShapes,
  measureRooms,
  renameRoom,
  setWallThickness,
} from '..';
import type { Floor } from '..';

function buildThickWalledFloor(thickness: number): Floor {
  const floor = buildRectangleFloor(3, 3);
  return unwrapFloor(setWallThickness(floor, { faceId: getFaceAt(floor, 3, 1).id, thickness }));
}

describe('addRoom', () => {
  test('a room drawn as 4 x 3 has 4.00 x 3.00 of floor', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(getFaceLengths(floor)).toEqual([[4, 3, 4, 3]]);
    expect(floor.rooms).toMatchObject([{ kind: 'rect', area: expect.closeTo(12, 9) }]);
  });

  test('corners can run counterclockwise', () => {
    expect(
      getRoomAreas(unwrapFloor(addRoom(createFloor(), getRectangleCorners(0, 0, 4, 3).reverse()))),
    ).toEqual([12]);
  });

  test('a rotated room far from the origin is as exact', () => {
    const corners = getRectangleCorners(300, 200, 4, 3).map((corner) => rotateVector(corner, 37));
    expect(getFaceLengths(unwrapFloor(addRoom(createFloor(), corners)))).toEqual([[4, 3, 4, 3]]);
  });

  test('repeated and collinear corners are dropped', () => {
    const floor = buildPolygonFloor([
      [2, 0],
      [4, 0],
      [4, 3],
      [4, 3],
      [0, 3],
      [0, 0],
      [2, 0],
    ]);
    expect(floor.walls).toHaveLength(4);
  });

  test('an L-shaped room is of the free kind', () => {
    const floor = buildPolygonFloor([
      [0, 0],
      [4, 0],
      [4, 1],
      [1, 1],
      [1, 3],
      [0, 3],
    ]);
    expect(floor.rooms).toMatchObject([{ kind: 'free', area: expect.closeTo(6, 9) }]);
  });

  test('neighbouring rooms share one wall', () => {
    expect(buildTwoRoomFloor().walls).toHaveLength(7);
  });

  test.each([0.05, 0.3, 1])('a room attached to a %d wall reuses it and keeps its size', (thickness) => {
    const floor = addRectangle(buildThickWalledFloor(thickness), 3 + thickness, 0, 4, 3);
    expect(getRoomAreas(floor)).toEqual([9, 12]);
    expect(floor.walls).toHaveLength(7);
  });

  test.each([3, 3.1, 3.25])(
    'a room drawn from x = %d shifts onto the face of the wall that it reuses',
    (x) => {
      const floor = addRectangle(buildRectangleFloor(3, 3), x, 0, 4, 3);
      expect(measureRooms(floor)[1].outline.map(toExactCoordinates).sort()).toEqual([
        [3.15, 0],
        [3.15, 3],
        [7.15, 0],
        [7.15, 3],
      ]);
    },
  );

  test('a room that is longer than a reused thick wall has one straight face along it', () => {
    expect(getFaceLengths(addRectangle(buildThickWalledFloor(0.4), 3.4, -1, 2, 5))[1].sort()).toEqual([
      2, 2, 5, 5,
    ]);
  });

  test('a room between two walls fills the gap', () => {
    const floor = addRectangle(addRectangle(buildRectangleFloor(3, 3), 6, 0, 3, 3), 3.2, 0, 2.6, 3);
    expect(getRoomSizes(floor)[2]).toEqual([2.7, 3]);
  });

  test('a fourth 3 x 3 room leaves the other three their ids, names and 9.00 m²', () => {
    const unnamed = addRectangle(buildTwoRoomFloor(), 0, 3.15, 3, 3);
    const three = unwrapFloor(renameRoom(unnamed, { roomId: unnamed.rooms[1].id, name: 'Study' }));
    const floor = addRectangle(three, 3.15, 3.15, 3, 3);
    expect(floor.rooms.slice(0, 3)).toEqual(three.rooms);
    expect(getRoomAreas(floor)).toEqual([9, 9, 9, 9]);
  });

  test('a room drawn across existing walls divides the space', () => {
    const floor = addRectangle(buildRectangleFloor(4, 4), 2, 2, 4, 4);
    expect(floor.rooms).toHaveLength(3);
    expect(findFloorDefect(floor)).toBeNull();
  });

  test('a room attached behind a door shares the wall and the door', () => {
    const floor = addRectangle(addOpeningAt(buildRectangleFloor(3, 3), { x: 3, y: 1 }), 3.15, 0, 3, 3);
    const [{ wallShape }] = getOpeningShapes(floor);
    expect(floor.openings).toHaveLength(1);
    expect([wallShape.inside.roomId, wallShape.outside.roomId]).toEqual(floor.rooms.map(({ id }) => id));
  });

  test('lengths typed while drawing are locked', () => {
    const corners = getRectangleCorners(0, 0, 4, 3).reverse();
    const floor = unwrapFloor(addRoom(createFloor(), corners, { lockedEdgeIndices: [0, 1] }));
    expect(
      getConstraintSpans(floor)
        .map(({ length }) => length)
        .sort(),
    ).toEqual([3, 4]);
  });

  test('a self-crossing outline is refused with the crossing', () => {
    const corners: Coordinates[] = [
      [0, 0],
      [4, 4],
      [4, 0],
      [0, 4],
    ];
    expect(unwrapError(addRoom(createFloor(), corners.map(toPoint)))).toEqual({
      code: 'outlineCrossesItself',
      position: { x: 2, y: 2 },
    });
  });

  test.each<[string, Coordinates[]]>([
    ['tooFewCorners', []],
    [
      'tooFewCorners',
      [
        [0, 0],
        [4, 0],
      ],
    ],
    [
      'tooFewCorners',
      [
        [0, 0],
        [2, 0],
        [4, 0],
      ],
    ],
    [
      'outlineCrossesItself',
      [
        [0, 0],
        [4, 0],
        [2, 0],
        [2, 2],
      ],
    ],
    [
      'wallLengthOutOfRange',
      [
        [0, 0],
        [4, 0],
        [4, 0.05],
        [0, 0.05],
      ],
    ],
    [
      'wallLengthOutOfRange',
      [
        [0, 0],
        [51, 0],
        [0, 3],
      ],
    ],
    [
      'invalidPosition',
      [
        [0, 0],
        [NaN, 0],
        [0, 3],
      ],
    ],
    [
      'tooFarFromOrigin',
      [
        [600, 0],
        [604, 0],
        [600, 3],
      ],
    ],
    [
      'roomTooSmall',
      [
        [0, 0],
        [1, 0],
        [0.5, 0.002],
      ],
    ],
  ])('%s for the corners %j', (code, corners) => {
    expect(unwrapError(addRoom(createFloor(), corners.map(toPoint))).code).toBe(code);
  });
});
