import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { getUnitVector } from '@/domain/geometry/angle';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { findRoomAt, setRoomType } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import {
  addOpeningAt,
  addRectangle,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  unwrapFloor,
} from '@/test/builders/floors';
import { placeJoinery } from '../joinery/placeJoinery';
import { computeCutHeights, CUT_HEIGHTS, getModelCutHeight } from './cutaway';
import type { CutawayView } from './cutaway';
import { placeFurniture } from './placements';
import { createWallLayout } from './wallLayout';

/** The camera is below the plan's lower edge. */
const VIEW: CutawayView = {
  mode: 'dollhouse',
  areWallsHidden: false,
  isCovered: false,
  isLowest: true,
  cameraDirection: { x: 0, y: 1 },
};

function getWallHeightAt(floor: Floor, x: number, y: number, overrides: Partial<CutawayView> = {}): number {
  const layout = createWallLayout(floor);
  const [wall] = layout.walls.filter(({ shape }) => getDistanceToSegment({ x, y }, shape) < 0.1);
  return computeCutHeights(layout, { ...VIEW, ...overrides })[wall.cutIndex];
}

/** Returns the cut heights of the furniture, then of each frame and its leaves. */
function getModelHeights(floor: Floor, overrides: Partial<CutawayView> = {}): number[] {
  const layout = createWallLayout(floor);
  const view = { ...VIEW, ...overrides };
  const joinery = layout.walls.flatMap((wall) => wall.openings.flatMap((shape) => placeJoinery(shape, wall)));
  return [...placeFurniture(floor, layout), ...joinery].map(({ cutRule }) =>
    getModelCutHeight(cutRule, computeCutHeights(layout, view), layout, view),
  );
}

/** Adds an item whose back is against the lower wall of a 4 x 3 room. */
function addItemOnNearWall(floor: Floor, catalogId: string): Floor {
  const entry = getCatalogEntry(catalogId);
  const item = createFurnitureItem(entry, { floorId: floor.id, x: 2, y: 3 - entry.defaultD / 2 });
  return { ...floor, furniture: [...floor.furniture, { ...item, rotationDeg: 180 }] };
}

describe('walls', () => {
  const floor = buildTwoRoomFloor();

  test('the wall that faces the camera drops to 0.4', () => {
    expect(getWallHeightAt(floor, 1.5, 3)).toBe(0.4);
  });

  test('the far wall keeps its height', () => {
    expect(getWallHeightAt(floor, 1.5, 0)).toBe(2.5);
  });

  test('a partition is cut at 1.1', () => {
    expect(getWallHeightAt(floor, 3, 1.5)).toBe(1.1);
  });

  test('a far wall that would hide another wing is cut like a partition', () => {
    const uShape = buildPolygonFloor([
      [0, 0],
      [6, 0],
      [6, 2],
      [2, 2],
      [2, 3],
      [6, 3],
      [6, 5],
      [0, 5],
    ]);
    expect(getWallHeightAt(uShape, 4, 3)).toBe(1.1);
  });

  test('a wall moves less than 0.3 for each degree of orbit', () => {
    const heights = Array.from({ length: 361 }, (_, angleDeg) =>
      getWallHeightAt(floor, 1.5, 3, { cameraDirection: getUnitVector(angleDeg) }),
    );
    const steps = heights.slice(1).map((height, index) => Math.abs(height - heights[index]));
    expect(Math.max(...steps)).toBeLessThan(0.3);
  });

  test('no wall drops in walk mode', () => {
    expect(getWallHeightAt(floor, 1.5, 3, { mode: 'walk' })).toBe(2.5);
  });

  test('a partition under another floor reaches the slab', () => {
    expect(getWallHeightAt(floor, 3, 1.5, { isCovered: true })).toBe(2.32);
  });
});

describe('a balcony', () => {
  const rooms = addRectangle(buildRectangleFloor(4, 3), 0, 3.15, 4, 1.5);
  const roomId = findRoomAt(rooms, { x: 2, y: 4 })?.id ?? '';
  const floor = unwrapFloor(setRoomType(rooms, { roomId, roomType: 'balcony' }));

  test('has a parapet of 1.0', () => {
    expect(getWallHeightAt(floor, 2, 4.7, { mode: 'walk' })).toBe(1);
  });

  test('leaves the wall behind it an outer wall', () => {
    expect(getWallHeightAt(floor, 2, 3)).toBe(0.4);
  });
});

describe('models', () => {
  const room = buildRectangleFloor(4, 3);

  test('a door frame drops with its wall and the leaf stays at partition height', () => {
    expect(getModelHeights(addOpeningAt(room, { x: 2, y: 3 }))).toEqual([
      expect.closeTo(0.392),
      expect.closeTo(1.092),
    ]);
  });

  test('a picture disappears with its lowered wall', () => {
    expect(getModelHeights(addItemOnNearWall(room, 'poster'))).toEqual([CUT_HEIGHTS.hidden]);
  });

  test('a picture shows when its wall is the far one', () => {
    const heights = getModelHeights(addItemOnNearWall(room, 'poster'), { cameraDirection: { x: 0, y: -1 } });
    expect(heights).toEqual([CUT_HEIGHTS.uncut]);
  });

  test('a radiator stays on a lowered wall', () => {
    expect(getModelHeights(addItemOnNearWall(room, 'radiator-panel'))).toEqual([CUT_HEIGHTS.uncut]);
  });

  test('a plant disappears with the shelf that it stands on', () => {
    const floor = addItemOnNearWall(addItemOnNearWall(room, 'wall-shelf'), 'plant-small');
    expect(getModelHeights(floor)).toEqual([CUT_HEIGHTS.hidden, CUT_HEIGHTS.hidden]);
  });

  test.each([
    { mode: 'dollhouse', expectedHeight: CUT_HEIGHTS.hidden },
    { mode: 'walk', expectedHeight: CUT_HEIGHTS.uncut },
  ] as const)('a pendant has a cut height of $expectedHeight in $mode mode', ({ mode, expectedHeight }) => {
    expect(getModelHeights(addItemOnNearWall(room, 'pendant-dome'), { mode })).toEqual([expectedHeight]);
  });

  test('hiding the walls removes a door and leaves the furniture', () => {
    const floor = addOpeningAt(addItemOnNearWall(room, 'sofa-three-seat'), { x: 2, y: 0 });
    expect(getModelHeights(floor, { areWallsHidden: true })).toEqual([
      CUT_HEIGHTS.uncut,
      CUT_HEIGHTS.hidden,
      CUT_HEIGHTS.hidden,
    ]);
  });
});
