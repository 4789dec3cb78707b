import { getClosestPointOnSegment } from '../geometry/segment';
import type { Segment } from '../geometry/segment';
import { EPSILON, getDirection, getDistance, offsetPoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { WALKER_RADIUS } from './constants';

const MAX_PUSH_COUNT = 4;

/** Returns the point of `edges` closest to `point`, or null when none is within `maxDistance`. */
export function findContact(edges: Segment[], point: Point, maxDistance: number): Point | null {
  let contact: Point | null = null;
  let contactDistance = maxDistance;
  for (let index = 0; index < edges.length; index++) {
    const closestPoint = getClosestPointOnSegment(point, edges[index]);
    const distance = getDistance(point, closestPoint);
    if (distance < contactDistance) {
      contact = closestPoint;
      contactDistance = distance;
    }
  }
  return contact;
}

/**
 * Pushes the walker's circle at `position` clear of `edges`, which makes it slide along walls and round
 * door jambs. Returns null when it does not fit, as in a gap narrower than its diameter. `position` must
 * be closer than `WALKER_RADIUS` to a free position, so that it is on the same side of every edge.
 */
export function resolveCollisions(edges: Segment[], position: Point): Point | null {
  let resolvedPosition = position;
  for (let pushCount = 0; pushCount <= MAX_PUSH_COUNT; pushCount++) {
    const contact = findContact(edges, resolvedPosition, WALKER_RADIUS - EPSILON);
    if (!contact) return resolvedPosition;
    resolvedPosition = offsetPoint(contact, getDirection(contact, resolvedPosition), WALKER_RADIUS);
  }
  return null;
}
