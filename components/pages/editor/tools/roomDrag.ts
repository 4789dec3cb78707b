import { getBounds } from '@/domain/geometry/bounds';
import { findRoomMeasurement, moveRoom } from '@/domain/plan';
import type { RoomMeasurement } from '@/domain/plan';
import { snapRoomDisplacement } from '@/domain/plan/snapping/snapDrag';
import { getWallSideLines } from '@/domain/plan/snapping/snapLines';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';
import { startWallDrag } from './wallDrag';
import type { WallDragBehavior } from './wallDrag';

/** Drags a free-standing room with its contents. The base drawing already highlights it. */
export function startRoomDrag(
  context: PlanToolContext,
  room: RoomMeasurement,
  start: CanvasPointer,
): DragHandler {
  const ownWallIds = new Set<string | null>(room.faces.flatMap((face) => face.wallIds));
  const lines = getWallSideLines(context.snapFloors).filter(({ wallId }) => !ownWallIds.has(wallId));
  const options = createSnapOptions(lines, context);
  const initialBounds = getBounds(room.outline);
  const behavior: WallDragBehavior = {
    editKind: 'editRoom',
    snapDisplacement: (displacement) => snapRoomDisplacement(room.faces, displacement, options),
    applyDisplacement: (floor, displacement, editOptions) =>
      moveRoom(floor, { roomId: room.id, displacement }, editOptions),
    locateSubject(floor) {
      const movedRoom = findRoomMeasurement(floor, room.id);
      if (!movedRoom) return null;
      const { minX, minY } = getBounds(movedRoom.outline);
      return { displacement: { x: minX - initialBounds.minX, y: minY - initialBounds.minY }, highlight: {} };
    },
  };
  return startWallDrag(context, behavior, start);
}
