import type { PaneLayout } from '@/components/layout/paneLayout';
import { SIZES, SPACING } from '@/constants/theme';
import { createUniformInsets } from '@/rendering/drawing/viewTransform';
import type { Insets, Size } from '@/rendering/drawing/viewTransform';
import type { SceneMode } from '@/rendering/scene/lighting';
import { TOOLBAR } from './viewerStyle';

export type StageLayout = {
  size: Size;
  paneKind: PaneLayout['kind'];
  /** The safe-area insets of the stage's own edges. */
  safeInsets: Insets;
};

type StageContents = {
  mode: SceneMode;
  isPanelOpen: boolean;
  /** The measured height of the material sheet. */
  sheetHeight: number;
};

/** Points. A lower stage is a phone in landscape, whose toolbar is a rail at the side. */
const MIN_TALL_STAGE_HEIGHT = 420;
const FRAMING_MARGIN = SPACING.sm;

export function isStageShort({ size, paneKind }: StageLayout): boolean {
  return paneKind === 'wide' && size.height < MIN_TALL_STAGE_HEIGHT;
}

export function getSidePaneWidth({ safeInsets }: StageLayout): number {
  return SIZES.sidePane + safeInsets.right;
}

/** Returns the margins of the stage that the camera keeps the home out of. */
export function getStageInsets(layout: StageLayout, contents: StageContents): Insets {
  const { paneKind, safeInsets } = layout;
  const insets = contents.mode === 'walk' ? createUniformInsets(0) : getDollhouseInsets(layout);
  if (!contents.isPanelOpen || paneKind === 'spanned') return insets;
  return paneKind === 'compact'
    ? { ...insets, bottom: contents.sheetHeight }
    : {
        ...insets,
        right: getSidePaneWidth(layout) + FRAMING_MARGIN,
        bottom: Math.min(insets.bottom, safeInsets.bottom + FRAMING_MARGIN),
      };
}

function getDollhouseInsets(layout: StageLayout): Insets {
  const { top, right, bottom, left } = layout.safeInsets;
  const insets = {
    top: top + FRAMING_MARGIN,
    right: right + FRAMING_MARGIN,
    bottom: bottom + FRAMING_MARGIN,
    left: left + FRAMING_MARGIN,
  };
  if (layout.paneKind === 'spanned') return insets;
  // In landscape the home is a diamond, which leaves the top-left corner free for the mode tabs.
  if (isStageShort(layout)) return { ...insets, right: insets.right + TOOLBAR.railWidth + SPACING.md };
  return {
    ...insets,
    top: insets.top + SIZES.touchTarget + SPACING.md,
    bottom: insets.bottom + TOOLBAR.itemSize + SPACING.md,
  };
}
