import { areParallel } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { getCrossProduct, getDirection, getDotProduct, getNormal } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { FloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import { getRoomLayout } from '../queries/roomLayout';
import type { RoomLayout } from '../queries/roomLayout';
import type { Floor, Vertex, Wall } from '../types';
import type { Variable } from './newton';

/** A straight chain of walls that moves as one. Its variables are displacements along `normal`. */
export type WallLine = {
  start: Point;
  end: Point;
  direction: Point;
  normal: Point;
  /** Directed from `start` to `end`. Empty for the step that a division would add between two lines. */
  edges: HalfEdge[];
  nodes: LineNode[];
  offset: Variable;
  /** Added to `offset` at one end, which pivots the line about its other end. */
  startShift: Variable;
  endShift: Variable;
  /** When set, the shifts apply to the ends of this face, so that the line pivots about an inside corner. */
  pivotFace: Segment | null;
  /** Overrides the variables, for a line that ends at a corner that the user drags. */
  fixedSegment: Segment | null;
};

/** Where lines meet. A vertex at which a line is divided has one node for each part. */
export type LineNode = {
  vertex: Vertex;
  lines: WallLine[];
  /** Fixes the position together with `lines[0]`. Null when no line crosses it steeply enough. */
  crossingLine: WallLine | null;
  /** Moves a node without `crossingLine` along `lines[0]`. */
  slide: Variable;
  /** Overrides the lines, for a corner that the user drags. */
  fixedPosition: Point | null;
};

/** A floor's walls as movable lines. The variables are its only state, and all zero means no movement. */
export type LineModel = {
  floor: Floor;
  roomLayout: RoomLayout;
  lines: WallLine[];
  nodes: LineNode[];
  lineByWall: Map<Wall, WallLine>;
  nodesByVertex: Map<Vertex, LineNode[]>;
  /** The face that the user edits. It keeps its id when its line's walls are laid again. */
  editedEdges: HalfEdge[];
  /** The walls whose thickness the edit changes. */
  thicknessByWall: Map<Wall, number>;
};

/**
 * How two nearly collinear walls that meet can move: as one line, as two lines with a step between them, or as two
 * lines that stay attached at their vertex.
 */
type Continuity = 'straight' | 'stepped' | 'kinked';

/** Must give the same answer for both directions of travel. */
export type GetContinuity = (incoming: HalfEdge, outgoing: HalfEdge) => Continuity;

/** sin 15°. Lines that are nearer collinear do not fix a corner between them. */
const MIN_CROSSING_SINE = 0.2588;
/** cos 87°. */
const MAX_SQUARE_COSINE = 0.0523;

export function buildLineModel(floor: Floor, getContinuity: GetContinuity): LineModel {
  const roomLayout = getRoomLayout(floor);
  const { layout } = roomLayout;
  const model: LineModel = {
    floor,
    roomLayout,
    lines: [],
    nodes: [],
    lineByWall: new Map(),
    nodesByVertex: new Map(),
    editedEdges: [],
    thicknessByWall: new Map(),
  };
  const getPossibleContinuity: GetContinuity = (incoming, outgoing) => {
    const continuity = getContinuity(incoming, outgoing);
    return continuity === 'stepped' && !canStep(layout, incoming, outgoing) ? 'straight' : continuity;
  };

  layout.edges.forEach((edge) => {
    if (!model.lineByWall.has(edge.wall)) addLine(model, traceLine(layout, edge, getPossibleContinuity));
  });
  floor.vertices.forEach((vertex) => addNodes(model, vertex, getPossibleContinuity));
  return model;
}

/** Returns the half-edges of the straight chain through `edge`, in its direction. */
export function traceLine(layout: FloorLayout, edge: HalfEdge, getContinuity: GetContinuity): HalfEdge[] {
  const traceForward = (first: HalfEdge) => {
    const edges = [first];
    for (;;) {
      const last = edges[edges.length - 1];
      const next = findSuccessor(layout, last, areParallel);
      if (!next || getContinuity(last, next) !== 'straight') return edges;
      edges.push(next);
    }
  };
  return traceForward(traceForward(edge.twin).pop()!.twin);
}

export function areNearlyCollinear(a: Point, b: Point): boolean {
  return Math.abs(getCrossProduct(a, b)) <= MIN_CROSSING_SINE;
}

export function doLinesCross(a: WallLine, b: WallLine): boolean {
  return !areNearlyCollinear(a.direction, b.direction);
}

/**
 * True when pivoting the line loses no right angle. The front of a bay has none of its own, but stays
 * parallel to the square walls beside the bay.
 */
export function isSlanted(line: WallLine): boolean {
  if (hasRightAngle(line)) return false;
  return !getAdjoiningLines(line)
    .flatMap(getAdjoiningLines)
    .some((other) => areParallel(line.direction, other.direction) && hasRightAngle(other));
}

function hasRightAngle(line: WallLine): boolean {
  const isSquare = (other: WallLine) =>
    Math.abs(getDotProduct(line.direction, other.direction)) < MAX_SQUARE_COSINE;
  return line.nodes.some((node) => node.lines.some(isSquare));
}

function getAdjoiningLines(line: WallLine): WallLine[] {
  return line.nodes.flatMap((node) => node.lines).filter((other) => other !== line);
}

export function getLine(model: LineModel, edge: HalfEdge): WallLine {
  return model.lineByWall.get(edge.wall)!;
}

function findSuccessor(
  layout: FloorLayout,
  edge: HalfEdge,
  isAligned: typeof areParallel,
): HalfEdge | undefined {
  return layout.outgoingByVertexId
    .get(edge.end.id)!
    .find(
      ({ direction }) => getDotProduct(edge.direction, direction) > 0 && isAligned(edge.direction, direction),
    );
}

/** The two parts of a divided wall slide along the one line that crosses them, or along a new step. */
function canStep(layout: FloorLayout, incoming: HalfEdge, outgoing: HalfEdge): boolean {
  const others = layout.outgoingByVertexId
    .get(outgoing.start.id)!
    .filter((edge) => edge !== outgoing && edge !== incoming.twin);
  if (others.length === 0) return areParallel(incoming.direction, outgoing.direction);
  return others.every(
    ({ direction }) =>
      areParallel(direction, others[0].direction) &&
      !areNearlyCollinear(direction, incoming.direction) &&
      !areNearlyCollinear(direction, outgoing.direction),
  );
}

function createLine(start: Point, end: Point, direction: Point, edges: HalfEdge[]): WallLine {
  return {
    start,
    end,
    direction,
    normal: getNormal(direction),
    edges,
    nodes: [],
    offset: { value: 0 },
    startShift: { value: 0 },
    endShift: { value: 0 },
    pivotFace: null,
    fixedSegment: null,
  };
}

function addLine(model: LineModel, edges: HalfEdge[]): void {
  const { start } = edges[0];
  const { end } = edges[edges.length - 1];
  const line = createLine(start, end, getDirection(start, end), edges);
  model.lines.push(line);
  edges.forEach(({ wall }) => model.lineByWall.set(wall, line));
}

function addNodes(model: LineModel, vertex: Vertex, getContinuity: GetContinuity): void {
  const { layout } = model.roomLayout;
  const outgoing = layout.outgoingByVertexId.get(vertex.id)!;
  const lines = outgoing
    .map((edge) => getLine(model, edge))
    .filter((line, index, all) => all.indexOf(line) === index);
  const steppedEdges = outgoing.filter((edge) => {
    const line = getLine(model, edge);
    const opposite =
      (line.start === vertex || line.end === vertex) && findSuccessor(layout, edge.twin, areNearlyCollinear);
    return opposite && getContinuity(edge.twin, opposite) === 'stepped';
  });
  if (steppedEdges.length === 0) {
    model.nodesByVertex.set(vertex, [addNode(model, vertex, lines)]);
    return;
  }

  const parts = steppedEdges.map((edge) => getLine(model, edge));
  const crossingLine =
    lines.find((line) => !parts.includes(line)) ?? addStepLine(model, vertex, parts[0].normal);
  model.nodesByVertex.set(
    vertex,
    parts.map((part) => addNode(model, vertex, [part, crossingLine])),
  );
}

function addStepLine(model: LineModel, vertex: Vertex, direction: Point): WallLine {
  const line = createLine(vertex, vertex, direction, []);
  model.lines.push(line);
  return line;
}

function addNode(model: LineModel, vertex: Vertex, lines: WallLine[]): LineNode {
  const crossingLine = lines.find((line) => doLinesCross(lines[0], line)) ?? null;
  const node = { vertex, lines, crossingLine, slide: { value: 0 }, fixedPosition: null };
  model.nodes.push(node);
  lines.forEach((line) => line.nodes.push(node));
  return node;
}
