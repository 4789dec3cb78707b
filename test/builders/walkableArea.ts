import { getFootprintBounds, getFootprintBox } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { expandBounds, getBounds, isPointInBounds } from '@/domain/geometry/bounds';
import { createBoundsSearch } from '@/domain/geometry/boundsIndex';
import { getDistanceToBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan';
import { isWalkablePosition } from '@/domain/walk';
import { WALKER_RADIUS } from '@/domain/walk/constants';

/** Metres. Smaller than `WALKER_RADIUS`, so that no step crosses a wall. */
const GRID_STEP = 0.15;
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** Returns the grid points that the walker reaches from `start` without touching a wall or `obstacles`. */
export function findReachablePoints(floor: Floor, start: Point, obstacles: FurnitureItem[]): Point[] {
  const planBounds = expandBounds(getBounds(floor.vertices), GRID_STEP);
  const findObstacles = createBoundsSearch(obstacles, (item) =>
    expandBounds(getFootprintBounds(item), WALKER_RADIUS),
  );
  const isFree = (point: Point) =>
    isPointInBounds(point, planBounds) &&
    findObstacles(getBounds([point])).every(
      (item) => getDistanceToBox(point, getFootprintBox(item)) >= WALKER_RADIUS,
    ) &&
    isWalkablePosition(floor, point);
  const queue = [[0, 0]];
  const visitedKeys = new Set(['0,0']);
  const points: Point[] = [];
  for (const [column, row] of queue) {
    const point = { x: start.x + column * GRID_STEP, y: start.y + row * GRID_STEP };
    if (!isFree(point)) continue;
    points.push(point);
    for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
      const cell = [column + columnOffset, row + rowOffset];
      if (!visitedKeys.has(cell.join())) queue.push(cell);
      visitedKeys.add(cell.join());
    }
  }
  return points;
}
