import { areParallel, getDistanceAlong } from '../../geometry/direction';
import { getSignedArea } from '../../geometry/polygon';
import { intersectLines } from '../../geometry/segment';
import type { Line, Segment } from '../../geometry/segment';
import {
  EPSILON,
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
  offsetPoint,
  scaleVector,
} from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { getWallShapes } from '../queries/wallShapes';
import type { WallShape } from '../measurementTypes';
import type { Floor } from '../types';
import { getGapAlong, getOffsetAcross } from './snapLines';
import { findAngleStepRay } from './snapPoint';

/** A chain of points being drawn. Edge `index` runs from point `index` to the next one. */
export type Outline = { points: Point[]; lockedEdgeIndices: number[] };

function isWithinThickness(shape: WallShape, point: Point): boolean {
  return Math.abs(getOffsetAcross(shape, point)) <= shape.wall.thickness / 2 + EPSILON;
}

function getSideLine(shape: WallShape, towards: Point): Line {
  const offset = (Math.sign(getDotProduct(shape.normal, towards)) * shape.wall.thickness) / 2;
  return { origin: offsetPoint(shape.start, shape.normal, offset), direction: shape.direction };
}

/** An edge in line with a wall moves to the side of that wall on which the room lies. */
function getEdgeLine(shapes: WallShape[], edge: Segment, windingSign: number): Line {
  const direction = getDirection(edge.start, edge.end);
  const [shape] = shapes
    .filter(
      (candidate) => areParallel(candidate.direction, direction) && isWithinThickness(candidate, edge.start),
    )
    .sort((a, b) => getGapAlong(a, edge) - getGapAlong(b, edge));
  if (!shape || windingSign === 0) return { origin: edge.start, direction };
  return { origin: getSideLine(shape, scaleVector(getNormal(direction), windingSign)).origin, direction };
}

function projectOnLine(point: Point, { origin, direction }: Line): Point {
  return offsetPoint(origin, direction, getDistanceAlong(origin, direction, point));
}

/** Moves a chain's end that lies in a wall to the side of that wall from which the chain leaves. */
function trimEnd(shapes: WallShape[], point: Point, { origin, direction }: Line): Point {
  const probe = { start: point, end: point };
  const shape = shapes.find(
    (candidate) =>
      !areParallel(candidate.direction, direction) &&
      isWithinThickness(candidate, point) &&
      getGapAlong(candidate, probe) <= candidate.wall.thickness,
  );
  const line = { origin, direction };
  return (shape && intersectLines(line, getSideLine(shape, direction))) ?? projectOnLine(point, line);
}

function getWindingSign(points: Point[]): number {
  const area = getSignedArea(points);
  return Math.abs(area) < EPSILON ? 0 : Math.sign(area);
}

/** Rebuilds the chain from `firstPoint`, edge by edge. Directions and typed lengths stay as they are. */
function traceEdges(
  outline: Outline,
  lines: Line[],
  firstPoint: Point,
  findLastPoint: (line: Line) => Point,
) {
  const { points, lockedEdgeIndices } = outline;
  const tracedPoints = [firstPoint];
  for (let index = 0; index < points.length - 1; index++) {
    const line = { origin: tracedPoints[index], direction: lines[index].direction };
    const nextLine = lines[index + 1];
    if (lockedEdgeIndices.includes(index)) {
      tracedPoints.push(
        offsetPoint(line.origin, line.direction, getDistance(points[index], points[index + 1])),
      );
    } else if (nextLine) {
      tracedPoints.push(intersectLines(line, nextLine) ?? projectOnLine(points[index + 1], line));
    } else {
      tracedPoints.push(findLastPoint(line));
    }
  }
  return tracedPoints;
}

function getEdgeLines(shapes: WallShape[], chain: Point[], windingSign: number): Line[] {
  return chain.slice(1).map((end, index) => getEdgeLine(shapes, { start: chain[index], end }, windingSign));
}

/**
 * A finger cannot tell the two sides of a wall apart, but the winding of the outline can. Moves the edges of
 * an open inside outline by at most a wall's thickness, so that its walls continue or share existing ones.
 */
export function alignOpenOutline(floor: Floor, outline: Outline): Point[] {
  const { points } = outline;
  if (points.length < 2) return points;
  const shapes = getWallShapes(floor);
  const lines = getEdgeLines(shapes, points, getWindingSign(points));
  return traceEdges(outline, lines, trimEnd(shapes, points[0], lines[0]), ({ origin, direction }) =>
    trimEnd(shapes, points[points.length - 1], { origin, direction: scaleVector(direction, -1) }),
  );
}

/** Slides the first point along an untyped first edge, to square a closing edge that is nearly square. */
function squareClosingEdge({ points, lockedEdgeIndices }: Outline): Point[] {
  if (lockedEdgeIndices.includes(0)) return points;
  const firstLine = { origin: points[0], direction: getDirection(points[0], points[1]) };
  const ray = findAngleStepRay(points[points.length - 1], points[0], firstLine.direction, 0);
  return [(ray && intersectLines(ray, firstLine)) ?? points[0], ...points.slice(1)];
}

/** As `alignOpenOutline`, for an outline of at least three points that closes on its first point. */
export function alignClosedOutline(floor: Floor, outline: Outline): Point[] {
  const points = squareClosingEdge(outline);
  const lines = getEdgeLines(getWallShapes(floor), [...points, points[0]], getWindingSign(points));
  const firstPoint = intersectLines(lines[0], lines[lines.length - 1]) ?? points[0];
  return traceEdges({ ...outline, points }, lines, firstPoint, () => firstPoint);
}
