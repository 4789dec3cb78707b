import { DrawingSvg } from '@/components/common/DrawingSvg';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Drawing } from '@/rendering/drawing/drawingTypes';
import { tracePolyline, traceRing } from '@/rendering/drawing/pathData';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';
import { MeasurementPill } from '../MeasurementPill';
import { OVERSCAN } from '../overscan';
import { HandleMarker } from './HandleMarker';
import { STROKE_MARGIN, STROKE_STYLES } from './strokeStyles';
import type { Annotations, Stroke } from './types';

const IDENTITY_TRANSFORM: ViewTransform = { scale: 1, offsetX: 0, offsetY: 0 };

export function AnnotationLayer({ annotations, size }: { annotations: Annotations; size: Size }) {
  const { strokes, pills, handles } = annotations;
  return (
    <>
      {strokes.length > 0 && <DrawingSvg drawing={buildStrokeDrawing(strokes, size)} {...size} />}
      {handles.map((handle, index) => (
        <HandleMarker key={index} handle={handle} />
      ))}
      {pills.map((pill, index) => (
        <MeasurementPill key={index} {...pill} />
      ))}
    </>
  );
}

/** The Svg covers only the strokes, and never more than the base drawing: an oversized one crashes Android. */
function getClipBounds(strokes: Stroke[], { width, height }: Size): Bounds {
  const bounds = expandBounds(getBounds(strokes.flatMap((stroke) => stroke.points)), STROKE_MARGIN);
  const clampTo = (value: number, length: number) => Math.round(clamp(value, -OVERSCAN, length + OVERSCAN));
  return {
    minX: clampTo(bounds.minX, width),
    minY: clampTo(bounds.minY, height),
    maxX: clampTo(bounds.maxX, width),
    maxY: clampTo(bounds.maxY, height),
  };
}

function buildStrokeDrawing(strokes: Stroke[], size: Size): Drawing {
  const paths = Object.entries(STROKE_STYLES).map(([kind, style]) => ({
    key: kind,
    style,
    data: strokes
      .filter((stroke) => stroke.kind === kind)
      .map(({ points, isClosed }) => (isClosed ? traceRing : tracePolyline)(points, IDENTITY_TRANSFORM))
      .join(''),
  }));
  return {
    paths: paths.filter(({ data }) => data !== ''),
    labels: [],
    clipBounds: getClipBounds(strokes, size),
  };
}
