import { MAX_FURNITURE_COUNT } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { normalizeDegrees } from '../geometry/angle';
import { getBounds, getBoundsCenter, intersectBounds, isPointInBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { findInteriorPoint } from '../geometry/interiorPoint';
import { isPointInPolygon } from '../geometry/polygon';
import type { Point } from '../geometry/vector';
import { acceptEdit, refuseEdit } from '../plan/editResult';
import type { EditResult } from '../plan/editResult';
import type { RoomMeasurement } from '../plan/measurementTypes';
import { findRoomMeasurement, measureRooms } from '../plan/queries/rooms';
import type { Floor } from '../plan/types';
import { editItem, storeItem } from './editFurniture';
import { fitItem, getFitNotices } from './fitItem';
import { getFootprintBox, setItemPosition } from './footprint';
import { findFreePosition } from './freePosition';
import { findCopyPlacement, findPlacement } from './placement';
import { findRoomIdNear, getRegion, getRegionAt } from './region';
import type { Region } from './region';
import type { FurnitureItem } from './types';
import { findItemError } from './validateItem';

type StackingField = 'mount' | 'elevation' | 'overlapGroup';

/** Without the stacking fields, an item stands on the floor and nests with nothing. */
type NewFurnitureItem = Omit<FurnitureItem, StackingField> & Partial<Pick<FurnitureItem, StackingField>>;

/** Adds the item at the nearest position free of walls in the room at its centre, keeping its rotation. */
export function addFurniture(floor: Floor, newItem: NewFurnitureItem): EditResult {
  const item = {
    ...newItem,
    mount: newItem.mount ?? 'floor',
    elevation: newItem.elevation ?? 0,
    overlapGroup: newItem.overlapGroup ?? 'none',
  };
  const error = findItemError(item);
  return error ? refuseEdit(error) : addItemToRegion(floor, item, getRegionAt(floor, item));
}

/**
 * Adds `item` at the centre of the room that is in view, or as near to it as walls and other items allow.
 * Wall-mounted items and kitchen units go against a wall, and surface items onto a table or counter.
 */
export function placeFurniture(floor: Floor, item: FurnitureItem, visibleBounds: Bounds): EditResult {
  const room = findVisibleRoom(floor, visibleBounds);
  const center = room ? getVisibleRoomCenter(room, visibleBounds) : getBoundsCenter(visibleBounds);
  const centeredItem = setItemPosition(item, center);
  const error = findItemError(centeredItem);
  if (error) return refuseEdit(error);
  const region = getRegion(floor, room?.id ?? null);
  return addItemToRegion(floor, findPlacement(floor, region, centeredItem), region);
}

/** The copy is the last item of the resulting floor. */
export function duplicateFurniture(floor: Floor, { itemId }: { itemId: string }): EditResult {
  return editItem(floor, itemId, (item) => {
    const region = getRegionAt(floor, item);
    return addItemToRegion(floor, findCopyPlacement(floor, region, { ...item, id: createId() }), region);
  });
}

/** A null `roomId` moves the item outside. In a room that is too small, it is marked as not fitting. */
export function moveFurnitureToRoom(
  floor: Floor,
  { itemId, roomId }: { itemId: string; roomId: string | null },
): EditResult {
  return editItem(floor, itemId, (item) => {
    const room = findRoomMeasurement(floor, roomId);
    const region = getRegion(floor, roomId);
    const placedItem = findPlacement(floor, region, room ? setItemPosition(item, getRoomCenter(room)) : item);
    const fit = fitItem(floor, placedItem, region);
    return acceptEdit(
      storeItem(floor, fit.item),
      fit.shortfall ? getFitNotices(placedItem, fit, region) : [],
    );
  });
}

/** Returns how much too small the room is for the item, or null when `moveFurnitureToRoom` finds space. */
export function measureRoomShortfall(
  floor: Floor,
  item: FurnitureItem,
  room: RoomMeasurement,
): number | null {
  const region = getRegion(floor, room.id);
  const centeredItem = setItemPosition(item, getRoomCenter(room));
  if (findFreePosition(region, getFootprintBox(centeredItem))) return null;
  return fitItem(floor, findPlacement(floor, region, centeredItem), region).shortfall?.shortfall ?? null;
}

function addItemToRegion(floor: Floor, item: FurnitureItem, region: Region): EditResult {
  if (floor.furniture.length >= MAX_FURNITURE_COUNT) {
    return refuseEdit({ code: 'furnitureLimitReached', count: MAX_FURNITURE_COUNT });
  }
  const newItem = { ...item, floorId: floor.id, rotationDeg: normalizeDegrees(item.rotationDeg) };
  const fit = fitItem(floor, newItem, region);
  return acceptEdit(
    { ...floor, furniture: [...floor.furniture, fit.item] },
    getFitNotices(newItem, fit, region),
  );
}

/** Returns the room at the centre of the view, or else the room that fills most of it. */
function findVisibleRoom(floor: Floor, visibleBounds: Bounds): RoomMeasurement | undefined {
  const centerRoom = findRoomMeasurement(floor, findRoomIdNear(floor, getBoundsCenter(visibleBounds)));
  if (centerRoom) return centerRoom;
  return measureRooms(floor)
    .map((room) => ({ room, area: getVisibleArea(room, visibleBounds) }))
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area)[0]?.room;
}

/** Returns the room's centre, or the centre of its visible part when the view is zoomed in elsewhere. */
function getVisibleRoomCenter(room: RoomMeasurement, visibleBounds: Bounds): Point {
  const center = getRoomCenter(room);
  if (isPointInBounds(center, visibleBounds)) return center;
  return getBoundsCenter(intersectBounds(getBounds(room.outline), visibleBounds) ?? visibleBounds);
}

function getRoomCenter(room: RoomMeasurement): Point {
  const center = getBoundsCenter(getBounds(room.outline));
  return isPointInPolygon(center, room) ? center : findInteriorPoint(room);
}

function getVisibleArea(room: RoomMeasurement, visibleBounds: Bounds): number {
  const visiblePart = intersectBounds(getBounds(room.outline), visibleBounds);
  return visiblePart ? (visiblePart.maxX - visiblePart.minX) * (visiblePart.maxY - visiblePart.minY) : 0;
}
