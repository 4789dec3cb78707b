import { roundToStep } from '@/utils/numbers';
import { areDirectionsEqual } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import type { Point } from '../../geometry/vector';
import { findSnapMatch, getGuide } from './snapLines';
import type { SnapLine, SnapOptions } from './snapLines';

export type SnappedRectangle = {
  /** Inside corners, clockwise on screen from the top left. */
  corners: Point[];
  width: number;
  depth: number;
  guides: Segment[];
};

type Axis = 'x' | 'y';
type SnappedRange = { min: number; max: number; lines: SnapLine[] };

/** An edge snaps only to a wall side that faces the same way, so its wall coincides with that wall. */
function findEdgeLine(corner: Point, opposite: Point, axis: Axis, options: SnapOptions): SnapLine | null {
  const inwardNormal = { x: 0, y: 0, [axis]: opposite[axis] < corner[axis] ? -1 : 1 };
  const edge = { start: corner, end: { ...opposite, [axis]: corner[axis] } };
  return findSnapMatch(edge, options, (line) => areDirectionsEqual(line.normal, inwardNormal))?.line ?? null;
}

function snapRange(start: Point, end: Point, axis: Axis, options: SnapOptions): SnappedRange {
  const { lengthStep } = options.resolution;
  const startLine = findEdgeLine(start, end, axis, options);
  const endLine = findEdgeLine(end, start, axis, options);
  const roundFrom = (origin: number, value: number) => origin + roundToStep(value - origin, lengthStep);

  const startValue = startLine?.start[axis] ?? roundFrom(endLine?.start[axis] ?? 0, start[axis]);
  const endValue = endLine?.start[axis] ?? roundFrom(startValue, end[axis]);
  return {
    min: Math.min(startValue, endValue),
    max: Math.max(startValue, endValue),
    lines: [startLine, endLine].filter((line) => line !== null),
  };
}

/** Snaps the inside outline of a room dragged from `start` to `end`. `options.lines` are wall sides. */
export function snapRectangle(start: Point, end: Point, options: SnapOptions): SnappedRectangle {
  const xRange = snapRange(start, end, 'x', options);
  const yRange = snapRange(start, end, 'y', options);
  const corners = [
    { x: xRange.min, y: yRange.min },
    { x: xRange.max, y: yRange.min },
    { x: xRange.max, y: yRange.max },
    { x: xRange.min, y: yRange.max },
  ];
  const center = { x: (xRange.min + xRange.max) / 2, y: (yRange.min + yRange.max) / 2 };
  return {
    corners,
    width: xRange.max - xRange.min,
    depth: yRange.max - yRange.min,
    guides: [...xRange.lines, ...yRange.lines].map((line) => getGuide(line, center)),
  };
}
