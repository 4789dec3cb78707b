import { addFurniture } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import type { EditResult, Floor } from '@/domain/plan';
import { buildPolygonFloor, unwrapFloor } from './floors';

export type ItemValues = Partial<FurnitureItem>;

/** Defaults to a 2.20 x 0.90 sofa with the id `sofa`. */
export function buildItem(values: ItemValues = {}): FurnitureItem {
  return {
    id: 'sofa',
    floorId: 'floor',
    catalogId: 'sofa-three-seat',
    x: 0,
    y: 0,
    rotationDeg: 0,
    width: 2.2,
    depth: 0.9,
    height: 0.85,
    tint: null,
    mount: 'floor',
    elevation: 0,
    overlapGroup: 'none',
    ...values,
  };
}

export function addItems(floor: Floor, ...items: ItemValues[]): Floor {
  return items.reduce<Floor>(
    (current, values) => unwrapFloor(addFurniture(current, buildItem(values))),
    floor,
  );
}

export function getItem(source: Floor | EditResult, itemId = 'sofa'): FurnitureItem {
  const floor = 'ok' in source ? unwrapFloor(source) : source;
  const item = floor.furniture.find(({ id }) => id === itemId);
  if (!item) throw new Error(`No furniture item has the id "${itemId}"`);
  return item;
}

/** Matches a point, or an item's centre, to a micrometre. */
export function matchPosition(x: number, y: number) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) };
}

/** A 6 x 4 room from (0, 0), with an alcove 1 m deep in its top wall from x = 2 to 2 + `alcoveWidth`. */
export function buildAlcoveFloor(alcoveWidth: number): Floor {
  return buildPolygonFloor([
    [0, 0],
    [2, 0],
    [2, -1],
    [2 + alcoveWidth, -1],
    [2 + alcoveWidth, 0],
    [6, 0],
    [6, 4],
    [0, 4],
  ]);
}
