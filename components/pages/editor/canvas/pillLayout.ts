import { TYPOGRAPHY } from '@/constants/theme';
import { rotateVector } from '@/domain/geometry/angle';
import { doBoundsOverlap, isPointInBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getDistance, subtractVectors } from '@/domain/geometry/vector';
import { measureTextWidth } from '@/rendering/drawing';
import { PLAN_COLORS } from '@/rendering/drawing/planStyle';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';

export type Pill = {
  center: ScreenPoint;
  text: string;
  variant: 'solid' | 'outlined';
  /** Clockwise rotation about the centre. */
  angleDeg?: number;
  /** Adds a lock glyph after the text. */
  isLocked?: boolean;
};

type PillContent = Pick<Pill, 'text' | 'isLocked'>;

export const PILL_HEIGHT = 24;
export const PILL_LOCK_WIDTH = 20;

const PILL_PADDING = 10;
const PILL_TEXT_STYLE = {
  fontSize: TYPOGRAPHY.captionStrong.fontSize,
  fontWeight: 'medium',
  color: PLAN_COLORS.selectionText,
} as const;

/** Points that a fingertip hides on each side of the touch position. */
const FINGER_RADIUS = 28;
const EDGE_MARGIN = 4;

export function getPillWidth({ text, isLocked }: PillContent): number {
  return (
    Math.ceil(measureTextWidth(text, PILL_TEXT_STYLE)) + 2 * PILL_PADDING + (isLocked ? PILL_LOCK_WIDTH : 0)
  );
}

/** Ignores `angleDeg`. */
export function getPillBounds(pill: PillContent & Pick<Pill, 'center'>): Bounds {
  const { x, y } = pill.center;
  const halfWidth = getPillWidth(pill) / 2;
  return { minX: x - halfWidth, minY: y - PILL_HEIGHT / 2, maxX: x + halfWidth, maxY: y + PILL_HEIGHT / 2 };
}

/** Returns `point` relative to the centre of `pill`, with x along its text. */
export function toPillPoint(point: ScreenPoint, pill: Pill): ScreenPoint {
  return rotateVector(subtractVectors(point, pill.center), -(pill.angleDeg ?? 0));
}

/** Moves an upright `pill` into `visibleBounds`, and by the shortest way out from under `finger` and its hand. */
export function placeReadout(pill: Pill, finger: ScreenPoint | null, visibleBounds: Bounds): Pill {
  const halfWidth = getPillWidth(pill) / 2 + EDGE_MARGIN;
  const halfHeight = PILL_HEIGHT / 2 + EDGE_MARGIN;
  const area = {
    minX: visibleBounds.minX + halfWidth,
    minY: visibleBounds.minY + halfHeight,
    maxX: visibleBounds.maxX - halfWidth,
    maxY: visibleBounds.maxY - halfHeight,
  };
  const center = {
    x: clamp(pill.center.x, area.minX, area.maxX),
    y: clamp(pill.center.y, area.minY, area.maxY),
  };
  const clearanceX = FINGER_RADIUS + halfWidth;
  const clearanceY = FINGER_RADIUS + halfHeight;
  if (!finger || Math.abs(center.x - finger.x) >= clearanceX || Math.abs(center.y - finger.y) >= clearanceY) {
    return { ...pill, center };
  }
  const above = { x: center.x, y: finger.y - clearanceY };
  const sides = [-clearanceX, clearanceX].map((offset) => ({ x: finger.x + offset, y: center.y }));
  // A pill that crossed to the far side of a dragged wall would seem to measure the other room.
  const [clearCenter = above] = (center.y > finger.y ? sides : [above, ...sides])
    .filter((candidate) => isPointInBounds(candidate, area))
    .sort((a, b) => getDistance(a, center) - getDistance(b, center));
  return { ...pill, center: clearCenter };
}

/** Keeps the upright `pills` that no earlier one overlaps. */
export function dropOverlappingPills(pills: Pill[]): Pill[] {
  const keptPills: Pill[] = [];
  for (const pill of pills) {
    const bounds = getPillBounds(pill);
    if (!keptPills.some((other) => doBoundsOverlap(bounds, getPillBounds(other)))) keptPills.push(pill);
  }
  return keptPills;
}

/** Moves each of the upright `pills` that an earlier one overlaps to just below that one. */
export function stackOverlappingPills(pills: Pill[]): Pill[] {
  const placedPills: Pill[] = [];
  for (const pill of pills) {
    const obstacle = placedPills.find((other) => doBoundsOverlap(getPillBounds(pill), getPillBounds(other)));
    const y = obstacle ? obstacle.center.y + PILL_HEIGHT + EDGE_MARGIN : pill.center.y;
    placedPills.push({ ...pill, center: { x: pill.center.x, y } });
  }
  return placedPills;
}
