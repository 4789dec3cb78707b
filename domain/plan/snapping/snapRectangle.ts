import { roundToStep } from '@/utils/numbers';
import { areDirectionsEqual } from '../../geometry/direction';
import { intersectLines } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import { getDotProduct, getMidpoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { MIN_FOLLOWED_COSINE, findSnapMatch, getGapAlong, getGuide } from './snapLines';
import type { SnapLine, SnapOptions } from './snapLines';

export type SnappedRectangle = {
  /** Inside corners, clockwise on screen from the top left. Square, except along an out-of-square wall. */
  corners: Point[];
  width: number;
  depth: number;
  guides: Segment[];
};

type Axis = 'x' | 'y';
/** `position` is the coordinate at which the edge starts; `line` is the wall side that it follows. */
type SnappedEdge = { position: number; line: SnapLine | null };

/** An edge snaps only to a wall side that faces the same way, so its wall coincides with that wall. */
function findEdgeLine(corner: Point, opposite: Point, axis: Axis, options: SnapOptions): SnapLine | null {
  const inwardNormal = { x: 0, y: 0, [axis]: opposite[axis] < corner[axis] ? -1 : 1 };
  const edge = { start: corner, end: { ...opposite, [axis]: corner[axis] } };
  const isCandidate = (line: SnapLine) =>
    areDirectionsEqual(line.normal, inwardNormal) ||
    (getDotProduct(line.normal, inwardNormal) >= MIN_FOLLOWED_COSINE &&
      getGapAlong(line, edge) <= options.resolution.contactTolerance);
  return findSnapMatch(edge, options, isCandidate)?.line ?? null;
}

/** Returns the `axis` coordinate at which `line` passes `point`. */
function getPositionAt(line: SnapLine, point: Point, axis: Axis): number {
  const otherAxis = axis === 'x' ? 'y' : 'x';
  const slope = line.direction[axis] / line.direction[otherAxis];
  return line.start[axis] + (point[otherAxis] - line.start[otherAxis]) * slope;
}

/** Returns the two edges that bound the rectangle along `axis`, in ascending order. */
function snapEdges(start: Point, end: Point, axis: Axis, options: SnapOptions): SnappedEdge[] {
  const { lengthStep } = options.resolution;
  const startLine = findEdgeLine(start, end, axis, options);
  const endLine = findEdgeLine(end, start, axis, options);
  const snappedStart = startLine && getPositionAt(startLine, start, axis);
  const snappedEnd = endLine && getPositionAt(endLine, start, axis);
  const roundFrom = (origin: number, value: number) => origin + roundToStep(value - origin, lengthStep);

  const startPosition = snappedStart ?? roundFrom(snappedEnd ?? 0, start[axis]);
  const endPosition = snappedEnd ?? roundFrom(startPosition, end[axis]);
  return [
    { position: startPosition, line: startLine },
    { position: endPosition, line: endLine },
  ].sort((a, b) => a.position - b.position);
}

function getCorner(xEdge: SnappedEdge, yEdge: SnappedEdge): Point {
  const corner = { x: xEdge.position, y: yEdge.position };
  const toLine = ({ line }: SnappedEdge, direction: Point) =>
    line ? { origin: line.start, direction: line.direction } : { origin: corner, direction };
  return intersectLines(toLine(xEdge, { x: 0, y: 1 }), toLine(yEdge, { x: 1, y: 0 })) ?? corner;
}

/** Snaps the inside outline of a room dragged from `start` to `end`. `options.lines` are wall sides. */
export function snapRectangle(start: Point, end: Point, options: SnapOptions): SnappedRectangle {
  const [left, right] = snapEdges(start, end, 'x', options);
  const [top, bottom] = snapEdges(start, end, 'y', options);
  const corners = [
    getCorner(left, top),
    getCorner(right, top),
    getCorner(right, bottom),
    getCorner(left, bottom),
  ];
  const center = getMidpoint(corners[0], corners[2]);
  return {
    corners,
    width: right.position - left.position,
    depth: bottom.position - top.position,
    guides: [left, right, top, bottom].flatMap(({ line }) => (line ? getGuide(line, center) : [])),
  };
}
