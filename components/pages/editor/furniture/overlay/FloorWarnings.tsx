import { memo } from 'react';
import { findFurnitureItem, getFitWarnings } from '@/domain/furniture';
import { doBoundsOverlap, expandBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Floor } from '@/domain/plan/types';
import { toScreenBounds } from '@/rendering/drawing/viewTransform';
import { memoizeByIdentity } from '@/utils/memoize';
import { OVERSCAN } from '../../canvas/overscan';
import type { OverlayProps } from '../../canvas/overlayTypes';
import { useFurnitureTexts } from '../useFurnitureTexts';
import { layOutBadge, layOutIconBadge } from './badgeLayout';
import { WarningAreas } from './WarningAreas';
import { WarningBadge } from './WarningBadge';
import { createWarningMark, isErrorWarning } from './warningMarks';

type Props = Omit<OverlayProps, 'selection'> & {
  /** The selected or dragged item, whose warnings the selection layer draws. */
  activeItemId: string | undefined;
};

/** More badges would hide the plan. The room panel lists every warning. */
const MAX_BADGE_COUNT = 16;
const MAX_TEXT_BADGE_COUNT = 3;

const getFloorMarks = memoizeByIdentity((floor: Floor) =>
  getFitWarnings(floor).flatMap((warning) => {
    const item = findFurnitureItem(floor, warning.itemId);
    return item ? [createWarningMark(floor, warning, item)] : [];
  }),
);

/** The warnings that a drag does not change. Their text is hidden while an item is active. */
export const FloorWarnings = memo(function FloorWarnings({
  floor,
  transform,
  visibleBounds,
  activeItemId,
}: Props) {
  const { getBadgeText } = useFurnitureTexts();
  const drawnBounds = expandBounds(visibleBounds, OVERSCAN);
  const marks = getFloorMarks(floor).filter(
    ({ warning, bounds }) =>
      (activeItemId === undefined ||
        (warning.itemId !== activeItemId && warning.otherItemId !== activeItemId)) &&
      doBoundsOverlap(toScreenBounds(bounds, transform), drawnBounds),
  );
  const occupiedBounds: Bounds[] = [];
  const badges = marks
    .map((mark) => ({ ...mark, anchor: toScreenBounds(mark.bounds, transform) }))
    .filter(({ anchor }) => doBoundsOverlap(anchor, visibleBounds))
    .slice(0, MAX_BADGE_COUNT)
    .map(({ key, warning, anchor }, index) => {
      const hasText = activeItemId === undefined && index < MAX_TEXT_BADGE_COUNT;
      const layout = hasText
        ? layOutBadge(getBadgeText(warning), anchor, visibleBounds, occupiedBounds)
        : layOutIconBadge(anchor);
      return <WarningBadge key={key} {...layout} isError={isErrorWarning(warning)} />;
    });
  return (
    <>
      <WarningAreas marks={marks} transform={transform} visibleBounds={visibleBounds} />
      {badges}
    </>
  );
});
