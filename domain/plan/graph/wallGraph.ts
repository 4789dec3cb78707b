import { areDirectionsEqual } from '../../geometry/direction';
import type { Point } from '../../geometry/vector';
import type { SegmentEnd, Vertex, Wall, WallSide } from '../types';

/** One side of a wall, directed so that this side is on its right. */
export type HalfEdge = {
  wall: Wall;
  wallIndex: number;
  side: WallSide;
  start: Vertex;
  end: Vertex;
  direction: Point;
  length: number;
  angle: number;
  twin: HalfEdge;
  next: HalfEdge;
  previous: HalfEdge;
  /** True when a wall face begins here: after a turn, a change of thickness or a split point. */
  startsRun: boolean;
  cycleIndex: number;
  indexInCycle: number;
};

export type WallGraph = {
  /** The `inside` half-edge of each wall, in the order of `floor.walls`. */
  edges: HalfEdge[];
  edgeByWallId: Map<string, HalfEdge>;
  /** Sorted clockwise on screen. */
  outgoingByVertexId: Map<string, HalfEdge[]>;
  /** Closed walks along `next`. Each begins with a half-edge that starts a run. */
  cycles: HalfEdge[][];
};

const UNASSIGNED = -1;

export function buildWallGraph(vertices: Vertex[], walls: Wall[]): WallGraph {
  const vertexById = new Map<string, Vertex>();
  const outgoingByVertexId = new Map<string, HalfEdge[]>();
  vertices.forEach((vertex) => {
    vertexById.set(vertex.id, vertex);
    outgoingByVertexId.set(vertex.id, []);
  });

  const edgeByWallId = new Map<string, HalfEdge>();
  const edges = walls.map((wall, wallIndex) => {
    const start = vertexById.get(wall.startVertexId)!;
    const end = vertexById.get(wall.endVertexId)!;
    const edge = createHalfEdge(wall, wallIndex, 'inside', start, end);
    edge.twin = createHalfEdge(wall, wallIndex, 'outside', end, start);
    edge.twin.twin = edge;
    insertByAngle(outgoingByVertexId.get(start.id)!, edge);
    insertByAngle(outgoingByVertexId.get(end.id)!, edge.twin);
    edgeByWallId.set(wall.id, edge);
    return edge;
  });

  outgoingByVertexId.forEach(linkHalfEdges);
  return { edges, edgeByWallId, outgoingByVertexId, cycles: traceCycles(edges) };
}

/** True for two walls that continue each other in a straight line, with no third wall between them. */
export function isStraightJoint(outgoing: HalfEdge[]): boolean {
  return outgoing.length === 2 && areDirectionsEqual(outgoing[0].twin.direction, outgoing[1].direction);
}

function createHalfEdge(wall: Wall, wallIndex: number, side: WallSide, start: Vertex, end: Vertex): HalfEdge {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  return {
    wall,
    wallIndex,
    side,
    start,
    end,
    direction: { x: deltaX / length, y: deltaY / length },
    length,
    angle: Math.atan2(deltaY, deltaX),
    // The links are cyclic, so `buildWallGraph` assigns them once every half-edge exists.
    twin: undefined!,
    next: undefined!,
    previous: undefined!,
    startsRun: true,
    cycleIndex: UNASSIGNED,
    indexInCycle: UNASSIGNED,
  };
}

function insertByAngle(outgoing: HalfEdge[], edge: HalfEdge): void {
  let index = outgoing.length;
  for (; index > 0 && outgoing[index - 1].angle > edge.angle; index--) outgoing[index] = outgoing[index - 1];
  outgoing[index] = edge;
}

/** Continues each incoming half-edge with the sharpest right turn. */
function linkHalfEdges(outgoing: HalfEdge[]): void {
  let next = outgoing[outgoing.length - 1];
  for (let index = 0; index < outgoing.length; index++) {
    const incoming = outgoing[index].twin;
    incoming.next = next;
    next.previous = incoming;
    next.startsRun =
      outgoing.length <= 2 ||
      incoming.wall.thickness !== next.wall.thickness ||
      !areDirectionsEqual(incoming.direction, next.direction);
    next = outgoing[index];
  }
}

function traceCycles(edges: HalfEdge[]): HalfEdge[][] {
  const cycles: HalfEdge[][] = [];
  edges.forEach((edge) => {
    if (edge.cycleIndex === UNASSIGNED) cycles.push(traceCycle(edge, cycles.length));
    if (edge.twin.cycleIndex === UNASSIGNED) cycles.push(traceCycle(edge.twin, cycles.length));
  });
  return cycles;
}

function traceCycle(member: HalfEdge, cycleIndex: number): HalfEdge[] {
  const cycle: HalfEdge[] = [];
  for (let edge = getRunStart(member); edge.cycleIndex === UNASSIGNED; edge = edge.next) {
    edge.cycleIndex = cycleIndex;
    edge.indexInCycle = cycle.length;
    cycle.push(edge);
  }
  return cycle;
}

function getRunStart(member: HalfEdge): HalfEdge {
  let edge = member;
  while (!edge.startsRun) edge = edge.previous;
  return edge;
}

/** Returns the half-edges of the straight run that contains `member`, in order. */
export function getRunEdges(member: HalfEdge): HalfEdge[] {
  const runEdges = [getRunStart(member)];
  for (let edge = runEdges[0].next; !edge.startsRun; edge = edge.next) runEdges.push(edge);
  return runEdges;
}

/** Edits append to `floor.walls` and never reorder it, so the lowest index is the oldest wall. */
export function getOldestEdge(edges: HalfEdge[]): HalfEdge {
  return edges.reduce((oldest, edge) => (edge.wallIndex < oldest.wallIndex ? edge : oldest));
}

/** Returns the half-edge around the corner at one `end` of consecutive `edges`. */
export function getEdgeBeyond(edges: HalfEdge[], end: SegmentEnd): HalfEdge {
  return end === 'start' ? edges[0].previous : edges[edges.length - 1].next;
}
