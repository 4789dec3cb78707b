import { normalizeDegrees } from '../geometry/angle';
import { doBoundsOverlap, expandBounds } from '../geometry/bounds';
import { createSegmentBox, getBoxBounds, getDistanceToBox } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { getClosestPointOnSegment } from '../geometry/segment';
import { getDistance, offsetPoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { getOpeningShapes } from '../plan/queries/openingShapes';
import type { Floor } from '../plan/types';
import { getSearchBounds } from './clearances';
import { findSwingsInBounds, getSwingPoint } from './doorSwing';
import { getFootprintBox, getSideDirection, setItemPosition } from './footprint';
import { findFreePosition, findFreePositionAlongWidth } from './freePosition';
import { getEdgeSegment } from './gap';
import type { Region } from './region';
import { getLargestFit } from './shortfall';
import { findCollidableItems, findItemsInBounds, getBaseElevation } from './stacking';
import type { FurnitureItem } from './types';
import { getBackToWallRotation, getBoxAlongEdge, isSupportedByWall, moveItemToEdge } from './wallAlignment';

/** A deeper counter is an island, which stands free. */
const MAX_WALL_COUNTER_DEPTH = 0.75;
/** The space kept free in front of an opening, in metres. */
const OPENING_MARGIN = 0.3;
const MAX_TRIED_EDGE_COUNT = 12;
/** Only the nearest items are avoided, because the search time grows with the cube of their count. */
const MAX_AVOIDED_ITEM_COUNT = 64;

/**
 * Chooses the position and rotation of an item that arrives in `region`, near its own position. Each attempt
 * gives up one preference. The result overlaps a wall only when every attempt fails.
 */
export function findPlacement(floor: Floor, region: Region, item: FurnitureItem): FurnitureItem {
  const avoidedBoxes = getAvoidedBoxes(floor, region, item);
  const turnedItem = { ...item, rotationDeg: normalizeDegrees(item.rotationDeg + 90) };
  const belongsAtWall = isWallItem(item);
  return (
    (item.mount === 'surface' ? placeOnSurface(floor, region, item) : null) ??
    (belongsAtWall
      ? placeAgainstWall(region, item, getWallAnchor(floor, region, item), avoidedBoxes)
      : null) ??
    (belongsAtWall ? placeAgainstWall(region, item, item, []) : null) ??
    placeNearby(region, item, avoidedBoxes) ??
    placeNearby(region, turnedItem, avoidedBoxes) ??
    placeNearby(region, item, []) ??
    placeAgainstWall(region, item, item, []) ??
    selectBetterFit(region, item, turnedItem)
  );
}

/** Places `copy`, which is still on top of its original, beside that original when there is space. */
export function findCopyPlacement(floor: Floor, region: Region, copy: FurnitureItem): FurnitureItem {
  const avoidedBoxes = [getFootprintBox(copy), ...getAvoidedBoxes(floor, region, copy)];
  const neighborPositions = [
    offsetPoint(copy, getSideDirection(copy, 'right'), copy.width),
    offsetPoint(copy, getSideDirection(copy, 'left'), copy.width),
  ];
  const neighborPosition = neighborPositions.find((center) =>
    findFreePositionAlongWidth(region, { ...getFootprintBox(copy), center }, 0, avoidedBoxes),
  );
  if (neighborPosition) return setItemPosition(copy, neighborPosition);
  return (
    (isWallItem(copy) ? placeAgainstWall(region, copy, copy, avoidedBoxes) : null) ??
    placeNearby(region, copy, avoidedBoxes) ??
    placeNearby(region, copy, [getFootprintBox(copy)]) ??
    copy
  );
}

function selectBetterFit(region: Region, a: FurnitureItem, b: FurnitureItem): FurnitureItem {
  const getScale = (item: FurnitureItem) => getLargestFit(region, getFootprintBox(item)).scale;
  return getScale(b) > getScale(a) ? b : a;
}

function isWallItem(item: FurnitureItem): boolean {
  return item.mount === 'wall' || (isKitchenUnit(item) && item.depth <= MAX_WALL_COUNTER_DEPTH);
}

function isKitchenUnit({ mount, overlapGroup }: FurnitureItem): boolean {
  return mount === 'floor' && (overlapGroup === 'counter' || overlapGroup === 'builtIn');
}

function findRegionItems(floor: Floor, region: Region, item: FurnitureItem): FurnitureItem[] {
  return findItemsInBounds(floor, getSearchBounds(region, item)).filter(
    (other) => other.id !== item.id && region.containsPoint(other),
  );
}

/** A kitchen unit continues the row from the back of the room's latest one. */
function getWallAnchor(floor: Floor, region: Region, item: FurnitureItem): Point {
  if (!isKitchenUnit(item)) return item;
  const unit = findRegionItems(floor, region, item).filter(isKitchenUnit).filter(isWallItem).pop();
  return unit ? offsetPoint(unit, getSideDirection(unit, 'back'), unit.depth / 2) : item;
}

function placeNearby(region: Region, item: FurnitureItem, avoidedBoxes: OrientedBox[]): FurnitureItem | null {
  const position = findFreePosition(region, getFootprintBox(item), avoidedBoxes);
  return position && setItemPosition(item, position);
}

function placeAgainstWall(
  region: Region,
  item: FurnitureItem,
  anchor: Point,
  avoidedBoxes: OrientedBox[],
): FurnitureItem | null {
  const searchBounds = getSearchBounds(region, item);
  const edges = region.edges
    .filter(({ bounds }) => doBoundsOverlap(bounds, expandBounds(searchBounds, OPENING_MARGIN)))
    .map(({ box }) => box)
    .sort((a, b) => getDistanceToBox(anchor, a) - getDistanceToBox(anchor, b))
    .slice(0, MAX_TRIED_EDGE_COUNT);
  for (const edge of edges) {
    const turnedItem = { ...item, rotationDeg: getBackToWallRotation(edge) };
    const flushItem = moveItemToEdge(
      turnedItem,
      edge,
      getClosestPointOnSegment(anchor, getEdgeSegment(edge)),
    );
    const box = getBoxAlongEdge(flushItem, edge);
    const center = findFreePositionAlongWidth(region, box, 2 * edge.halfWidth, avoidedBoxes);
    if (center && isSupportedByWall(region, { ...box, center })) return setItemPosition(flushItem, center);
  }
  return null;
}

/** Puts the item on the nearest table or counter that has space. A built-in appliance needs a counter. */
function placeOnSurface(floor: Floor, region: Region, item: FurnitureItem): FurnitureItem | null {
  const supports = findRegionItems(floor, region, item)
    .filter(
      ({ overlapGroup }) =>
        overlapGroup === 'counter' || (overlapGroup === 'table' && item.overlapGroup !== 'builtIn'),
    )
    .filter((support) => support.width >= item.width && support.depth >= item.depth)
    .sort((a, b) => getDistance(a, item) - getDistance(b, item));
  for (const support of supports) {
    const centeredItem = { ...item, x: support.x, y: support.y, rotationDeg: support.rotationDeg };
    const box = getFootprintBox(centeredItem);
    const neighborBoxes = findRegionItems(floor, region, item)
      .filter((other) => other.mount === 'surface')
      .map(getFootprintBox);
    const position = findFreePositionAlongWidth(region, box, (support.width - item.width) / 2, neighborBoxes);
    if (position) return setItemPosition(centeredItem, position);
  }
  return null;
}

/** Returns what a placed item should not cover: other items, door swings, and openings at its height. */
function getAvoidedBoxes(floor: Floor, region: Region, item: FurnitureItem): OrientedBox[] {
  if (item.overlapGroup === 'rug') return [];
  const bounds = getSearchBounds(region, item);
  // Without its group, a chair also avoids tables, under which it would be hidden.
  const items = findCollidableItems(floor, { ...item, overlapGroup: 'none' }, bounds)
    .sort((a, b) => getDistance(a, item) - getDistance(b, item))
    .slice(0, MAX_AVOIDED_ITEM_COUNT);
  const base = getBaseElevation(floor, item);
  const openingBoxes = getOpeningShapes(floor)
    .filter(
      ({ opening }) => opening.sillHeight < base + item.height && base < opening.sillHeight + opening.height,
    )
    .map((shape) => ({
      ...createSegmentBox(shape),
      halfDepth: shape.wallShape.wall.thickness / 2 + OPENING_MARGIN,
    }))
    .filter((box) => doBoundsOverlap(getBoxBounds(box), bounds));
  const swingBoxes = findSwingsInBounds(floor, bounds).map((swing) => ({
    center: getSwingPoint(swing, 0.5, 0.5),
    axis: swing.closedDirection,
    halfWidth: swing.radius / 2,
    halfDepth: swing.radius / 2,
  }));
  return [...items.map(getFootprintBox), ...openingBoxes, ...(item.mount === 'ceiling' ? [] : swingBoxes)];
}
