import { dragItem, measureClearances, replaceFurniture } from '@/domain/furniture';
import type { Clearance, FurnitureItem } from '@/domain/furniture/types';
import { EPSILON, addVectors, subtractVectors } from '@/domain/geometry/vector';
import type { CanvasPointer, DragHandler, ToolContext } from '../../tools/types';

/** Screen points within which an item lines up with a wall. */
const SNAP_DISTANCE = 8;
/** Metres. Keeps a zoomed-out drag from snapping across a whole recess. */
const MAX_SNAP_DISTANCE = 0.2;

export function countContacts(clearances: Clearance[]): number {
  return clearances.filter(({ distance }) => Math.abs(distance) <= EPSILON).length;
}

export function startMoveGesture(
  context: ToolContext,
  storedItem: FurnitureItem,
  pressPointer: CanvasPointer,
): DragHandler {
  const { floor } = context;
  const grabOffset = subtractVectors(storedItem, pressPointer.plan);
  const snapDistance = Math.min(SNAP_DISTANCE / context.transform.scale, MAX_SNAP_DISTANCE);
  let item = storedItem;
  let clearances = measureClearances(floor, item);
  const publishPreview = () =>
    context.furniturePreview.setPreview({ itemId: item.id, item, gesture: 'move', clearances });
  publishPreview();

  return {
    onMove(pointer) {
      const movedItem = dragItem(floor, item, addVectors(pointer.plan, grabOffset), snapDistance);
      if (movedItem === item) return;
      const movedClearances = measureClearances(floor, movedItem);
      if (movedItem.rotationDeg !== item.rotationDeg) context.playSnapHaptic();
      else if (countContacts(movedClearances) > countContacts(clearances)) context.playContactHaptic();
      item = movedItem;
      clearances = movedClearances;
      publishPreview();
    },
    onRelease() {
      context.commitEdit(replaceFurniture(floor, item), 'moveFurniture');
      context.select({ kind: 'furniture', itemId: item.id });
    },
  };
}
