/** Proportions that an item's 3D model and its plan symbol share. */
import { traceArc } from '../parts/outline';
import {
  countParts,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  splitRange,
  takeStart,
} from '../parts/range';
import type { Point2, Range } from '../parts/range';

/** Below this fraction of its catalogue size an item is scaled down, since its fixed parts no longer fit. */
const MIN_LAYOUT_FRACTION = 0.62;

export function getLayoutLength(length: number, defaultLength: number): number {
  return Math.max(length, defaultLength * MIN_LAYOUT_FRACTION);
}

export const SOFA_BACK_DEPTH = 0.16;
const COUNTER_DEPTH = 0.6;
export const ISLAND_OVERHANG = 0.28;

export function getArmWidth(x: Range): number {
  return Math.min(0.18, getLength(x) * 0.17);
}

export function splitSeats(x: Range): Range[] {
  return splitRange(x, countParts(x, 0.63, 8));
}

/** Returns the depth of the straight run of a sofa that has a chaise or a return. */
export function getSofaRunDepth(range: Range): number {
  return Math.min(0.95, getLength(range) * 0.62);
}

/** Returns the depth of one arm of an L-shaped counter or desk. */
export function getCornerRunDepth(x: Range, z: Range): number {
  return Math.min(COUNTER_DEPTH, Math.min(getLength(x), getLength(z)) * 0.7);
}

export function splitPillows(x: Range): Range[] {
  return splitRange(insetRange(x, 0.08), countParts(x, 0.78, 6), 0.04);
}

export function countDoors(x: Range): number {
  return countParts(x, 0.52, 12);
}

/** Returns the centres of the plates on a dining table. */
export function getPlateCenters(x: Range, z: Range): Point2[] {
  const seats = splitRange(insetRange(x, 0.08), countParts(x, 0.62, 6));
  const rows = getLength(z) < 0.7 ? [getCenter(z)] : insetRange(z, 0.18);
  return seats.flatMap((seat) => rows.map((row): Point2 => [getCenter(seat), row]));
}

/** Returns `count` points evenly spaced around an ellipse. */
export function getRingPoints(x: Range, z: Range, count: number): Point2[] {
  const center: Point2 = [getCenter(x), getCenter(z)];
  const angles = [180 / count, 360 + 180 / count] as const;
  return traceArc({
    center,
    radius: getLength(x) / 2,
    radiusV: getLength(z) / 2,
    angles,
    segmentCount: count,
  }).slice(1);
}

/** Returns the four burners of a hob, or six of a wide one. */
export function getBurners(x: Range, z: Range): { center: Point2; radius: number }[] {
  const columns = splitRange(insetRange(x, 0.02), getLength(x) > 0.85 ? 3 : 2);
  const rows = splitRange(insetRange(z, 0.02), 2);
  const maxRadius = Math.min(getLength(columns[0]), getLength(rows[0])) * 0.42;
  return columns.flatMap((column, columnIndex) =>
    rows.map((row, rowIndex) => ({
      center: [getCenter(column), getCenter(row)] as const,
      radius: maxRadius * ((columnIndex + rowIndex) % 2 === 0 ? 0.75 : 1),
    })),
  );
}

/** Returns an L whose arms of `runDepth` lie along the back and the left. */
export function traceCornerRun(x: Range, z: Range, runDepth: number): Point2[] {
  const innerX = x[0] + runDepth;
  const innerZ = z[0] + runDepth;
  return [
    [x[0], z[0]],
    [x[1], z[0]],
    [x[1], innerZ],
    [innerX, innerZ],
    [innerX, z[1]],
    [x[0], z[1]],
  ];
}

/** Returns a rectangle whose front right corner is rounded over `fraction` of each side. */
export function traceQuadrant(x: Range, z: Range, fraction: number): Point2[] {
  const radius = getLength(x) * fraction;
  const radiusV = getLength(z) * fraction;
  const arc = traceArc({
    center: [x[1] - radius, z[1] - radiusV],
    radius,
    radiusV,
    angles: [0, 90],
    segmentCount: 7,
  });
  return [[x[0], z[0]], [x[1], z[0]], ...arc, [x[0], z[1]]];
}

const GRAND_PIANO_OUTLINE: Point2[] = [
  [0, 1],
  [0, 0.16],
  [0.04, 0.06],
  [0.14, 0.01],
  [0.28, 0],
  [0.42, 0.04],
  [0.52, 0.14],
  [0.58, 0.32],
  [0.67, 0.48],
  [0.8, 0.57],
  [0.94, 0.64],
  [1, 0.76],
  [1, 1],
];

export function traceGrandPiano(x: Range, z: Range): Point2[] {
  return GRAND_PIANO_OUTLINE.map(([u, v]) => [interpolateRange(x, u), interpolateRange(z, v)]);
}

/** Returns the span of a sink's bowls, which leaves a drainer on the right. */
export function getSinkRange(x: Range, bowlCount: number): Range {
  return takeStart(insetRange(x, 0.08), Math.min(0.44 * bowlCount, getLength(x) * (0.42 + 0.1 * bowlCount)));
}

export function countDividerPanels(x: Range): number {
  return Math.max(2, countParts(x, 0.38, 12));
}

/** Returns a board whose nose points to the left. */
export function traceIroningBoard(x: Range, z: Range): Point2[] {
  const noseLength = getLength(x) * 0.36;
  const nose = traceArc({
    center: [x[0] + noseLength, 0],
    radius: noseLength,
    radiusV: z[1],
    angles: [90, 270],
    segmentCount: 8,
  });
  return [...nose, [x[1], z[0]], [x[1], z[1]]];
}
