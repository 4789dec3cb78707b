import { memoizeByIdentity } from '@/utils/memoize';
import { isPointInRing } from '../../geometry/polygon';
import type { Point } from '../../geometry/vector';
import type { Floor, Vertex, Wall } from '../types';
import { getBoundary } from './boundary';
import type { Boundary, Side } from './boundary';
import { getClearRegion } from './clearRegion';
import type { ClearRegion } from './clearRegion';
import { buildWallGraph } from './wallGraph';
import type { HalfEdge, WallGraph } from './wallGraph';

export type FloorWalls = Pick<Floor, 'vertices' | 'walls'>;

/** A bounded face of the graph with enough clear area to be a room. */
export type BoundedFace = { cycle: HalfEdge[]; region: ClearRegion };

/** Everything that follows from a floor's vertices and walls alone. */
export type FloorLayout = WallGraph & {
  /** One per cycle. */
  boundaries: Boundary[];
  boundedFaces: BoundedFace[];
  /** The bounded face on the right of each cycle. */
  boundedFaceByCycle: (BoundedFace | undefined)[];
  /** The outer boundaries of the groups of walls that no other walls enclose. */
  exteriorBoundaries: Boundary[];
};

/** In square metres. A bounded face with less clear area is solid wall. */
const MIN_ROOM_AREA = 0.005;
/** In square metres. The cycle around a tree of walls encloses only floating-point error. */
const MIN_BOUNDED_AREA = 1e-8;
const PROBE_DISTANCE = 1e-5;

const getLayoutByWalls = memoizeByIdentity((walls: Wall[]) =>
  memoizeByIdentity((vertices: Vertex[]) => buildFloorLayout(vertices, walls)),
);

export function getFloorLayout({ vertices, walls }: FloorWalls): FloorLayout {
  return getLayoutByWalls(walls)(vertices);
}

export function getSide(layout: FloorLayout, edge: HalfEdge): Side {
  return layout.boundaries[edge.cycleIndex].sides[edge.indexInCycle];
}

/** Returns the bounded face whose centreline polygon contains `point`. */
export function findBoundedFaceAt(layout: FloorLayout, point: Point): BoundedFace | undefined {
  return layout.boundedFaceByCycle[findEnclosingCycleIndex(layout.boundaries, point)];
}

function buildFloorLayout(vertices: Vertex[], walls: Wall[]): FloorLayout {
  const graph = buildWallGraph(vertices, walls);
  const boundaries = graph.cycles.map(getBoundary);
  const { holeIndicesByCycle, exteriorBoundaries } = nestOuterCycles(boundaries);

  const boundedFaces: BoundedFace[] = [];
  const boundedFaceByCycle = new Array<BoundedFace | undefined>(boundaries.length);
  boundaries.forEach((boundary, cycleIndex) => {
    if (!isBounded(boundary)) return;
    const holeIndices = holeIndicesByCycle.get(cycleIndex);
    const cycleIndices = holeIndices ? [cycleIndex, ...holeIndices] : [cycleIndex];
    const region = getClearRegion(cycleIndices.map((index) => boundaries[index]));
    if (region.area < MIN_ROOM_AREA) return;
    const boundedFace = { cycle: graph.cycles[cycleIndex], region };
    boundedFaces.push(boundedFace);
    cycleIndices.forEach((index) => (boundedFaceByCycle[index] = boundedFace));
  });
  return { ...graph, boundaries, boundedFaces, boundedFaceByCycle, exteriorBoundaries };
}

function isBounded(boundary: Boundary): boolean {
  return boundary.centerlineArea > MIN_BOUNDED_AREA;
}

/** Each connected group of walls has one outer cycle: a hole in the bounded face around it, or exterior. */
function nestOuterCycles(boundaries: Boundary[]) {
  const holeIndicesByCycle = new Map<number, number[]>();
  const exteriorBoundaries: Boundary[] = [];
  boundaries.forEach((boundary, cycleIndex) => {
    if (isBounded(boundary)) return;
    const parentIndex = findEnclosingCycleIndex(boundaries, getPointOutside(boundary));
    if (parentIndex < 0) exteriorBoundaries.push(boundary);
    else holeIndicesByCycle.set(parentIndex, [...(holeIndicesByCycle.get(parentIndex) ?? []), cycleIndex]);
  });
  return { holeIndicesByCycle, exteriorBoundaries };
}

function getPointOutside({ centerline }: Boundary): Point {
  const leftmost = centerline.reduce((best, vertex) => (vertex.x < best.x ? vertex : best));
  return { x: leftmost.x - PROBE_DISTANCE, y: leftmost.y };
}

/** Returns the index of the smallest cycle around `point`, or -1. */
function findEnclosingCycleIndex(boundaries: Boundary[], point: Point): number {
  let enclosingIndex = -1;
  let smallestArea = Infinity;
  boundaries.forEach((boundary, cycleIndex) => {
    if (!isBounded(boundary) || boundary.centerlineArea >= smallestArea) return;
    if (!isPointInRing(point, boundary.centerline)) return;
    enclosingIndex = cycleIndex;
    smallestArea = boundary.centerlineArea;
  });
  return enclosingIndex;
}
