import { DEFAULT_WALL_THICKNESS } from '@/constants/limits';
import { roundToStep } from '@/utils/numbers';
import { getAngleDeg, rotateVector, toRadians } from '../../geometry/angle';
import { areParallel, getDistanceAlong } from '../../geometry/direction';
import { intersectLines } from '../../geometry/segment';
import type { Line, Segment } from '../../geometry/segment';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { MIN_FOLLOWED_COSINE, createAxisLines, findSnapMatch, getGapAlong, getGuide } from './snapLines';
import type { SnapLine, SnapMatch, SnapOptions } from './snapLines';

type SnappedPoint = { point: Point; guides: Segment[] };

export type ChainSnapOptions = SnapOptions & {
  /** True when the chain and `lines` are centrelines. Otherwise an edge stops only at a wall side that faces it. */
  isCenterline: boolean;
};

export const X_AXIS: Point = { x: 1, y: 0 };

const ANGLE_STEP_DEG = 45;
const RIGHT_ANGLE_DEG = 90;
const ANGLE_TOLERANCE_DEG = 6;

/** Lines that cross at less than about 17° give an intersection far from the finger. */
const MIN_CROSSING_SINE = 0.3;

function isCrossing(a: Point, b: Point): boolean {
  return Math.abs(getCrossProduct(a, b)) > MIN_CROSSING_SINE;
}

function toLine({ start, direction }: SnapLine): Line {
  return { origin: start, direction };
}

function findMatchAt(point: Point, options: SnapOptions, isCandidate: (line: SnapLine) => boolean) {
  return findSnapMatch({ start: point, end: point }, options, isCandidate);
}

/** The lines that attract `point`: none, one, or two that cross. */
function findMatches(point: Point, options: SnapOptions): SnapMatch[] {
  const first = findMatchAt(point, options, () => true);
  if (!first) return [];
  const second = findMatchAt(point, options, (line) => isCrossing(line.direction, first.line.direction));
  return second ? [first, second] : [first];
}

/** On a single line, the point lands `inset` plus a multiple of `lengthStep` from the line's start. */
function snapToMatches(point: Point, matches: SnapMatch[], lengthStep: number, inset = 0): SnappedPoint {
  const [{ line }, second] = matches;
  const offset = inset + roundToStep(getDistanceAlong(line.start, line.direction, point) - inset, lengthStep);
  const snappedPoint =
    (second && intersectLines(toLine(line), toLine(second.line))) ??
    offsetPoint(line.start, line.direction, offset);
  return { point: snappedPoint, guides: matches.map((match) => getGuide(match.line, snappedPoint)) };
}

/** Snaps to the crossing of two lines, or else to a round displacement from `origin`, along one line or freely. */
export function snapPoint(point: Point, options: SnapOptions, origin: Point): SnappedPoint {
  const { lengthStep } = options.resolution;
  const matches = findMatches(point, options);
  if (matches.length > 0) {
    const { start, direction } = matches[0].line;
    return snapToMatches(point, matches, lengthStep, getDistanceAlong(start, direction, origin));
  }
  const x = origin.x + roundToStep(point.x - origin.x, lengthStep);
  const y = origin.y + roundToStep(point.y - origin.y, lengthStep);
  return { point: { x, y }, guides: [] };
}

/** Returns the direction of the previous edge, or of the wall that the chain leaves. */
function getReferenceAxis(chain: Point[], options: SnapOptions): Point {
  const lastPoint = chain[chain.length - 1];
  if (chain.length > 1) return getDirection(chain[chain.length - 2], lastPoint);
  const match = findMatchAt(lastPoint, options, () => true);
  return match?.isContact ? match.line.direction : X_AXIS;
}

function getDistanceToRay({ origin, direction }: Line, point: Point): number {
  return Math.abs(getCrossProduct(direction, subtractVectors(point, origin)));
}

/**
 * Returns the ray from `origin` that passes within range of `point`, at a 45° step from the plan's axes or
 * square to `referenceAxis`.  The diagonals of `referenceAxis` are left out: one can be almost horizontal.
 */
export function findAngleStepRay(
  origin: Point,
  point: Point,
  referenceAxis: Point,
  tolerance: number,
): Line | null {
  const angleDeg = getAngleDeg(subtractVectors(point, origin));
  const range = Math.max(tolerance, getDistance(origin, point) * Math.sin(toRadians(ANGLE_TOLERANCE_DEG)));
  const [ray] = [
    rotateVector(X_AXIS, roundToStep(angleDeg, ANGLE_STEP_DEG)),
    rotateVector(referenceAxis, roundToStep(angleDeg - getAngleDeg(referenceAxis), RIGHT_ANGLE_DEG)),
  ]
    .map((direction) => ({ origin, direction }))
    .sort((a, b) => getDistanceToRay(a, point) - getDistanceToRay(b, point));
  return getDistanceToRay(ray, point) <= range ? ray : null;
}

/** Turns `ray` onto the out-of-square wall that the edge to `point` runs along, if there is one. */
function followWall(ray: Line, point: Point, options: SnapOptions): Line {
  const midpoint = getMidpoint(ray.origin, point);
  const getCosine = (line: SnapLine) => getDotProduct(line.direction, ray.direction);
  const match = findMatchAt(
    ray.origin,
    options,
    (line) =>
      Math.abs(getCosine(line)) >= MIN_FOLLOWED_COSINE &&
      getGapAlong(line, { start: midpoint, end: midpoint }) === 0,
  );
  if (!match || areParallel(match.line.direction, ray.direction)) return ray;
  return { ...ray, direction: scaleVector(match.line.direction, Math.sign(getCosine(match.line))) };
}

function snapAlongRay(ray: Line, point: Point, options: ChainSnapOptions): SnappedPoint {
  const length = getDistanceAlong(ray.origin, ray.direction, point);
  const match = findMatchAt(offsetPoint(ray.origin, ray.direction, length), options, (line) => {
    const isOriented = !options.isCenterline && line.wallId !== null;
    const isFacingAway = isOriented && getDotProduct(line.normal, ray.direction) > 0;
    return !isFacingAway && isCrossing(line.direction, ray.direction);
  });
  const crossing = match && intersectLines(ray, toLine(match.line));
  if (crossing && getDistance(ray.origin, crossing) > length / 2) {
    return { point: crossing, guides: [getGuide(match.line, crossing)] };
  }
  const roundLength = roundToStep(length, options.resolution.lengthStep);
  return { point: offsetPoint(ray.origin, ray.direction, roundLength), guides: [] };
}

/** On a wall, the chain starts at a round clear distance from the corner. Centrelines add half of each wall. */
function snapFirstPoint(point: Point, options: ChainSnapOptions): SnappedPoint {
  const matches = findMatches(point, options);
  if (matches.length === 0) return snapPoint(point, options, { x: 0, y: 0 });
  const inset = options.isCenterline ? DEFAULT_WALL_THICKNESS : 0;
  return snapToMatches(point, matches, options.resolution.lengthStep, inset);
}

/** Snaps the point that follows `chain`: to a 45° step, to walls, to earlier points, or to a round length. */
export function snapChainPoint(chain: Point[], point: Point, wallOptions: ChainSnapOptions): SnappedPoint {
  if (chain.length === 0) return snapFirstPoint(point, wallOptions);
  const { contactTolerance, lengthStep } = wallOptions.resolution;
  const origin = chain[chain.length - 1];
  const chainAxis = chain.length > 1 ? getDirection(chain[0], chain[1]) : X_AXIS;
  const pointLines = chain.slice(0, -1).flatMap((earlierPoint) => createAxisLines(earlierPoint, chainAxis));
  const options = { ...wallOptions, lines: [...wallOptions.lines, ...pointLines] };

  const stepRay = findAngleStepRay(origin, point, getReferenceAxis(chain, wallOptions), contactTolerance);
  const ray = stepRay && followWall(stepRay, point, wallOptions);
  const matches = findMatches(point, options);
  const snapped = matches.length > 0 ? snapToMatches(point, matches, lengthStep) : null;
  const isWallCorner = matches.length === 2 && matches.every((match) => match.isContact);

  if (snapped && (!ray || (isWallCorner && getDistanceToRay(ray, snapped.point) > contactTolerance))) {
    return snapped;
  }
  return snapAlongRay(ray ?? { origin, direction: getDirection(origin, point) }, point, options);
}
