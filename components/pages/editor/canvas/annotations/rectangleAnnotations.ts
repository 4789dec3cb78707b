import { getSignedArea } from '@/domain/geometry/polygon';
import { getMidpoint } from '@/domain/geometry/vector';
import type { SnappedRectangle } from '@/domain/plan/snapping/snapRectangle';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { CanvasPointer } from '../../tools/types';
import { getPillWidth, PILL_HEIGHT } from '../pillLayout';
import type { Pill } from '../pillLayout';
import { annotateGuides, createReadout, createStroke } from './measurements';
import { mergeAnnotations } from './types';
import type { Annotations, AnnotationView } from './types';

type RectangleView = AnnotationView & { formatArea: (squareMetres: number) => string };

/** Points of floor that must stay free around the area pill. */
const AREA_PILL_MARGIN = 40;

function createAreaPills({ corners, width, depth }: SnappedRectangle, view: RectangleView): Pill[] {
  const { scale } = view.transform;
  const center = toScreenPoint(getMidpoint(corners[0], corners[2]), view.transform);
  const pill: Pill = { center, text: view.formatArea(getSignedArea(corners)), variant: 'outlined' };
  const freeSize = Math.min(width * scale - getPillWidth(pill), depth * scale - PILL_HEIGHT);
  return freeSize >= AREA_PILL_MARGIN ? [pill] : [];
}

/** The width and depth show on the two edges that meet at the start corner, away from the finger. */
export function annotateRectangle(
  rectangle: SnappedRectangle,
  { start, finger }: { start: CanvasPointer; finger: CanvasPointer },
  view: RectangleView,
): Annotations {
  const { corners, guides } = rectangle;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const isDownwards = finger.plan.y >= start.plan.y;
  const isRightwards = finger.plan.x >= start.plan.x;
  const widthEdge = isDownwards ? { start: topLeft, end: topRight } : { start: bottomLeft, end: bottomRight };
  const depthEdge = isRightwards
    ? { start: topLeft, end: bottomLeft }
    : { start: topRight, end: bottomRight };
  const options = { variant: 'solid', finger: finger.screen } as const;
  return mergeAnnotations([
    annotateGuides(guides, view),
    {
      strokes: [
        createStroke('area', corners, view.transform, true),
        createStroke('outline', corners, view.transform, true),
      ],
      pills: [
        createReadout(widthEdge, { ...options, side: { x: 0, y: isDownwards ? -1 : 1 } }, view),
        createReadout(depthEdge, { ...options, side: { x: isRightwards ? -1 : 1, y: 0 } }, view),
        ...createAreaPills(rectangle, view),
      ],
    },
  ]);
}
