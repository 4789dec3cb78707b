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
import { measureFreeTravel, sweepWithDetour } from './sweep';
import type { FurnitureItem } from './types';
import { alignItemToWall } from './wallAlignment';

type Drag = { floor: Floor; region: Region; target: Point; snapDistance: number };

/** Metres. A smaller move is rounding error, and returns the same item so that nothing is redrawn. */
const POSITION_NOISE = 1e-9;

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
  const drag = {
    floor,
    region: getRegionAt(floor, item),
    target: clampToPlanLimit(targetPosition),
    snapDistance,
  };
  const { sweptItem, movedItem } = advanceDrag(drag, item);
  if (movedItem.rotationDeg === item.rotationDeg)
    return arePointsEqual(movedItem, item, POSITION_NOISE) ? item : movedItem;
  // In a cramped corner two walls can each turn the item to the other. Neither then does.
  const isTurnStable = advanceDrag(drag, movedItem).movedItem.rotationDeg === movedItem.rotationDeg;
  return isTurnStable ? movedItem : sweptItem;
}

/** Returns the item after the sweep alone, and after the snapping that follows it. */
function advanceDrag(drag: Drag, item: FurnitureItem) {
  const { floor, region, target, snapDistance } = drag;
  const { collisionBox, shortfall } = fitItem(floor, item, region);
  const obstacles = createWallObstacles(region, collisionBox, target, snapDistance);
  const sweptItem = setItemPosition(
    item,
    sweepWithDetour(obstacles, collisionBox.center, target, snapDistance),
  );
  return { sweptItem, movedItem: snapDistance === 0 || shortfall ? sweptItem : snapItem(drag, sweptItem) };
}

function snapItem({ floor, region, target, snapDistance }: Drag, item: FurnitureItem): FurnitureItem {
  const alignment = alignItemToWall(region, item, target, snapDistance);
  if (!alignment) return item;
  const { item: flushItem, direction } = alignment;
  const slidItem = slideItem(
    region,
    flushItem,
    direction,
    getDotProduct(subtractVectors(target, flushItem), direction),
  );
  return slideItem(
    region,
    slidItem,
    direction,
    measureNeighborOffset(floor, slidItem, direction, snapDistance),
  );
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

/** A sweep only ever approaches `target`, so it stays within its starting distance, plus a detour. */
function createWallObstacles(region: Region, box: OrientedBox, target: Point, detourLength = 0): Obstacle[] {
  const reach = getDistance(box.center, target) + 2 * detourLength + box.halfWidth + box.halfDepth;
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
