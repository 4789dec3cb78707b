import { memoizeByIdentity } from '@/utils/memoize';
import { getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { createBoundsSearch } from '../geometry/boundsIndex';
import { clipSegment } from '../geometry/clipSegment';
import { getDistanceToBox } from '../geometry/orientedBox';
import { getRingEdges } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { getDotProduct, offsetPoint, subtractVectors } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { DoorSwing, OpeningShape } from '../plan/measurementTypes';
import { getOpeningShapes } from '../plan/queries/openingShapes';
import type { Floor } from '../plan/types';
import { ITEM_OVERLAP_TOLERANCE } from './clearances';
import { getFootprint, getFootprintBounds, getFootprintBox } from './footprint';
import { getBaseElevation } from './stacking';
import type { FurnitureItem } from './types';

const HINGE: Point = { x: 0, y: 0 };
const SWING_QUADRANT: Bounds = {
  minX: ITEM_OVERLAP_TOLERANCE,
  minY: ITEM_OVERLAP_TOLERANCE,
  maxX: Infinity,
  maxY: Infinity,
};

const getDoorSearch = memoizeByIdentity((shapes: OpeningShape[]) =>
  createBoundsSearch(
    shapes.filter(({ swings }) => swings.length > 0),
    ({ swings }) => getBounds(swings.flatMap(getSwingCorners)),
  ),
);

/** Returns the doors whose leaves would hit `item`. A leaf passes over a rug. */
export function findBlockedDoors(floor: Floor, item: FurnitureItem): OpeningShape[] {
  if (item.overlapGroup === 'rug') return [];
  return getDoorSearch(getOpeningShapes(floor))(getFootprintBounds(item)).filter(
    ({ opening, swings }) =>
      swings.some((swing) => doesItemOverlapSwing(item, swing)) &&
      getBaseElevation(floor, item) < opening.sillHeight + opening.height,
  );
}

export function findSwingsInBounds(floor: Floor, bounds: Bounds): DoorSwing[] {
  return getDoorSearch(getOpeningShapes(floor))(bounds).flatMap(({ swings }) => swings);
}

/** Returns the point at the given fractions of the radius along the closed and the open leaf. */
export function getSwingPoint(swing: DoorSwing, closedRatio: number, openRatio: number): Point {
  const closedPoint = offsetPoint(swing.hinge, swing.closedDirection, swing.radius * closedRatio);
  return offsetPoint(closedPoint, swing.openDirection, swing.radius * openRatio);
}

function getSwingCorners(swing: DoorSwing): Point[] {
  return [swing.hinge, getSwingPoint(swing, 1, 0), getSwingPoint(swing, 1, 1), getSwingPoint(swing, 0, 1)];
}

function doesItemOverlapSwing(item: FurnitureItem, swing: DoorSwing): boolean {
  if (getDistanceToBox(getSwingPoint(swing, 0.5, 0.5), getFootprintBox(item)) === 0) return true;
  const corners = getFootprint(item).map((corner) => {
    const offset = subtractVectors(corner, swing.hinge);
    return { x: getDotProduct(offset, swing.closedDirection), y: getDotProduct(offset, swing.openDirection) };
  });
  return getRingEdges(corners).some((edge) => {
    const clipped = clipSegment(edge, SWING_QUADRANT);
    return clipped !== null && getDistanceToSegment(HINGE, clipped) < swing.radius - ITEM_OVERLAP_TOLERANCE;
  });
}
