import { memo } from 'react';
import { DrawingSvg } from '@/components/common/DrawingSvg';
import { expandBounds, intersectBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { PathStyle } from '@/rendering/drawing/drawingTypes';
import { createPath } from '@/rendering/drawing/pathBatch';
import { traceRing } from '@/rendering/drawing/pathData';
import { PLAN_COLORS, PLAN_OPACITIES, PLAN_STROKES } from '@/rendering/drawing/planStyle';
import { toScreenBounds } from '@/rendering/drawing/viewTransform';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { OVERSCAN } from '../../canvas/overscan';
import { isErrorWarning } from './warningMarks';
import type { WarningMark } from './warningMarks';

type Props = { marks: WarningMark[]; transform: ViewTransform; visibleBounds: Bounds };

const WARNING_STYLE: PathStyle = {
  fill: PLAN_COLORS.warningFill,
  fillOpacity: PLAN_OPACITIES.warningFill,
  stroke: PLAN_COLORS.warningOutline,
  strokeWidth: PLAN_STROKES.warningOutline,
  strokeLinejoin: 'round',
};
const ERROR_STYLE: PathStyle = {
  ...WARNING_STYLE,
  fill: PLAN_COLORS.error,
  fillOpacity: 0.24,
  stroke: PLAN_COLORS.error,
};

/** Paints the marks in one Svg that is no larger than they are. */
export const WarningAreas = memo(function WarningAreas({ marks, transform, visibleBounds }: Props) {
  if (marks.length === 0) return null;
  const markBounds = toScreenBounds(marks.map(({ bounds }) => bounds).reduce(mergeBounds), transform);
  const clipBounds = intersectBounds(
    expandBounds(markBounds, PLAN_STROKES.warningOutline),
    expandBounds(visibleBounds, OVERSCAN),
  );
  if (!clipBounds) return null;

  const traceMarks = (isError: boolean) =>
    marks
      .filter(({ warning }) => isErrorWarning(warning) === isError)
      .flatMap(({ rings }) => rings.map((ring) => traceRing(ring, transform)))
      .join('');
  const paths = [
    ...createPath('warnings', traceMarks(false), WARNING_STYLE),
    ...createPath('errors', traceMarks(true), ERROR_STYLE),
  ];
  return (
    <DrawingSvg
      drawing={{ paths, labels: [], clipBounds }}
      width={visibleBounds.maxX}
      height={visibleBounds.maxY}
    />
  );
}, arePropsEqual);

/** A blocked door's area stays the same while the item moves, and is not repainted. */
function arePropsEqual(a: Props, b: Props): boolean {
  return (
    a.transform === b.transform &&
    a.visibleBounds === b.visibleBounds &&
    a.marks.length === b.marks.length &&
    a.marks.every((mark, index) => mark.rings === b.marks[index].rings)
  );
}
