import { normalizeDegrees } from '../geometry/angle';
import { EPSILON, getMagnitude, offsetPoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { acceptEdit, refuseEdit } from '../plan/editResult';
import type { EditResult } from '../plan/editResult';
import type { Floor } from '../plan/types';
import { measureClearances, measureWallClearance } from './clearances';
import { dragItem } from './dragItem';
import { doesItemOverlapWall, fitItem, getFitNotices } from './fitItem';
import { OPPOSITE_SIDES, getSideDirection, setItemPosition } from './footprint';
import { getRegionAt } from './region';
import { roundLimitDown } from './shortfall';
import { getMaxElevation } from './stacking';
import { getSideDimension, moveItemSide } from './stretchItem';
import type { FurnitureItem, FurnitureSide } from './types';
import { TOO_FAR_ERROR, findItemError } from './validateItem';

type ItemEdit<Values = unknown> = { itemId: string } & Values;
type ItemSize = Partial<Pick<FurnitureItem, 'width' | 'depth' | 'height'>>;

export function findFurnitureItem(floor: Floor, itemId: string): FurnitureItem | undefined {
  return floor.furniture.find((item) => item.id === itemId);
}

export function editItem(
  floor: Floor,
  itemId: string,
  edit: (item: FurnitureItem) => EditResult,
): EditResult {
  const item = findFurnitureItem(floor, itemId);
  return item ? edit(item) : refuseEdit({ code: 'furnitureNotFound' });
}

/** Returns `floor` itself when the item has not changed, so that the edit adds no undo step. */
export function storeItem(floor: Floor, item: FurnitureItem): Floor {
  const storedItem = findFurnitureItem(floor, item.id);
  const keys = Object.keys(item) as (keyof FurnitureItem)[];
  if (keys.every((key) => item[key] === storedItem?.[key])) return floor;
  return { ...floor, furniture: floor.furniture.map((other) => (other.id === item.id ? item : other)) };
}

/**
 * Stores `editedItem` at the nearest free position in the stored item's room. With no such position the
 * edit is refused, unless the stored item did not fit either.
 */
export function replaceFurniture(floor: Floor, editedItem: FurnitureItem): EditResult {
  return editItem(floor, editedItem.id, (storedItem) => {
    const error = findItemError(editedItem);
    if (error) return refuseEdit(error);
    const region = getRegionAt(floor, storedItem);
    const fit = fitItem(floor, editedItem, region);
    if (!fit.shortfall) return acceptEdit(storeItem(floor, fit.item), getFitNotices(editedItem, fit, region));
    if (doesItemOverlapWall(floor, storedItem)) return acceptEdit(storeItem(floor, fit.item));
    return refuseEdit({ code: 'furnitureDoesNotFit', lengths: fit.shortfall });
  });
}

/** Sweeps the item towards `targetPosition`, sliding along the walls in its way. */
export function moveFurniture(
  floor: Floor,
  { itemId, targetPosition }: ItemEdit<{ targetPosition: Point }>,
): EditResult {
  if (!Number.isFinite(getMagnitude(targetPosition))) return refuseEdit(TOO_FAR_ERROR);
  return editItem(floor, itemId, (item) =>
    acceptEdit(storeItem(floor, dragItem(floor, item, targetPosition))),
  );
}

export function rotateFurniture(
  floor: Floor,
  { itemId, rotationDeg }: ItemEdit<{ rotationDeg: number }>,
): EditResult {
  return editItem(floor, itemId, (item) =>
    replaceFurniture(floor, { ...item, rotationDeg: normalizeDegrees(rotationDeg) }),
  );
}

/** Resizes about the centre, except that a side against a wall stays against it. */
export function resizeFurniture(floor: Floor, { itemId, ...size }: ItemEdit<ItemSize>): EditResult {
  return editItem(floor, itemId, (item) => {
    const { width = item.width, depth = item.depth, height = item.height } = size;
    const error = findItemError({ ...item, width, depth, height });
    if (error) return refuseEdit(error);
    let resizedItem = { ...item, height };
    for (const side of ['right', 'front'] as const) {
      const dimension = getSideDimension(side);
      const length = dimension === 'width' ? width : depth;
      const movingSide = findMovingSide(floor, item, side);
      resizedItem = movingSide
        ? moveItemSide(resizedItem, movingSide, length)
        : { ...resizedItem, [dimension]: length };
    }
    return replaceFurniture(floor, resizedItem);
  });
}

/** Moves the item straight towards or away from what `side` faces, until the gap is `distance`. */
export function setFurnitureClearance(
  floor: Floor,
  { itemId, side, distance }: ItemEdit<{ side: FurnitureSide; distance: number }>,
): EditResult {
  return editItem(floor, itemId, (item) => {
    const clearance = measureClearances(floor, item).find((candidate) => candidate.side === side);
    if (!clearance) return refuseEdit({ code: 'furnitureNotFound' });
    const max = clearance.distance + measureWallClearance(floor, item, OPPOSITE_SIDES[side]);
    if (!(distance >= 0 && distance <= max + EPSILON)) {
      return refuseEdit({ code: 'furnitureClearanceOutOfRange', lengths: { max: roundLimitDown(max) } });
    }
    const position = offsetPoint(item, getSideDirection(item, side), clearance.distance - distance);
    return replaceFurniture(floor, setItemPosition(item, position));
  });
}

export function setFurnitureElevation(
  floor: Floor,
  { itemId, elevation }: ItemEdit<{ elevation: number }>,
): EditResult {
  return editItem(floor, itemId, (item) => {
    const max = item.mount === 'wall' ? getMaxElevation(floor, item) : 0;
    return elevation >= 0 && elevation <= max + EPSILON
      ? acceptEdit(storeItem(floor, { ...item, elevation }))
      : refuseEdit({ code: 'furnitureElevationOutOfRange', lengths: { max: roundLimitDown(max) } });
  });
}

export function setFurnitureTint(
  floor: Floor,
  { itemId, tint }: ItemEdit<{ tint: string | null }>,
): EditResult {
  return editItem(floor, itemId, (item) => acceptEdit(storeItem(floor, { ...item, tint })));
}

export function deleteFurniture(floor: Floor, { itemId }: ItemEdit): EditResult {
  return editItem(floor, itemId, (item) =>
    acceptEdit({ ...floor, furniture: floor.furniture.filter((other) => other !== item) }),
  );
}

/** Of `side` and its opposite, returns the free one when only the other touches a wall. */
function findMovingSide(floor: Floor, item: FurnitureItem, side: FurnitureSide): FurnitureSide | null {
  const freeSides = [side, OPPOSITE_SIDES[side]].filter(
    (candidate) => measureWallClearance(floor, item, candidate) > EPSILON,
  );
  return freeSides.length === 1 ? freeSides[0] : null;
}
