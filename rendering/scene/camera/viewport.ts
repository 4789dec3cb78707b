export type ViewportInsets = { top: number; right: number; bottom: number; left: number };

/** The 3D view's size and the margins that controls cover, in points. */
export type Viewport = { width: number; height: number; insets: ViewportInsets };

export const NO_INSETS: ViewportInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Keeps the framing finite when controls cover almost the whole view. */
const MIN_VISIBLE_RATIO = 0.2;

export function getVisibleSize({ width, height, insets }: Viewport): { width: number; height: number } {
  return {
    width: Math.max(width - insets.left - insets.right, width * MIN_VISIBLE_RATIO),
    height: Math.max(height - insets.top - insets.bottom, height * MIN_VISIBLE_RATIO),
  };
}

/** Returns the offset of the uncovered region's centre from the view's centre, as ratios of the view's size. */
export function getLensShift({ width, height, insets }: Viewport): { shiftX: number; shiftY: number } {
  return {
    shiftX: (insets.left - insets.right) / (2 * width),
    shiftY: (insets.top - insets.bottom) / (2 * height),
  };
}
