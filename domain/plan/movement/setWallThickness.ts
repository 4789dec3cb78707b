import { WALL_THICKNESS_RANGE } from '@/constants/limits';
import { getDotProduct } from '../../geometry/vector';
import { finishWallEdit } from '../editing/finishEdit';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import { SELECTION_NOT_FOUND, findRangeError } from '../limits';
import { resolveConstraints } from '../queries/constraintSpans';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { resolveFace } from '../queries/wallFaces';
import type { ResolvedFace } from '../queries/wallFaces';
import type { Floor } from '../types';
import { completeAttempt, refuseAttempt, tryReleasingConstraints, tryStrategies } from './constrainedEdit';
import type { Attempt, Strategy, TryEdit } from './constrainedEdit';
import { createDivision } from './continuity';
import { buildLineModel, getLine } from './lineModel';
import type { GetContinuity } from './lineModel';
import { createPropagation, getMaxDisplacement } from './propagation';

type TypedThickness = { faceId: string; thickness: number; resolution?: 'changeBoth' };
type ThicknessEdit = { floor: Floor; target: ResolvedFace; thickness: number };

/**
 * The walls behind the face grow away from it, and locked lengths hold as they do for a typed length. A
 * wall that bounds no room grows around its centreline.
 */
export function setWallThickness(
  floor: Floor,
  { faceId, thickness, resolution }: TypedThickness,
): EditResult {
  const rangeError = findRangeError(thickness, WALL_THICKNESS_RANGE, 'wallThicknessOutOfRange');
  if (rangeError) return refuseEdit(rangeError);
  const target = resolveFace(floor, faceId);
  if (!target) return refuseEdit(SELECTION_NOT_FOUND);
  if (target.edges[0].wall.thickness === thickness) return acceptEdit(floor);

  const constraints = resolveConstraints(floor);
  const tryEdit: TryEdit = (held) =>
    tryStrategies(thickness - target.edges[0].wall.thickness, (strategy) =>
      tryThickness({ floor, target, thickness }, held, strategy),
    );
  const attempt = tryEdit(constraints);
  if (attempt.ok) return finishWallEdit(floor, attempt.floor, attempt.notices);
  const releasingAttempt = tryReleasingConstraints(tryEdit, constraints, attempt);
  return releasingAttempt.ok && resolution === 'changeBoth'
    ? finishWallEdit(floor, releasingAttempt.floor, releasingAttempt.notices)
    : refuseAttempt(floor, attempt, releasingAttempt, false);
}

function tryThickness(
  { floor, target, thickness }: ThicknessEdit,
  constraints: ResolvedConstraint[],
  { divisions, ...shrinkRules }: Strategy,
): Attempt {
  const [edge] = target.edges;
  const model = buildLineModel(
    floor,
    separateFace(target.edges, createDivision(getFloorLayout(floor), edge, divisions)),
  );
  target.edges.forEach(({ wall }) => model.thicknessByWall.set(wall, thickness));

  const line = getLine(model, edge);
  const growth = target.face.roomId === null ? 0 : thickness - edge.wall.thickness;
  line.offset.value = (-growth / 2) * Math.sign(getDotProduct(line.normal, target.face.normal));
  const propagation = createPropagation(model, {
    ...shrinkRules,
    constraints,
    pivoting: 'slanted',
    carriesWalls: true,
    maxDisplacement: getMaxDisplacement(growth),
  });
  propagation.pinned.push(line.offset, line.startShift, line.endShift);
  return completeAttempt(propagation);
}

/** Divides the face's walls from those that continue them, which keep their thickness and their position. */
function separateFace(edges: HalfEdge[], getOtherContinuity: GetContinuity): GetContinuity {
  const isFaceWall = ({ wall }: HalfEdge) => edges.some((edge) => edge.wall === wall);
  return (incoming, outgoing) => {
    if (isFaceWall(incoming) !== isFaceWall(outgoing)) return 'stepped';
    return isFaceWall(incoming) ? 'straight' : getOtherContinuity(incoming, outgoing);
  };
}
