import { getDistanceAlong } from '../../geometry/direction';
import { getSignedArea } from '../../geometry/polygon';
import { EPSILON, arePointsEqual, getCrossProduct } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { Vertex, Wall, WallSide } from '../types';
import { getCorner, getSidePoint, getSquareCorner } from './corner';
import type { Corner } from './corner';
import { getOldestEdge, getRunEdges } from './wallGraph';
import type { HalfEdge } from './wallGraph';

/** A straight stretch of wall surface, corner to corner. */
export type Run = { id: string; start: Point; end: Point; direction: Point; wallIds: string[] };

/** The surface of one half-edge, with the records that it was computed from. */
export type Side = { start: Point; end: Point; run: Run; wall: Wall; vertex: Vertex; startsRun: boolean };

/** The wall surfaces along one cycle of the graph. */
export type Boundary = {
  centerline: Vertex[];
  /** Positive for the cycle around a bounded face. */
  centerlineArea: number;
  runs: Run[];
  /** One per half-edge of the cycle. */
  sides: Side[];
  /** The centreline offset by the wall bodies. It can cross itself. */
  ring: Point[];
  /** True when a wall is too short for its mitres, so that `ring` needs clipping. */
  hasOverlap: boolean;
  isConvex: boolean;
};

const latestBoundaries: Record<WallSide, WeakMap<Wall, Boundary>> = {
  inside: new WeakMap(),
  outside: new WeakMap(),
};

/** Returns the same object for as long as the cycle's walls and vertices are unchanged. */
export function getBoundary(cycle: HalfEdge[]): Boundary {
  const { wall, side } = cycle[0];
  const latest = latestBoundaries[side].get(wall);
  if (latest && isBoundaryCurrent(latest, cycle)) return latest;
  const boundary = buildBoundary(cycle);
  latestBoundaries[side].set(wall, boundary);
  return boundary;
}

export function createFaceId(wallId: string, side: WallSide): string {
  return `${wallId}:${side}`;
}

function isBoundaryCurrent({ sides }: Boundary, cycle: HalfEdge[]): boolean {
  if (sides.length !== cycle.length) return false;
  for (let index = 0; index < cycle.length; index++) {
    const edge = cycle[index];
    const side = sides[index];
    if (side.wall !== edge.wall || side.vertex !== edge.start || side.startsRun !== edge.startsRun)
      return false;
  }
  return true;
}

function buildBoundary(cycle: HalfEdge[]): Boundary {
  const runStarts = cycle.filter((edge) => edge.startsRun);
  const corners = runStarts.map((edge) => getCornerBefore(edge, getCorner));
  const overlapIndices = findOverlapCorners(runStarts, corners);
  overlapIndices.forEach((index) => {
    corners[index] = getCornerBefore(runStarts[index], getSquareCorner);
  });

  const runs: Run[] = [];
  const sides: Side[] = [];
  const ring: Point[] = [];
  runStarts.forEach((firstEdge, index) => {
    const { incomingEnd, outgoingStart } = corners[index];
    appendDistinctPoint(ring, incomingEnd);
    // The detour through the vertex gives the overlap a winding number that clipping discards.
    if (overlapIndices.includes(index)) ring.push(firstEdge.start);
    appendDistinctPoint(ring, outgoingStart);

    const runEdges = getRunEdges(firstEdge);
    const run = createRun(runEdges, outgoingStart, corners[(index + 1) % corners.length].incomingEnd);
    runs.push(run);
    appendSides(sides, runEdges, run);
  });
  if (arePointsEqual(ring[0], ring[ring.length - 1])) ring.pop();

  const centerline = cycle.map((edge) => edge.start);
  return {
    centerline,
    centerlineArea: getSignedArea(centerline),
    runs,
    sides,
    ring,
    hasOverlap: overlapIndices.length > 0,
    isConvex: ring.length === runs.length && runStarts.every(isRightTurn),
  };
}

function getCornerBefore({ start, previous, direction, wall }: HalfEdge, join: typeof getCorner): Corner {
  return join(start, previous.direction, previous.wall.thickness, direction, wall.thickness);
}

function isRightTurn(edge: HalfEdge): boolean {
  return getCrossProduct(edge.previous.direction, edge.direction) > EPSILON;
}

/** Returns the indices of the corners whose mitres reverse a run, because it is shorter than they are deep. */
function findOverlapCorners(runStarts: HalfEdge[], corners: Corner[]): number[] {
  const indices: number[] = [];
  runStarts.forEach((edge, index) => {
    const nextIndex = (index + 1) % corners.length;
    const length = getDistanceAlong(
      corners[index].outgoingStart,
      edge.direction,
      corners[nextIndex].incomingEnd,
    );
    if (length > -EPSILON) return;
    if (isRightTurn(edge)) indices.push(index);
    if (isRightTurn(runStarts[nextIndex])) indices.push(nextIndex);
  });
  return indices;
}

function appendDistinctPoint(ring: Point[], point: Point): void {
  if (ring.length === 0 || !arePointsEqual(ring[ring.length - 1], point)) ring.push(point);
}

/** The run is named after its oldest wall, so that a wall added to it does not change its id. */
function createRun(runEdges: HalfEdge[], start: Point, end: Point): Run {
  const oldest = getOldestEdge(runEdges);
  const wallIds = runEdges.map((edge) => edge.wall.id);
  return { id: createFaceId(oldest.wall.id, oldest.side), start, end, direction: oldest.direction, wallIds };
}

function appendSides(sides: Side[], runEdges: HalfEdge[], run: Run): void {
  let start = run.start;
  for (let index = 0; index < runEdges.length; index++) {
    const edge = runEdges[index];
    const end = index === runEdges.length - 1 ? run.end : getPointOppositeJunction(edge, run);
    sides.push({ start, end, run, wall: edge.wall, vertex: edge.start, startsRun: edge.startsRun });
    start = end;
  }
}

function getPointOppositeJunction(edge: HalfEdge, run: Run): Point {
  if (getDistanceAlong(run.start, run.direction, edge.end) < 0) return run.start;
  if (getDistanceAlong(run.end, run.direction, edge.end) > 0) return run.end;
  return getSidePoint(edge.end, edge.direction, edge.wall.thickness / 2, 0);
}
