import { addVectors, arePointsEqual, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { moveRoom } from '@/domain/plan';

import type { RoomMeasurement } from '@/domain/plan/measurementTypes';
import { snapRoomDisplacement } from '@/domain/plan/snapping/snapDrag';
import { getWallSideLines } from '@/domain/plan/snapping/snapLines';
import { createStroke } from '../canvas/annotations/measurements';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';
import { createWallPreviewer } from './wallPreview';

const NO_DISPLACEMENT: Point = { x: 0, y: 0 };

/** Where the plan refuses the room, a red outline follows the finger and the room stays at its last valid position. */
export function startRoomDrag(
  context: PlanToolContext,
  room: RoomMeasurement,
  start: CanvasPointer,
): DragHandler {
  const ownWallIds = new Set<string | null>(room.faces.flatMap((face) => face.wallIds));
  const lines = getWallSideLines(context.snapFloors).filter(({ wallId }) => !ownWallIds.has(wallId));
  const options = createSnapOptions(lines, context);
  const showWallPreview = createWallPreviewer(context);
  let lastDisplacement = NO_DISPLACEMENT;
  let validMove = { displacement: NO_DISPLACEMENT, floor: context.floor };
  return {
    onMove(pointer) {
      const { displacement, guides } = snapRoomDisplacement(
        room.faces,
        subtractVectors(pointer.plan, start.plan),
        options,
      );
      if (arePointsEqual(displacement, lastDisplacement)) return;
      lastDisplacement = displacement;
      const result = moveRoom(context.floor, { roomId: room.id, displacement }, { isPreview: true });
      if (result.ok) validMove = { displacement, floor: result.floor };
      const outline = room.outline.map((corner) => addVectors(corner, displacement));
      const strokes = [createStroke(result.ok ? 'outline' : 'error', outline, context.transform, true)];

      showWallPreview({ floor: validMove.floor, guides, highlight: { strokes } }, pointer);
    },
    onRelease() {
      const { displacement } = validMove;
      if (arePointsEqual(displacement, NO_DISPLACEMENT)) return;
      context.commitEdit(moveRoom(context.floor, { roomId: room.id, displacement }), 'editRoom');
    },
  };
}
