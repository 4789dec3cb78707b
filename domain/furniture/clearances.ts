import { expandBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { doBoxesOverlap } from '../geometry/orientedBox';
import { getRingEdges } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import type { Floor } from '../plan/types';
import { getFootprint, getFootprintBounds, getFootprintBox, getSideDirection } from './footprint';
import { getEdgeSegment, measureGap } from './gap';
import { findRegionEdges, getRegionAt } from './region';
import type { Region } from './region';
import { findCollidableItems } from './stacking';
import { FURNITURE_SIDES } from './types';
import type { Clearance, FurnitureItem, FurnitureSide } from './types';

/** Overlaps between items below this depth, in metres, count as touching. */
export const ITEM_OVERLAP_TOLERANCE = 0.001;

/** How far an item outside the rooms measures, in metres. */
const OUTSIDE_RANGE = 15;

/**
 * Returns a clearance for each side that faces a wall or an item. A side that is inside a wall has a
 * negative distance. `item` may be a preview of a stored item.
 */
export function measureClearances(floor: Floor, item: FurnitureItem): Clearance[] {
  const region = getRegionAt(floor, item);
  const bounds = getSearchBounds(region, item);
  const box = getFootprintBox(item);
  const itemEdges = findCollidableItems(floor, item, bounds)
    .filter((other) => !doBoxesOverlap(box, getFootprintBox(other), ITEM_OVERLAP_TOLERANCE))
    .flatMap((other) => getRingEdges(getFootprint(other)));
  const edges = getWallSegments(region, bounds).concat(itemEdges);
  return FURNITURE_SIDES.flatMap((side) => {
    const gap = measureGap(box, getSideDirection(item, side), edges);
    return gap ? [{ side, ...gap }] : [];
  });
}

/** Returns the distance from `side` to the nearest wall, or Infinity when it faces none. */
export function measureWallClearance(floor: Floor, item: FurnitureItem, side: FurnitureSide): number {
  const region = getRegionAt(floor, item);
  const edges = getWallSegments(region, region.bounds);
  return measureGap(getFootprintBox(item), getSideDirection(item, side), edges)?.distance ?? Infinity;
}

/** Returns the bounds of the item's room, or of its surroundings when it is outside. */
export function getSearchBounds(region: Region, item: FurnitureItem): Bounds {
  return region.roomId === null ? expandBounds(getFootprintBounds(item), OUTSIDE_RANGE) : region.bounds;
}

function getWallSegments(region: Region, bounds: Bounds): Segment[] {
  return findRegionEdges(region, expandBounds(bounds, ITEM_OVERLAP_TOLERANCE)).map(getEdgeSegment);
}
