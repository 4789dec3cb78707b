import { MAX_DISTANCE_FROM_ORIGIN } from '@/constants/limits';
import { expandBounds, getBounds } from '../geometry/bounds';
import type { OrientedBox } from '../geometry/orientedBox';
import { getRingEdges } from '../geometry/polygon';
import {
  arePointsEqual,
  getDistance,
  getDotProduct,
  getMagnitude,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { Floor } from '../plan/types';
import { fitItem } from './fitItem';
import { getFootprint, getFootprintBounds, getFootprintBox, setItemPosition } from './footprint';
import { measureGap } from './gap';
import { createObstacle } from './obstacle';
import type { Obstacle } from './obstacle';
import { findRegionEdges, getRegionAt } from './region';
import type { Region } from './region';
import { findCollidableItems } from './stacking';
import { measureFreeTravel, sweepPosition } from './sweep';
import type { FurnitureItem } from './types';
import { alignItemToWall } from './wallAlignment';

/**
 * Returns `item` after one swept move towards `targetPosition`; pass the result to the next move. With a
 * `snapDistance`, an item that close to a wall lines up with it, and then with the items beside it.
 */
export function dragItem(
  floor: Floor,
  item: FurnitureItem,
  targetPosition: Point,
  snapDistance = 0,
): FurnitureItem {
  const region = getRegionAt(floor, item);
  const { collisionBox, shortfall } = fitItem(floor, item, region);
  const target = clampToPlanLimit(targetPosition);
  const obstacles = createWallObstacles(region, collisionBox, target);
  const sweptItem = setItemPosition(item, sweepPosition(obstacles, collisionBox.center, target));
  if (snapDistance === 0 || shortfall) return sweptItem;

  const alignment = alignItemToWall(region, sweptItem, target, snapDistance);
  if (!alignment) return sweptItem;
  const { item: flushItem, direction } = alignment;
  const targetOffset = getDotProduct(subtractVectors(target, flushItem), direction);
  const slidItem = slideItem(region, flushItem, direction, targetOffset);
  const snapOffset = measureNeighborOffset(floor, slidItem, direction, snapDistance);
  const snappedItem = slideItem(region, slidItem, direction, snapOffset);
  const isUnchanged = snappedItem.rotationDeg === item.rotationDeg && arePointsEqual(snappedItem, item);
  return isUnchanged ? item : snappedItem;
}

/** Moves `item` by `offset` along the unit vector `direction`, stopping at a wall. */
function slideItem(region: Region, item: FurnitureItem, direction: Point, offset: number): FurnitureItem {
  if (offset === 0) return item;
  const box = getFootprintBox(item);
  const heading = scaleVector(direction, Math.sign(offset));
  const obstacles = createWallObstacles(region, box, offsetPoint(box.center, direction, offset));
  const travel = measureFreeTravel(obstacles, box.center, heading, Math.abs(offset));
  return setItemPosition(item, offsetPoint(box.center, heading, travel));
}

/** A sweep only ever approaches `target`, so it stays within its starting distance from it. */
function createWallObstacles(region: Region, box: OrientedBox, target: Point): Obstacle[] {
  const reach = getDistance(box.center, target) + box.halfWidth + box.halfDepth;
  return findRegionEdges(region, expandBounds(getBounds([target]), reach)).map((edge) =>
    createObstacle(edge, box),
  );
}

/** Returns the offset along `direction` that closes a small gap or overlap with a neighbouring item, or 0. */
function measureNeighborOffset(floor: Floor, item: FurnitureItem, direction: Point, snapDistance: number) {
  const edges = findCollidableItems(
    floor,
    item,
    expandBounds(getFootprintBounds(item), snapDistance),
  ).flatMap((neighbor) => getRingEdges(getFootprint(neighbor)));
  const offsets = [1, -1].map((sign) => {
    const gap = measureGap(getFootprintBox(item), scaleVector(direction, sign), edges);
    return gap ? sign * gap.distance : Infinity;
  });
  const offset = Math.abs(offsets[0]) <= Math.abs(offsets[1]) ? offsets[0] : offsets[1];
  return Math.abs(offset) <= snapDistance ? offset : 0;
}

function clampToPlanLimit(point: Point): Point {
  const distance = getMagnitude(point);
  return distance > MAX_DISTANCE_FROM_ORIGIN
    ? scaleVector(point, MAX_DISTANCE_FROM_ORIGIN / distance)
    : point;
}
