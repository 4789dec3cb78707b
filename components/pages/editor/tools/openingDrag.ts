import { getDistanceAlong } from '@/domain/geometry/direction';
import { getMidpoint, offsetPoint } from '@/domain/geometry/vector';
import { measureOpening, moveOpening } from '@/domain/plan';
import { acceptEdit } from '@/domain/plan/editResult';
import type { EditResult } from '@/domain/plan/editResult';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import { snapOpeningDistance } from '@/domain/plan/snapping/snapDrag';
import { getSnapResolution } from '@/domain/plan/snapping/snapResolution';
import type { Floor } from '@/domain/plan/types';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { annotateOpening, findOpeningShape } from '../canvas/annotations/openingAnnotations';
import { createSnapFeedback } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';

/** Moves an opening by about `distance` along its wall: to the middle, or to a round corner distance. */
export function slideOpening(
  floor: Floor,
  { openingId, distance }: { openingId: string; distance: number },
  { scale }: ViewTransform,
): { result: EditResult; isCentered: boolean } {
  const shape = findOpeningShape(floor, openingId);
  if (!shape) return { result: acceptEdit(floor), isCentered: false };
  const snapped = snapOpeningDistance(measureOpening(floor, openingId), distance, getSnapResolution(scale));
  const position = offsetPoint(
    getMidpoint(shape.start, shape.end),
    shape.wallShape.direction,
    snapped.distance,
  );
  return { result: moveOpening(floor, { openingId, position }), isCentered: snapped.isCentered };
}

export function previewOpening(
  context: PlanToolContext,
  { floor, openingId }: { floor: Floor; openingId: string },
  pointer: CanvasPointer,
): void {
  const shape = findOpeningShape(floor, openingId);
  if (!shape) return;
  context.showPreview({
    openingShape: shape,
    annotations: annotateOpening(floor, { shape, finger: pointer.screen }, context),
  });
}

export function startOpeningDrag(
  context: PlanToolContext,
  shape: OpeningShape,
  start: CanvasPointer,
): DragHandler {
  const openingId = shape.opening.id;
  const reportSnaps = createSnapFeedback(context);
  let lastResult = acceptEdit(context.floor);
  return {
    onMove(pointer) {
      const distance = getDistanceAlong(start.plan, shape.wallShape.direction, pointer.plan);
      const { result, isCentered } = slideOpening(context.floor, { openingId, distance }, context.transform);
      if (!result.ok) return;
      lastResult = result;
      reportSnaps(isCentered ? 1 : 0);
      previewOpening(context, { floor: result.floor, openingId }, pointer);
    },
    onRelease() {
      context.commitEdit(lastResult, 'editOpening');
      context.select({ kind: 'opening', openingId });
    },
  };
}
