import fc from 'fast-check';
import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { getJoineryStyle } from '@/content/joinery';
import { getUnitVector } from '@/domain/geometry/angle';
import { createFloor, setRoomType, setWallMaterial } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import {
  addOpeningAt,
  addWallPath,
  buildRectangleFloor,
  unwrapFloor,
  WINDOW_STYLE,
} from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { createRay } from '@/test/builders/scenes';
import { buildSurfaces } from './buildSurfaces';
import type { StackedFloor } from './buildSurfaces';
import { computeCutHeights } from './cutaway';
import type { CutawayView } from './cutaway';
import { intersectSurfaces } from './intersectSurfaces';
import { createWallLayout } from './wallLayout';

const WALK_VIEW: CutawayView = {
  mode: 'walk',
  areWallsHidden: false,
  isCovered: false,
  isLowest: true,
  cameraDirection: { x: 0, y: 1 },
};
const DOLLHOUSE_VIEW: CutawayView = { ...WALK_VIEW, mode: 'dollhouse' };

function createRayCaster(floor: Floor, view = WALK_VIEW, neighbors: Partial<StackedFloor> = {}) {
  const layout = createWallLayout(floor);
  const surfaces = buildSurfaces(
    { floor, furnitureBelow: undefined, hasRoomsAbove: true, ...neighbors },
    layout,
  );
  const cutHeights = computeCutHeights(layout, view);
  return (...ray: Parameters<typeof createRay>) => intersectSurfaces(surfaces, cutHeights, createRay(...ray));
}

const room = buildRectangleFloor(4, 3);

describe('a window from x = 1.4 to 2.6 and from height 0.9 to 2.15', () => {
  const floor = addOpeningAt(room, { x: 2, y: 0 }, WINDOW_STYLE);
  const castRay = createRayCaster(floor);

  test('is a hole through the wall', () => {
    expect(castRay([2, 1.5, 2], [0, 0, -1])).toBeNull();
  });

  test.each([
    { region: 'below', x: 2, y: 0.89 },
    { region: 'above', x: 2, y: 2.16 },
    { region: 'beside', x: 1.39, y: 1.5 },
  ])('has wall $region it', ({ x, y }) => {
    expect(castRay([x, y, 2], [0, 0, -1])?.distance).toBeCloseTo(2);
  });

  test('has reveals on all four sides', () => {
    const directions: [number, number, number][] = [
      [-1, 0, 0],
      [1, 0, 0],
      [0, -1, 0],
      [0, 1, 0],
    ];
    const distances = directions.map((direction) => castRay([2, 1.5, -0.05], direction)?.distance);
    expect(distances).toEqual([0.6, 0.6, 0.6, 0.65].map((distance) => expect.closeTo(distance)));
  });
});

test('an archway is solid in its upper corners and open at its crown', () => {
  const castRay = createRayCaster(addOpeningAt(room, { x: 2, y: 0 }, getJoineryStyle('opening-arch')));
  const isSolidAt = (x: number) => castRay([x, 2.15, 2], [0, 0, -1]) !== null;
  expect([1.45, 2, 2.55].map(isSolidAt)).toEqual([true, false, true]);
});

test('a doorway in a lowered wall has no cap across it', () => {
  const castRay = createRayCaster(addOpeningAt(room, { x: 2, y: 3 }), DOLLHOUSE_VIEW);
  expect(castRay([2, 10, 3.07], [0, -1, 0])?.distance).toBeCloseTo(10);
});

test('a lowered partition leaves no notch in the far wall', () => {
  const castRay = createRayCaster(
    addWallPath(room, [
      [2, -0.075],
      [2, 3.075],
    ]),
    DOLLHOUSE_VIEW,
  );
  expect(castRay([2.01, 2, 2], [0, 0, -1])?.distance).toBeCloseTo(2);
});

test('the two sides of a wall have their own materials', () => {
  const sides = room.walls.map(({ id }) => ({ wallId: id, side: 'inside' as const }));
  const castRay = createRayCaster(unwrapFloor(setWallMaterial(room, { sides, materialId: 'paint-sage' })));
  const hits = [castRay([2, 1, 2], [0, 0, -1]), castRay([2, 1, -2], [0, 0, 1])];
  expect(hits.map((hit) => hit?.style.finish.color)).toEqual(['#A3B39E', '#F6F4F0']);
});

describe('the ceiling', () => {
  const stairs = createFurnitureItem(getCatalogEntry('stairs-spiral'), { floorId: room.id, x: 1, y: 1 });

  test('is at the wall height in walk mode', () => {
    expect(createRayCaster(room)([2, 0.5, 2], [0, 1, 0])?.distance).toBeCloseTo(2);
  });

  test('is absent from the dollhouse', () => {
    expect(createRayCaster(room, DOLLHOUSE_VIEW)([2, 0.5, 2], [0, 1, 0])).toBeNull();
  });

  test('is absent from a terrace', () => {
    const terrace = unwrapFloor(setRoomType(room, { roomId: room.rooms[0].id, roomType: 'terrace' }));
    expect(createRayCaster(terrace)([2, 0.5, 2], [0, 1, 0])).toBeNull();
  });

  test('is open above stairs', () => {
    expect(createRayCaster({ ...room, furniture: [stairs] })([1, 0.5, 1], [0, 1, 0])).toBeNull();
  });

  test('has a closed shaft above stairs that lead to no floor', () => {
    const castRay = createRayCaster({ ...room, furniture: [stairs] }, WALK_VIEW, { hasRoomsAbove: false });
    expect(castRay([1, 0.5, 1], [0, 1, 0])?.distance).toBeCloseTo(3.6);
  });

  test('is closed above a loft bed', () => {
    const loftBed = createFurnitureItem(getCatalogEntry('loft-bed'), { floorId: room.id, x: 1, y: 1.5 });
    expect(createRayCaster({ ...room, furniture: [loftBed] })([1, 0.5, 1.5], [0, 1, 0])).not.toBeNull();
  });

  test('has a closed shaft around stairs that arrive from a floor that is not displayed', () => {
    const castRay = createRayCaster(room, { ...WALK_VIEW, isLowest: true }, { furnitureBelow: [stairs] });
    expect(castRay([1, 1, 1], [0, -1, 0])?.distance).toBe(3.5);
  });

  test('and the floor above it share the stairwell', () => {
    const castRay = createRayCaster(room, { ...WALK_VIEW, isLowest: false }, { furnitureBelow: [stairs] });
    expect([castRay([1, 1, 1], [0, -1, 0]), castRay([3, 1, 1], [0, -1, 0])?.distance]).toEqual([null, 1]);
  });
});

describe('rooms with random angles and wall thicknesses', () => {
  const cornerArbitrary = fc.record({
    radius: fc.integer({ min: 25, max: 60 }).map((value) => value / 10),
    jitterDeg: fc.integer({ min: -12, max: 12 }),
    thickness: fc.constantFrom(0.05, 0.1, 0.15, 0.3, 0.5),
  });
  const floorArbitrary = fc.array(cornerArbitrary, { minLength: 3, maxLength: 7 }).map((corners) => {
    const points = corners.map(({ radius, jitterDeg }, index): Coordinates => {
      const { x, y } = getUnitVector((360 * index) / corners.length + jitterDeg);
      return [x * radius, y * radius];
    });
    return corners.reduce(
      (floor, { thickness }, index) =>
        addWallPath(floor, [points[index], points[(index + 1) % points.length]], thickness),
      createFloor(),
    );
  });
  const directions = Array.from({ length: 720 }, (_, index) => getUnitVector(index / 2 + 0.123));
  const PROPERTY_OPTIONS = { seed: 7, numRuns: 25 };

  test('let no ray out', () => {
    const property = fc.property(floorArbitrary, (floor) => {
      const castRay = createRayCaster(floor);
      return directions.every(
        ({ x, y }, index) => castRay([0, 1.6, 0], [x, ((index % 9) - 4) / 10, y]) !== null,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('let no ray in', () => {
    const property = fc.property(floorArbitrary, (floor) => {
      const castRay = createRayCaster(floor);
      return directions.every(
        ({ x, y }) => (castRay([20 * x, 1, 20 * y], [-x, 0, -y])?.distance ?? Infinity) < 20,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
