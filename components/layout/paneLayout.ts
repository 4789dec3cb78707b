import type { Fold } from '@/services/windowLayout/types';

/** A rectangle in points from the window's top-left corner, usable as an absolute-position style. */
export type PaneFrame = { left: number; top: number; width: number; height: number };

export type PaneLayout =
  /** A portrait phone: panels are sheets over the canvas. */
  | { kind: 'compact' }
  /** Landscape or a tablet: the panel is a side pane. */
  | { kind: 'wide' }
  /** A spanned dual screen: the canvas takes `primary` and the panel `secondary`. */
  | { kind: 'spanned'; primary: PaneFrame; secondary: PaneFrame; isStacked: boolean };

const MIN_WIDE_WINDOW_WIDTH = 840;

export function getPaneLayout(
  { width, height }: { width: number; height: number },
  fold: Fold | null,
): PaneLayout {
  if (!fold?.isSeparating)
    return { kind: width > height || width >= MIN_WIDE_WINDOW_WIDTH ? 'wide' : 'compact' };

  if (fold.orientation === 'vertical') {
    const left = fold.x + fold.width;
    return {
      kind: 'spanned',
      isStacked: false,
      primary: { left: 0, top: 0, width: fold.x, height },
      secondary: { left, top: 0, width: width - left, height },
    };
  }
  const top = fold.y + fold.height;
  return {
    kind: 'spanned',
    isStacked: true,
    primary: { left: 0, top: 0, width, height: fold.y },
    secondary: { left: 0, top, width, height: height - top },
  };
}
