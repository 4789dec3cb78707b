import {
  WINDOW_STYLE,
  addOpeningAt,
  addRectangle,
  addWallPath,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getNotices,
  getRoomAreas,
  getRoomSizes,
  roundExact,
  toExactCoordinates,
  typeLength,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import {
  WALL_SIDES,
  createFloor,
  deleteWallFace,
  findFloorDefect,
  getConstraintSpans,
  getWallFaces,
  getWallShapes,
  measureOpening,
  measureRooms,
  releaseLengthConstraint,
  setOpeningDistance,
  setWallLength,
  setWallMaterial,
} from '..';
import type { Floor } from '..';

describe('moving the adjoining wall', () => {
  test('acceptance check 2: typing 5.2 on a 4 x 3 room gives 15.60 m² and four right angles', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 0, 5.2);
    expect(measureRooms(floor)[0].outline.map(toExactCoordinates)).toEqual([
      [0, 0],
      [5.2, 0],
      [5.2, 3],
      [0, 3],
    ]);
    expect(getRoomAreas(floor)).toEqual([15.6]);
  });

  test.each([0.05, 50.01, -3, NaN, Infinity])(
    'acceptance check 3: a length of %d is refused with the range',
    (length) => {
      const floor = buildRectangleFloor(4, 3);
      expect(unwrapError(setWallLength(floor, { faceId: getFaceAt(floor, 2, 0).id, length }))).toEqual({
        code: 'wallLengthOutOfRange',
        lengths: { minimum: 0.1, maximum: 50 },
      });
    },
  );

  test.each([0.1, 50])('a length of %d is accepted', (length) => {
    expect(getFaceLengths(typeLength(buildRectangleFloor(4, 3), 2, 0, length))).toEqual([
      [length, 3, length, 3],
    ]);
  });

  test('an unknown face is refused', () => {
    expect(unwrapError(setWallLength(buildRectangleFloor(4, 3), { faceId: 'missing', length: 2 })).code).toBe(
      'selectionNotFound',
    );
  });

  test('the right end of the bottom face moves', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 3, 5);
    expect(toExactCoordinates(measureRooms(floor)[0].outline[2])).toEqual([5, 3]);
  });

  test('the lower end of the left face moves', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 0, 1.5, 5);
    expect(toExactCoordinates(measureRooms(floor)[0].outline[3])).toEqual([0, 5]);
  });

  test('movingEnd switches the end that moves', () => {
    const floor = buildRectangleFloor(4, 3);
    const edited = unwrapFloor(
      setWallLength(floor, { faceId: getFaceAt(floor, 2, 0).id, length: 5, movingEnd: 'start' }),
    );
    expect(toExactCoordinates(measureRooms(edited)[0].outline[0])).toEqual([-1, 0]);
  });

  test('the face keeps its id', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(getFaceAt(typeLength(floor, 2, 0, 5.2), 2, 0).id).toBe(getFaceAt(floor, 2, 0).id);
  });

  test('records that do not move keep their identity', () => {
    const floor = buildTwoRoomFloor();
    const edited = typeLength(floor, 5, 0, 4);
    expect(edited.walls).toBe(floor.walls);
    expect(edited.rooms[0]).toBe(floor.rooms[0]);
    expect(measureRooms(edited)[0]).toBe(measureRooms(floor)[0]);
    expect(edited.vertices.filter((vertex) => !floor.vertices.includes(vertex))).toHaveLength(2);
  });

  test('the free end of a wall that bounds no room slides along it', () => {
    const floor = typeLength(
      addWallPath(createFloor(), [
        [0, 0],
        [3, 4],
      ]),
      1,
      1,
      10,
    );
    expect(toExactCoordinates(getWallFaces(floor)[0].end)).toEqual([6, 8]);
  });

  test('the tip of a stub moves', () => {
    const floor = addWallPath(buildRectangleFloor(4, 3), [
      [2, -0.075],
      [2, 1],
    ]);
    expect(toExactCoordinates(getFaceAt(typeLength(floor, 1.9, 0.5, 1.4), 1.9, 0.5).end)).toEqual([
      1.925, 1.4,
    ]);
  });

  test('a partition can pass the partition on the other side of its wall', () => {
    const floor = addRectangle(addRectangle(buildTwoRoomFloor(), 0, 3.15, 3.5, 2), 3.65, 3.15, 2.5, 2);
    const edited = typeLength(floor, 1, 0, 4.5);
    expect(getRoomSizes(edited)).toEqual([
      [4.5, 3],
      [1.5, 3],
      [3.5, 2],
      [2.5, 2],
    ]);
    expect(findFloorDefect(edited)).toBeNull();
  });

  test('a face keeps its id when its oldest wall leaves it', () => {
    const floor = addRectangle(buildRectangleFloor(4, 3), 2.5, 3.15, 1.5, 1);
    const { id } = getFaceAt(floor, 1, 3);
    const edited = unwrapFloor(setWallLength(floor, { faceId: id, length: 1, movingEnd: 'end' }));
    expect(getFaceAt(edited, 3.5, 3).id).toBe(id);
  });

  test('each room keeps its paint when partitions pass each other', () => {
    const floor = addRectangle(addRectangle(buildTwoRoomFloor(), 0, 3.15, 3.5, 2), 3.65, 3.15, 2.5, 2);
    const getSides = (current: Floor, roomIndex: number) =>
      getWallShapes(current).flatMap((shape) =>
        WALL_SIDES.filter((side) => shape[side].roomId === current.rooms[roomIndex].id).map((side) => ({
          wallId: shape.wall.id,
          side,
          materialId: side === 'inside' ? shape.wall.materialInside : shape.wall.materialOutside,
        })),
      );
    const painted = unwrapFloor(setWallMaterial(floor, { sides: getSides(floor, 0), materialId: 'brick' }));
    const edited = typeLength(painted, 1, 0, 4.5);
    const materials = edited.rooms.map((_, index) => [
      ...new Set(getSides(edited, index).map((side) => side.materialId)),
    ]);
    expect(materials).toEqual([['brick'], ['paint-white'], ['paint-white'], ['paint-white']]);
  });
});

describe('locks', () => {
  test('a length that equals the sketch is locked', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 0, 4);
    expect(getConstraintSpans(floor)).toMatchObject([{ length: 4, faceId: getFaceAt(floor, 2, 0).id }]);
  });

  test('retyping replaces the lock', () => {
    const floor = typeLength(typeLength(buildRectangleFloor(4, 3), 2, 0, 5), 2, 0, 4.5);
    expect(floor.lengthConstraints.map(({ length }) => length)).toEqual([4.5]);
  });

  test('a released lock no longer holds', () => {
    const locked = typeLength(buildRectangleFloor(4, 3), 2, 0, 4);
    const floor = unwrapFloor(
      releaseLengthConstraint(locked, { constraintId: locked.lengthConstraints[0].id }),
    );
    expect(getRoomSizes(typeLength(floor, 2, 3, 4.1))).toEqual([[4.1, 3]]);
  });

  test('a lock holds as the overall length after a partition splits its face', () => {
    const floor = addWallPath(
      typeLength(buildRectangleFloor(6, 3), 2, 0, 6),
      [
        [3, -0.075],
        [3, 3.075],
      ],
      0.1,
    );
    const edited = typeLength(floor, 5, 0, 2);
    expect(
      getRoomSizes(edited)
        .map(([width]) => width)
        .sort(),
    ).toEqual([2, 3.9]);
    expect(getConstraintSpans(edited)[0]).toMatchObject({ length: 6, faceId: null });
  });

  test('deleting a bounding wall releases the lock with a notice', () => {
    const floor = typeLength(buildTwoRoomFloor(), 1, 0, 3);
    const result = deleteWallFace(floor, { faceId: getFaceAt(floor, 3, 1).id });
    expect(unwrapFloor(result).lengthConstraints).toEqual([]);
    expect(getNotices(result)).toContainEqual({ code: 'constraintsReleased', count: 1 });
  });
});

describe('openings', () => {
  test('a window keeps its distance from the corner last typed from', () => {
    const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 1, y: 0 }, WINDOW_STYLE);
    const openingId = floor.openings[0].id;
    const anchored = unwrapFloor(setOpeningDistance(floor, { openingId, fromEnd: 'end', distance: 0.5 }));
    expect(roundExact(measureOpening(typeLength(anchored, 2, 0, 6), openingId).endDistance)).toBe(0.5);
  });

  test('a window slides to fit when its wall shrinks past it', () => {
    const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 1.9, y: 0 }, WINDOW_STYLE);
    const result = setWallLength(floor, { faceId: getFaceAt(floor, 2, 0).id, length: 2 });
    expect(roundExact(measureOpening(unwrapFloor(result), floor.openings[0].id).startDistance)).toBe(0.8);
    expect(getNotices(result)).toEqual([{ code: 'openingsMoved', count: 1 }]);
  });

  test('a length below the width of a window is refused', () => {
    const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 }, WINDOW_STYLE);
    expect(unwrapError(setWallLength(floor, { faceId: getFaceAt(floor, 2, 0).id, length: 1 })).code).toBe(
      'openingSqueezedOut',
    );
  });
});
