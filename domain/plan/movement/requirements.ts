import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoize';
import { sumValues } from '@/utils/numbers';
import { areDirectionsEqual, getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import { EPSILON, getCrossProduct } from '../../geometry/vector';
import type { HalfEdge } from '../graph/wallGraph';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { resolveFaceOfEdge } from '../queries/wallFaces';
import type { ResolvedFace } from '../queries/wallFaces';
import type { LengthConstraint, Opening } from '../types';
import { createFaceEnd, getFacePoint, getSurfacePoint } from './faceEnd';
import type { FaceEnd } from './faceEnd';
import { getCurrentDirection, getCurrentLine, getNodePosition } from './lineGeometry';
import type { LineModel, LineNode } from './lineModel';
import type { Equation, Variable } from './newton';

/** A condition that moved walls must meet. Once violated, it is enforced as an equation. */
export type Requirement = Equation & {
  isViolated: () => boolean;
  /** The corners whose walls can move to meet it. Empty for a junction. */
  ends: FaceEnd[];
} & (
    | { kind: 'length'; constraint: LengthConstraint | null }
    | { kind: 'minimumLength' | 'openingSpace' }
    | { kind: 'junction'; node: LineNode }
  );

export type ShrinkRules = {
  /** What a face that would become too short is held at. */
  heldLength: 'initial' | 'minimum';
  /** Lets a step in an outline shrink to nothing or reverse. A step below the minimum length always can. */
  allowsStepRemoval: boolean;
};

const TOLERANCE = EPSILON / 2;
/** Tight, because a vertex off its line bends the wall. */
const JUNCTION_TOLERANCE = 1e-9;

const getNodeVariables = memoizeByIdentity(({ slide, lines }: LineNode) => [
  slide,
  ...lines.flatMap(({ offset, startShift, endShift }) => [offset, startShift, endShift]),
]);

export const getOpeningsByWallId = memoizeByIdentity((openings: Opening[]) =>
  groupBy(openings, ({ wallId }) => wallId),
);

/** Holds the distance from the start of `first` to the end of `last`. */
export function createLengthRequirement(
  model: LineModel,
  { first, last }: Pick<ResolvedConstraint, 'first' | 'last'>,
  length: number,
  constraint: LengthConstraint | null,
): Requirement {
  const { ends, getLength } = createFaceSpan(model, first, last);
  const getResidual = () => getLength() - length;
  return {
    kind: 'length',
    constraint,
    ends,
    dependencies: getDependencies(ends),
    getResidual,
    isViolated: () => Math.abs(getResidual()) > TOLERANCE,
  };
}

/** Keeps every line of `node` passing through it. Two crossing lines always do. */
export function createJunctionRequirements(node: LineNode): Requirement[] {
  return node.lines
    .filter((line) => node.fixedPosition || (line !== node.lines[0] && line !== node.crossingLine))
    .map((line) => {
      const getResidual = () => {
        const { origin, direction } = getCurrentLine(line);
        return getDistanceAcross(origin, direction, getNodePosition(node));
      };
      return {
        kind: 'junction',
        node,
        ends: [],
        dependencies: getNodeVariables(node),
        getResidual,
        isViolated: () => Math.abs(getResidual()) > JUNCTION_TOLERANCE,
      };
    });
}

/** Keeps the face that starts with `firstEdge` from collapsing. */
export function createMinimumLengthRequirements(
  model: LineModel,
  firstEdge: HalfEdge,
  rules: ShrinkRules,
): Requirement[] {
  const resolved = resolveFaceOfEdge(model.roomLayout, firstEdge);
  if (!resolved) return [];
  const { length } = resolved.face;
  if (isStep(resolved) && (rules.allowsStepRemoval || length < WALL_LENGTH_RANGE.min - EPSILON)) return [];
  const minimum = Math.min(length, WALL_LENGTH_RANGE.min);
  const { ends, getLength } = createFaceSpan(model, resolved, resolved);
  return [
    createLowerBound(
      'minimumLength',
      ends,
      getLength,
      minimum,
      rules.heldLength === 'initial' ? length : minimum,
    ),
  ];
}

/** Keeps enough space for the wall's openings between each corner at its start and each corner at its end. */
export function createOpeningSpaceRequirements(
  model: LineModel,
  edge: HalfEdge,
  rules: ShrinkRules,
): Requirement[] {
  const openings = getOpeningsByWallId(model.floor.openings).get(edge.wall.id);
  if (!openings) return [];
  const minimum = sumValues(openings.map(({ width }) => width));
  return getCornersAtStart(model, edge).flatMap((start) =>
    getCornersAtStart(model, edge.twin).map((end) => {
      const getLength = () =>
        getDistanceAlong(
          getSurfacePoint(model, start),
          getCurrentDirection(model, edge),
          getSurfacePoint(model, end),
        );
      const initialLength = getDistanceAlong(start.initialPoint, edge.direction, end.initialPoint);
      return createLowerBound(
        'openingSpace',
        [start, end],
        getLength,
        minimum,
        rules.heldLength === 'initial' ? initialLength : minimum,
      );
    }),
  );
}

/** Returns the corners on both sides of the wall at the start of `edge`. A side that runs on has none. */
export function getCornersAtStart(model: LineModel, edge: HalfEdge): FaceEnd[] {
  const corners: FaceEnd[] = [];
  if (edge.startsRun) corners.push(createFaceEnd(model, edge, 'start'));
  if (edge.twin.next.startsRun) corners.push(createFaceEnd(model, edge.twin, 'end'));
  return corners;
}

function getDependencies([start, end]: FaceEnd[]): Variable[] {
  return getNodeVariables(start.node).concat(getNodeVariables(end.node));
}

function createFaceSpan(model: LineModel, first: ResolvedFace, last: ResolvedFace) {
  const start = createFaceEnd(model, first.edges[0], 'start');
  const end = createFaceEnd(model, last.edges[last.edges.length - 1], 'end');
  const getLength = () =>
    getDistanceAlong(
      getFacePoint(model, start),
      getCurrentDirection(model, start.edge),
      getFacePoint(model, end),
    );
  return { ends: [start, end], getLength };
}

function createLowerBound(
  kind: 'minimumLength' | 'openingSpace',
  ends: FaceEnd[],
  getLength: () => number,
  minimum: number,
  heldLength: number,
): Requirement {
  return {
    kind,
    ends,
    dependencies: getDependencies(ends),
    getResidual: () => getLength() - heldLength,
    isViolated: () => getLength() < minimum - TOLERANCE,
  };
}

/** True for a room's face that links two walls with one direction, turning left at one end. */
function isStep({ face, edges }: ResolvedFace): boolean {
  const { previous, direction } = edges[0];
  const { next } = edges[edges.length - 1];
  return (
    face.roomId !== null &&
    areDirectionsEqual(previous.direction, next.direction) &&
    Math.abs(getCrossProduct(previous.direction, direction)) > EPSILON
  );
}
