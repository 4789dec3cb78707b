import type { FurnitureItem } from '@/domain/furniture/types';
import { getAngleDeg } from '@/domain/geometry/angle';
import { findInteriorPoint } from '@/domain/geometry/interiorPoint';
import { offsetPoint } from '@/domain/geometry/vector';
import { isOutdoorRoom } from '@/domain/plan';
import type { Floor, RoomMeasurement } from '@/domain/plan';
import type { ItemRow, PlacedItem, RoomDefinition, WallPosition } from './definitions';
import { createItemGroup, getItemSize, resolveReference } from './itemGroups';
import type { Pose } from './itemGroups';
import { getOpeningItems } from './openings';
import { getRoomPoint, resolveWallPosition } from './roomSides';

/** The direction that an unrotated item faces. */
const SOUTH_ANGLE_DEG = 90;

function expandRow({ row, from: [side, start], tint }: ItemRow): PlacedItem[] {
  let end = start;
  return row.map((reference) => {
    const { width } = getItemSize(reference);
    end += width;
    return { tint, ...resolveReference(reference), at: [side, end - width / 2] };
  });
}

function isWallPosition(at: PlacedItem['at']): at is WallPosition {
  return typeof at[0] === 'string';
}

function getPose(room: RoomMeasurement, item: PlacedItem): Pose {
  const { at, gap = 0, rotation = 0 } = item;
  if (!isWallPosition(at)) return { ...getRoomPoint(room, at), rotationDeg: rotation };
  const { face, point } = resolveWallPosition(room, at);
  return {
    ...offsetPoint(point, face.normal, gap + getItemSize(item).depth / 2),
    rotationDeg: getAngleDeg(face.normal) - SOUTH_ANGLE_DEG,
  };
}

export function createRoomItems(
  floor: Floor,
  room: RoomMeasurement,
  { type, openings = [], furniture }: RoomDefinition,
): FurnitureItem[] {
  const items = [
    ...furniture.flatMap((entry) => ('row' in entry ? expandRow(entry) : [entry])),
    ...openings.flatMap((opening) => getOpeningItems(opening, floor.wallHeight)),
  ].flatMap((item) => createItemGroup(item, getPose(room, item), floor.id));
  if (isOutdoorRoom({ roomType: type }) || items.some(({ mount }) => mount === 'ceiling')) return items;
  const lightPose = { ...findInteriorPoint(room), rotationDeg: 0 };
  return [...items, ...createItemGroup('ceiling-light', lightPose, floor.id)];
}
