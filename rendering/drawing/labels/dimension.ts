import { getAngleDeg } from '@/domain/geometry/angle';
import { createSegmentBox } from '@/domain/geometry/orientedBox';
import { getDirection, getDistance, getMidpoint, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { DrawingLabel, LabelStyle } from '../drawingTypes';
import { formatPair, traceScreenLine } from '../pathData';
import type { ScreenPoint } from '../viewTransform';
import type { Annotations } from './annotations';
import { canPlaceLabel, createObstacle, createUprightObstacle, overlapsAny } from './labelSpace';
import type { LabelSpace, Obstacle } from './labelSpace';
import { measureTextWidth } from './textMetrics';

/** Where a dimension's line runs. `start` and `end` are the measured span, in screen points. */
export type DimensionLine = {
  start: ScreenPoint;
  end: ScreenPoint;
  /** Unit vector from the span towards the line, which is `offset` away. */
  normal: Point;
  offset: number;
  /** Distances from `start` and from `end` at which their extension lines begin. Omitted where walls bound the span. */
  extensionGaps?: [number, number];
};

export type Dimension = {
  key: string;
  line: DimensionLine;
  /** Alternatives, the preferred one first. */
  texts: string[];
  style: LabelStyle;
  /** Lets text that is longer than the span stand beside the line. */
  allowsOverhang?: boolean;
  /** Leaves the dimension out rather than cover furniture with its label. */
  isOptional?: boolean;
  faceId?: string;
  constraintId?: string;
};

type DimensionLabel = {
  text: string;
  obstacle: Obstacle;
  /** In a gap of the line, rather than beside it. */
  isInline: boolean;
  /** Covers none of the space's `avoided` obstacles. */
  isClear: boolean;
};

type DimensionChoice = { dimension: Dimension; label: DimensionLabel };

/** Screen points. */
const TEXT_PADDING = 2;
const MIN_LINE_END_LENGTH = 2;
const TICK_HALF_SIZE = 2.5;
const EXTENSION_OVERSHOOT = 3;
const LOCK_WIDTH = 10;

/** Label positions in order of preference, as fractions of the free length on each side of the centre. */
const SLIDE_RATIOS = [0, -0.3, 0.3, -0.6, 0.6, -0.9, 0.9];
/** The same for a label beside the line, as fractions of half its width. */
const OVERHANG_RATIOS = [0, -0.5, 0.5, -1, 1];
/** A line within this slope of vertical always reads from the bottom up. */
const VERTICAL_TOLERANCE = 0.1;

/** Draws the dimension if its label has a position in `space`, and returns whether it has. */
export function placeDimension(annotations: Annotations, space: LabelSpace, dimension: Dimension): boolean {
  return addDimension(annotations, space, chooseDimension(space, [dimension]));
}

/** Draws `choice` unless it is null, and returns whether it has. */
export function addDimension(
  annotations: Annotations,
  space: LabelSpace,
  choice: DimensionChoice | null,
): boolean {
  if (!choice) return false;
  addDimensionLabel(annotations, space, choice);
  addDimensionLine(annotations, space, choice.dimension.line, choice.label);
  return true;
}

/** Returns the first of `alternatives` whose label is clear, or else the first whose label has a position. */
export function chooseDimension(space: LabelSpace, alternatives: Dimension[]): DimensionChoice | null {
  let fallback: DimensionChoice | null = null;
  for (let index = 0; index < alternatives.length; index++) {
    const dimension = alternatives[index];
    const label = findDimensionLabel(space, dimension);
    if (label?.isClear) return { dimension, label };
    if (label) fallback ??= { dimension, label };
  }
  return fallback;
}

/** Prefers a position clear of furniture and door swings, and otherwise takes the first possible one. */
function findDimensionLabel(space: LabelSpace, dimension: Dimension): DimensionLabel | null {
  const { line, style, allowsOverhang, isOptional } = dimension;
  const { start, end, normal, offset } = line;
  const { text, halfWidth, freeLength } = chooseText(dimension);
  const isInline = freeLength >= 0;
  if (!isInline && !allowsOverhang) return null;
  const axis = getReadingDirection(start, end);
  const halfDepth = style.fontSize / 2 + 1;
  const origin = offsetPoint(
    getMidpoint(start, end),
    normal,
    isInline ? offset : offset + halfDepth + TICK_HALF_SIZE,
  );
  const ratios = isInline ? SLIDE_RATIOS : OVERHANG_RATIOS;
  let fallback: DimensionLabel | null = null;
  for (let index = 0; index < ratios.length; index++) {
    const center = offsetPoint(origin, axis, ratios[index] * (isInline ? freeLength : halfWidth));
    const obstacle = createObstacle({ center, axis, halfWidth, halfDepth });
    const isClear = !overlapsAny(obstacle, space.avoided);
    if (!isClear && (fallback || isOptional)) continue;
    if (!canPlaceLabel(space, obstacle)) continue;
    if (isClear) return { text, obstacle, isInline, isClear };
    fallback = { text, obstacle, isInline, isClear };
  }
  return fallback;
}

/** Returns the first text that fits between the ticks, or else the last. `freeLength` remains on each side of it. */
function chooseText({ line, texts, style, constraintId }: Dimension) {
  const halfLength = getDistance(line.start, line.end) / 2;
  for (let index = 0; ; index++) {
    const text = texts[index];
    const halfWidth = (measureTextWidth(text, style) + (constraintId ? LOCK_WIDTH : 0)) / 2 + TEXT_PADDING;
    const freeLength = halfLength - halfWidth - MIN_LINE_END_LENGTH;
    if (freeLength >= 0 || index === texts.length - 1) return { text, halfWidth, freeLength };
  }
}

export function addDimensionLabel(
  annotations: Annotations,
  space: LabelSpace,
  { dimension, label: { text, obstacle } }: DimensionChoice,
): void {
  const { key, style, faceId, constraintId } = dimension;
  const { center, axis, halfWidth } = obstacle.box;
  const { x, y } = constraintId ? offsetPoint(center, axis, -LOCK_WIDTH / 2) : center;
  const label: DrawingLabel = {
    key,
    text,
    x,
    y,
    angleDeg: getAngleDeg(axis),
    style,
    hitBox: obstacle.bounds,
    faceId,
  };
  if (constraintId) {
    const lockCenter = offsetPoint(center, axis, halfWidth - LOCK_WIDTH / 2 - TEXT_PADDING / 2);
    addLockGlyph(annotations, lockCenter);
    label.constraintId = constraintId;
    label.lockBox = createUprightObstacle(lockCenter, LOCK_WIDTH, LOCK_WIDTH).bounds;
  }
  annotations.labels.push(label);
  space.labels.push(obstacle);
}

/** Draws the line, with a gap for an inline `label`, and its ticks and extension lines. */
export function addDimensionLine(
  { marks }: Annotations,
  space: LabelSpace,
  { start, end, normal, offset, extensionGaps }: DimensionLine,
  label: DimensionLabel | null,
): void {
  const lineStart = offsetPoint(start, normal, offset);
  const lineEnd = offsetPoint(end, normal, offset);
  const addLine = (from: ScreenPoint, to: ScreenPoint) => {
    marks.add('dimensionLine', traceScreenLine(from, to));
    space.avoided.push(createObstacle(createSegmentBox({ start: from, end: to })));
  };
  if (label?.isInline) {
    const { center, halfWidth } = label.obstacle.box;
    const direction = getDirection(start, end);
    addLine(lineStart, offsetPoint(center, direction, -halfWidth));
    addLine(offsetPoint(center, direction, halfWidth), lineEnd);
  } else {
    addLine(lineStart, lineEnd);
  }
  const axis = getReadingDirection(start, end);
  const tick = { x: axis.x + axis.y, y: axis.y - axis.x };
  [lineStart, lineEnd].forEach((point, index) => {
    marks.add(
      'dimensionTick',
      traceScreenLine(offsetPoint(point, tick, -TICK_HALF_SIZE), offsetPoint(point, tick, TICK_HALF_SIZE)),
    );
    if (!extensionGaps) return;
    const extensionEnd = offsetPoint(point, normal, EXTENSION_OVERSHOOT);
    marks.add(
      'dimensionLine',
      traceScreenLine(offsetPoint(point, normal, extensionGaps[index] - offset), extensionEnd),
    );
  });
}

function getReadingDirection(start: ScreenPoint, end: ScreenPoint): Point {
  const direction = getDirection(start, end);
  const isReadable = Math.abs(direction.x) < VERTICAL_TOLERANCE ? direction.y < 0 : direction.x > 0;
  return isReadable ? direction : getDirection(end, start);
}

/** A padlock 6.4 points wide and 8.6 high. */
function addLockGlyph({ marks }: Annotations, { x, y }: ScreenPoint): void {
  const moveToCenter = 'M' + formatPair(x, y);
  marks.add('lockBody', moveToCenter + 'm-2.2 -1h4.4q1 0 1 1v3q0 1 -1 1h-4.4q-1 0 -1 -1v-3q0 -1 1 -1z');
  marks.add('lockShackle', moveToCenter + 'm-1.8 -1v-1.3a1.8 1.8 0 0 1 3.6 0v1.3');
}
