import { fromBoxPoint } from '@/domain/geometry/orientedBox';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { DrawingLabel, DrawingPath, PathStyle } from '../drawingTypes';
import { createPath, PathBatch } from '../pathBatch';
import { formatPair } from '../pathData';
import { PLAN_COLORS, PLAN_OPACITIES, PLAN_STROKES } from '../planStyle';
import { overlapsAny } from './labelSpace';
import type { LabelSpace } from './labelSpace';

const LINE_STYLES = {
  dimensionLine: { stroke: PLAN_COLORS.dimensionLine, strokeWidth: PLAN_STROKES.dimensionLine },
  dimensionTick: { stroke: PLAN_COLORS.dimensionText, strokeWidth: PLAN_STROKES.dimensionTick },
} satisfies Record<string, PathStyle>;

/** In paint order. */
const OVERLAY_STYLES = {
  lockBody: { fill: PLAN_COLORS.selectionText },
  lockShackle: { stroke: PLAN_COLORS.selectionText, strokeWidth: PLAN_STROKES.lockShackle },
  openingMarker: {
    fill: PLAN_COLORS.paper,
    stroke: PLAN_COLORS.openingText,
    strokeWidth: PLAN_STROKES.marker,
  },
  noteMarker: {
    fill: PLAN_COLORS.paper,
    stroke: PLAN_COLORS.dimensionText,
    strokeWidth: PLAN_STROKES.marker,
  },
  tableRule: { stroke: PLAN_COLORS.gridMajor, strokeWidth: PLAN_STROKES.dimensionLine },
  scaleBarFill: { fill: PLAN_COLORS.wall },
  scaleBarOutline: { stroke: PLAN_COLORS.wall, strokeWidth: PLAN_STROKES.windowFrame },
} satisfies Record<string, PathStyle>;

type AnnotationPaint = keyof typeof LINE_STYLES | keyof typeof OVERLAY_STYLES;

/** The text of a drawing and the marks that belong to it, as they are laid out. */
export type Annotations = {
  labels: DrawingLabel[];
  marks: PathBatch<AnnotationPaint>;
  /** By colour. */
  backdrops: PathBatch<string>;
};

const BACKDROP_RADIUS = 4;

export function createAnnotations(): Annotations {
  return { labels: [], marks: new PathBatch(), backdrops: new PathBatch() };
}

/** Returns the dimension lines apart from the other marks, so that the canvas can draw them under the furniture. */
export function buildAnnotationPaths({ marks, backdrops }: Annotations): {
  lines: DrawingPath[];
  overlays: DrawingPath[];
} {
  const createPaths = (styles: Partial<Record<AnnotationPaint, PathStyle>>) =>
    Object.entries(styles).flatMap(([paint, style]) =>
      createPath(paint, marks.getData(paint as AnnotationPaint), style),
    );
  const backdropPaths = backdrops.getPaints().flatMap((fill) =>
    createPath(`backdrop-${fill}`, backdrops.getData(fill), {
      fill,
      fillOpacity: PLAN_OPACITIES.labelBackdrop,
    }),
  );
  return { lines: createPaths(LINE_STYLES), overlays: backdropPaths.concat(createPaths(OVERLAY_STYLES)) };
}

/** Call once the space is laid out: a later dimension line may cross an earlier label. */
export function addBackdrops({ backdrops }: Annotations, space: LabelSpace): void {
  space.labels.forEach((label) => {
    if (overlapsAny(label, space.avoided))
      backdrops.add(space.backdropColor, traceRoundedBox(label.box, BACKDROP_RADIUS));
  });
}

export function traceRoundedBox(box: OrientedBox, radius: number): string {
  const { halfWidth, halfDepth } = box;
  const formatPoint = (x: number, y: number) => {
    const point = fromBoxPoint(box, { x, y });
    return formatPair(point.x, point.y);
  };
  const arc = `A${formatPair(radius, radius)} 0 0 1 `;
  const [innerX, innerY] = [halfWidth - radius, halfDepth - radius];
  return (
    `M${formatPoint(innerX, -halfDepth)}${arc}${formatPoint(halfWidth, -innerY)}` +
    `L${formatPoint(halfWidth, innerY)}${arc}${formatPoint(innerX, halfDepth)}` +
    `L${formatPoint(-innerX, halfDepth)}${arc}${formatPoint(-halfWidth, innerY)}` +
    `L${formatPoint(-halfWidth, -innerY)}${arc}${formatPoint(-innerX, -halfDepth)}Z`
  );
}
