import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { areParallel } from '../../geometry/direction';
import { reverseSegment } from '../../geometry/segment';
import { getCrossProduct, getDotProduct } from '../../geometry/vector';
import { replaceConstraint } from '../editing/drawnOutline';
import { finishWallEdit } from '../editing/finishEdit';
import { getOppositeEnd } from '../editing/placeOpenings';
import { updateRecord } from '../editing/records';
import { refuseEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import { getEdgeBeyond, getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import { SELECTION_NOT_FOUND, findRangeError } from '../limits';
import { isConstraintSatisfied, resolveConstraints } from '../queries/constraintSpans';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { findRoomFaceOfEdge } from '../queries/roomLayout';
import { getDefaultMovingEnd, resolveFace } from '../queries/wallFaces';
import type { ResolvedFace } from '../queries/wallFaces';
import type { Floor, SegmentEnd } from '../types';
import { completeAttempt, refuseAttempt, tryReleasingConstraints, tryStrategies } from './constrainedEdit';
import type { Attempt, TryEdit } from './constrainedEdit';
import { createDivision, createKinks, getEndVertices, keepStraight } from './continuity';
import { MIN_CROSSING_SINE, buildLineModel, getLine, isSlanted } from './lineModel';
import type { LineModel } from './lineModel';
import {
  createPropagation,
  enforceRequirement,
  getCornerVariables,
  getTranslationVariables,
} from './propagation';
import type { PropagationRules } from './propagation';
import { createLengthRequirement } from './requirements';

export type LengthResolution = 'changeBoth' | 'moveCornerOnly';

type TypedLength = { faceId: string; length: number; movingEnd?: SegmentEnd; resolution?: LengthResolution };

/** `floor` already has the constraint `constraintId` that locks `length` on `target`. */
type LengthEdit = {
  floor: Floor;
  target: ResolvedFace;
  length: number;
  movingEnd: SegmentEnd;
  constraintId: string;
};

const TRIANGLE_FACE_COUNT = 3;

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
      ? withFallback(tryCorner, tryWalls)
      : tryWalls;

  const attempt = tryDefault(constraints);
  if (attempt.ok) return finishWallEdit(floor, attempt.floor, attempt.notices);
  const releasingAttempt = tryReleasingConstraints(tryDefault, constraints, attempt);
  if (releasingAttempt.ok && resolution === 'changeBoth')
    return finishChangeBoth(floor, releasingAttempt.floor, releasingAttempt.notices);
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

function getAdjoiningEdge({ target: { edges }, movingEnd }: LengthEdit): HalfEdge {
  return getEdgeBeyond(edges, movingEnd);
}

/**
 * An adjoining wall that is absent, collinear or slanted needs no special case here: `tryMovingWalls` then
 * slides the corner and keeps the right angles around it.
 */
function isCornerOnlyDefault(edit: LengthEdit): boolean {
  const [edge] = edit.target.edges;
  const { boundaries } = getFloorLayout(edit.floor);
  if (edit.target.face.roomId && boundaries[edge.cycleIndex].runs.length === TRIANGLE_FACE_COUNT) return true;

  const adjoiningEdge = getAdjoiningEdge(edit);
  if (areParallel(edge.direction, adjoiningEdge.direction)) return false;
  if (Math.abs(getCrossProduct(edge.direction, adjoiningEdge.direction)) > MIN_CROSSING_SINE) return false;
  const model = buildLineModel(edit.floor, keepStraight);
  return !isSlanted(getLine(model, edge)) && !isSlanted(getLine(model, adjoiningEdge));
}

/** Returns the wall to divide at a junction: the adjoining one, or the square wall beyond a cut corner. */
function getDividedEdge(edit: LengthEdit): HalfEdge {
  const adjoiningEdge = getAdjoiningEdge(edit);
  const nextEdge = getEdgeBeyond(getRunEdges(adjoiningEdge), edit.movingEnd);
  const isSquare = ({ direction }: HalfEdge) => areParallel(direction, edit.target.face.normal);
  return !isSquare(adjoiningEdge) && isSquare(nextEdge) ? nextEdge : adjoiningEdge;
}

function withFallback(tryFirst: TryEdit, trySecond: TryEdit): TryEdit {
  return (constraints) => {
    const first = tryFirst(constraints);
    if (first.ok) return first;
    const second = trySecond(constraints);
    return second.ok || !first.blockingId ? second : first;
  };
}

function tryMovingWalls(edit: LengthEdit, constraints: ResolvedConstraint[]): Attempt {
  const layout = getFloorLayout(edit.floor);
  return tryStrategies(({ division, ...shrinkRules }) => {
    const model = buildLineModel(edit.floor, createDivision(layout, getDividedEdge(edit), division));
    return tryLength(edit, model, { ...shrinkRules, constraints, pivoting: 'slanted', carriesWalls: true });
  });
}

function tryMovingCorner(edit: LengthEdit, constraints: ResolvedConstraint[]): Attempt {
  const model = buildLineModel(edit.floor, createKinks(getFloorLayout(edit.floor), null));
  pivotAboutInsideCorners(model, edit.target.edges[0]);
  pivotAboutInsideCorners(model, getAdjoiningEdge(edit));
  const shrinkRules = { heldLength: 'minimum', allowsStepRemoval: false } as const;
  return tryLength(edit, model, { ...shrinkRules, constraints, pivoting: 'preferred', carriesWalls: false });
}

/** Keeps the face's far corner in place. A line that ends at a junction of three lines keeps that vertex instead. */
function pivotAboutInsideCorners(model: LineModel, edge: HalfEdge): void {
  const face = findRoomFaceOfEdge(model.roomLayout, edge);
  const line = getLine(model, edge);
  if (!face || line.nodes.some((node) => node.lines.length > 2)) return;
  line.pivotFace = getDotProduct(edge.direction, line.direction) > 0 ? face : reverseSegment(face);
}

function tryLength(
  { target, length, movingEnd, constraintId }: LengthEdit,
  model: LineModel,
  rules: PropagationRules,
): Attempt {
  const requirement = createLengthRequirement(model, { first: target, last: target }, length, null);
  model.editedEdges = target.edges;
  const [start, end] = requirement.ends;
  const ends = { start, end };
  const propagation = createPropagation(model, rules);
  const movesWalls = rules.pivoting === 'slanted';
  if (movesWalls)
    propagation.pinned.push(
      start.line.offset,
      ...getTranslationVariables(ends[getOppositeEnd(movingEnd)]).slice(0, 1),
    );

  const candidates = movesWalls
    ? getTranslationVariables(ends[movingEnd])
    : getCornerVariables(ends[movingEnd]);
  if (!enforceRequirement(propagation, requirement, candidates))
    return { ok: false, error: { code: 'roomCollapses' } };
  const attempt = completeAttempt(propagation);
  // The typed length itself fails only where a third wall comes to cover its corner.
  return !attempt.ok && attempt.blockingId === constraintId
    ? { ok: false, error: { code: 'wallsCross' } }
    : attempt;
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
