import type { FloorLayout } from '../graph/floorLayout';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import type { Vertex } from '../types';
import { areNearlyCollinear, traceLine } from './lineModel';
import type { GetContinuity } from './lineModel';

/**
 * Where an edit can divide straight walls.
 * - `ownLine`: the moving wall, at junctions that no room's face passes.
 * - `parallelLines`: every wall parallel to it, at those junctions.
 * - `ownFace`: the moving wall at both ends of its face, which puts a step in the face behind it.
 */
export type Division = 'ownLine' | 'parallelLines' | 'ownFace';

export const getStraightContinuity: GetContinuity = () => 'straight';

export function createDivision(
  layout: FloorLayout,
  movingEdge: HalfEdge,
  divisions: Division[],
): GetContinuity {
  if (divisions.length === 0) return getStraightContinuity;
  const ownWalls = new Set(traceLine(layout, movingEdge, getStraightContinuity).map(({ wall }) => wall));
  const faceEnds = divisions.includes('ownFace') ? getEndVertices(getRunEdges(movingEdge)) : [];
  const dividesParallelLines = divisions.includes('parallelLines');
  const isParallel = ({ direction }: HalfEdge) => areNearlyCollinear(direction, movingEdge.direction);
  return (incoming, outgoing) => {
    const isOwnLine = ownWalls.has(incoming.wall) || ownWalls.has(outgoing.wall);
    if (isOwnLine && faceEnds.includes(incoming.end)) return 'stepped';
    const canDivide = isOwnLine || (dividesParallelLines && isParallel(incoming) && isParallel(outgoing));
    return canDivide && !doesRoomFacePass(layout, incoming, outgoing) ? 'stepped' : 'straight';
  };
}

/** Lets straight walls bend at `vertex` and wherever no room's face would bend with them. */
export function createKinks(layout: FloorLayout, vertex: Vertex | null): GetContinuity {
  return (incoming, outgoing) =>
    incoming.end === vertex || !doesRoomFacePass(layout, incoming, outgoing) ? 'kinked' : 'straight';
}

export function getEndVertices(edges: HalfEdge[]): Vertex[] {
  return [edges[0].start, edges[edges.length - 1].end];
}

function doesRoomFacePass(
  { boundedFaceByCycle }: FloorLayout,
  incoming: HalfEdge,
  outgoing: HalfEdge,
): boolean {
  return [outgoing, incoming.twin].some((edge) => !edge.startsRun && boundedFaceByCycle[edge.cycleIndex]);
}
