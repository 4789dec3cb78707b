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
  getNotices,
  getRoomAreas,
  getRoomSizes,
  roundExact,
  toCoordinates,
  typeLength,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import {
  WALL_SIDES,
  createFloor,
  deleteWallFace,
  findFloorDefect,
  findWallFace,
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

function getDegrees(floor: Floor): number[] {
  return floor.vertices.map(
    ({ id }) => floor.walls.filter((wall) => wall.startVertexId === id || wall.endVertexId === id).length,
  );
}

/** A 4 x 3 room whose top and both sides are locked. */
function buildLockedRectangle(): Floor {
  return typeLength(typeLength(typeLength(buildRectangleFloor(4, 3), 2, 0, 4), 0, 1.5, 3), 4, 1.5, 3);
}

describe('moving the adjoining wall', () => {
  test('acceptance check 2: typing 5.2 on a 4 x 3 room gives 15.60 m² and four right angles', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 0, 5.2);
    expect(measureRooms(floor)[0].outline.map(toCoordinates)).toEqual([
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
    expect(toCoordinates(measureRooms(floor)[0].outline[2])).toEqual([5, 3]);
  });

  test('the lower end of the left face moves', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 0, 1.5, 5);
    expect(toCoordinates(measureRooms(floor)[0].outline[3])).toEqual([0, 5]);
  });

  test('movingEnd switches the end that moves', () => {
    const floor = buildRectangleFloor(4, 3);
    const edited = unwrapFloor(
      setWallLength(floor, { faceId: getFaceAt(floor, 2, 0).id, length: 5, movingEnd: 'start' }),
    );
    expect(toCoordinates(measureRooms(edited)[0].outline[0])).toEqual([-1, 0]);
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
    expect(toCoordinates(getWallFaces(floor)[0].end)).toEqual([6, 8]);
  });

  test('the tip of a stub moves', () => {
    const floor = addWallPath(buildRectangleFloor(4, 3), [
      [2, -0.075],
      [2, 1],
    ]);
    expect(toCoordinates(getFaceAt(typeLength(floor, 1.9, 0.5, 1.4), 1.9, 0.5).end)).toEqual([1.925, 1.4]);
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
    expect(floor.furniture.map(toCoordinates)).toEqual([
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

describe('conflicts', () => {
  const typeBottom = (floor: Floor, resolution?: 'changeBoth' | 'moveCornerOnly') =>
    setWallLength(floor, { faceId: getFaceAt(floor, 2, 3).id, length: 4.1, resolution });

  test('4.10 opposite a locked 4.00 names the measurement in the way', () => {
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
    expect([outline[0], outline[1], outline[3]].map(toCoordinates)).toEqual([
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
    expect(toCoordinates(getFaceAt(floor, 1, 0).end)).toEqual([3.5, 0]);
    expect(roundExact(getFaceAt(floor, 3, 3).length)).toBe(6);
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
