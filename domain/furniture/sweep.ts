import {
  EPSILON,
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { clipLine, getSlabOffset, isInsideObstacle } from './obstacle';
import type { Obstacle } from './obstacle';

type Slide = { direction: Point; progress: number; edgeLength: number };

/** Each step ends at a contact or at the end of one wall edge. */
const MAX_STEP_COUNT = 96;
const MIN_STEP_LENGTH = EPSILON / 10;
const CONTACT_DISTANCE = 2 * EPSILON;

/** Returns how far `start` can travel along the unit vector `direction`, up to `maxDistance`. */
export function measureFreeTravel(
  obstacles: Obstacle[],
  start: Point,
  direction: Point,
  maxDistance: number,
): number {
  let distance = maxDistance;
  for (let index = 0; index < obstacles.length; index++) {
    // The shrunken obstacle decides whether there is a hit, so that grazing contact does not block.
    const hit = clipLine(obstacles[index], start, direction, -EPSILON);
    if (!hit || hit.exit <= 0 || hit.enter >= maxDistance) continue;
    const contact = clipLine(obstacles[index], start, direction, 0) ?? hit;
    distance = Math.min(distance, Math.max(contact.enter, 0));
  }
  return distance;
}

/**
 * Moves from `start` towards `target`, sliding along the obstacles in the way. Every step reduces the
 * distance to `target`, so a repeated call with the same target returns the same position.
 */
function sweepPosition(obstacles: Obstacle[], start: Point, target: Point): Point {
  let position = start;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const distance = getDistance(position, target);
    if (distance === 0) return position;
    const direction = getDirection(position, target);
    const travel = measureFreeTravel(obstacles, position, direction, distance);
    if (travel === distance) return target;
    const contactPosition = travel > EPSILON ? offsetPoint(position, direction, travel) : position;
    const slidePosition = slideAlongContact(obstacles, contactPosition, target);
    if (!slidePosition) return contactPosition;
    position = slidePosition;
  }
  return position;
}

/**
 * Like `sweepPosition`, but a blocked sweep also tries a detour of `detourLength` to either side. A finger
 * cannot aim at a recess with no slack, and this lets it miss by that much.
 */
export function sweepWithDetour(
  obstacles: Obstacle[],
  start: Point,
  target: Point,
  detourLength: number,
): Point {
  const position = sweepPosition(obstacles, start, target);
  const distance = getDistance(position, target);
  if (detourLength === 0 || distance <= detourLength) return position;
  const normal = getNormal(getDirection(position, target));
  for (const offset of [detourLength, -detourLength]) {
    const detour = sweepPosition(obstacles, position, offsetPoint(target, normal, offset));
    if (getDistance(detour, target) < distance - EPSILON) return sweepPosition(obstacles, detour, target);
  }
  return position;
}

/** Takes the steepest unblocked slide. It stops at the edge's end, where an exact-fit recess may open. */
function slideAlongContact(obstacles: Obstacle[], position: Point, target: Point): Point | null {
  const slides = findSlides(obstacles, position, subtractVectors(target, position));
  slides.sort((a, b) =>
    Math.abs(b.progress - a.progress) > EPSILON ? b.progress - a.progress : a.edgeLength - b.edgeLength,
  );
  for (const { direction, progress, edgeLength } of slides) {
    const travel = measureFreeTravel(obstacles, position, direction, Math.min(progress, edgeLength));
    if (travel > MIN_STEP_LENGTH) return offsetPoint(position, direction, travel);
  }
  return null;
}

function findSlides(obstacles: Obstacle[], position: Point, displacement: Point): Slide[] {
  const slides: Slide[] = [];
  for (const obstacle of obstacles) {
    if (!isInsideObstacle(position, obstacle, CONTACT_DISTANCE)) continue;
    for (const slab of obstacle.slabs) {
      if (Math.abs(getSlabOffset(obstacle, slab, position)) < slab.halfExtent - CONTACT_DISTANCE) continue;
      const tangent = getNormal(slab.normal);
      const signedProgress = getDotProduct(displacement, tangent);
      const direction = scaleVector(tangent, Math.sign(signedProgress));
      const otherSlabs = obstacle.slabs.filter((otherSlab) => otherSlab !== slab);
      const edge = clipLine({ center: obstacle.center, slabs: otherSlabs }, position, direction, 0);
      if (edge) slides.push({ direction, progress: Math.abs(signedProgress), edgeLength: edge.exit });
    }
  }
  return slides;
}
