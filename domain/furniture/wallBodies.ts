import { memoizeByIdentity } from '@/utils/memoize';
import { getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { createBoundsSearch } from '../geometry/boundsIndex';
import { createSegmentBox, doBoxesOverlap, getBoxBounds } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { getRingEdges, isPointInRing } from '../geometry/polygon';
import { EPSILON } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { WallShape } from '../plan/measurementTypes';
import type { Floor } from '../plan/types';
import { getWallShapes } from '../plan/queries/wallShapes';

export const getWallBounds = memoizeByIdentity((shape: WallShape) => getBounds(shape.outline));

/** Returns the edges of the wall's body, each with the body on the side of its `getNormal(axis)`. */
export const getWallEdges = memoizeByIdentity((shape: WallShape) =>
  getRingEdges(shape.outline)
    .map(createSegmentBox)
    .filter((edge) => edge.halfWidth > EPSILON),
);

const getWallSearch = memoizeByIdentity((shapes: WallShape[]) => createBoundsSearch(shapes, getWallBounds));

export function findWallsInBounds(floor: Floor, bounds: Bounds): WallShape[] {
  return getWallSearch(getWallShapes(floor))(bounds);
}

export function findWallBodyAt(floor: Floor, point: Point): WallShape | undefined {
  return findWallsInBounds(floor, getBounds([point])).find((shape) => isPointInRing(point, shape.outline));
}

export function doesBoxOverlapWall(floor: Floor, box: OrientedBox): boolean {
  return findWallsInBounds(floor, getBoxBounds(box)).some(
    (shape) =>
      getWallEdges(shape).some((edge) => doBoxesOverlap(box, edge, EPSILON)) ||
      isPointInRing(box.center, shape.outline),
  );
}
