import { clamp } from '@/utils/numbers';
import { addVectors, getDotProduct, getMagnitude, offsetPoint, subtractVectors } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { EYE_HEIGHT, STEERING_DEPTH, WALKER_RADIUS } from './constants';
import type { Obstacles, Passage } from './obstacles';

/** Metres beside a passage within which the walker is steered into it. */
const STEERING_WIDTH = 0.3;
/** Cosine of the widest approach angle that counts as heading for the passage. */
const MIN_APPROACH_COSINE = 0.5;
/** Sideways distance per metre walked. */
const STEERING_RATIO = 0.8;
/** Metres kept between the walker's circle and a jamb. */
const JAMB_CLEARANCE = 0.05;

/** Returns the end of `displacement` from `position`, shifted sideways when it narrowly misses one of `passages`. */
export function steerIntoPassage(passages: Passage[], position: Point, displacement: Point): Point {
  let steeredPassage: Passage | null = null;
  let smallestMiss = Infinity;
  for (let index = 0; index < passages.length; index++) {
    const miss = measureMiss(passages[index], position, displacement);
    if (miss !== null && Math.abs(miss) < Math.abs(smallestMiss)) {
      steeredPassage = passages[index];
      smallestMiss = miss;
    }
  }
  const end = addVectors(position, displacement);
  if (!steeredPassage) return end;
  const maxShift = getMagnitude(displacement) * STEERING_RATIO;
  return offsetPoint(end, steeredPassage.direction, clamp(-smallestMiss, -maxShift, maxShift));
}

/** Returns how far along the wall the path misses the passage's free width, or null when it leads elsewhere. */
function measureMiss(passage: Passage, position: Point, displacement: Point): number | null {
  const offset = subtractVectors(position, passage.center);
  const depth = getDotProduct(offset, passage.normal);
  const approach = -Math.sign(depth) * getDotProduct(displacement, passage.normal);
  const faceDistance = Math.max(0, Math.abs(depth) - passage.halfThickness);
  if (faceDistance > STEERING_DEPTH || approach <= getMagnitude(displacement) * MIN_APPROACH_COSINE)
    return null;

  const drift = (getDotProduct(displacement, passage.direction) / approach) * faceDistance;
  const crossing = getDotProduct(offset, passage.direction) + drift;
  if (Math.abs(crossing) > passage.halfWidth + STEERING_WIDTH) return null;
  const freeHalfWidth = Math.max(0, passage.halfWidth - WALKER_RADIUS - JAMB_CLEARANCE);
  return crossing - clamp(crossing, -freeHalfWidth, freeHalfWidth);
}

/** Returns whether the short move from `start` to `end` crosses the centreline of one of `passages`. */
export function doesCrossPassage(passages: Passage[], start: Point, end: Point): boolean {
  return passages.some(({ center, direction, normal, halfWidth }) => {
    const endOffset = subtractVectors(end, center);
    const changesSide =
      getDotProduct(subtractVectors(start, center), normal) < 0 !== getDotProduct(endOffset, normal) < 0;
    return changesSide && Math.abs(getDotProduct(endOffset, direction)) < halfWidth;
  });
}

/** Returns the eye's height above the floor, which dips under a low lintel so that the camera stays out of the wall. */
export function getEyeHeight(obstacles: Obstacles, position: Point): number {
  return obstacles.findPassagesNear(position).reduce((eyeHeight, passage) => {
    const offset = subtractVectors(position, passage.center);
    const distance = Math.max(
      0,
      Math.abs(getDotProduct(offset, passage.normal)) - passage.halfThickness - WALKER_RADIUS,
      Math.abs(getDotProduct(offset, passage.direction)) - passage.halfWidth,
    );
    return Math.min(eyeHeight, passage.topHeight - WALKER_RADIUS + distance);
  }, EYE_HEIGHT);
}
