import { memoizeByIdentity } from '@/utils/memoize';
import { doBoxesOverlap } from '../geometry/orientedBox';
import { EPSILON, getDistance } from '../geometry/vector';
import type { WallShape } from '../plan/measurementTypes';
import { isOutdoorRoom } from '../plan/queries/rooms';
import { getWallShapes } from '../plan/queries/wallShapes';
import type { Floor } from '../plan/types';
import { ITEM_OVERLAP_TOLERANCE } from './clearances';
import { findBlockedDoors } from './doorSwing';
import { doesItemOverlapWall, fitItem } from './fitItem';
import { getFootprintBounds, getFootprintBox } from './footprint';
import { findRoomIdNear, getRegionAt } from './region';
import { roundShortfallUp } from './shortfall';
import { findCollidableItems } from './stacking';
import type { FitWarning, FurnitureItem } from './types';

const SEVERITY_ORDER: FitWarning['kind'][] = ['doesNotFit', 'tooTall', 'blocksDoor', 'overlaps'];
/** Per item. Without a limit, 100 items at one position would give 4,950 warnings. */
const MAX_OVERLAP_COUNT = 8;

const getShortfallCache = memoizeByIdentity((_shapes: WallShape[]) => new WeakMap<FurnitureItem, number>());

/** Returns the floor's warnings, most severe first. An overlapping pair is reported once, on the later item. */
export const getFitWarnings = memoizeByIdentity((floor: Floor): FitWarning[] => {
  const warnings: FitWarning[] = [];
  const visitedIds = new Set<string>();
  floor.furniture.forEach((item) => {
    getItemWarnings(floor, item).forEach((warning) => {
      if (warning.otherItemId === undefined || visitedIds.has(warning.otherItemId)) warnings.push(warning);
    });
    visitedIds.add(item.id);
  });
  return warnings.sort((a, b) => SEVERITY_ORDER.indexOf(a.kind) - SEVERITY_ORDER.indexOf(b.kind));
});

/** Returns the warnings that involve `item`, most severe first. `item` may be a preview of a stored item. */
export function getItemWarnings(floor: Floor, item: FurnitureItem): FitWarning[] {
  const warnings: FitWarning[] = [];
  const itemId = item.id;
  const wallShortfall = getWallShortfall(floor, item);
  if (wallShortfall > 0) warnings.push({ kind: 'doesNotFit', itemId, shortfall: wallShortfall });
  if (isTooTall(floor, item)) {
    warnings.push({ kind: 'tooTall', itemId, shortfall: roundShortfallUp(item.height - floor.wallHeight) });
  }
  findBlockedDoors(floor, item).forEach(({ opening }) => {
    warnings.push({ kind: 'blocksDoor', itemId, openingId: opening.id });
  });
  findOverlappingItems(floor, item).forEach((other) => {
    warnings.push({ kind: 'overlaps', itemId, otherItemId: other.id });
  });
  return warnings;
}

function findOverlappingItems(floor: Floor, item: FurnitureItem): FurnitureItem[] {
  const box = getFootprintBox(item);
  const overlappingItems: FurnitureItem[] = [];
  for (const other of findCollidableItems(floor, item, getFootprintBounds(item))) {
    if (doBoxesOverlap(box, getFootprintBox(other), ITEM_OVERLAP_TOLERANCE)) overlappingItems.push(other);
    if (overlappingItems.length === MAX_OVERLAP_COUNT) break;
  }
  return overlappingItems;
}

/** Returns 0 for an item that overlaps no wall. */
function getWallShortfall(floor: Floor, item: FurnitureItem): number {
  const cache = getShortfallCache(getWallShapes(floor));
  const shortfall = cache.get(item) ?? measureWallShortfall(floor, item);
  cache.set(item, shortfall);
  return shortfall;
}

function measureWallShortfall(floor: Floor, item: FurnitureItem): number {
  if (!doesItemOverlapWall(floor, item)) return 0;
  const fit = fitItem(floor, item, getRegionAt(floor, item));
  // An item from a plan file can be inside a wall although the room has space for it.
  return fit.shortfall?.shortfall ?? roundShortfallUp(getDistance(item, fit.item));
}

/** Stairs pass through the ceiling, and outdoor rooms have none. */
function isTooTall(floor: Floor, item: FurnitureItem): boolean {
  if (item.height <= floor.wallHeight + EPSILON || item.overlapGroup === 'stairs') return false;
  const roomId = findRoomIdNear(floor, item);
  const room = floor.rooms.find(({ id }) => id === roomId);
  return room !== undefined && !isOutdoorRoom(room);
}
