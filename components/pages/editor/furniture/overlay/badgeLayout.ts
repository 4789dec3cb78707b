import { TYPOGRAPHY } from '@/constants/theme';
import { doBoundsOverlap, expandBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { measureTextWidth } from '@/rendering/drawing/labels/textMetrics';
import { clamp } from '@/utils/numbers';

/** Sizes are in screen points. `x` and `y` are the badge's top-left corner. */
export type BadgeLayout = {
  x: number;
  y: number;
  width: number;
  /** Empty for a badge that has space only for its icon. */
  text: string;
  /** The side on which the badge points at its subject, and where along that side. */
  tailSide: 'top' | 'bottom' | 'none';
  tailX: number;
};

export const BADGE_HEIGHT = 26;
export const BADGE_ICON_SIZE = 14;
export const BADGE_ICON_GAP = 6;

const BADGE_PADDING = 11;
const ANCHOR_GAP = 9;
const EDGE_MARGIN = 4;
const TEXT_STYLE = { fontSize: TYPOGRAPHY.captionStrong.fontSize, fontWeight: 'medium' } as const;

function getBadgeBounds({ x, y, width }: BadgeLayout): Bounds {
  return { minX: x, minY: y, maxX: x + width, maxY: y + BADGE_HEIGHT };
}

/**
 * Puts a badge above or below `anchor`, in view and clear of `occupiedBounds`, which it then joins. With no
 * such position, only the badge's icon is shown, on the anchor.
 */
export function layOutBadge(
  text: string,
  anchor: Bounds,
  visibleBounds: Bounds,
  occupiedBounds: Bounds[],
): BadgeLayout {
  const center = getBoundsCenter(anchor);
  const width =
    Math.ceil(measureTextWidth(text, TEXT_STYLE)) + BADGE_ICON_SIZE + BADGE_ICON_GAP + 2 * BADGE_PADDING;
  const area = expandBounds(visibleBounds, -EDGE_MARGIN);
  const lefts = [center.x - width / 2, center.x - width + BADGE_HEIGHT / 2, center.x - BADGE_HEIGHT / 2];
  const rows = [
    { y: anchor.minY - ANCHOR_GAP - BADGE_HEIGHT, tailSide: 'bottom' },
    { y: anchor.maxY + ANCHOR_GAP, tailSide: 'top' },
    { y: center.y - BADGE_HEIGHT / 2, tailSide: 'none' },
    { y: anchor.minY - 2 * (ANCHOR_GAP + BADGE_HEIGHT), tailSide: 'bottom' },
    { y: anchor.maxY + 2 * ANCHOR_GAP + BADGE_HEIGHT, tailSide: 'top' },
  ] as const;

  for (const { y, tailSide } of rows) {
    if (y < area.minY || y + BADGE_HEIGHT > area.maxY) continue;
    for (const left of lefts) {
      const x = clamp(left, area.minX, area.maxX - width);
      const tailX = Math.round(clamp(center.x - x, BADGE_HEIGHT / 2, width - BADGE_HEIGHT / 2));
      const layout = { x, y, width, text, tailSide, tailX };
      const bounds = getBadgeBounds(layout);
      if (occupiedBounds.some((occupied) => doBoundsOverlap(occupied, bounds))) continue;
      occupiedBounds.push(bounds);
      return layout;
    }
  }
  return layOutIconBadge(anchor);
}

/** Sits on the anchor's top edge, where it hides neither a small overlap nor a room's name. */
export function layOutIconBadge(anchor: Bounds): BadgeLayout {
  const { x } = getBoundsCenter(anchor);
  return {
    x: x - BADGE_HEIGHT / 2,
    y: anchor.minY - BADGE_HEIGHT / 2,
    width: BADGE_HEIGHT,
    text: '',
    tailSide: 'none',
    tailX: 0,
  };
}
