import { clipSegment } from '@/domain/geometry/clipSegment';
import type { Segment } from '@/domain/geometry/segment';
import { getDistance, getMidpoint, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import { getPillWidth, PILL_HEIGHT, placeReadout } from '../pillLayout';
import type { Pill } from '../pillLayout';
import type { StrokeKind } from './strokeStyles';
import type { Annotations, AnnotationView, Stroke } from './types';

/** Points. */
const READOUT_GAP = 8;
const EXTENSION_OVERSHOOT = 5;
const DISTANCE_LINE_OFFSET = READOUT_GAP + PILL_HEIGHT / 2;

/** Metres. A shorter distance is displayed as 0.00 and gets no dimension. */
export const MIN_DISPLAYED_DISTANCE = 0.005;

export function toScreenSegment({ start, end }: Segment, transform: ViewTransform): Segment {
  return { start: toScreenPoint(start, transform), end: toScreenPoint(end, transform) };
}

export function createStroke(
  kind: StrokeKind,
  points: Point[],
  transform: ViewTransform,
  isClosed = false,
): Stroke {
  return { kind, points: points.map((point) => toScreenPoint(point, transform)), isClosed };
}

export function annotateGuides(guides: Segment[], { transform }: AnnotationView): Partial<Annotations> {
  return { strokes: guides.map(({ start, end }) => createStroke('guide', [start, end], transform)) };
}

/** Returns the middle of the visible part of `screenSegment`, so that a long wall keeps its pill in view. */
export function getVisibleMidpoint(screenSegment: Segment, { visibleBounds }: AnnotationView): ScreenPoint {
  const { start, end } = clipSegment(screenSegment, visibleBounds) ?? screenSegment;
  return getMidpoint(start, end);
}

type ReadoutOptions = {
  /** Unit vector from the edge towards the pill. */
  side: Point;
  variant: Pill['variant'];
  finger: ScreenPoint | null;
  isLocked?: boolean;
};

/** An upright pill with the length of `edge`, beside that edge and clear of the finger. */
export function createReadout(edge: Segment, options: ReadoutOptions, view: AnnotationView): Pill {
  const { side, variant, finger, isLocked } = options;
  const content = { text: view.formatLength(getDistance(edge.start, edge.end)), isLocked };
  const halfExtent = (Math.abs(side.x) * getPillWidth(content) + Math.abs(side.y) * PILL_HEIGHT) / 2;
  const screenEdge = toScreenSegment(edge, view.transform);
  const midpoint = getVisibleMidpoint(screenEdge, view);
  const pill = { ...content, variant, center: offsetPoint(midpoint, side, halfExtent + READOUT_GAP) };
  const isShown = finger !== null || clipSegment(screenEdge, view.visibleBounds) !== null;
  return isShown ? placeReadout(pill, finger, view.visibleBounds) : pill;
}

/** A dimension line `offset` points from `screenSegment` towards `side`, with its two extension lines. */
export function createDimensionStrokes({ start, end }: Segment, side: Point, offset: number): Stroke[] {
  return [
    [offsetPoint(start, side, offset), offsetPoint(end, side, offset)],
    [start, offsetPoint(start, side, offset + EXTENSION_OVERSHOOT)],
    [end, offsetPoint(end, side, offset + EXTENSION_OVERSHOOT)],
  ].map((points) => ({ kind: 'dimension', points }));
}

/** A dimension line and its pill along `edge`, on the `side` where the length is measured. */
export function annotateDistance(
  edge: Segment,
  { side, finger }: Pick<ReadoutOptions, 'side' | 'finger'>,
  view: AnnotationView,
): Partial<Annotations> {
  if (getDistance(edge.start, edge.end) < MIN_DISPLAYED_DISTANCE) return {};

  return {
    strokes: createDimensionStrokes(toScreenSegment(edge, view.transform), side, DISTANCE_LINE_OFFSET),
    pills: [createReadout(edge, { side, finger, variant: 'outlined' }, view)],
  };
}
