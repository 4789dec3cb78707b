import { getDotProduct, offsetPoint, scaleVector, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { getOpeningShapes, measureOpening } from '@/domain/plan';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { stackOverlappingPills } from '../pillLayout';
import { annotateDistance, createStroke } from './measurements';
import { mergeAnnotations } from './types';
import type { Annotations, AnnotationView } from './types';

/** Points. */
const FRAME_PADDING = 3;

export function findOpeningShape(floor: Floor, openingId: string): OpeningShape | null {
  return getOpeningShapes(floor).find(({ opening }) => opening.id === openingId) ?? null;
}

function getFrame({ start, end, wallShape }: OpeningShape, scale: number): Point[] {
  const halfDepth = wallShape.wall.thickness / 2 + FRAME_PADDING / scale;
  return [
    offsetPoint(start, wallShape.normal, -halfDepth),
    offsetPoint(end, wallShape.normal, -halfDepth),
    offsetPoint(end, wallShape.normal, halfDepth),
    offsetPoint(start, wallShape.normal, halfDepth),
  ];
}

/** A frame around the opening, and its distance from each inside corner. */
export function annotateOpening(
  floor: Floor,
  { shape, finger }: { shape: OpeningShape; finger: ScreenPoint | null },
  view: AnnotationView,
): Annotations {
  const { startCorner, endCorner, startDistance, endDistance } = measureOpening(floor, shape.opening.id);
  const { direction, normal } = shape.wallShape;
  const isMeasuredInside = getDotProduct(subtractVectors(startCorner, shape.start), normal) >= 0;
  const side = scaleVector(normal, isMeasuredInside ? 1 : -1);
  const startEdge = { start: startCorner, end: offsetPoint(startCorner, direction, startDistance) };
  const endEdge = { start: offsetPoint(endCorner, direction, -endDistance), end: endCorner };
  const frame = getFrame(shape, view.transform.scale);
  const annotations = mergeAnnotations([
    {
      strokes: [
        createStroke('area', frame, view.transform, true),
        createStroke('outline', frame, view.transform, true),
      ],
    },
    annotateDistance(startEdge, { side, finger }, view),
    annotateDistance(endEdge, { side, finger }, view),
  ]);
  return { ...annotations, pills: stackOverlappingPills(annotations.pills) };
}
