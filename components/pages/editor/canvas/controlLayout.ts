import { SIZES, SPACING } from '@/constants/theme';
import type { Bounds } from '@/domain/geometry/bounds';

/** Points that the hint takes at the top of the canvas, and the zoom controls at its foot. */
export const HINT_INSET = 40;
export const ZOOM_CONTROLS_INSET = SIZES.touchTarget + SPACING.sm;

/** Points. A lower strip of canvas, as above a keyboard, is left to the selection. */
const MIN_VISIBLE_HEIGHT = 260;

export function hasSpaceForControls({ minY, maxY }: Bounds): boolean {
  return maxY - minY >= MIN_VISIBLE_HEIGHT;
}
