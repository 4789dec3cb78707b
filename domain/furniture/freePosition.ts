import { clamp } from '@/utils/numbers';
import { expandBounds, isPointInBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { getHalfExtent } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import type { Line } from '../geometry/segment';
import { EPSILON, getDistance, getDotProduct, getNormal, offsetPoint, scaleVector } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { clipLine, createObstacle, getSlabOffset, isInsideAnyObstacle } from './obstacle';
import type { LineInterval, Obstacle } from './obstacle';
import type { Region } from './region';

/** One side of an obstacle. `origin` is the point of its line nearest to the preferred position. */
type ContactEdge = Line & LineInterval & { distance: number };

type FreeSpace = { obstacles: Obstacle[]; isFree: (position: Point) => boolean };

/** Breaks ties in favour of the earlier candidate, so that rounding error does not choose. */
const DISTANCE_TIE_TOLERANCE = 1e-9;

/**
 * Returns the position nearest to `box.center` at which the box is inside `region` and overlaps neither a
 * wall nor one of `avoidedBoxes`; null when none exists. The search is exact, so it finds a fit with no slack.
 */
export function findFreePosition(
  region: Region,
  box: OrientedBox,
  avoidedBoxes: OrientedBox[] = [],
): Point | null {
  const { minX, minY, maxX, maxY } = getCenterBounds(region, box);
  if (minX > maxX || minY > maxY) return null;
  const space = createFreeSpace(region, box, avoidedBoxes);
  if (space.isFree(box.center)) return box.center;

  const contactEdges = space.obstacles.flatMap((obstacle, index) => {
    const inwardNormal = index < region.edges.length ? getNormal(region.edges[index].box.axis) : undefined;
    return getContactEdges(obstacle, box.center, inwardNormal);
  });
  return findNearestContact(contactEdges, space, box.center);
}

/** Like `findFreePosition`, but moves the box only along its width, by at most `maxDistance`. */
export function findFreePositionAlongWidth(
  region: Region,
  box: OrientedBox,
  maxDistance: number,
  avoidedBoxes: OrientedBox[] = [],
): Point | null {
  const { obstacles, isFree } = createFreeSpace(region, box, avoidedBoxes);
  if (isFree(box.center)) return box.center;
  const line = { origin: box.center, direction: box.axis, enter: -maxDistance, exit: maxDistance };
  const position = getCandidatePositions(line, obstacles).find(isFree);
  return position && getDistance(position, box.center) <= maxDistance + EPSILON ? position : null;
}

/** The obstacles of the region's edges come first, in the same order. */
function createFreeSpace(region: Region, box: OrientedBox, avoidedBoxes: OrientedBox[]): FreeSpace {
  const centerBounds = getCenterBounds(region, box);
  const obstacles = region.edges
    .map((edge) => edge.box)
    .concat(avoidedBoxes)
    .map((fixedBox) => createObstacle(fixedBox, box));
  return {
    obstacles,
    isFree: (position) =>
      isPointInBounds(position, centerBounds) &&
      !isInsideAnyObstacle(position, obstacles) &&
      region.containsPoint(position),
  };
}

function getCenterBounds({ bounds }: Region, box: OrientedBox): Bounds {
  const halfX = getHalfExtent(box, { x: 1, y: 0 });
  const halfY = getHalfExtent(box, { x: 0, y: 1 });
  const { minX, minY, maxX, maxY } = expandBounds(bounds, EPSILON);
  return { minX: minX + halfX, minY: minY + halfY, maxX: maxX - halfX, maxY: maxY - halfY };
}

/** Omits the sides that face along `inwardNormal`, since they put the box inside the wall. */
function getContactEdges(obstacle: Obstacle, preferredPosition: Point, inwardNormal?: Point): ContactEdge[] {
  const edges: ContactEdge[] = [];
  for (const slab of obstacle.slabs) {
    const otherSlabs = { center: obstacle.center, slabs: obstacle.slabs.filter((other) => other !== slab) };
    const direction = getNormal(slab.normal);
    for (const sign of [1, -1]) {
      if (inwardNormal && getDotProduct(scaleVector(slab.normal, sign), inwardNormal) > EPSILON) continue;
      const lineOffset = sign * slab.halfExtent - getSlabOffset(obstacle, slab, preferredPosition);
      const origin = offsetPoint(preferredPosition, slab.normal, lineOffset);
      const interval = clipLine(otherSlabs, origin, direction, 0);
      if (!interval) continue;
      const distance = Math.hypot(lineOffset, clamp(0, interval.enter, interval.exit));
      edges.push({ origin, direction, distance, enter: interval.enter, exit: interval.exit });
    }
  }
  return edges;
}

function findNearestContact(
  edges: ContactEdge[],
  { obstacles, isFree }: FreeSpace,
  preferredPosition: Point,
): Point | null {
  let nearestPosition: Point | null = null;
  let nearestDistance = Infinity;
  for (const edge of edges.sort((a, b) => a.distance - b.distance)) {
    if (edge.distance >= nearestDistance) break;
    const position = getCandidatePositions(edge, obstacles).find(isFree);
    if (position && getDistance(position, preferredPosition) < nearestDistance) {
      nearestPosition = position;
      nearestDistance = getDistance(position, preferredPosition) - DISTANCE_TIE_TOLERANCE;
    }
  }
  return nearestPosition;
}

/** The nearest free point of an edge is its nearest point or a crossing with another obstacle's boundary. */
function getCandidatePositions(edge: Line & LineInterval, obstacles: Obstacle[]): Point[] {
  const { origin, direction, enter, exit } = edge;
  const offsets = [clamp(0, enter, exit)];
  for (let index = 0; index < obstacles.length; index++) {
    const overlap = clipLine(obstacles[index], origin, direction, -EPSILON);
    if (!overlap || overlap.exit < enter || overlap.enter > exit) continue;
    if (overlap.enter < enter && overlap.exit > exit) return [];
    const crossing = clipLine(obstacles[index], origin, direction, 0) ?? overlap;
    offsets.push(crossing.enter, crossing.exit);
  }
  return offsets
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .map((offset) => offsetPoint(origin, direction, offset));
}
