import { findFurnitureItem, rotateFurniture } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getAngleDeg, normalizeDegrees } from '@/domain/geometry/angle';
import { subtractVectors } from '@/domain/geometry/vector';
import type { EditResult } from '@/domain/plan/editResult';
import { roundToStep } from '@/utils/numbers';
import type { CanvasPointer, DragHandler, PressHandler, ToolContext } from '../../tools/types';

const SNAP_STEP_DEG = 15;
const FREE_STEP_DEG = 1;

/** A drag snaps to 15°, a drag after a long press turns freely, and a tap opens the angle field. */
export function pressRotationHandle(
  context: ToolContext,
  item: FurnitureItem,
  pressPointer: CanvasPointer,
): PressHandler {
  let stepDeg = SNAP_STEP_DEG;
  return {
    onTap: () => context.showFurniturePanelView({ kind: 'angle' }),
    onLongPress() {
      stepDeg = FREE_STEP_DEG;
      context.playContactHaptic();
      publishPreview(context, item);
    },
    startDrag: () => startRotateGesture(context, item, pressPointer, stepDeg),
  };
}

function publishPreview(context: ToolContext, item: FurnitureItem, refusedShortfall?: number): void {
  context.furniturePreview.setPreview({
    itemId: item.id,
    item,
    gesture: 'rotate',
    clearances: [],
    refusedShortfall,
  });
}

function startRotateGesture(
  context: ToolContext,
  storedItem: FurnitureItem,
  pressPointer: CanvasPointer,
  stepDeg: number,
): DragHandler {
  const getBearing = ({ plan }: CanvasPointer) => getAngleDeg(subtractVectors(plan, storedItem));
  let requestedDeg = storedItem.rotationDeg;
  let item = storedItem;
  let acceptedResult: EditResult | null = null;
  let refusedResult: EditResult | null = null;
  publishPreview(context, item);

  return {
    onMove(pointer) {
      const turnDeg = getBearing(pointer) - getBearing(pressPointer);
      const rotationDeg = normalizeDegrees(roundToStep(storedItem.rotationDeg + turnDeg, stepDeg));
      if (rotationDeg === requestedDeg) return;
      requestedDeg = rotationDeg;
      // Every angle starts from the stored position, so that a push off a wall is undone by turning on.
      const result = rotateFurniture(context.floor, { itemId: item.id, rotationDeg });
      refusedResult = result.ok ? null : result;
      if (result.ok) {
        acceptedResult = rotationDeg === storedItem.rotationDeg ? null : result;
        item = findFurnitureItem(result.floor, item.id) ?? item;
        if (stepDeg === SNAP_STEP_DEG) context.playSnapHaptic();
      }
      publishPreview(context, item, result.ok ? undefined : result.error.lengths?.shortfall);
    },
    onRelease() {
      const result = acceptedResult ?? refusedResult;
      if (result) context.commitEdit(result, 'rotateFurniture');
    },
  };
}
