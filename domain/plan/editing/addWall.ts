import { DEFAULT_WALL_THICKNESS, WALL_LENGTH_RANGE, WALL_THICKNESS_RANGE } from '@/constants/limits';
import { getDistance } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { refuseEdit } from '../editResult';
import type { EditError, EditResult } from '../editResult';
import { findPositionError, findRangeError } from '../limits';
import type { Floor } from '../types';
import { commitDraft } from './commitDraft';
import { insertSegment } from './insertSegment';
import { joinFreeEnds } from './joinFreeEnds';
import { mergeStraightWalls } from './mergeStraightWalls';
import { createWallDraft } from './wallDraft';

type NewWall = { start: Point; end: Point; thickness?: number };

/** Real buildings have offsets between walls that are shorter than the shortest length a user can type. */
const MIN_CENTERLINE_LENGTH = 0.01;

/** `start` and `end` are on the centreline. The wall is split where it meets or crosses others. */
export function addWall(
  floor: Floor,
  { start, end, thickness = DEFAULT_WALL_THICKNESS }: NewWall,
): EditResult {
  const error =
    findPositionError([start, end]) ??
    findDrawnLengthError(getDistance(start, end)) ??
    findRangeError(thickness, WALL_THICKNESS_RANGE, 'wallThicknessOutOfRange');
  if (error) return refuseEdit(error);

  const draft = createWallDraft(floor);
  insertSegment(draft, { start, end }, thickness);
  joinFreeEnds(draft);
  mergeStraightWalls(draft);
  return commitDraft(draft);
}

function findDrawnLengthError(length: number): EditError | null {
  const isShortOffset = length >= MIN_CENTERLINE_LENGTH && length < WALL_LENGTH_RANGE.min;
  return isShortOffset ? null : findRangeError(length, WALL_LENGTH_RANGE, 'wallLengthOutOfRange');
}
