import { concatArrays } from '@/utils/concatArrays';
import { memoizeByIdentity } from '@/utils/memoize';
import { EPSILON, getDistance } from '../../geometry/vector';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { doesWallBoundRoom } from '../queries/roomLayout';
import type { FaceEnd } from './faceEnd';
import { canHaveShrunk, getNodePosition, hasFlattenedCorner, isNodeMoved } from './lineGeometry';
import { isSlanted } from './lineModel';
import type { LineModel, LineNode, WallLine } from './lineModel';
import { solveWithNewVariable } from './newton';
import type { Variable } from './newton';
import {
  createJunctionRequirements,
  createLengthRequirement,
  createMinimumLengthRequirements,
  createOpeningSpaceRequirements,
} from './requirements';
import type { Requirement, ShrinkRules } from './requirements';

type PropagationRules = ShrinkRules & {
  /** The locked lengths that must hold. */
  constraints: ResolvedConstraint[];
  /** `slanted`: only a wall that is square to none of its neighbours can change its angle, as a last resort. */
  pivoting: 'slanted' | 'preferred';
  /** Whether a face that would become too short pushes the wall at its other end, or stops the edit. */
  carriesWalls: boolean;
  /** Rejects solutions that distort the plan to absorb a small difference. */
  maxDisplacement: number;
};

/** The requirements being enforced, with one variable each. A variable is used at most once. */
export type Propagation = {
  model: LineModel;
  rules: PropagationRules;
  enforced: Requirement[];
  variables: Variable[];
  pinned: Variable[];
  /** Each returns the requirements that depend on a node. They are enforced in this order. */
  getRequirementsByKind: ((node: LineNode) => Requirement[])[];
};

/** Bounds the time that an edit can take. No home has this many walls in one chain of lengths. */
const MAX_ENFORCED_COUNT = 64;
/** A wall that moves parallel to itself slides this much farther along one that it meets at 15°. */
const MAX_AMPLIFICATION = 4;

export function createPropagation(model: LineModel, rules: PropagationRules): Propagation {
  const lengthRequirements = memoizeByIdentity((resolved: ResolvedConstraint) =>
    createLengthRequirement(model, resolved, resolved.constraint.length, resolved.constraint),
  );
  const junctionRequirements = memoizeByIdentity(createJunctionRequirements);
  const faceRequirements = memoizeByIdentity((edge: HalfEdge) =>
    createMinimumLengthRequirements(model, edge, rules),
  );
  const openingRequirements = memoizeByIdentity((edge: HalfEdge) =>
    createOpeningSpaceRequirements(model, edge, rules),
  );
  const { layout } = model.roomLayout;
  const getFaceStart = (edge: HalfEdge) => (doesWallBoundRoom(layout, edge) ? getRunEdges(edge)[0] : edge);
  const shrinkRequirements = (node: LineNode) =>
    layout.outgoingByVertexId
      .get(node.vertex.id)!
      .filter((edge) => canHaveShrunk(model, edge))
      .flatMap((edge) => [
        ...faceRequirements(getFaceStart(edge)),
        ...faceRequirements(getFaceStart(edge.twin)),
        ...openingRequirements(layout.edges[edge.wallIndex]),
      ]);

  const lockRequirements = memoizeByIdentity(({ vertex: { id } }: LineNode) =>
    rules.constraints
      .filter(({ constraint }) => constraint.startVertexId === id || constraint.endVertexId === id)
      .map(lengthRequirements),
  );
  const getRequirementsByKind = [junctionRequirements, lockRequirements, shrinkRequirements];
  return { model, rules, enforced: [], variables: [], pinned: [], getRequirementsByKind };
}

/** Moves further walls until no requirement is violated. Returns the one that no free wall can meet. */
export function propagate(propagation: Propagation): Requirement | null {
  for (;;) {
    const violated = findViolatedRequirements(propagation);
    if (violated.length === 0) return null;
    for (const requirement of violated) {
      if (!requirement.isViolated()) continue;
      if (isShrinkLimit(requirement) && !propagation.rules.carriesWalls) return requirement;
      if (!enforceRequirement(propagation, requirement, getCandidates(propagation, requirement)))
        return requirement;
    }
  }
}

/** Assigns the first of `candidates` that meets `requirement` together with those already enforced. */
export function enforceRequirement(
  propagation: Propagation,
  requirement: Requirement,
  candidates: Variable[],
): boolean {
  const { enforced, variables, pinned } = propagation;
  if (enforced.length === MAX_ENFORCED_COUNT) return false;
  const freeCandidates = [...new Set(candidates)].filter(
    (candidate) => !variables.includes(candidate) && !pinned.includes(candidate),
  );
  const isValid = () => isMovementValid(propagation);
  const variable = solveWithNewVariable(
    { equations: enforced, variables, isValid },
    requirement,
    freeCandidates,
  );
  if (!variable) return false;
  enforced.push(requirement);
  variables.push(variable);
  return true;
}

/** Returns the `maxDisplacement` for a length that changes by `change`. */
export function getMaxDisplacement(change: number): number {
  return MAX_AMPLIFICATION * Math.abs(change) + EPSILON;
}

function isMovementValid({ model, rules }: Propagation): boolean {
  if (rules.pivoting === 'slanted' && model.lines.some(hasFlattenedCorner)) return false;
  return model.nodes.every((node) => getDisplacement(node) <= rules.maxDisplacement);
}

export function isShrinkLimit({ kind }: Requirement): boolean {
  return kind === 'minimumLength' || kind === 'openingSpace';
}

/** Returns those of the first kind that has any: a face can be short only until a lock moves its other end. */
function findViolatedRequirements({ model, getRequirementsByKind }: Propagation): Requirement[] {
  const nodes = model.nodes.filter(isNodeMoved);
  for (const getRequirements of getRequirementsByKind) {
    const violated = [...new Set(concatArrays(nodes.map(getRequirements)))].filter((requirement) =>
      requirement.isViolated(),
    );
    if (violated.length > 0) return violated;
  }
  return [];
}

/** Returns the variables that move the corner along its face and keep every angle. */
export function getTranslationVariables({ node, line, adjoiningLine }: FaceEnd): Variable[] {
  const otherLines = [adjoiningLine, ...node.lines].filter((other) => other !== line);
  const offsets = otherLines.map((other) => other.offset);
  return node.crossingLine ? offsets : [node.slide, ...offsets];
}

/** Returns the variables that move only this corner, the one along its face first. */
export function getCornerVariables({ node, line, adjoiningLine }: FaceEnd): Variable[] {
  const shifts = [adjoiningLine, ...node.lines]
    .filter((other) => other !== line)
    .map((other) => getShiftNear(other, node));
  return node.crossingLine ? shifts : [node.slide, ...shifts];
}

function getCandidates({ rules, enforced }: Propagation, requirement: Requirement): Variable[] {
  // A wall of another enforced requirement helps where slanted walls couple the two.
  return [requirement, ...[...enforced].reverse()].flatMap((other) => getOwnCandidates(other, rules));
}

function getOwnCandidates(requirement: Requirement, { pivoting }: PropagationRules): Variable[] {
  const { ends } = requirement;
  const nodes = requirement.kind === 'junction' ? [requirement.node] : ends.map(({ node }) => node);
  const offsets = nodes.flatMap((node) =>
    [...node.lines].sort(compareSlantedFirst).map((line) => line.offset),
  );
  const getShifts = (canPivot: (line: WallLine) => boolean) =>
    nodes.flatMap((node) =>
      [...node.lines]
        .sort(compareSlantedFirst)
        .filter(canPivot)
        .map((line) => getShiftNear(line, node)),
    );
  const translations = ends.flatMap(getTranslationVariables);

  if (pivoting === 'slanted') return [...translations, ...getShifts(isSlanted), ...offsets];
  const movedEndsFirst = [...ends].sort((a, b) => getDisplacement(b.node) - getDisplacement(a.node));
  return [
    ...movedEndsFirst.flatMap(getCornerVariables),
    ...getShifts(() => true),
    ...translations,
    ...offsets,
  ];
}

function getDisplacement(node: LineNode): number {
  return getDistance(node.vertex, getNodePosition(node));
}

function getShiftNear(line: WallLine, { vertex }: LineNode): Variable {
  const { start, end } = line.pivotFace ?? line;
  return getDistance(vertex, start) <= getDistance(vertex, end) ? line.startShift : line.endShift;
}

function compareSlantedFirst(a: WallLine, b: WallLine): number {
  return Number(isSlanted(b)) - Number(isSlanted(a));
}
