import { roundToStep } from '@/utils/numbers';
import { getAngleDeg, normalizeDegrees } from '../geometry/angle';
import { expandBounds } from '../geometry/bounds';
import { fromBoxPoint, getHalfExtent, toBoxPoint } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { EPSILON, getDotProduct, getNormal, scaleVector } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { getFootprintBounds, getFootprintBox, setItemPosition } from './footprint';
import { findFreePositionAlongWidth } from './freePosition';
import { findRegionEdges } from './region';
import type { Region } from './region';
import type { FurnitureItem } from './types';

type Alignment = { edge: OrientedBox; rotationDeg: number; turnDeg: number };

const RIGHT_ANGLE_DEG = 90;
const ROTATION_FRACTION_DIGITS = 9;
/** A wall aligns an item when it runs along this fraction of the item's side. A wall's end cap does not. */
const MIN_SUPPORT_RATIO = 0.4;
const COLLINEAR_TOLERANCE = 0.005;

/**
 * Returns `item` flush with a wall that it is close to and that `target` is pushing it towards, or null.
 * The wall that needs the least turn wins, so an item slides into a corner without turning.
 */
export function alignItemToWall(
  region: Region,
  item: FurnitureItem,
  target: Point,
  snapDistance: number,
): { item: FurnitureItem; direction: Point } | null {
  const edges = findRegionEdges(region, expandBounds(getFootprintBounds(item), snapDistance));
  const alignments = edges
    .filter((edge) => isFacingItem(edge, item, snapDistance))
    .map((edge) => getAlignment(edge, item))
    .sort((a, b) => a.turnDeg - b.turnDeg);

  for (const { edge, rotationDeg, turnDeg } of alignments) {
    const flushItem = moveItemToEdge({ ...item, rotationDeg }, edge, item);
    const flushDistance = getDistanceFromEdge(edge, flushItem);
    // A large turn needs a deliberate push, so that an item can still stand sideways against a wall.
    const pushDistance = getHalfExtent(getFootprintBox(item), getNormal(edge.axis)) - snapDistance;
    const maxDistance = Math.min(
      flushDistance + snapDistance,
      turnDeg > RIGHT_ANGLE_DEG / 2 ? pushDistance : Infinity,
    );
    if (getDistanceFromEdge(edge, target) > maxDistance) continue;

    const searchBox = getBoxAlongEdge(flushItem, edge);
    const position = findFreePositionAlongWidth(region, searchBox, searchBox.halfWidth);
    if (position && isSupportedByWall(region, { ...searchBox, center: position })) {
      return { item: setItemPosition(flushItem, position), direction: edge.axis };
    }
  }
  return null;
}

/** Returns the rotation that turns an item's back to the wall edge. */
export function getBackToWallRotation(edge: OrientedBox): number {
  const angleDeg = getAngleDeg(scaleVector(edge.axis, -1));
  return normalizeDegrees(Number(angleDeg.toFixed(ROTATION_FRACTION_DIGITS)));
}

/** Returns `item` touching the edge's line, level with `point`. */
export function moveItemToEdge(item: FurnitureItem, edge: OrientedBox, point: Point): FurnitureItem {
  const halfExtent = getHalfExtent(getFootprintBox(item), getNormal(edge.axis));
  return setItemPosition(item, fromBoxPoint(edge, { x: toBoxPoint(edge, point).x, y: -halfExtent }));
}

/** True when walls run along enough of the side of `box` that `getNormal(box.axis)` points to. */
export function isSupportedByWall(region: Region, box: OrientedBox): boolean {
  let supportedLength = 0;
  for (const { box: edge } of region.edges) {
    if (getDotProduct(edge.axis, box.axis) < 1 - EPSILON) continue;
    const { x, y } = toBoxPoint(box, edge.center);
    if (Math.abs(y - box.halfDepth) > COLLINEAR_TOLERANCE) continue;
    const overlap =
      Math.min(x + edge.halfWidth, box.halfWidth) - Math.max(x - edge.halfWidth, -box.halfWidth);
    supportedLength += Math.max(overlap, 0);
  }
  return supportedLength >= 2 * box.halfWidth * MIN_SUPPORT_RATIO;
}

/** Returns the footprint of an item that is square to `edge`, with its width along the edge. */
export function getBoxAlongEdge(item: FurnitureItem, edge: OrientedBox): OrientedBox {
  const box = getFootprintBox(item);
  return {
    center: box.center,
    axis: edge.axis,
    halfWidth: getHalfExtent(box, edge.axis),
    halfDepth: getHalfExtent(box, getNormal(edge.axis)),
  };
}

/** Positive on the free side of the wall. */
function getDistanceFromEdge(edge: OrientedBox, point: Point): number {
  return -toBoxPoint(edge, point).y;
}

function isFacingItem(edge: OrientedBox, item: FurnitureItem, snapDistance: number): boolean {
  const distance = getDistanceFromEdge(edge, item);
  const gap = distance - getHalfExtent(getFootprintBox(item), getNormal(edge.axis));
  return distance > 0 && gap <= snapDistance + EPSILON;
}

function getAlignment(edge: OrientedBox, item: FurnitureItem): Alignment {
  const backToWallDeg = getBackToWallRotation(edge);
  const offsetDeg = hasBack(item) ? 0 : roundToStep(item.rotationDeg - backToWallDeg, RIGHT_ANGLE_DEG);
  const rotationDeg = normalizeDegrees(backToWallDeg + offsetDeg);
  const differenceDeg = normalizeDegrees(rotationDeg - item.rotationDeg);
  return { edge, rotationDeg, turnDeg: Math.min(differenceDeg, 360 - differenceDeg) };
}

/** An item without a back lines up whichever side is nearest. */
function hasBack({ mount, overlapGroup }: FurnitureItem): boolean {
  return (
    mount !== 'ceiling' && overlapGroup !== 'rug' && overlapGroup !== 'table' && overlapGroup !== 'stairs'
  );
}
