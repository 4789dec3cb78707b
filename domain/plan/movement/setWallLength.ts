import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { EPSILON } from '../../geometry/vector';
import { replaceConstraint } from '../editing/drawnOutline';
import { finishWallEdit } from '../editing/finishEdit';
import { updateRecord } from '../editing/records';
import { refuseEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import { SELECTION_NOT_FOUND, findRangeError } from '../limits';
import { isConstraintSatisfied, resolveConstraints } from '../queries/constraintSpans';
import { getDefaultMovingEnd, resolveFace } from '../queries/wallFaces';
import type { ResolvedFace } from '../queries/wallFaces';
import type { Floor, SegmentEnd } from '../types';
import { refuseAttempt, tryReleasingConstraints } from './constrainedEdit';
import type { Attempt, TryEdit } from './constrainedEdit';
import { getEndVertices } from './continuity';
import {
  isCornerOnlyDefault,
  tryMovingCorner,
  tryMovingEitherCorner,
  tryMovingWalls,
} from './lengthAttempts';
import type { LengthEdit } from './lengthAttempts';

export type LengthResolution = 'changeBoth' | 'moveCornerOnly';

type TypedLength = { faceId: string; length: number; movingEnd?: SegmentEnd; resolution?: LengthResolution };

/** Lengths are displayed to the centimetre. */
const MAX_ROUNDING_ERROR = 0.005;

/**
 * Moves the wall at `movingEnd` until the face has `length`, and locks that length. Other locked lengths
 * hold; where they cannot, the edit is refused with a `LengthConflict` that `resolution` then settles.
 */
export function setWallLength(
  floor: Floor,
  { faceId, length, movingEnd, resolution }: TypedLength,
): EditResult {
  const rangeError = findRangeError(length, WALL_LENGTH_RANGE, 'wallLengthOutOfRange');
  if (rangeError) return refuseEdit(rangeError);
  const target = resolveFace(floor, faceId);
  if (!target) return refuseEdit(SELECTION_NOT_FOUND);

  const edit = createLengthEdit(floor, target, length, movingEnd ?? getDefaultMovingEnd(target.face));
  const constraints = resolveConstraints(edit.floor);
  const tryCorner: TryEdit = (held) => tryMovingCorner(edit, held);
  const tryWalls: TryEdit = (held) => tryMovingWalls(edit, held);
  const tryDefault =
    resolution === 'moveCornerOnly' || isCornerOnlyDefault(edit)
      ? createFallbackEdit(tryCorner, tryWalls)
      : tryWalls;

  const attempt = tryDefault(constraints);
  if (attempt.ok) return finishWallEdit(floor, attempt.floor, attempt.notices);
  const releasingAttempt = tryReleasingConstraints(tryDefault, constraints, attempt);
  if (isRoundingConflict(edit, releasingAttempt)) {
    const cornerAttempt = tryMovingEitherCorner(edit, constraints);
    if (cornerAttempt.ok) return finishWallEdit(floor, cornerAttempt.floor, cornerAttempt.notices);
  }
  if (releasingAttempt.ok && resolution === 'changeBoth') {
    return finishChangeBoth(floor, releasingAttempt.floor, releasingAttempt.notices);
  }
  const canMoveCornerOnly =
    attempt.blockingId !== undefined && tryDefault === tryWalls && tryCorner(constraints).ok;
  return refuseAttempt(floor, attempt, releasingAttempt, canMoveCornerOnly);
}

function createLengthEdit(
  floor: Floor,
  target: ResolvedFace,
  length: number,
  movingEnd: SegmentEnd,
): LengthEdit {
  const [start, end] = getEndVertices(target.edges);
  const constraint = {
    id: createId(),
    floorId: floor.id,
    startVertexId: start.id,
    endVertexId: end.id,
    length,
  };
  const lengthConstraints = replaceConstraint(floor.lengthConstraints, constraint);
  const { id } = lengthConstraints.find(
    (other) => other.startVertexId === start.id && other.endVertexId === end.id,
  )!;
  return { floor: updateRecord(floor, { lengthConstraints }), target, length, movingEnd, constraintId: id };
}

/** True when the user could not see the conflict: the typed face, or each lock in the way, changes too little. */
function isRoundingConflict({ length, target }: LengthEdit, releasingAttempt: Attempt): boolean {
  const isWithinRounding = (a: number, b: number) => Math.abs(a - b) <= MAX_ROUNDING_ERROR + EPSILON;
  if (isWithinRounding(length, target.face.length)) return true;
  return (
    releasingAttempt.ok &&
    resolveConstraints(releasingAttempt.floor).every(({ constraint, measuredLength }) =>
      isWithinRounding(constraint.length, measuredLength),
    )
  );
}

function createFallbackEdit(tryFirst: TryEdit, trySecond: TryEdit): TryEdit {
  return (constraints) => {
    const first = tryFirst(constraints);
    if (first.ok) return first;
    const second = trySecond(constraints);
    return second.ok || !first.blockingId ? second : first;
  };
}

/** Says what the one released length became. Several are only counted. */
function finishChangeBoth(previous: Floor, edited: Floor, notices: EditNotice[]): EditResult {
  const result = finishWallEdit(previous, edited, notices);
  const changed = resolveConstraints(edited).filter((resolved) => !isConstraintSatisfied(resolved));
  if (!result.ok || changed.length !== 1) return result;
  const lengths = { previousLength: changed[0].constraint.length, length: changed[0].measuredLength };
  const replaceNotice = (notice: EditNotice): EditNotice =>
    notice.code === 'constraintsReleased' && notice.count === 1
      ? { code: 'lockedLengthChanged', lengths }
      : notice;
  return { ...result, notices: result.notices.map(replaceNotice) };
}
