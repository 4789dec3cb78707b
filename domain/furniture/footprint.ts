import { memoizeByIdentity } from '@/utils/memoize';
import { getUnitVector } from '../geometry/angle';
import { getBoxBounds, getBoxCorners } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { getNormal, scaleVector } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { FurnitureItem, FurnitureSide } from './types';

export const OPPOSITE_SIDES: Record<FurnitureSide, FurnitureSide> = {
  left: 'right',
  right: 'left',
  back: 'front',
  front: 'back',
};

export const getFootprintBox = memoizeByIdentity((item: FurnitureItem): OrientedBox => ({
  center: { x: item.x, y: item.y },
  axis: getUnitVector(item.rotationDeg),
  halfWidth: item.width / 2,
  halfDepth: item.depth / 2,
}));

/** Returns the corners clockwise on screen: back left, back right, front right, front left. */
export const getFootprint = memoizeByIdentity((item: FurnitureItem) => getBoxCorners(getFootprintBox(item)));

export const getFootprintBounds = memoizeByIdentity((item: FurnitureItem) =>
  getBoxBounds(getFootprintBox(item)),
);

/** Returns the unit vector that points out of `side`. */
export function getSideDirection(item: FurnitureItem, side: FurnitureSide): Point {
  const { axis } = getFootprintBox(item);
  const direction = side === 'left' || side === 'right' ? axis : getNormal(axis);
  return side === 'left' || side === 'back' ? scaleVector(direction, -1) : direction;
}

/** Returns `item` itself when it is already at `position`, so that caches and undo see no change. */
export function setItemPosition(item: FurnitureItem, { x, y }: Point): FurnitureItem {
  return item.x === x && item.y === y ? item : { ...item, x, y };
}
