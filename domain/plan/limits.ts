import { MAX_DISTANCE_FROM_ORIGIN, MAX_WALL_COUNT } from '@/constants/limits';
import type { NumberRange } from '@/constants/limits';
import { EPSILON, getMagnitude } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { EditError } from './editResult';
import type { FloorWalls } from './graph/floorLayout';
import type { PlanErrorCode } from './messageCodes';

export const SELECTION_NOT_FOUND: EditError = { code: 'selectionNotFound' };

/** NaN is outside every range. */
export function findRangeError(
  value: number,
  { min, max }: NumberRange,
  code: PlanErrorCode,
): EditError | null {
  const isInRange = value >= min - EPSILON && value <= max + EPSILON;
  return isInRange ? null : { code, lengths: { minimum: min, maximum: max } };
}

export function findFiniteError(points: Point[]): EditError | null {
  return points.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))
    ? null
    : { code: 'invalidPosition' };
}

export function findPositionError(points: Point[]): EditError | null {
  if (points.every((point) => getMagnitude(point) <= MAX_DISTANCE_FROM_ORIGIN)) return null;
  return (
    findFiniteError(points) ?? { code: 'tooFarFromOrigin', lengths: { maximum: MAX_DISTANCE_FROM_ORIGIN } }
  );
}

export function findWallCountError({ walls }: FloorWalls): EditError | null {
  return walls.length > MAX_WALL_COUNT ? { code: 'tooManyWalls', count: MAX_WALL_COUNT } : null;
}
