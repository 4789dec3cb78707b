import { expandBounds, getBoundsCenter, isPointInBounds } from '@/domain/geometry/bounds';
import { addVectors, getDistance } from '@/domain/geometry/vector';
import { findRoomAt, getRoomSize, isRoomFreeStanding } from '@/domain/plan';
import type { OpeningShape, WallFace } from '@/domain/plan/measurementTypes';
import { pickDoorSwing, pickFace, pickOpening, pickWall } from '@/domain/plan/snapping/picking';
import type { DrawingLabel } from '@/rendering/drawing';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { lengthEditRequested } from '@/services/redux/editorSlice';
import { findMinBy } from '@/utils/findMinBy';
import { OVERSCAN } from '../canvas/overscan';
import { pressFurniture, pressFurnitureControl } from '../furniture/furnitureTool';
import { startFaceDrag } from './faceDrag';
import { startOpeningDrag } from './openingDrag';
import type { PlanToolContext } from './planToolContext';
import { startRoomDrag } from './roomDrag';
import { pressSelectionControl, releaseLock } from './selectionControls';
import type { CanvasPointer, PressHandler } from './types';

/** Points from a wall's body. A direct hit wins over labels and furniture; a near miss only over the room. */
const DIRECT_HIT_DISTANCE = 4;
const NEAR_MISS_DISTANCE = 20;

/** Points from an unselected wall's body within which a drag moves it. Farther off, the drag pans. */
const WALL_DRAG_DISTANCE = 10;

/** Points. */
const OPENING_END_MARGIN = 4;
const LABEL_HIT_MARGIN = 14;
const LOCK_HIT_MARGIN = 4;

/** A wall takes at most this fraction of a room's width, so that a narrow room can still be selected. */
const MAX_ROOM_FRACTION = 0.25;

function pressOpening(context: PlanToolContext, shape: OpeningShape, pointer: CanvasPointer): PressHandler {
  return {
    onTap: () => context.select({ kind: 'opening', openingId: shape.opening.id }),
    startDrag: () => startOpeningDrag(context, shape, pointer),
  };
}

function pressFace(context: PlanToolContext, face: WallFace, pointer: CanvasPointer): PressHandler {
  return {
    onTap: () => context.select({ kind: 'face', faceId: face.id, position: pointer.plan }),
    startDrag() {
      const { onMove, onRelease } = startFaceDrag(context, face, pointer);
      return {
        onMove,
        onRelease() {
          onRelease();
          context.select({ kind: 'face', faceId: face.id });
        },
      };
    },
  };
}

function getWallTolerance(
  { floor, transform }: PlanToolContext,
  pointer: CanvasPointer,
  points: number,
): number {
  const room = findRoomAt(floor, pointer.plan);
  if (!room) return points / transform.scale;
  const { width, depth } = getRoomSize(room);
  return Math.min(points / transform.scale, Math.min(width, depth) * MAX_ROOM_FRACTION);
}

function pressWall(
  context: PlanToolContext,
  pointer: CanvasPointer,
  hitDistance: number,
): PressHandler | null {
  const { floor, selection, transform } = context;
  const pick = pickWall(floor, pointer.plan, getWallTolerance(context, pointer, hitDistance));
  if (!pick) return null;
  const shape = pickOpening(floor, pick, pointer.plan, OPENING_END_MARGIN / transform.scale);
  if (shape) return pressOpening(context, shape, pointer);
  const face = pickFace(floor, pick, pointer.plan);
  if (!face) return null;
  const { onTap, startDrag } = pressFace(context, face, pointer);
  const isSelected = selection?.kind === 'face' && selection.faceId === face.id;
  return isSelected || pick.distance * transform.scale <= WALL_DRAG_DISTANCE
    ? { onTap, startDrag }
    : { onTap };
}

function findDimensionLabel(labels: DrawingLabel[], point: ScreenPoint): DrawingLabel | undefined {
  const hitLabels = labels
    .filter(({ faceId, constraintId }) => faceId !== undefined || constraintId !== undefined)
    .filter(({ hitBox }) => isPointInBounds(point, expandBounds(hitBox, LABEL_HIT_MARGIN)));
  return findMinBy(hitLabels, ({ hitBox }) => getDistance(getBoundsCenter(hitBox), point));
}

function pressDimensionLabel(context: PlanToolContext, pointer: CanvasPointer): PressHandler | null {
  const point = addVectors(pointer.screen, { x: OVERSCAN, y: OVERSCAN });
  const { faceId, constraintId, lockBox } = findDimensionLabel(context.drawing.labels, point) ?? {};
  if (constraintId && lockBox && isPointInBounds(point, expandBounds(lockBox, LOCK_HIT_MARGIN))) {
    return { onTap: () => releaseLock(context, constraintId) };
  }
  return faceId ? { onTap: () => context.dispatch(lengthEditRequested({ faceId })) } : null;
}

/** A drag from the swing of an unselected door pans, as the swing covers so much floor. */
function pressDoorSwing(context: PlanToolContext, pointer: CanvasPointer): PressHandler | null {
  const { floor, selection } = context;
  const shape = pickDoorSwing(floor, pointer.plan);
  if (!shape) return null;
  const handler = pressOpening(context, shape, pointer);
  const isSelected = selection?.kind === 'opening' && selection.openingId === shape.opening.id;
  return isSelected ? handler : { onTap: handler.onTap };
}

function pressRoom(context: PlanToolContext, pointer: CanvasPointer): PressHandler | null {
  const { floor, selection } = context;
  const room = findRoomAt(floor, pointer.plan);
  if (!room) return null;
  const isMovable =
    selection?.kind === 'room' && selection.roomId === room.id && isRoomFreeStanding(floor, room.id);
  return {
    onTap: () => context.select({ kind: 'room', roomId: room.id }),
    startDrag: isMovable ? () => startRoomDrag(context, room, pointer) : undefined,
  };
}

/** Targets are tried from the smallest to the largest. */
export function pressSelectTool(context: PlanToolContext, pointer: CanvasPointer): PressHandler {
  return (
    pressFurnitureControl(context, pointer) ??
    pressSelectionControl(context, pointer) ??
    pressWall(context, pointer, DIRECT_HIT_DISTANCE) ??
    pressDimensionLabel(context, pointer) ??
    pressFurniture(context, pointer) ??
    pressWall(context, pointer, NEAR_MISS_DISTANCE) ??
    pressDoorSwing(context, pointer) ??
    pressRoom(context, pointer) ?? { onTap: () => context.select(null) }
  );
}
