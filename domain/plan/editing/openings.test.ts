import {
  DOOR_STYLE,
  WINDOW_STYLE,
  addOpeningAt,
  addRectangle,
  buildRectangleFloor,
  getFaceAt,
  roundExact,
  toExactCoordinates,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import {
  addOpening,
  deleteOpening,
  flipOpeningHinge,
  flipOpeningSwing,
  getOpeningShapes,
  measureOpening,
  moveOpening,
  setOpeningDistance,
  setOpeningSize,
  setOpeningStyle,
} from '..';
import type { Floor } from '..';

/** A 0.90 door from x = 0.55 to 1.45 in the top wall of a 4 x 3 room. */
function buildDoorFloor() {
  const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 1, y: 0 });
  return { floor, openingId: floor.openings[0].id };
}

function getCornerDistances(floor: Floor, index = 0): number[] {
  const { startDistance, endDistance } = measureOpening(floor, floor.openings[index].id);
  return [roundExact(startDistance), roundExact(endDistance)];
}

describe('placement', () => {
  test('an opening is centred on the tap', () => {
    expect(getCornerDistances(buildDoorFloor().floor)).toEqual([0.55, 2.55]);
  });

  test('a tap near a corner snaps to the nearest valid offset', () => {
    expect(getCornerDistances(addOpeningAt(buildRectangleFloor(4, 3), { x: 0.1, y: -0.05 }))).toEqual([
      0, 3.1,
    ]);
  });

  test('a tap on another opening snaps beside it', () => {
    expect(getCornerDistances(addOpeningAt(buildDoorFloor().floor, { x: 1.2, y: 0 }), 1)).toEqual([
      1.45, 1.65,
    ]);
  });

  test('a drag stops clear of a partition behind the wall', () => {
    const floor = addOpeningAt(addRectangle(buildRectangleFloor(4, 3), 2.5, -2.15, 1.5, 2), { x: 1, y: 0 });
    const moved = unwrapFloor(
      moveOpening(floor, { openingId: floor.openings[0].id, position: { x: 3, y: 0 } }),
    );
    expect(getCornerDistances(moved)).toEqual([1.45, 1.65]);
  });

  test('a wall without space is refused with what is free', () => {
    const floor = buildRectangleFloor(0.8, 3);
    const [wallId] = getFaceAt(floor, 0.4, 0).wallIds;
    expect(unwrapError(addOpening(floor, { wallId, position: { x: 0.4, y: 0 }, style: DOOR_STYLE }))).toEqual(
      {
        code: 'noSpaceForOpening',
        lengths: { width: 0.9, maximum: 0.8 },
      },
    );
  });

  test('a deleted opening is gone', () => {
    const { floor, openingId } = buildDoorFloor();
    expect(unwrapFloor(deleteOpening(floor, { openingId })).openings).toEqual([]);
  });
});

describe('typed values', () => {
  test('a distance is measured from the inside corner', () => {
    const { floor, openingId } = buildDoorFloor();
    expect(
      getCornerDistances(
        unwrapFloor(setOpeningDistance(floor, { openingId, fromEnd: 'end', distance: 0.3 })),
      ),
    ).toEqual([2.8, 0.3]);
  });

  test('a distance that does not fit is refused with the largest that does', () => {
    const { floor, openingId } = buildDoorFloor();
    expect(unwrapError(setOpeningDistance(floor, { openingId, fromEnd: 'start', distance: 3.5 }))).toEqual({
      code: 'openingDistanceOutOfRange',
      lengths: { minimum: 0, maximum: 3.1 },
    });
  });

  test('a width keeps the distance from the anchor corner', () => {
    const { floor, openingId } = buildDoorFloor();
    expect(getCornerDistances(unwrapFloor(setOpeningSize(floor, { openingId, width: 1.4 })))).toEqual([
      0.55, 2.05,
    ]);
  });

  test.each([
    [{ width: 4.01 }, 'openingWidthOutOfRange', 4],
    [{ width: NaN }, 'openingWidthOutOfRange', 4],
    [{ height: 2.6 }, 'openingHeightOutOfRange', 2.5],
    [{ sillHeight: 0.5 }, 'sillHeightOutOfRange', 0.46],
  ])('%j is refused with the largest value that fits', (size, code, maximum) => {
    const { floor, openingId } = buildDoorFloor();
    expect(unwrapError(setOpeningSize(floor, { openingId, ...size }))).toMatchObject({
      code,
      lengths: { maximum },
    });
  });

  test('a new style brings its kind and size around the same centre', () => {
    const { floor, openingId } = buildDoorFloor();
    const restyled = unwrapFloor(setOpeningStyle(floor, { openingId, style: WINDOW_STYLE }));
    expect(restyled.openings[0]).toMatchObject({
      kind: 'window',
      height: 1.25,
      sillHeight: 0.9,
      swingLeafCount: 0,
    });
    expect(getCornerDistances(restyled)).toEqual([0.4, 2.4]);
  });
});

describe('door swings', () => {
  test('hinge side and swing side give four combinations', () => {
    const { floor, openingId } = buildDoorFloor();
    const hingeFlipped = unwrapFloor(flipOpeningHinge(floor, { openingId }));
    const floors = [floor, hingeFlipped].flatMap((current) => [
      current,
      unwrapFloor(flipOpeningSwing(current, { openingId })),
    ]);
    const swings = floors.map((current) => getOpeningShapes(current)[0].swings[0]);
    expect(
      swings.map(({ hinge, openDirection }) => [
        toExactCoordinates(hinge),
        toExactCoordinates(openDirection),
      ]),
    ).toEqual([
      [
        [0.55, 0],
        [0, 1],
      ],
      [
        [0.55, -0.15],
        [0, -1],
      ],
      [
        [1.45, 0],
        [0, 1],
      ],
      [
        [1.45, -0.15],
        [0, -1],
      ],
    ]);
  });

  test('a double door has two leaves of half its width', () => {
    const floor = addOpeningAt(
      buildRectangleFloor(4, 3),
      { x: 2, y: 0 },
      { ...DOOR_STYLE, defaultWidth: 1.4, swingLeafCount: 2 },
    );
    expect(getOpeningShapes(floor)[0].swings.map(({ radius }) => radius)).toEqual([0.7, 0.7]);
  });
});
