import { areParallel } from '../../geometry/direction';
import type { FloorLayout } from '../graph/floorLayout';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import type { Vertex } from '../types';
import { traceLine } from './lineModel';
import type { GetContinuity } from './lineModel';

/**
 * Which straight walls an edit can divide, from the least to the most.
 * - `ownLine`: the moving wall, at junctions that no room's face passes.
 * - `ownFace`: also at both ends of its face, which puts a step in the face behind it.
 * - `parallelLines`: also every wall parallel to it, at junctions that no room's face passes.
 */
export type Division = 'none' | 'ownLine' | 'ownFace' | 'parallelLines';

export const keepStraight: GetContinuity = () => 'straight';

export function createDivision(layout: FloorLayout, movingEdge: HalfEdge, division: Division): GetContinuity {
  if (division === 'none') return keepStraight;
  const ownWalls = new Set(traceLine(layout, movingEdge, keepStraight).map(({ wall }) => wall));
  const faceEnds = division === 'ownLine' ? [] : getEndVertices(getRunEdges(movingEdge));
  return (incoming, outgoing) => {
    const isOwnLine = ownWalls.has(incoming.wall);
    if (isOwnLine && faceEnds.includes(incoming.end)) return 'stepped';
    const canDivide =
      isOwnLine || (division === 'parallelLines' && areParallel(incoming.direction, movingEdge.direction));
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
