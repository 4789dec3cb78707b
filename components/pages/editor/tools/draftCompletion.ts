import { findInteriorPoint } from '@/domain/geometry/interiorPoint';
import { findRoomAt } from '@/domain/plan';
import type { EditResult } from '@/domain/plan/editResult';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import type { Floor } from '@/domain/plan/types';
import { draftRefused } from '@/services/redux/draftSlice';
import type { Selection } from '@/services/redux/editorSlice';
import { findFaceAlong, getDraftEdges, MIN_ROOM_POINT_COUNT } from './draftEdits';
import type { DraftKind } from './draftEdits';
import { addClosedRoom, addWallChain, tryAddRoomAlongWalls } from './draftFloorEdits';
import type { PlanToolContext } from './planToolContext';

type DraftContext = Pick<PlanToolContext, 'floor' | 'commitEdit' | 'select' | 'dispatch'>;

function findDrawnSelection(
  previousFloor: Floor,
  floor: Floor,
  kind: DraftKind,
  { points }: Outline,
): Selection | null {
  if (kind === 'wall') {
    const face = findFaceAlong(floor, getDraftEdges(points)[points.length - 2]);
    return face && { kind: 'face', faceId: face.id };
  }
  const enclosedRoom =
    points.length >= MIN_ROOM_POINT_COUNT
      ? findRoomAt(floor, findInteriorPoint({ outline: points, holes: [] }))
      : null;
  const room =
    enclosedRoom ?? floor.rooms.find(({ id }) => !previousFloor.rooms.some((other) => other.id === id));
  return room ? { kind: 'room', roomId: room.id } : null;
}

/** Commits `result` and selects what was drawn. After a refusal the draft stays open, with the reason. */
export function commitDraft(
  context: DraftContext,
  kind: DraftKind,
  outline: Outline,
  result: EditResult,
): void {
  if (!result.ok) {
    context.dispatch(draftRefused(result.error));
    return;
  }
  context.commitEdit(result, kind === 'wall' ? 'drawWall' : 'drawFreeRoom');
  context.select(findDrawnSelection(context.floor, result.floor, kind, outline));
}

/** Ends the draft on its first point. */
export function closeDraft(context: DraftContext, kind: DraftKind, outline: Outline): void {
  if (kind === 'freeRoom') return commitDraft(context, kind, outline, addClosedRoom(context.floor, outline));
  const loop = { ...outline, points: [...outline.points, outline.points[0]] };
  commitDraft(context, kind, loop, addWallChain(context.floor, loop));
}

/** Ends the draft where it stands. A room closes along existing walls if it can, or else on its first point. */
export function finishDraft(context: DraftContext, kind: DraftKind, outline: Outline): void {
  const { floor } = context;
  const result =
    kind === 'wall'
      ? addWallChain(floor, outline)
      : (tryAddRoomAlongWalls(floor, outline) ?? addClosedRoom(floor, outline));
  commitDraft(context, kind, outline, result);
}
