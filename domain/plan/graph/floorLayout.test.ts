import { getSignedArea } from '@/domain/geometry/polygon';
import { uniteRings } from '@/domain/geometry/ringUnion';
import { buildFlatFloor } from '@/test/builders/flat';
import {
  addRectangle,
  addWallPath,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getRoomAreas,
  roundExact,
  toExactCoordinates,
} from '@/test/builders/floors';
import { sumValues } from '@/utils/numbers';
import {
  createFloor,
  findRoomAt,
  getFloorBounds,
  getWallFaces,
  getWallShapes,
  getWallSilhouette,
  measureRooms,
} from '..';
import type { Floor } from '..';

function getBodyArea(floor: Floor): number {
  const rings = uniteRings(
    getWallShapes(floor).map(({ outline }) => outline),
    'clockwise',
  );
  return sumValues(rings.map(getSignedArea));
}

/** A free-standing 2 x 2 closet with 0.10 walls inside a 6 x 5 room. */
function buildClosetFloor(): Floor {
  return addWallPath(
    buildRectangleFloor(6, 5),
    [
      [1, 1],
      [3.1, 1],
      [3.1, 3.1],
      [1, 3.1],
      [1, 1],
    ],
    0.1,
  );
}

describe('inside outlines', () => {
  test('a free-standing closet gives 25.16 m² and 4.00 m²', () => {
    expect(getRoomAreas(buildClosetFloor())).toEqual([25.16, 4]);
  });

  test('a point in a closet is not in the room around it', () => {
    const floor = buildClosetFloor();
    expect(findRoomAt(floor, { x: 2, y: 2 })?.id).toBe(floor.rooms[1].id);
  });

  test('a stub takes its body from the area and has a face on each side', () => {
    const floor = addWallPath(
      buildRectangleFloor(4, 3),
      [
        [2.5, 0],
        [2.5, 1],
      ],
      0.1,
    );
    expect(getRoomAreas(floor)).toEqual([11.9]);
    expect(getFaceLengths(floor)).toEqual([[2.45, 1, 1, 1.45, 3, 4, 3]]);
  });

  test('a free-standing wall is a hole', () => {
    const floor = addWallPath(
      buildRectangleFloor(4, 3),
      [
        [1, 1],
        [3, 1],
      ],
      0.1,
    );
    expect(measureRooms(floor)[0].holes).toHaveLength(1);
    expect(getRoomAreas(floor)).toEqual([11.8]);
  });

  test('a face spans the walls that a partition splits from behind', () => {
    const face = getFaceAt(addRectangle(buildTwoRoomFloor(), 0, 3.15, 6.15, 2), 3, 3.15);
    expect([roundExact(face.length), face.wallIds.length]).toEqual([6.15, 2]);
  });

  test('a change of thickness is a step that ends the face', () => {
    const floor = addWallPath(
      addWallPath(
        createFloor(),
        [
          [0, 0],
          [2, 0],
        ],
        0.3,
      ),
      [
        [2, 0],
        [4, 0],
        [4, 3],
        [0, 3],
        [0, 0],
      ],
      0.1,
    );
    expect(getFaceLengths(floor)).toEqual([[1.95, 1.95, 2.9, 3.9, 2.8]]);
  });

  test('a wall that is shorter than its mitres leaves a square corner', () => {
    const floor = addWallPath(
      createFloor(),
      [
        [0, 0],
        [3.97, 0],
        [4, 0.03],
        [4, 3],
        [0, 3],
        [0, 0],
      ],
      0.2,
    );
    expect(measureRooms(floor)[0].faces.map(({ length }) => Number(length.toFixed(6)))).toEqual([
      3.8, 2.8, 3.8, 2.8,
    ]);
  });

  test('an acute corner keeps its drawn point', () => {
    const [{ outline }] = measureRooms(
      buildPolygonFloor([
        [0, 0],
        [6, 0],
        [0, 0.5],
      ]),
    );
    expect(outline.map(toExactCoordinates)).toEqual([
      [0, 0],
      [6, 0],
      [0, 0.5],
    ]);
  });

  test('a gap that the wall bodies fill is not a room', () => {
    expect(
      addWallPath(
        createFloor(),
        [
          [0, 0],
          [3, 0],
          [3, 0.1],
          [0, 0.1],
          [0, 0],
        ],
        0.2,
      ).rooms,
    ).toEqual([]);
  });

  test('a wall that bounds no room has its own length', () => {
    expect(
      getWallFaces(
        addWallPath(createFloor(), [
          [0, 0],
          [3, 4],
        ]),
      ),
    ).toMatchObject([{ length: 5, roomId: null }]);
  });

  test('a furniture edit keeps the measurements', () => {
    const floor = buildTwoRoomFloor();
    expect(measureRooms({ ...floor, furniture: [] })).toBe(measureRooms(floor));
  });
});

describe('wall bodies', () => {
  test('a corner between different thicknesses is mitred without a notch', () => {
    const floor = addWallPath(
      addWallPath(
        createFloor(),
        [
          [0, 0],
          [2, 0],
        ],
        0.4,
      ),
      [
        [2, 0],
        [2, 2],
      ],
      0.1,
    );
    expect(getWallShapes(floor)[0].outline.map(toExactCoordinates)).toEqual([
      [0, -0.2],
      [2.05, -0.2],
      [1.95, 0.2],
      [0, 0.2],
    ]);
  });

  test('an acute corner is bevelled', () => {
    expect(
      getFloorBounds(
        addWallPath(
          createFloor(),
          [
            [0, 0],
            [5, 0],
            [0, 1],
          ],
          0.2,
        ),
      )!.maxX,
    ).toBeLessThan(5.1);
  });

  test.each([
    ['a flat', buildFlatFloor],
    ['a closet', buildClosetFloor],
    [
      'an acute corner',
      () =>
        buildPolygonFloor([
          [0, 0],
          [6, 0],
          [0, 2],
        ]),
    ],
    [
      'a thick stub',
      () =>
        addWallPath(
          buildRectangleFloor(4, 3),
          [
            [2, 0],
            [3, 1],
          ],
          0.5,
        ),
    ],
  ])('the bodies cover the silhouette of %s', (_, buildFloor) => {
    const floor = buildFloor();
    expect(getBodyArea(floor)).toBeCloseTo(-sumValues(getWallSilhouette(floor).map(getSignedArea)), 5);
  });

  test('an empty floor has no bounds', () => {
    expect(getFloorBounds(createFloor())).toBeNull();
  });
});
