import {
  WINDOW_STYLE,
  addOpeningAt,
  addWallPath,
  buildRectangleFloor,
  getFaceLengths,
  getNotices,
  getRoomAreas,
  roundExact,
  toExactCoordinates,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import {
  addWall,
  createFloor,
  findRoomAt,
  getOpeningShapes,
  getWallFaces,
  renameRoom,
  setFloorMaterial,
} from '..';

describe('the planar graph', () => {
  test('crossing walls split into four', () => {
    const floor = addWallPath(
      addWallPath(createFloor(), [
        [0, 1],
        [2, 1],
      ]),
      [
        [1, 0],
        [1, 2],
      ],
    );
    expect([floor.vertices.length, floor.walls.length]).toEqual([5, 4]);
  });

  test('collinear overlaps merge into one wall', () => {
    const floor = addWallPath(
      addWallPath(createFloor(), [
        [0, 0],
        [3, 0],
      ]),
      [
        [5, 0],
        [2, 0],
      ],
    );
    expect(getWallFaces(floor).map(({ length }) => length)).toEqual([5]);
  });

  test('a wall drawn over an existing one changes nothing', () => {
    const floor = addWallPath(createFloor(), [
      [0, 0],
      [3, 0],
    ]);
    expect(
      addWallPath(floor, [
        [3, 0],
        [1, 0],
      ]).walls,
    ).toHaveLength(1);
  });

  test('a wall that ends on the faces of two walls joins them', () => {
    expect(
      getRoomAreas(
        addWallPath(
          buildRectangleFloor(4, 3),
          [
            [2, 0],
            [2, 3],
          ],
          0.1,
        ),
      ),
    ).toEqual([5.85, 5.85]);
  });

  test('a wall that ends on a thin wall, opposite a thicker one, makes a plain cross', () => {
    const halved = addWallPath(
      buildRectangleFloor(4, 4),
      [
        [0, 2],
        [4, 2],
      ],
      0.06,
    );
    const lowerDivided = addWallPath(
      halved,
      [
        [2, 2.03],
        [2, 4],
      ],
      0.15,
    );
    const floor = addWallPath(
      lowerDivided,
      [
        [2, 0],
        [2, 1.97],
      ],
      0.2,
    );
    expect([floor.vertices.length, floor.walls.length]).toEqual([9, 12]);
  });

  test('a wall that ends past a centreline, inside the body, leaves no stub', () => {
    expect(
      addWallPath(buildRectangleFloor(4, 3), [
        [2, -0.12],
        [2, 3.12],
      ]).walls,
    ).toHaveLength(7);
  });

  test('four walls close a room', () => {
    const floor = addWallPath(
      createFloor(),
      [
        [0, 0],
        [4, 0],
        [4, 3],
        [0, 3],
        [0, 0],
      ],
      0.2,
    );
    expect(getFaceLengths(floor)).toEqual([[3.8, 2.8, 3.8, 2.8]]);
  });

  test('a wall continued at a right angle from a 3.47 wall is exactly square', () => {
    const floor = addWallPath(createFloor(), [
      [0, 0],
      [3.47, 0],
      [3.47, 2],
    ]);
    expect(floor.vertices.map(({ x, y }) => [x, y])).toEqual([
      [0, 0],
      [3.47, 0],
      [3.47, 2],
    ]);
  });
});

describe('dividing a room', () => {
  test('a 5 x 4 room halved by a 0.10 partition gives two rooms of 9.80 m²', () => {
    expect(
      getRoomAreas(
        addWallPath(
          buildRectangleFloor(5, 4),
          [
            [2.5, -0.075],
            [2.5, 4.075],
          ],
          0.1,
        ),
      ),
    ).toEqual([9.8, 9.8]);
  });

  test('the larger part keeps the id and the name', () => {
    const room = buildRectangleFloor(5, 4);
    const floor = addWallPath(unwrapFloor(renameRoom(room, { roomId: room.rooms[0].id, name: 'Studio' })), [
      [1, 0],
      [1, 4],
    ]);
    expect(findRoomAt(floor, { x: 3, y: 2 })?.id).toBe(room.rooms[0].id);
    expect(floor.rooms.map(({ name, ordinal }) => [name, ordinal])).toEqual([
      ['Studio', 1],
      ['', 2],
    ]);
  });

  test('both parts keep the floor material', () => {
    const room = buildRectangleFloor(5, 4);
    const tiled = unwrapFloor(setFloorMaterial(room, { roomId: room.rooms[0].id, materialId: 'tile' }));
    expect(
      addWallPath(tiled, [
        [1, 0],
        [1, 4],
      ]).rooms.map(({ floorMaterial }) => floorMaterial),
    ).toEqual(['tile', 'tile']);
  });
});

describe('openings on a split wall', () => {
  test('a window at offset 4.00 of a 6.00 wall split at 2.50 is on the second wall at 1.50', () => {
    const floor = addOpeningAt(
      addWallPath(createFloor(), [
        [0, 0],
        [6, 0],
      ]),
      { x: 4.6, y: 0 },
      WINDOW_STYLE,
    );
    const [{ opening, wallShape }] = getOpeningShapes(
      addWallPath(floor, [
        [2.5, 0],
        [2.5, 2],
      ]),
    );
    expect(toExactCoordinates(wallShape.start)).toEqual([2.5, 0]);
    expect(roundExact(opening.offset)).toBe(1.5);
  });

  test('a door slides clear of a new partition, with a notice', () => {
    const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 2.2, y: 0 });
    const result = addWall(floor, { start: { x: 2, y: 0 }, end: { x: 2, y: 3 }, thickness: 0.1 });
    expect(roundExact(getOpeningShapes(unwrapFloor(result))[0].start.x)).toBe(2.05);
    expect(getNotices(result)).toEqual([{ code: 'openingsMoved', count: 1 }]);
  });

  test('a partition that leaves a door no space is refused', () => {
    const floor = addOpeningAt(buildRectangleFloor(1.2, 3), { x: 0.6, y: 0 });
    expect(unwrapError(addWall(floor, { start: { x: 0.6, y: 0 }, end: { x: 0.6, y: 3 } })).code).toBe(
      'openingSqueezedOut',
    );
  });
});

describe('refusals', () => {
  test.each([
    ['wallLengthOutOfRange', { x: 0, y: 0 }, 0.15],
    ['wallLengthOutOfRange', { x: 50.01, y: 0 }, 0.15],
    ['invalidPosition', { x: NaN, y: 0 }, 0.15],
    ['invalidPosition', { x: 1, y: Infinity }, 0.15],
    ['tooFarFromOrigin', { x: 501, y: 0 }, 0.15],
    ['wallThicknessOutOfRange', { x: 1, y: 0 }, 0],
  ])('%s for an end at %j and a thickness of %d', (code, end, thickness) => {
    expect(unwrapError(addWall(createFloor(), { start: { x: 0, y: 0 }, end, thickness })).code).toBe(code);
  });

  test('the wall after the 2,000th is refused with the limit', () => {
    const floor = createFloor();
    const indices = Array.from({ length: 2000 }, (_, index) => index);
    const [template] = addWallPath(floor, [
      [0, 0],
      [1, 0],
    ]).walls;
    const fullFloor = {
      ...floor,
      vertices: indices.flatMap((index) =>
        [0, 1].map((y) => ({ id: `${index}-${y}`, floorId: floor.id, x: index / 5, y })),
      ),
      walls: indices.map((index) => ({
        ...template,
        id: `${index}`,
        startVertexId: `${index}-0`,
        endVertexId: `${index}-1`,
      })),
    };
    expect(unwrapError(addWall(fullFloor, { start: { x: 0, y: 5 }, end: { x: 1, y: 5 } }))).toEqual({
      code: 'tooManyWalls',
      count: 2000,
    });
  });
});
