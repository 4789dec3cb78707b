import { getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import { getProjectionRatio, intersectLines } from '../../geometry/segment';
import type { Line, Segment } from '../../geometry/segment';
import {
  getCrossProduct,
  getDirection,
  getDotProduct,
  getNormal,
  interpolatePoints,
  offsetPoint,
  scaleVector,
} from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { HalfEdge } from '../graph/wallGraph';
import { getLine } from './lineModel';
import type { LineModel, LineNode, WallLine } from './lineModel';

/** sin 4°. A smaller bend is an inaccuracy in a straight wall, and can go either way. */
const MAX_BEND_SINE = 0.07;
/** sin 15°. A pivot leaves a corner at least this sharp, or half as sharp as it was. */
const MIN_CORNER_SINE = 0.2588;
const ROUNDING_TOLERANCE = 1e-9;

/** Returns the centreline at the current values of the line's variables. */
export function getCurrentLine(line: WallLine): Line {
  if (!isPivoted(line))
    return { origin: offsetPoint(line.start, line.normal, line.offset.value), direction: line.direction };
  const { start, end } = getCurrentSegment(line);
  return { origin: start, direction: getDirection(start, end) };
}

export function getCurrentDirection(model: LineModel, edge: HalfEdge): Point {
  const line = getLine(model, edge);
  const { direction } = isPivoted(line) ? getCurrentLine(line) : line;
  return getDotProduct(edge.direction, line.direction) > 0 ? direction : scaleVector(direction, -1);
}

export function getNodePosition(node: LineNode): Point {
  if (node.fixedPosition) return node.fixedPosition;
  if (!isNodeMoved(node)) return node.vertex;
  const [line] = node.lines;
  const currentLine = getCurrentLine(line);
  const crossing = node.crossingLine && intersectLines(currentLine, getCurrentLine(node.crossingLine));
  if (crossing) return crossing;
  const { start, end } = getCurrentSegment(line);
  const point = interpolatePoints(start, end, getProjectionRatio(node.vertex, line));
  return offsetPoint(point, currentLine.direction, node.slide.value);
}

/** True also for a node that stays in place while a line pivots about it. */
export function isNodeMoved(node: LineNode): boolean {
  return node.slide.value !== 0 || node.lines.some(isLineMoved);
}

/** False for a wall that is no shorter than it was, between corners that have kept their shape. */
export function canHaveShrunk(model: LineModel, edge: HalfEdge): boolean {
  const nodes = model.nodesByVertex.get(edge.start)!.concat(model.nodesByVertex.get(edge.end)!);
  const isDivided = nodes.length > 2;
  if (isDivided || model.thicknessByWall.size > 0 || nodes.some((node) => node.lines.some(isPivoted))) {
    return true;
  }
  const length = getDistanceAlong(getNodePosition(nodes[0]), edge.direction, getNodePosition(nodes[1]));
  return length < edge.length - ROUNDING_TOLERANCE;
}

/** True when the line has pivoted so far that one of its corners is nearly straight or turns the other way. */
export function hasFlattenedCorner(line: WallLine): boolean {
  if (!isPivoted(line)) return false;
  const { direction } = getCurrentLine(line);
  const isFlattened = (other: WallLine) => {
    const initialSine = getCrossProduct(line.direction, other.direction);
    const sine = getCrossProduct(direction, getCurrentLine(other).direction);
    return (
      Math.abs(initialSine) > MAX_BEND_SINE &&
      sine * Math.sign(initialSine) < Math.min(Math.abs(initialSine) / 2, MIN_CORNER_SINE)
    );
  };
  return line.nodes.some((node) => node.lines.some(isFlattened));
}

export function resetVariables({ lines, nodes }: LineModel): void {
  lines.forEach((line) => (line.offset.value = line.startShift.value = line.endShift.value = 0));
  nodes.forEach((node) => (node.slide.value = 0));
}

function isLineMoved(line: WallLine): boolean {
  return line.offset.value !== 0 || isPivoted(line);
}

function isPivoted({ startShift, endShift, fixedSegment }: WallLine): boolean {
  return startShift.value !== 0 || endShift.value !== 0 || fixedSegment !== null;
}

function getCurrentSegment(line: WallLine): Segment {
  const { normal, offset, startShift, endShift, pivotFace, fixedSegment } = line;
  if (fixedSegment) return fixedSegment;
  const start = offsetPoint((pivotFace ?? line).start, normal, offset.value + startShift.value);
  const end = offsetPoint((pivotFace ?? line).end, normal, offset.value + endShift.value);
  if (!pivotFace) return { start, end };

  const direction = getDirection(start, end);
  const toCenterline = (point: Point) =>
    offsetPoint(
      offsetPoint(start, direction, getDistanceAlong(pivotFace.start, line.direction, point)),
      getNormal(direction),
      getDistanceAcross(pivotFace.start, line.direction, point),
    );
  return { start: toCenterline(line.start), end: toCenterline(line.end) };
}
