import { memoizeByIdentity } from '@/utils/memoize';
import { mergeBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { arePointsEqual } from '../geometry/vector';
import type { EditNotice } from '../plan/editResult';
import type { WallShape } from '../plan/measurementTypes';
import { findRoomMeasurement } from '../plan/queries/rooms';
import { getWallShapes } from '../plan/queries/wallShapes';
import type { Floor } from '../plan/types';
import { doesItemOverlapWall, fitItem, getFitNotices } from './fitItem';
import { findRoomIdNear, getRegion } from './region';
import { findItemsInBounds } from './stacking';
import type { FurnitureItem } from './types';
import { getWallBounds } from './wallBodies';

type SettledFurniture = { floor: Floor; notices: EditNotice[] };

const getShapesByWallId = memoizeByIdentity(
  (shapes: WallShape[]) => new Map(shapes.map((shape) => [shape.wall.id, shape])),
);
const getItemsById = memoizeByIdentity(
  (items: FurnitureItem[]) => new Map(items.map((item) => [item.id, item])),
);
/** Caches per floor, because every move of a wall drag starts from the same one. */
const getItemStateCache = memoizeByIdentity(
  (_floor: Floor) => new Map<FurnitureItem, { roomId: string | null; overlapsWall: boolean }>(),
);

/**
 * Pushes the items that a wall edit reached to the nearest free position in their rooms. It never fails: an
 * item that fits nowhere stays in its room, and `getFitWarnings` marks it.
 */
export function settleFurniture(previousFloor: Floor, editedFloor: Floor): SettledFurniture {
  if (editedFloor.furniture.length === 0) return { floor: editedFloor, notices: [] };
  const affectedIds = findAffectedItemIds(previousFloor, editedFloor);
  const previousItems = getItemsById(previousFloor.furniture);
  const notices: EditNotice[] = [];
  let hasMovedItem = false;

  const furniture = editedFloor.furniture.map((item) => {
    const previousItem = previousItems.get(item.id) ?? item;
    if (previousItem === item && !affectedIds.has(item.id)) return item;
    const previousState = getItemState(previousFloor, previousItem);
    const roomId = selectRoomId(previousFloor, editedFloor, item, previousState.roomId);
    if (roomId === findRoomIdNear(editedFloor, item) && !doesItemOverlapWall(editedFloor, item)) return item;

    const region = getRegion(editedFloor, roomId);
    const fit = fitItem(editedFloor, item, region);
    if (!previousState.overlapsWall) notices.push(...getFitNotices(item, fit, region));
    hasMovedItem ||= fit.item !== item;
    return fit.item;
  });

  return {
    floor: hasMovedItem ? { ...editedFloor, furniture } : editedFloor,
    notices: getWorstNotices(notices),
  };
}

function getItemState(floor: Floor, item: FurnitureItem) {
  const cache = getItemStateCache(floor);
  const state = cache.get(item) ?? {
    roomId: findRoomIdNear(floor, item),
    overlapsWall: doesItemOverlapWall(floor, item),
  };
  cache.set(item, state);
  return state;
}

/** An item keeps its room, unless the edit removed that room or created a room around the item. */
function selectRoomId(
  previousFloor: Floor,
  editedFloor: Floor,
  item: FurnitureItem,
  previousRoomId: string | null,
): string | null {
  const currentRoomId = findRoomIdNear(editedFloor, item);
  if (currentRoomId === previousRoomId) return currentRoomId;
  const isCurrentRoomNew = currentRoomId !== null && !findRoomMeasurement(previousFloor, currentRoomId);
  const isPreviousRoomRemoved = previousRoomId !== null && !findRoomMeasurement(editedFloor, previousRoomId);
  return isCurrentRoomNew || isPreviousRoomRemoved ? currentRoomId : previousRoomId;
}

/** Returns the items that a changed wall passed over, and those that overlapped a wall of a changed room. */
function findAffectedItemIds(previousFloor: Floor, editedFloor: Floor): Set<string> {
  const previousShapes = getShapesByWallId(getWallShapes(previousFloor));
  const editedShapes = getShapesByWallId(getWallShapes(editedFloor));
  const itemIds = new Set<string>();
  const unchangedShapes: WallShape[] = [];
  const changedRoomIds = new Set<string | null>();
  const addItems = (bounds: Bounds, isAffected: (item: FurnitureItem) => boolean = () => true) => {
    findItemsInBounds(previousFloor, bounds).forEach((item) => isAffected(item) && itemIds.add(item.id));
  };

  editedShapes.forEach((shape, wallId) => {
    const previousShape = previousShapes.get(wallId);
    if (previousShape && areOutlinesEqual(previousShape, shape)) {
      unchangedShapes.push(previousShape);
      return;
    }
    addItems(mergeBounds(getWallBounds(shape), getWallBounds(previousShape ?? shape)));
    if (previousShape) changedRoomIds.add(previousShape.inside.roomId).add(previousShape.outside.roomId);
  });
  previousShapes.forEach((shape, wallId) => {
    if (editedShapes.has(wallId)) return;
    addItems(getWallBounds(shape));
    changedRoomIds.add(shape.inside.roomId).add(shape.outside.roomId);
  });
  unchangedShapes.forEach((shape) => {
    if (!changedRoomIds.has(shape.inside.roomId) && !changedRoomIds.has(shape.outside.roomId)) return;
    addItems(getWallBounds(shape), (item) => getItemState(previousFloor, item).overlapsWall);
  });
  return itemIds;
}

function areOutlinesEqual(a: WallShape, b: WallShape): boolean {
  return (
    a.outline === b.outline ||
    (a.outline.length === b.outline.length &&
      a.outline.every((corner, index) => arePointsEqual(corner, b.outline[index], 0)))
  );
}

/** Keeps the largest shortfall of each code, so that one edit does not queue a notice for each item. */
function getWorstNotices(notices: EditNotice[]): EditNotice[] {
  const ascending = notices.sort((a, b) => (a.lengths?.shortfall ?? 0) - (b.lengths?.shortfall ?? 0));
  return [...new Map(ascending.map((notice) => [notice.code, notice])).values()];
}
