import { createId } from '@/utils/createId';
import { findMinBy } from '@/utils/findMinBy';
import { getDistanceAlong } from '../../geometry/direction';
import { EPSILON, getMidpoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { updateRecord } from '../editing/records';
import { reconnectWall } from '../editing/wallDraft';
import type { DraftWall } from '../editing/wallDraft';
import { getOldestEdge, getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import { resolveConstraints } from '../queries/constraintSpans';
import { DEFAULT_WALL_MATERIAL } from '../types';
import type { Vertex, Wall } from '../types';
import { getCornerNode, getThickness } from './faceEnd';
import { getCurrentDirection } from './lineGeometry';
import type { LineModel, LineNode, WallLine } from './lineModel';

export type GetVertex = (node: LineNode) => Vertex;

/** The stretch between two consecutive vertices, with the old half-edge whose surface each side now has. */
type Interval = { start: Vertex; end: Vertex; right: HalfEdge | null; left: HalfEdge | null };

/** Returns a wall between each two of the line's sorted `vertices`. Each room keeps its own materials. */
export function layWalls(
  model: LineModel,
  line: WallLine,
  vertices: Vertex[],
  getVertex: GetVertex,
): DraftWall[] {
  if (line.edges.length === 0) return [createStepWall(model, line, getVertex)];
  const twins = line.edges.map(({ twin }) => twin);
  const intervals = vertices.slice(1).map((end, index): Interval => {
    const midpoint = getMidpoint(vertices[index], end);
    const right = findSideAt(model, line.edges, midpoint, getVertex);
    return { start: vertices[index], end, right, left: findSideAt(model, twins, midpoint, getVertex) };
  });
  const wallByInterval = assignOldWalls(model, intervals);
  return intervals.map((interval) => createWall(model, line, interval, wallByInterval.get(interval)));
}

/** A wall stays where both of its sides are. The wall that names the edited face stays in that face. */
function assignOldWalls({ editedEdges }: LineModel, intervals: Interval[]): Map<Interval, Wall> {
  const intervalByWall = new Map<Wall, Interval>();
  intervals.forEach((interval) => {
    if (interval.right && interval.right.twin === interval.left)
      intervalByWall.set(interval.right.wall, interval);
  });
  const editedInterval = intervals.find(({ right, left }) =>
    editedEdges.some((edge) => edge === right || edge === left),
  );
  if (editedInterval && !intervalByWall.has(getOldestEdge(editedEdges).wall)) {
    intervalByWall.set(getOldestEdge(editedEdges).wall, editedInterval);
  }
  return new Map([...intervalByWall].map(([wall, interval]) => [interval, wall]));
}

function createWall(
  model: LineModel,
  line: WallLine,
  interval: Interval,
  oldWall: Wall | undefined,
): DraftWall {
  const source = selectSourceEdge(model, interval) ?? line.edges[0];
  const isReversed = line.edges.some(({ wall, side }) => wall === oldWall && side === 'outside');
  const [start, end, inside, outside] = isReversed
    ? [interval.end, interval.start, interval.left, interval.right]
    : [interval.start, interval.end, interval.right, interval.left];
  const wall = updateRecord(oldWall ?? { ...source.wall, id: createId() }, {
    startVertexId: start.id,
    endVertexId: end.id,
    thickness: getThickness(model, source),
    materialInside: getMaterial(inside),
    materialOutside: getMaterial(outside),
  });
  return { wall, start, end };
}

/** The two sides can come from walls of different thickness. A locked face keeps its own, and stays straight. */
function selectSourceEdge({ floor }: LineModel, { right, left }: Interval): HalfEdge | null {
  if (!right || !left || right.wall.thickness === left.wall.thickness) return right ?? left;
  const isLocked = (edge: HalfEdge) =>
    resolveConstraints(floor).some(
      ({ first, last }) => first.edges.includes(edge) || last.edges.includes(edge),
    );
  return isLocked(left) && !isLocked(right) ? left : right;
}

/** Returns the one of `edges` whose surface now lies along `point`, or null where the surface is new. */
function findSideAt(
  model: LineModel,
  edges: HalfEdge[],
  point: Point,
  getVertex: GetVertex,
): HalfEdge | null {
  const getOvershoot = (first: HalfEdge, last: HalfEdge) => {
    const direction = getCurrentDirection(model, first);
    const before = getDistanceAlong(point, direction, getVertex(getCornerNode(model, first, 'start')));
    const after = getDistanceAlong(getVertex(getCornerNode(model, last, 'end')), direction, point);
    return Math.max(0, before, after);
  };
  const candidates = edges.filter((edge) => {
    const runEdges = getRunEdges(edge);
    return getOvershoot(runEdges[0], runEdges[runEdges.length - 1]) < EPSILON / 2;
  });
  return findMinBy(candidates, (edge) => getOvershoot(edge, edge)) ?? null;
}

/** The step between two parts of a wall takes the materials of the first and the smaller thickness. */
function createStepWall(model: LineModel, { nodes }: WallLine, getVertex: GetVertex): DraftWall {
  const [incoming, outgoing] = nodes.map(({ vertex, lines: [part] }) =>
    part.start === vertex ? part.edges[0].twin : part.edges[part.edges.length - 1],
  );
  const wall = {
    ...incoming.wall,
    id: createId(),
    thickness: Math.min(getThickness(model, incoming), getThickness(model, outgoing)),
    materialInside: getMaterial(incoming),
    materialOutside: getMaterial(incoming.twin),
  };
  return reconnectWall(wall, getVertex(nodes[0]), getVertex(nodes[1]));
}

function getMaterial(edge: HalfEdge | null): string {
  if (!edge) return DEFAULT_WALL_MATERIAL;
  return edge.side === 'inside' ? edge.wall.materialInside : edge.wall.materialOutside;
}
