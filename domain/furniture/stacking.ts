import { memoizeByIdentity } from '@/utils/memoize';
import { getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { createBoundsSearch } from '../geometry/boundsIndex';
import { getDistanceToBox } from '../geometry/orientedBox';
import { EPSILON } from '../geometry/vector';
import type { Floor } from '../plan/types';
import { getFootprintBounds, getFootprintBox } from './footprint';
import type { FurnitureItem, OverlapGroup } from './types';

/** An item passes under stairs when its top is below this fraction of their height. */
const UNDER_STAIRS_HEIGHT_RATIO = 0.5;

/** The groups that fit under or into each group. */
const NESTED_GROUPS: Partial<Record<OverlapGroup, OverlapGroup[]>> = {
  table: ['seat'],
  counter: ['seat', 'builtIn'],
  builtIn: ['builtIn'],
};

const getItemSearch = memoizeByIdentity((items: FurnitureItem[]) =>
  createBoundsSearch(items, getFootprintBounds),
);

const getSupportLookup = memoizeByIdentity((floor: Floor) =>
  memoizeByIdentity((item: FurnitureItem) => searchSupport(floor, item)),
);

export function findItemsInBounds(floor: Floor, bounds: Bounds): FurnitureItem[] {
  return getItemSearch(floor.furniture)(bounds);
}

/** Returns the height of the item's underside above the floor. `item` may be a preview of a stored item. */
export function getBaseElevation(floor: Floor, item: FurnitureItem): number {
  switch (item.mount) {
    case 'floor':
      return 0;
    case 'wall':
      return Math.min(item.elevation, getMaxElevation(floor, item));
    case 'ceiling':
      return getMaxElevation(floor, item);
    case 'surface': {
      const support = findSupport(floor, item);
      return support ? getTopElevation(floor, support) : 0;
    }
  }
}

export function getTopElevation(floor: Floor, item: FurnitureItem): number {
  return getBaseElevation(floor, item) + item.height;
}

export function getMaxElevation(floor: Floor, item: FurnitureItem): number {
  return Math.max(floor.wallHeight - item.height, 0);
}

/** Returns the other items in `bounds` that share a height range with `item` and do not nest with it. */
export function findCollidableItems(floor: Floor, item: FurnitureItem, bounds: Bounds): FurnitureItem[] {
  if (item.overlapGroup === 'rug') return [];
  const base = getBaseElevation(floor, item);
  return findItemsInBounds(floor, bounds).filter((other) => {
    if (other.id === item.id || canNest(floor, item, other) || canNest(floor, other, item)) return false;
    const otherBase = getBaseElevation(floor, other);
    return Math.min(base + item.height, otherBase + other.height) - Math.max(base, otherBase) > EPSILON;
  });
}

function canNest(floor: Floor, item: FurnitureItem, host: FurnitureItem): boolean {
  if (host.overlapGroup === 'rug') return true;
  if (host.overlapGroup === 'stairs') {
    return getTopElevation(floor, item) <= host.height * UNDER_STAIRS_HEIGHT_RATIO;
  }
  return NESTED_GROUPS[host.overlapGroup]?.includes(item.overlapGroup) ?? false;
}

export function findSupport(floor: Floor, item: FurnitureItem): FurnitureItem | undefined {
  return getSupportLookup(floor)(item);
}

function searchSupport(floor: Floor, item: FurnitureItem): FurnitureItem | undefined {
  const candidates = findItemsInBounds(floor, getBounds([item])).filter(
    (other) =>
      (other.mount === 'floor' || other.mount === 'wall') &&
      other.overlapGroup !== 'rug' &&
      other.overlapGroup !== 'stairs' &&
      getDistanceToBox(item, getFootprintBox(other)) === 0 &&
      getTopElevation(floor, other) <= getMaxElevation(floor, item) + EPSILON,
  );
  return candidates.sort((a, b) => getSupportRank(a) - getSupportRank(b) || b.height - a.height)[0];
}

/** A kettle stands on the worktop, not on the cabinet above it or the stool pushed under it. */
function getSupportRank({ mount, overlapGroup }: FurnitureItem): number {
  if (overlapGroup === 'table' || overlapGroup === 'counter') return 0;
  return mount === 'floor' ? 1 : 2;
}
