import { TYPOGRAPHY } from '@/constants/theme';
import { rotateVector } from '@/domain/geometry/angle';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { subtractVectors } from '@/domain/geometry/vector';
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
const FINGER_RADIUS = 36;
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

/** Moves an upright `pill` into `visibleBounds`, and out from under `finger`. */
export function placeReadout(pill: Pill, finger: ScreenPoint | null, visibleBounds: Bounds): Pill {
  const halfWidth = getPillWidth(pill) / 2 + EDGE_MARGIN;
  const halfHeight = PILL_HEIGHT / 2 + EDGE_MARGIN;
  const x = clamp(pill.center.x, visibleBounds.minX + halfWidth, visibleBounds.maxX - halfWidth);
  const y = clamp(pill.center.y, visibleBounds.minY + halfHeight, visibleBounds.maxY - halfHeight);
  const clearanceX = FINGER_RADIUS + halfWidth;
  const clearanceY = FINGER_RADIUS + halfHeight;
  if (!finger || Math.abs(x - finger.x) >= clearanceX || Math.abs(y - finger.y) >= clearanceY) {
    return { ...pill, center: { x, y } };
  }
  if (finger.y - clearanceY - halfHeight >= visibleBounds.minY) {
    return { ...pill, center: { x, y: finger.y - clearanceY } };
  }
  const isSpaceOnLeft = finger.x - clearanceX - halfWidth >= visibleBounds.minX;
  return { ...pill, center: { x: finger.x + (isSpaceOnLeft ? -clearanceX : clearanceX), y } };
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
