import { areParallel } from '../../geometry/direction';
import { reverseSegment } from '../../geometry/segment';
import { getDotProduct } from '../../geometry/vector';
import { getFloorLayout } from '../graph/floorLayout';
import { getEdgeBeyond, getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import { getOppositeEnd } from '../opposites';
import { isSingleFace, resolveConstraints } from '../queries/constraintSpans';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { findRoomFaceOfEdge } from '../queries/roomLayout';
import type { ResolvedFace } from '../queries/wallFaces';
import type { Floor, SegmentEnd } from '../types';
import { completeAttempt, tryStrategies } from './constrainedEdit';
import type { Attempt } from './constrainedEdit';
import { createDivision, createKinks, getStraightContinuity } from './continuity';
import type { FaceEnd } from './faceEnd';
import { areNearlyCollinear, buildLineModel, getLine, isSlanted } from './lineModel';
import type { GetContinuity, LineModel } from './lineModel';
import type { Variable } from './newton';
import {
  createPropagation,
  enforceRequirement,
  getCornerVariables,
  getMaxDisplacement,
  getTranslationVariables,
} from './propagation';
import type { Propagation } from './propagation';
import { createLengthRequirement } from './requirements';

/** `floor` already has the constraint `constraintId` that locks `length` on `target`. */
export type LengthEdit = {
  floor: Floor;
  target: ResolvedFace;
  length: number;
  movingEnd: SegmentEnd;
  constraintId: string;
};

const TRIANGLE_FACE_COUNT = 3;

/**
 * An adjoining wall that is absent, collinear or slanted needs no special case here: `tryMovingWalls` then
 * slides the corner and keeps the right angles around it.
 */
export function isCornerOnlyDefault(edit: LengthEdit): boolean {
  if (isInTriangle(edit)) return true;
  const [edge] = edit.target.edges;
  const adjoiningEdge = getAdjoiningEdge(edit);
  if (
    areParallel(edge.direction, adjoiningEdge.direction) ||
    !areNearlyCollinear(edge.direction, adjoiningEdge.direction)
  )
    return false;
  const model = buildLineModel(edit.floor, getStraightContinuity);
  return !isSlanted(getLine(model, edge)) && !isSlanted(getLine(model, adjoiningEdge));
}

/** Moves the adjoining wall parallel to itself. The face's own line and its other end stay. */
export function tryMovingWalls(edit: LengthEdit, constraints: ResolvedConstraint[]): Attempt {
  const layout = getFloorLayout(edit.floor);
  const change = edit.length - edit.target.face.length;
  const maxDisplacement = getMaxDisplacement(change);
  return tryStrategies(change, ({ divisions, ...shrinkRules }) => {
    const model = buildLineModel(edit.floor, createDivision(layout, getDividedEdge(edit), divisions));
    const propagation = createPropagation(model, {
      ...shrinkRules,
      constraints,
      pivoting: 'slanted',
      carriesWalls: true,
      maxDisplacement,
    });
    return tryLength(edit, propagation, (movingEnd, fixedEnd) => {
      propagation.pinned.push(fixedEnd.line.offset, ...getTranslationVariables(fixedEnd).slice(0, 1));
      return getTranslationVariables(movingEnd);
    });
  });
}

/** Pivots the two walls at the corner. Walls that continue them bend or step, so that other rooms keep their locks. */
export function tryMovingCorner(edit: LengthEdit, constraints: ResolvedConstraint[]): Attempt {
  const layout = getFloorLayout(edit.floor);
  const bendingAttempt = tryPivoting(edit, constraints, createKinks(layout, null));
  if (bendingAttempt.ok) return bendingAttempt;
  return tryPivoting(
    edit,
    constraints,
    createDivision(layout, getDividedEdge(edit), ['ownLine', 'parallelLines']),
  );
}

export function tryMovingEitherCorner(edit: LengthEdit, constraints: ResolvedConstraint[]): Attempt {
  const attempt = tryMovingCorner(edit, constraints);
  return attempt.ok
    ? attempt
    : tryMovingCorner({ ...edit, movingEnd: getOppositeEnd(edit.movingEnd) }, constraints);
}

function tryPivoting(
  edit: LengthEdit,
  constraints: ResolvedConstraint[],
  getContinuity: GetContinuity,
): Attempt {
  const model = buildLineModel(edit.floor, getContinuity);
  pivotAboutInsideCorners(model, edit.target.edges[0]);
  pivotAboutInsideCorners(model, getAdjoiningEdge(edit));
  const propagation = createPropagation(model, {
    constraints,
    heldLength: 'minimum',
    allowsStepRemoval: false,
    pivoting: 'preferred',
    carriesWalls: false,
    maxDisplacement: isInTriangle(edit)
      ? Infinity
      : getMaxDisplacement(edit.length - edit.target.face.length),
  });
  return tryLength(edit, propagation, getCornerVariables);
}

function tryLength(
  { target, length, movingEnd, constraintId }: LengthEdit,
  propagation: Propagation,
  selectVariables: (movingEnd: FaceEnd, fixedEnd: FaceEnd) => Variable[],
): Attempt {
  const { model } = propagation;
  model.editedEdges = target.edges;
  const requirement = createLengthRequirement(model, { first: target, last: target }, length, null);
  const ends = { start: requirement.ends[0], end: requirement.ends[1] };
  const variables = selectVariables(ends[movingEnd], ends[getOppositeEnd(movingEnd)]);
  if (!enforceRequirement(propagation, requirement, variables))
    return { ok: false, error: { code: 'roomCollapses' } };
  const attempt = completeAttempt(propagation);
  // The typed length itself fails only where another wall comes to cover or divide its face.
  const isFaceBroken = attempt.ok
    ? !isOnSingleFace(attempt.floor, constraintId)
    : attempt.blockingId === constraintId;
  return isFaceBroken ? { ok: false, error: { code: 'wallsCross' } } : attempt;
}

function isOnSingleFace(floor: Floor, constraintId: string): boolean {
  return resolveConstraints(floor).some(
    (resolved) => resolved.constraint.id === constraintId && isSingleFace(resolved),
  );
}

function isInTriangle({ floor, target: { face, edges } }: LengthEdit): boolean {
  return (
    face.roomId !== null &&
    getFloorLayout(floor).boundaries[edges[0].cycleIndex].runs.length === TRIANGLE_FACE_COUNT
  );
}

function getAdjoiningEdge({ target, movingEnd }: LengthEdit): HalfEdge {
  return getEdgeBeyond(target.edges, movingEnd);
}

/** Returns the wall to divide at a junction: the adjoining one, or the square wall beyond a cut corner. */
function getDividedEdge(edit: LengthEdit): HalfEdge {
  const adjoiningEdge = getAdjoiningEdge(edit);
  const nextEdge = getEdgeBeyond(getRunEdges(adjoiningEdge), edit.movingEnd);
  const isSquare = ({ direction }: HalfEdge) => areNearlyCollinear(direction, edit.target.face.normal);
  return !isSquare(adjoiningEdge) && isSquare(nextEdge) ? nextEdge : adjoiningEdge;
}

/** Keeps the face's far corner in place. A line with a junction of three lines keeps that vertex instead. */
function pivotAboutInsideCorners(model: LineModel, edge: HalfEdge): void {
  const face = findRoomFaceOfEdge(model.roomLayout, edge);
  const line = getLine(model, edge);
  if (!face || line.nodes.some((node) => node.lines.length > 2)) return;
  line.pivotFace = getDotProduct(edge.direction, line.direction) > 0 ? face : reverseSegment(face);
}
