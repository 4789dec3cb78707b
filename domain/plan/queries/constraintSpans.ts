import { memoizeByIdentity } from '@/utils/memoize';
import { areDirectionsEqual, getDistanceAlong } from '../../geometry/direction';
import { EPSILON, getDirection, getDotProduct, offsetPoint } from '../../geometry/vector';
import type { HalfEdge } from '../graph/wallGraph';
import type { ConstraintSpan } from '../measurementTypes';
import type { Floor, LengthConstraint } from '../types';
import { getRoomLayout } from './roomLayout';
import type { RoomLayout } from './roomLayout';
import { resolveFaceOfEdge } from './wallFaces';
import type { ResolvedFace } from './wallFaces';

/** The faces at the two ends of a constraint: the same face until a partition or a recess divides it. */
export type ResolvedConstraint = {
  constraint: LengthConstraint;
  first: ResolvedFace;
  last: ResolvedFace;
  measuredLength: number;
};

const getSpansByLayout = memoizeByIdentity((roomLayout: RoomLayout) =>
  memoizeByIdentity((constraints: LengthConstraint[]) => resolveAll(roomLayout, constraints).map(createSpan)),
);
const getResolvedByLayout = memoizeByIdentity((roomLayout: RoomLayout) =>
  memoizeByIdentity((constraints: LengthConstraint[]) =>
    constraints.flatMap((constraint) => resolveConstraint(roomLayout, constraint) ?? []),
  ),
);

export function getConstraintSpans(floor: Floor): ConstraintSpan[] {
  return getSpansByLayout(getRoomLayout(floor))(floor.lengthConstraints);
}

/** Omits the constraints whose corners no longer exist. */
export function resolveConstraints(floor: Floor): ResolvedConstraint[] {
  return resolveAll(getRoomLayout(floor), floor.lengthConstraints);
}

export function isConstraintSatisfied({ constraint, measuredLength }: ResolvedConstraint): boolean {
  return Math.abs(measuredLength - constraint.length) < EPSILON;
}

/** False once a partition or a step has divided the face, and the constraint holds its overall length. */
export function isSingleFace({ first, last }: ResolvedConstraint): boolean {
  return first.face.id === last.face.id;
}

function resolveAll(roomLayout: RoomLayout, constraints: LengthConstraint[]): ResolvedConstraint[] {
  return getResolvedByLayout(roomLayout)(constraints);
}

function resolveConstraint(roomLayout: RoomLayout, constraint: LengthConstraint): ResolvedConstraint | null {
  const endEdges = findEndEdges(roomLayout, constraint);
  if (!endEdges) return null;
  const { firstEdge, lastEdge } = endEdges;
  const first = resolveFaceOfEdge(roomLayout, firstEdge);
  const last = resolveFaceOfEdge(roomLayout, lastEdge);
  if (first?.edges[0] !== firstEdge || last?.edges[last.edges.length - 1] !== lastEdge) return null;
  const measuredLength = getDistanceAlong(first.face.start, firstEdge.direction, last.face.end);
  return { constraint, first, last, measuredLength };
}

/** Returns the parallel half-edges that leave the start vertex and reach the end vertex most directly. */
function findEndEdges({ layout }: RoomLayout, { startVertexId, endVertexId }: LengthConstraint) {
  let best: { firstEdge: HalfEdge; lastEdge: HalfEdge } | null = null;
  let largestCosine = 0;
  for (const firstEdge of layout.outgoingByVertexId.get(startVertexId) ?? []) {
    for (const { twin: lastEdge } of layout.outgoingByVertexId.get(endVertexId) ?? []) {
      if (!areDirectionsEqual(firstEdge.direction, lastEdge.direction)) continue;
      const cosine = getDotProduct(firstEdge.direction, getDirection(firstEdge.start, lastEdge.end));
      if (cosine <= largestCosine) continue;
      best = { firstEdge, lastEdge };
      largestCosine = cosine;
    }
  }
  return best;
}

function createSpan(resolved: ResolvedConstraint): ConstraintSpan {
  const { constraint, first } = resolved;
  const { id, start, end } = first.face;
  return {
    constraintId: constraint.id,
    start,
    end: isSingleFace(resolved) ? end : offsetPoint(start, first.edges[0].direction, constraint.length),
    length: constraint.length,
    faceId: isSingleFace(resolved) ? id : null,
  };
}
