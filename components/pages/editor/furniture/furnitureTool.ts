import { findFurnitureAt, findFurnitureItem, getMissDistance, measureClearances } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { expandBounds, isPointInBounds } from '@/domain/geometry/bounds';
import { getDistanceToBox } from '@/domain/geometry/orientedBox';
import { getDistance } from '@/domain/geometry/vector';
import { getPillBounds, PILL_HEIGHT } from '../canvas/pillLayout';
import type { CanvasPointer, PressHandler, ToolContext } from '../tools/types';
import { startMoveGesture } from './gestures/moveGesture';
import { startResizeGesture } from './gestures/resizeGesture';
import { pressRotationHandle } from './gestures/rotateGesture';
import {
  RESIZE_HANDLE_SIZE,
  ROTATION_HANDLE_SIZE,
  TOUCH_RADIUS,
  getFrameBox,
  getResizeHandles,
  getRotationHandleCenter,
  layOutClearances,
} from './selectionLayout';

/** Screen points around an item that still pick it. */
const PICK_TOLERANCE = 12;

/** Returns the handler of the selected item's handle or clearance pill under `pointer`. */
export function pressFurnitureControl(context: ToolContext, pointer: CanvasPointer): PressHandler | null {
  const item = getSelectedItem(context);
  if (!item) return null;
  const frame = getFrameBox(item, context.transform);
  const isInFrame = getDistanceToBox(pointer.screen, frame) === 0;
  const rotationDistance = getDistance(pointer.screen, getRotationHandleCenter(frame));
  if (rotationDistance <= ROTATION_HANDLE_SIZE / 2) return pressRotationHandle(context, item, pointer);

  // The visible shape of each control wins over the padded touch area of another.
  const clearancePress = pressClearance(context, item, pointer, 0);
  if (clearancePress) return clearancePress;
  if (rotationDistance <= TOUCH_RADIUS) return pressRotationHandle(context, item, pointer);

  const handleRadius = isInFrame ? RESIZE_HANDLE_SIZE : TOUCH_RADIUS;
  const [handle] = getResizeHandles(frame).sort(
    (a, b) => getDistance(a.center, pointer.screen) - getDistance(b.center, pointer.screen),
  );
  if (getDistance(handle.center, pointer.screen) <= handleRadius) {
    return { startDrag: () => startResizeGesture(context, item, handle, pointer) };
  }
  if (!isInFrame) return pressClearance(context, item, pointer, TOUCH_RADIUS - PILL_HEIGHT / 2);
  return { ...pressFurniture(context, pointer), startDrag: () => startMoveGesture(context, item, pointer) };
}

/** Returns the handler of the items under `pointer`: a tap selects one, and a drag moves it. */
export function pressFurniture(context: ToolContext, pointer: CanvasPointer): PressHandler | null {
  const tolerance = PICK_TOLERANCE / context.transform.scale;
  const nearbyItems = findFurnitureAt(context.floor, pointer.plan, tolerance);
  if (nearbyItems.length === 0) return null;
  const stack = nearbyItems.filter((item) => getMissDistance(item, pointer.plan, tolerance) === 0);
  const topItem = nearbyItems[0];
  const tappedItem = findNextInStack(context, stack, pointer) ?? topItem;
  // A rug covers much of a room, so a drag on it pans until it is selected.
  const canDrag = stack.length > 0 && topItem.overlapGroup !== 'rug';
  return {
    onTap: () => context.select({ kind: 'furniture', itemId: tappedItem.id, position: pointer.plan }),
    startDrag: canDrag ? () => startMoveGesture(context, topItem, pointer) : undefined,
  };
}

/** A tap on the selected top item, or a repeated tap at one point, moves the selection down the stack. */
function findNextInStack(context: ToolContext, stack: FurnitureItem[], pointer: CanvasPointer) {
  const { selection, transform } = context;
  if (selection?.kind !== 'furniture') return undefined;
  const selectedIndex = stack.findIndex(({ id }) => id === selection.itemId);
  const isRepeatedTap =
    selection.position !== undefined &&
    getDistance(selection.position, pointer.plan) * transform.scale <= PICK_TOLERANCE;
  return selectedIndex === 0 || isRepeatedTap ? stack[selectedIndex + 1] : undefined;
}

function getSelectedItem({ floor, selection }: ToolContext): FurnitureItem | undefined {
  return selection?.kind === 'furniture' ? findFurnitureItem(floor, selection.itemId) : undefined;
}

function pressClearance(
  context: ToolContext,
  item: FurnitureItem,
  pointer: CanvasPointer,
  padding: number,
): PressHandler | null {
  const layout = layOutClearances(item, measureClearances(context.floor, item), context).find(({ pill }) =>
    isPointInBounds(pointer.screen, expandBounds(getPillBounds(pill), padding)),
  );
  if (!layout) return null;
  const isInFrame = getDistanceToBox(pointer.screen, getFrameBox(item, context.transform)) === 0;
  return {
    onTap: () => context.showFurniturePanelView({ kind: 'clearance', side: layout.side }),
    startDrag: isInFrame ? () => startMoveGesture(context, item, pointer) : undefined,
  };
}
