import { getSideDirection, measureClearances, replaceFurniture, stretchItem } from '@/domain/furniture';
import type { FurnitureItem, FurnitureSide } from '@/domain/furniture/types';
import { roundToCentimetre } from '@/domain/geometry/centimetres';
import { getDotProduct, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { TAP_SLOP } from '../../canvas/touchSession';
import type { CanvasPointer, DragHandler, ToolContext } from '../../tools/types';
import type { ResizeHandle } from '../selectionLayout';
import { countContacts } from './moveGesture';

/** The corner opposite the handle stays, and the dragged sides stop at walls. */
export function startResizeGesture(
  context: ToolContext,
  storedItem: FurnitureItem,
  { widthSide, depthSide }: ResizeHandle,
  pressPointer: CanvasPointer,
): DragHandler {
  const { floor } = context;
  let item = storedItem;
  let contactCount = countContacts(measureClearances(floor, item));

  /** A size ignores the finger's drift, so that one dimension can change without the other. */
  function getDraggedSize(storedSize: number, side: FurnitureSide, displacement: Point): number {
    const growth = getDotProduct(displacement, getSideDirection(storedItem, side));
    if (Math.abs(growth) * context.transform.scale < TAP_SLOP / 2) return storedSize;
    return roundToCentimetre(storedSize + growth);
  }

  return {
    onMove(pointer) {
      const displacement = subtractVectors(pointer.plan, pressPointer.plan);
      const width = getDraggedSize(storedItem.width, widthSide, displacement);
      const depth = getDraggedSize(storedItem.depth, depthSide, displacement);
      item = stretchItem(floor, stretchItem(floor, storedItem, widthSide, width), depthSide, depth);
      const clearances = measureClearances(floor, item);
      if (countContacts(clearances) > contactCount) context.playContactHaptic();
      contactCount = countContacts(clearances);
      context.furniturePreview.setPreview({ itemId: item.id, item, gesture: 'resize', clearances });
    },
    onRelease() {
      if (item.width === storedItem.width && item.depth === storedItem.depth) return;
      context.commitEdit(replaceFurniture(floor, item), 'resizeFurniture');
    },
  };
}
