import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import type { Point } from '@/domain/geometry/vector';
import { buildRectangleFloor } from '@/test/builders/floors';
import { placeFurniture } from './placements';
import { createWallLayout } from './wallLayout';

/** Returns the drawn elevation of a vase at `position`, on a support that is centred at (2, 2). */
function getVaseElevation(supportId: string, position: Point, rotationDeg = 0): number {
  const room = buildRectangleFloor(4, 4);
  const support = createFurnitureItem(getCatalogEntry(supportId), { floorId: room.id, x: 2, y: 2 });
  const vase = createFurnitureItem(getCatalogEntry('vase'), { floorId: room.id, ...position });
  const floor = { ...room, furniture: [{ ...support, rotationDeg }, vase] };
  return placeFurniture(floor, createWallLayout(floor))[1].elevation;
}

describe('the elevation of a surface item', () => {
  test.each([
    ['dining-table', 0.75],
    ['garden-table', 0.74],
    ['coffee-table-glass', 0.4],
  ])('is the stated height of a %s', (supportId, elevation) => {
    expect(getVaseElevation(supportId, { x: 2, y: 2 })).toBeCloseTo(elevation, 2);
  });

  test.each([
    ['dressing-table', 0.75],
    ['desk-bureau', 0.75],
    ['vanity-double', 0.85],
    ['bed-double', 0.55],
  ])('is below the mirror, hutch, tap or headboard of a %s', (supportId, elevation) => {
    expect(getVaseElevation(supportId, { x: 2, y: 2 })).toBeCloseTo(elevation, 2);
  });

  test('follows the rotation of the support', () => {
    expect(getVaseElevation('dresser', { x: 1.85, y: 2 }, 90)).toBeCloseTo(0.87, 2);
    expect(getVaseElevation('dresser', { x: 2.15, y: 2 }, 90)).toBeCloseTo(1.95, 2);
  });
});
