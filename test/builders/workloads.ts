import type { FurnitureItem } from '@/domain/furniture/types';
import { createFloor, createPlan } from '@/domain/plan';
import type { Floor, Plan } from '@/domain/plan';
import { createId } from '@/utils/createId';
import { addOpeningAt, addWallPath } from './floors';

/** Distances between wall centrelines. */
const CELL_WIDTH = 4;
const CELL_DEPTH = 3;

type CellItem = Pick<
  FurnitureItem,
  'catalogId' | 'x' | 'y' | 'rotationDeg' | 'width' | 'depth' | 'height' | 'overlapGroup'
>;

/** Positions are relative to the cell's top-left vertex, and clear of the doors' swings. */
const CELL_ITEMS: CellItem[] = [
  {
    catalogId: 'sofa-three-seat',
    x: 1.9,
    y: 0.55,
    rotationDeg: 0,
    width: 2.2,
    depth: 0.9,
    height: 0.85,
    overlapGroup: 'none',
  },
  {
    catalogId: 'coffee-table',
    x: 1.9,
    y: 1.5,
    rotationDeg: 0,
    width: 1.1,
    depth: 0.6,
    height: 0.42,
    overlapGroup: 'table',
  },
  {
    catalogId: 'armchair',
    x: 2.4,
    y: 2.45,
    rotationDeg: 180,
    width: 0.85,
    depth: 0.85,
    height: 0.85,
    overlapGroup: 'none',
  },
  {
    catalogId: 'bookcase',
    x: 0.9,
    y: 2.74,
    rotationDeg: 180,
    width: 0.8,
    depth: 0.3,
    height: 2,
    overlapGroup: 'none',
  },
  {
    catalogId: 'bedside-table',
    x: 3.5,
    y: 0.32,
    rotationDeg: 0,
    width: 0.45,
    depth: 0.4,
    height: 0.55,
    overlapGroup: 'none',
  },
];

/** 12 rooms, 31 walls and 60 furniture items. */
export function buildTypicalFloor(): Floor {
  return buildGridFloor(4, 3);
}

/** 120 rooms, 262 walls and 600 furniture items. */
export function buildLargeFloor(): Floor {
  return buildGridFloor(12, 10);
}

export function buildPlan(floors: Floor[]): Plan {
  return createPlan({ name: 'Test plan', now: '2026-01-01T00:00:00.000Z', floors });
}

/** A grid of furnished rooms from the origin, with a door between horizontal neighbours. */
export function buildGridFloor(columnCount: number, rowCount: number): Floor {
  let floor = createFloor();
  for (let row = 0; row <= rowCount; row++) {
    floor = addWallPath(floor, [
      [0, row * CELL_DEPTH],
      [columnCount * CELL_WIDTH, row * CELL_DEPTH],
    ]);
  }
  for (let column = 0; column <= columnCount; column++) {
    floor = addWallPath(floor, [
      [column * CELL_WIDTH, 0],
      [column * CELL_WIDTH, rowCount * CELL_DEPTH],
    ]);
  }

  const furniture: FurnitureItem[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const left = column * CELL_WIDTH;
      const top = row * CELL_DEPTH;
      if (column > 0) floor = addOpeningAt(floor, { x: left, y: top + CELL_DEPTH / 2 });
      furniture.push(...CELL_ITEMS.map((item) => createItem(floor.id, item, left, top)));
    }
  }
  return { ...floor, furniture };
}

function createItem(floorId: string, item: CellItem, left: number, top: number): FurnitureItem {
  return {
    ...item,
    id: createId(),
    floorId,
    x: left + item.x,
    y: top + item.y,
    tint: null,
    mount: 'floor',
    elevation: 0,
  };
}
