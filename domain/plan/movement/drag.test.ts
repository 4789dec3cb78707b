import {
  WINDOW_STYLE,
  addItemAt,
  addOpeningAt,
  addRectangle,
  addWallPath,
  buildFourRoomFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getNotices,
  getRoomAreas,
  getRoomSizes,
  getVertexIdAt,
  roundExact,
  toExactCoordinates,
  typeLength,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import {
  findFloorDefect,
  getWallShapes,
  isRoomFreeStanding,
  measureOpening,
  measureRooms,
  moveCorner,
  moveRoom,
  moveWallFace,
  setWallMaterial,
  setWallThickness,
  splitWallFace,
} from '..';
import type { Floor } from '..';

function dragFace(floor: Floor, x: number, y: number, distance: number): Floor {
  return unwrapFloor(moveWallFace(floor, { faceId: getFaceAt(floor, x, y).id, distance }));
}

function splitFace(floor: Floor, x: number, y: number): Floor {
  return unwrapFloor(splitWallFace(floor, { faceId: getFaceAt(floor, x, y).id, position: { x, y } }));
}

function dragCorner(floor: Floor, [x, y]: number[], [targetX, targetY]: number[]): Floor {
  return unwrapFloor(
    moveCorner(floor, { vertexId: getVertexIdAt(floor, x, y), position: { x: targetX, y: targetY } }),
  );
}

function dragRoom(floor: Floor, roomIndex: number, x: number, y: number): Floor {
  return unwrapFloor(moveRoom(floor, { roomId: floor.rooms[roomIndex].id, displacement: { x, y } }));
}

describe('moveWallFace', () => {
  test('a positive distance moves the face into its room', () => {
    expect(getRoomSizes(dragFace(buildRectangleFloor(4, 3), 4, 1, 0.5))).toEqual([[3.5, 3]]);
  });

  test('the whole straight wall moves, through its junctions', () => {
    expect(getRoomSizes(dragFace(buildFourRoomFloor(), 3, 1, -1))).toEqual([
      [4, 3],
      [2, 3],
      [4, 3],
      [2, 3],
    ]);
  });

  test('it stops where a face would drop below 0.10', () => {
    expect(getRoomSizes(dragFace(buildTwoRoomFloor(), 3, 1, -20))).toEqual([
      [5.9, 3],
      [0.1, 3],
    ]);
  });

  test('it stops where a window would be squeezed out', () => {
    const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 3, y: 0 }, WINDOW_STYLE);
    expect(getRoomSizes(dragFace(floor, 4, 1, 3.5))).toEqual([[1.2, 3]]);
  });

  test('it stops at a free-standing closet instead of jumping over it', () => {
    const floor = dragFace(addRectangle(buildRectangleFloor(8, 5), 5, 1, 1, 1), 8, 1, 5);
    expect(getRoomSizes(floor)[0][0]).toBeCloseTo(6.15, 2);
  });

  test('it releases the locks that it breaks, with a notice', () => {
    const floor = typeLength(typeLength(buildRectangleFloor(4, 3), 2, 0, 4), 0, 1, 3);
    const result = moveWallFace(floor, { faceId: getFaceAt(floor, 4, 1).id, distance: 1 });
    expect(unwrapFloor(result).lengthConstraints.map(({ length }) => length)).toEqual([3]);
    expect(getNotices(result)).toEqual([{ code: 'constraintsReleased', count: 1 }]);
  });

  test('a door dragged 1.00 sideways with its wall keeps its corner distance and hinge', () => {
    const floor = addOpeningAt(buildTwoRoomFloor(), { x: 3, y: 1 });
    const dragged = dragFace(floor, 3, 1, 1);
    expect(dragged.openings).toBe(floor.openings);
    expect(roundExact(measureOpening(dragged, floor.openings[0].id).startDistance)).toBe(0.55);
  });

  test('it pushes furniture ahead of the wall', () => {
    const floor = dragFace(addItemAt(buildRectangleFloor(4, 3), 3.5, 1), 4, 1, 1);
    expect(floor.furniture[0].x).toBeCloseTo(2.75, 5);
  });

  test('a preview leaves furniture where it is', () => {
    const floor = addItemAt(buildRectangleFloor(4, 3), 3.5, 1);
    const preview = moveWallFace(
      floor,
      { faceId: getFaceAt(floor, 4, 1).id, distance: 1 },
      { isPreview: true },
    );
    expect(unwrapFloor(preview).furniture).toBe(floor.furniture);
  });

  test('walls that it does not touch keep their shape objects', () => {
    const floor = buildTwoRoomFloor();
    const shapes = getWallShapes(floor);
    expect(getWallShapes(dragFace(floor, 6.15, 1, 1)).filter((shape) => shapes.includes(shape))).toHaveLength(
      4,
    );
  });

  test('a distance of zero returns the same floor', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(dragFace(floor, 4, 1, 0)).toBe(floor);
  });

  test('a distance that is not finite is refused', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(unwrapError(moveWallFace(floor, { faceId: getFaceAt(floor, 4, 1).id, distance: NaN })).code).toBe(
      'invalidPosition',
    );
  });
});

describe('splitWallFace', () => {
  test('it divides the face in two', () => {
    expect(getFaceLengths(splitFace(buildRectangleFloor(4, 3), 2.5, 0))).toEqual([[2.5, 1.5, 3, 4, 3]]);
  });

  test('it splits beside a window, not through it', () => {
    const floor = splitFace(addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 }, WINDOW_STYLE), 2.2, 0);
    expect(getFaceLengths(floor)).toEqual([[2.7, 1.3, 3, 4, 3]]);
  });

  test('dragging the middle of three parts makes a recess', () => {
    const floor = dragFace(splitFace(splitFace(buildRectangleFloor(6, 3), 2, 0), 4, 0), 3, 0, -0.6);
    expect(roundExact(getFaceAt(floor, 3, -0.6).length)).toBe(1.85);
    expect(getRoomAreas(floor)).toEqual([19.11]);
  });

  test('dragging a recess back flush restores one wall', () => {
    const recessed = dragFace(splitFace(buildRectangleFloor(4, 3), 2.5, 0), 3, 0, -0.6);
    expect(getFaceLengths(dragFace(recessed, 3.5, -0.6, 0.6))).toEqual([[4, 3, 4, 3]]);
  });

  test('the overall lock holds across a recess', () => {
    const floor = splitFace(splitFace(typeLength(buildRectangleFloor(6, 3), 1, 0, 6), 2, 0), 4, 0);
    expect(dragFace(floor, 3, 0, -0.6).lengthConstraints).toHaveLength(1);
  });

  test('a face that is too short is refused', () => {
    const floor = buildRectangleFloor(0.15, 3);
    expect(
      unwrapError(splitWallFace(floor, { faceId: getFaceAt(floor, 0.07, 0).id, position: { x: 0.07, y: 0 } }))
        .code,
    ).toBe('wallTooShortToSplit');
  });
});

describe('moveCorner', () => {
  test('only the dragged vertex moves', () => {
    const floor = buildRectangleFloor(4, 3);
    const moved = dragCorner(floor, [4, 3], [5, 4]).vertices.filter(
      (vertex) => !floor.vertices.includes(vertex),
    );
    expect(moved.map(toExactCoordinates)).toEqual([[5, 4]]);
  });

  test('a partition behind a pivoting face stays on it', () => {
    const floor = dragCorner(addRectangle(buildRectangleFloor(6, 3), 0, 3.15, 2, 2), [6, 3], [6.075, 4]);
    expect(getFaceLengths(floor)[0]).toHaveLength(4);
    expect(findFloorDefect(floor)).toBeNull();
  });

  test('it stops before the room folds over', () => {
    const floor = dragCorner(buildRectangleFloor(4, 3), [4, 3], [-4, -3]);
    expect(floor.rooms).toHaveLength(1);
    expect(findFloorDefect(floor)).toBeNull();
  });

  test('the tip of a stub can swing around its base', () => {
    const floor = addWallPath(
      addWallPath(buildRectangleFloor(6, 6), [
        [3, -0.075],
        [3, 3],
      ]),
      [
        [3, 3],
        [4, 3],
      ],
    );
    expect(dragCorner(floor, [4, 3], [2, 4]).vertices.map(toExactCoordinates)).toContainEqual([2, 4]);
  });
});

describe('moveRoom', () => {
  const buildSeparateRooms = () => addRectangle(buildRectangleFloor(4, 3), 6, 0, 3, 3);

  test('the room takes its furniture along', () => {
    const floor = dragRoom(addItemAt(addItemAt(buildSeparateRooms(), 1, 1), 7, 1), 1, 1, 2);
    expect(toExactCoordinates(measureRooms(floor)[1].outline[0])).toEqual([7, 2]);
    expect(floor.furniture.map(toExactCoordinates)).toEqual([
      [1, 1],
      [8, 3],
    ]);
  });

  test('a room that shares a wall is not free-standing', () => {
    const floor = buildTwoRoomFloor();
    expect(isRoomFreeStanding(floor, floor.rooms[0].id)).toBe(false);
    expect(
      unwrapError(moveRoom(floor, { roomId: floor.rooms[0].id, displacement: { x: 1, y: 0 } })).code,
    ).toBe('roomNotFreeStanding');
  });

  test.each([-1.85, -1.75, -3])('a room moved by %d against another shares its wall', (distance) => {
    const floor = dragRoom(buildSeparateRooms(), 1, distance, 0);
    expect(floor.walls).toHaveLength(7);
    expect(getRoomAreas(floor)).toEqual([12, 9]);
  });

  describe('a docked room', () => {
    const floor = addItemAt(addOpeningAt(typeLength(buildSeparateRooms(), 7, 0, 3), { x: 6, y: 1 }), 7, 1);
    const docked = dragRoom(floor, 1, -1.85, 1);

    test('keeps its id', () => {
      expect(docked.rooms.map(({ id }) => id)).toEqual(floor.rooms.map(({ id }) => id));
    });

    test('keeps its locks and openings', () => {
      expect([docked.lengthConstraints.length, docked.openings.length]).toEqual([1, 1]);
    });

    test('takes its furniture along', () => {
      expect(docked.furniture.map(toExactCoordinates)).toEqual([[5.15, 2]]);
    });

    test('leaves a valid floor', () => {
      expect(findFloorDefect(docked)).toBeNull();
    });
  });

  test('a docked room keeps its paint on the shared wall', () => {
    const floor = buildSeparateRooms();
    const sides = [{ wallId: getFaceAt(floor, 6, 1).wallIds[0], side: 'inside' as const }];
    const docked = dragRoom(unwrapFloor(setWallMaterial(floor, { sides, materialId: 'brick' })), 1, -1.85, 0);
    expect(docked.walls.find(({ id }) => id === getFaceAt(docked, 4.15, 1).wallIds[0])).toMatchObject({
      materialInside: 'paint-white',
      materialOutside: 'brick',
    });
  });

  test('a room keeps its size when it docks on a thicker wall', () => {
    const floor = buildSeparateRooms();
    const thickened = unwrapFloor(
      setWallThickness(floor, { faceId: getFaceAt(floor, 4, 1).id, thickness: 0.4 }),
    );
    const docked = dragRoom(thickened, 1, -2, 0);
    expect(docked.walls).toHaveLength(7);
    expect(getRoomAreas(docked)).toEqual([12, 9]);
  });

  test('a closet docks in the corner of the room around it', () => {
    const floor = dragRoom(addRectangle(buildRectangleFloor(6, 5), 1, 1, 2, 2), 1, -1, -1);
    expect(getRoomAreas(floor)).toEqual([25.3775, 4]);
  });
});
