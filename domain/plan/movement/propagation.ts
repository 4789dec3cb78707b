import { memoizeByIdentity } from '@/utils/memoize';
import { getDistance, getDotProduct } from '../../geometry/vector';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import { doesWallBoundRoom } from '../queries/roomLayout';
import type { FaceEnd } from './faceEnd';
import { getNodePosition, isNodeMoved } from './lineGeometry';
import type { LineModel, LineNode, WallLine } from './lineModel';
import { solveEquations } from './newton';
import type { Variable } from './newton';
import {
  createJunctionRequirements,
  createLengthRequirement,
  createMinimumLengthRequirements,
  createOpeningSpaceRequirements,
} from './requirements';
import type { Requirement, ShrinkRules } from './requirements';

export type PropagationRules = ShrinkRules & {
  /** The locked lengths that must hold. */
  constraints: ResolvedConstraint[];
  /** `slanted`: only a wall that is square to none of its neighbours can change its angle, as a last resort. */
  pivoting: 'slanted' | 'preferred';
  /** Whether a face that would become too short pushes the wall at its other end, or stops the edit. */
  carriesWalls: boolean;
};

/** The requirements being enforced, with one variable each. A variable is used at most once. */
export type Propagation = {
  rules: PropagationRules;
  enforced: Requirement[];
  variables: Variable[];
  pinned: Variable[];
  /** Returns the requirements that depend on the nodes that have moved, in the order of enforcement. */
  getAffectedRequirements: () => Requirement[];
};

/** cos 87°. */
const MAX_SQUARE_COSINE = 0.0523;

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
  const shrinkRequirements = memoizeByIdentity((node: LineNode) =>
    layout.outgoingByVertexId
      .get(node.vertex.id)!
      .flatMap((edge) => [
        ...faceRequirements(getFaceStart(edge)),
        ...faceRequirements(getFaceStart(edge.twin)),
        ...openingRequirements(layout.edges[edge.wallIndex]),
      ]),
  );

  const getAffectedRequirements = () => {
    const nodes = model.nodes.filter(isNodeMoved);
    const vertexIds = new Set(nodes.map(({ vertex }) => vertex.id));
    const constraints = rules.constraints.filter(
      ({ constraint }) => vertexIds.has(constraint.startVertexId) || vertexIds.has(constraint.endVertexId),
    );
    return [
      ...nodes.flatMap(junctionRequirements),
      ...constraints.map(lengthRequirements),
      ...new Set(nodes.flatMap(shrinkRequirements)),
    ];
  };
  return { rules, enforced: [], variables: [], pinned: [], getAffectedRequirements };
}

/** Moves further walls until no requirement is violated. Returns the one that no free wall can meet. */
export function propagate(propagation: Propagation): Requirement | null {
  for (;;) {
    const violated = propagation.getAffectedRequirements().find((requirement) => requirement.isViolated());
    if (!violated) return null;
    const isShrinkLimit = violated.kind === 'minimumLength' || violated.kind === 'openingSpace';
    if (isShrinkLimit && !propagation.rules.carriesWalls) return violated;
    if (!enforceRequirement(propagation, violated, getCandidates(propagation, violated))) return violated;
  }
}

/** Assigns the first of `candidates` that meets `requirement` together with those already enforced. */
export function enforceRequirement(
  propagation: Propagation,
  requirement: Requirement,
  candidates: Variable[],
): boolean {
  const { enforced, variables, pinned } = propagation;
  const variable = [...new Set(candidates)]
    .filter((candidate) => !variables.includes(candidate) && !pinned.includes(candidate))
    .find((candidate) => solveEquations([...enforced, requirement], [...variables, candidate]));
  if (!variable) return false;
  enforced.push(requirement);
  variables.push(variable);
  return true;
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

/** True when no wall that meets the line is square to it, so that pivoting it loses no right angle. */
function isSlanted(line: WallLine): boolean {
  const isSquare = (other: WallLine) =>
    Math.abs(getDotProduct(line.direction, other.direction)) < MAX_SQUARE_COSINE;
  return !line.nodes.some((node) => node.lines.some(isSquare));
}
