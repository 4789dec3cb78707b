import type { Point } from '@/domain/geometry/vector';
import type { SymbolOutline } from '../symbolTracing';

/** In paint order. */
export const JOINERY_PAINTS = [
  'swingArea',
  'frame',
  'guide',
  'overhead',
  'leaf',
  'solidLeaf',
  'glass',
  'divider',
] as const;
export type JoineryPaint = (typeof JOINERY_PAINTS)[number];

/**
 * Metres from the opening's centre. The wall runs along x with the hinge side at -x, and +y is the swing side,
 * or a window's room side.
 */
export type JoineryShape = SymbolOutline & { paint: JoineryPaint };

/** Half of the opening's width, and half of its wall's thickness. */
export type OpeningExtent = { halfWidth: number; halfThickness: number };

const ARROW_HEAD_SIZE = 0.06;
const ARCH_SEGMENT_COUNT = 12;
const ARCH_RISE = 0.16;

export function createPolyline(paint: JoineryPaint, points: Point[]): JoineryShape {
  return { paint, points, isClosed: false };
}

export function createLine(
  paint: JoineryPaint,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): JoineryShape {
  return createPolyline(paint, [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);
}

/** The corners may be given in any order. */
export function createRectangle(
  paint: JoineryPaint,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): JoineryShape {
  const [left, right] = x1 < x2 ? [x1, x2] : [x2, x1];
  const [top, bottom] = y1 < y2 ? [y1, y2] : [y2, y1];
  const points = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { paint, points, isClosed: true };
}

export function createFrame({ halfWidth, halfThickness }: OpeningExtent): JoineryShape {
  return createRectangle('frame', -halfWidth, -halfThickness, halfWidth, halfThickness);
}

/** An arrow along the wall that points at `tipX`. */
export function createSlideArrow(tailX: number, tipX: number, y: number): JoineryShape[] {
  const barbX = tipX + Math.sign(tailX - tipX) * ARROW_HEAD_SIZE;
  const head = [
    { x: barbX, y: y - ARROW_HEAD_SIZE / 2 },
    { x: tipX, y },
    { x: barbX, y: y + ARROW_HEAD_SIZE / 2 },
  ];
  return [createLine('guide', tailX, y, tipX, y), createPolyline('guide', head)];
}

/** The head of an arch, folded down onto the plan beside the wall. */
export function createArch({ halfWidth, halfThickness }: OpeningExtent): JoineryShape {
  const points = Array.from({ length: ARCH_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (Math.PI * index) / ARCH_SEGMENT_COUNT;
    return { x: halfWidth * Math.cos(angle), y: halfThickness + ARCH_RISE * Math.sin(angle) };
  });
  return createPolyline('overhead', points);
}

/** Returns the `partCount - 1` positions that divide `start` to `end` into equal parts. */
export function getDivisions(start: number, end: number, partCount: number): number[] {
  return Array.from(
    { length: Math.max(partCount - 1, 0) },
    (_, index) => start + ((end - start) * (index + 1)) / partCount,
  );
}
