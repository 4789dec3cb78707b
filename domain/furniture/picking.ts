import { expandBounds, getBounds } from '../geometry/bounds';
import { getDistanceToBox } from '../geometry/orientedBox';
import type { Point } from '../geometry/vector';
import type { Floor } from '../plan/types';
import { getFootprintBox } from './footprint';
import { findItemsInBounds } from './stacking';
import type { FurnitureItem } from './types';

/**
 * Returns the items within `tolerance` of `point`, best pick first: those under the point from the smallest
 * to the largest, then the near misses. An item smaller than the touch area counts as that size.
 */
export function findFurnitureAt(floor: Floor, point: Point, tolerance: number): FurnitureItem[] {
  return findItemsInBounds(floor, expandBounds(getBounds([point]), tolerance))
    .filter((item) => getDistanceToBox(point, getFootprintBox(item)) <= tolerance)
    .map((item) => ({ item, missDistance: getMissDistance(item, point, tolerance) }))
    .reverse()
    .sort((a, b) => a.missDistance - b.missDistance || compareStackOrder(a.item, b.item))
    .map(({ item }) => item);
}

/** Returns 0 when `point` is on the item's touch area, which extends at least `tolerance` from its centre. */
export function getMissDistance(item: FurnitureItem, point: Point, tolerance: number): number {
  const box = getFootprintBox(item);
  if (getDistanceToBox(point, box) === 0) return 0;
  const halfWidth = Math.max(box.halfWidth, tolerance);
  const halfDepth = Math.max(box.halfDepth, tolerance);
  return getDistanceToBox(point, { ...box, halfWidth, halfDepth });
}

function compareStackOrder(a: FurnitureItem, b: FurnitureItem): number {
  const rugOrder = Number(a.overlapGroup === 'rug') - Number(b.overlapGroup === 'rug');
  return rugOrder || a.width * a.depth - b.width * b.depth;
}
