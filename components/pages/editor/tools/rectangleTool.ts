import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { getMidpoint } from '@/domain/geometry/vector';
import { addRoom, findRoomAt } from '@/domain/plan';
import { getWallSideLines } from '@/domain/plan/snapping/snapLines';
import { snapRectangle } from '@/domain/plan/snapping/snapRectangle';
import type { SnappedRectangle } from '@/domain/plan/snapping/snapRectangle';
import { annotateRectangle } from '../canvas/annotations/rectangleAnnotations';
import { createSnapFeedback, createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import { pressSelectTool } from './selectTool';
import type { CanvasPointer, DragHandler, PressHandler } from './types';

/** Points. A thinner drag counts as accidental and adds nothing. */
const MIN_SIDE_POINTS = 12;

function isLargeEnough({ width, depth }: SnappedRectangle, scale: number): boolean {
  return Math.min(width, depth) >= Math.max(WALL_LENGTH_RANGE.min, MIN_SIDE_POINTS / scale);
}

function commitRectangle(context: PlanToolContext, { corners }: SnappedRectangle): void {
  const result = addRoom(context.floor, corners);
  if (!context.commitEdit(result, 'drawRectangleRoom') || !result.ok) return;
  const room = findRoomAt(result.floor, getMidpoint(corners[0], corners[2]));
  context.select(room && { kind: 'room', roomId: room.id });
}

function startRectangleDrag(context: PlanToolContext, start: CanvasPointer): DragHandler {
  const options = createSnapOptions(getWallSideLines(context.snapFloors), context);
  const reportSnaps = createSnapFeedback(context);
  let rectangle: SnappedRectangle | null = null;
  return {
    onMove(pointer) {
      rectangle = snapRectangle(start.plan, pointer.plan, options);
      reportSnaps(rectangle.guides.length);
      context.showPreview({ annotations: annotateRectangle(rectangle, { start, finger: pointer }, context) });
    },
    onRelease() {
      if (rectangle && isLargeEnough(rectangle, context.transform.scale)) commitRectangle(context, rectangle);
    },
  };
}

/** A tap draws nothing, so it selects what it lands on. */
export function pressRectangleTool(context: PlanToolContext, pointer: CanvasPointer): PressHandler {
  return {
    onTap: () => pressSelectTool(context, pointer).onTap?.(),
    startDrag: () => startRectangleDrag(context, pointer),
  };
}
