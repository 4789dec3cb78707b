import { DrawingSvg } from '@/components/common/DrawingSvg';
import { getBounds } from '@/domain/geometry/bounds';
import type { Drawing } from '@/rendering/drawing/drawingTypes';
import { tracePolyline, traceRing } from '@/rendering/drawing/pathData';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { MeasurementPill } from '../MeasurementPill';
import { getPatchBounds } from '../overscan';
import { HandleMarker } from './HandleMarker';
import { STROKE_STYLES } from './strokeStyles';
import type { Annotations, Stroke } from './types';

const IDENTITY_TRANSFORM: ViewTransform = { scale: 1, offsetX: 0, offsetY: 0 };

export function AnnotationLayer({ annotations, size }: { annotations: Annotations; size: Size }) {
  const { strokes, pills, handles } = annotations;
  return (
    <>
      {strokes.length > 0 && <DrawingSvg drawing={buildStrokeDrawing(strokes, size)} {...size} />}

      {pills.map((pill, index) => (
        <MeasurementPill key={index} {...pill} />
      ))}
      {handles.map((handle, index) => (
        <HandleMarker key={index} handle={handle} />
      ))}
    </>
  );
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
    clipBounds: getPatchBounds(getBounds(strokes.flatMap((stroke) => stroke.points)), size),
  };
}
