import { memoizeByIdentity } from '@/utils/memoize';
import { roundToStep } from '@/utils/numbers';
import { expandBounds, getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { createBoundsSearch } from '../geometry/boundsIndex';
import { clipToHalfPlane } from '../geometry/clipRing';
import { getRingEdges } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { getDotProduct, getMidpoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { getFloorBounds, getOpeningShapes, getWallShapes } from '../plan';
import type { OpeningShape, WallShape } from '../plan/measurementTypes';
import type { Floor, Opening } from '../plan/types';
import { STEERING_DEPTH, WALKER_RADIUS } from './constants';

/** An opening that the walker can pass through. */
export type Passage = {
  center: Point;
  direction: Point;
  normal: Point;
  halfWidth: number;
  halfThickness: number;
  topHeight: number;
};

export type Obstacles = {
  /** Returns the wall outline edges, with the passages cut out, that a walker at `point` can touch. */
  findEdgesNear(point: Point): Segment[];
  /** Returns at least the passages within `STEERING_DEPTH` of `point`. */
  findPassagesNear(point: Point): Passage[];
  walkableBounds: Bounds;
};

/** Metres. An opening with a higher sill or a lower top is a hatch. */
const MAX_PASSAGE_SILL_HEIGHT = 0.6;
const MIN_PASSAGE_TOP_HEIGHT = 1.2;
/** Metres that the walker may go beyond the outer walls. */
const OUTDOOR_MARGIN = 4;
/** Metres. Holds the walker's circle after the pushes of one collision. */
const EDGE_SEARCH_DISTANCE = WALKER_RADIUS * 2;
const CELL_SIZE = 0.25;

export const getObstacles = memoizeByIdentity((floor: Floor): Obstacles => {
  const passableShapes = getOpeningShapes(floor).filter(({ opening }) => isPassable(opening));
  const edges = getWallShapes(floor).flatMap((wallShape) => {
    const openings = passableShapes
      .filter(({ opening }) => opening.wallId === wallShape.wall.id)
      .map(({ opening }) => opening);
    return cutWallOutline(wallShape, openings).flatMap(getRingEdges);
  });
  return {
    findEdgesNear: createProximitySearch(
      edges,
      ({ start, end }) => getBounds([start, end]),
      EDGE_SEARCH_DISTANCE,
    ),
    findPassagesNear: createProximitySearch(
      passableShapes.map(createPassage),
      ({ center, halfWidth, halfThickness }) => expandBounds(getBounds([center]), halfWidth + halfThickness),
      STEERING_DEPTH,
    ),
    walkableBounds: expandBounds(getFloorBounds(floor) ?? getBounds([{ x: 0, y: 0 }]), OUTDOOR_MARGIN),
  };
});

function isPassable({ kind, sillHeight, height }: Opening): boolean {
  return (
    kind !== 'window' &&
    sillHeight <= MAX_PASSAGE_SILL_HEIGHT &&
    sillHeight + height >= MIN_PASSAGE_TOP_HEIGHT
  );
}

function createPassage({ opening, wallShape, start, end }: OpeningShape): Passage {
  return {
    center: getMidpoint(start, end),
    direction: wallShape.direction,
    normal: wallShape.normal,
    halfWidth: opening.width / 2,
    halfThickness: wallShape.wall.thickness / 2,
    topHeight: opening.sillHeight + opening.height,
  };
}

/** Returns the rings of the wall's body that remain between `openings`. */
function cutWallOutline({ outline, start, direction }: WallShape, openings: Opening[]): Point[][] {
  const startProjection = getDotProduct(start, direction);
  const rings: Point[][] = [];
  let remainder = outline;
  for (const { offset, width } of [...openings].sort((a, b) => a.offset - b.offset)) {
    rings.push(clipToHalfPlane(remainder, -direction.x, -direction.y, -(startProjection + offset)));
    remainder = clipToHalfPlane(remainder, direction.x, direction.y, startProjection + offset + width);
  }
  return [...rings, remainder];
}

/** Returns a search for at least the items within `distance` of a point. It keeps the last grid cell's result. */
function createProximitySearch<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
  distance: number,
): (point: Point) => Item[] {
  const searchBounds = createBoundsSearch(items, getItemBounds);
  const reach = distance + CELL_SIZE / 2;
  let cell = { x: NaN, y: NaN, items };
  return (point) => {
    const x = roundToStep(point.x, CELL_SIZE);
    const y = roundToStep(point.y, CELL_SIZE);
    if (x !== cell.x || y !== cell.y) {
      cell = { x, y, items: searchBounds(expandBounds(getBounds([{ x, y }]), reach)) };
    }
    return cell.items;
  };
}
