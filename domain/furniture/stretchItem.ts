import { FURNITURE_SIZE_RANGE } from '@/constants/limits';
import { clamp } from '@/utils/numbers';
import { offsetPoint } from '../geometry/vector';
import type { Floor } from '../plan/types';
import { measureWallClearance } from './clearances';
import { doesItemOverlapWall } from './fitItem';
import { getSideDirection } from './footprint';
import type { FurnitureItem, FurnitureSide } from './types';

export function getSideDimension(side: FurnitureSide): 'width' | 'depth' {
  return side === 'left' || side === 'right' ? 'width' : 'depth';
}

/** Moves `side` so that the item measures `size` across it. The opposite side stays. */
export function moveItemSide(item: FurnitureItem, side: FurnitureSide, size: number): FurnitureItem {
  const dimension = getSideDimension(side);
  const center = offsetPoint(item, getSideDirection(item, side), (size - item[dimension]) / 2);
  return { ...item, ...center, [dimension]: size };
}

/** Like `moveItemSide` for a resize handle: the size stays in range, and the side stops at a wall. */
export function stretchItem(
  floor: Floor,
  item: FurnitureItem,
  side: FurnitureSide,
  size: number,
): FurnitureItem {
  const clearance = doesItemOverlapWall(floor, item) ? Infinity : measureWallClearance(floor, item, side);
  const maxSize = Math.min(item[getSideDimension(side)] + Math.max(clearance, 0), FURNITURE_SIZE_RANGE.max);
  return moveItemSide(item, side, clamp(size, FURNITURE_SIZE_RANGE.min, maxSize));
}
