import { getJoineryStyle } from '@/content/joinery';
import { addOpening } from '@/domain/plan';
import type { EditResult } from '@/domain/plan/editResult';
import { pickWall } from '@/domain/plan/snapping/picking';
import type { WallPick } from '@/domain/plan/snapping/picking';
import type { Floor, WallSide } from '@/domain/plan/types';
import { previewOpening, slideOpening } from './openingDrag';
import { createSnapFeedback } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler, PressHandler } from './types';

/** Points. Walls are the only targets of this tool, so the pick tolerance is large. */
const WALL_HIT_DISTANCE = 28;

/** A door swings towards the tapped side, unless only the other side is a room. */
function getSwingSide({ shape, side }: WallPick): WallSide {
  const otherSide = side === 'inside' ? 'outside' : 'inside';
  return shape[side].roomId === null && shape[otherSide].roomId !== null ? otherSide : side;
}

function findWall({ floor, transform }: PlanToolContext, pointer: CanvasPointer): WallPick | null {
  return pickWall(floor, pointer.plan, WALL_HIT_DISTANCE / transform.scale);
}

function findAddedOpeningId(previousFloor: Floor, floor: Floor): string | undefined {
  return floor.openings.find(({ id }) => !previousFloor.openings.some((other) => other.id === id))?.id;
}

type Placement = { result: EditResult; openingId?: string; isCentered?: boolean };

function placeOpening(context: PlanToolContext, pick: WallPick, pointer: CanvasPointer): Placement {
  const result = addOpening(context.floor, {
    wallId: pick.shape.wall.id,
    position: pointer.plan,
    style: getJoineryStyle(context.joineryStyleId),
    swingSide: getSwingSide(pick),
  });
  const openingId = result.ok ? findAddedOpeningId(context.floor, result.floor) : undefined;
  if (!result.ok || !openingId) return { result };
  return { openingId, ...slideOpening(result.floor, { openingId, distance: 0 }, context.transform) };
}

function commitPlacement(context: PlanToolContext, { result, openingId }: Placement): void {
  if (context.commitEdit(result, 'addOpening') && openingId) context.select({ kind: 'opening', openingId });
}

function startPlacementDrag(context: PlanToolContext): DragHandler {
  const reportSnaps = createSnapFeedback(context);
  let placement: Placement | null = null;
  return {
    onMove(pointer) {
      const pick = findWall(context, pointer);
      placement = pick && placeOpening(context, pick, pointer);
      reportSnaps(placement?.isCentered ? 1 : 0);
      if (placement?.result.ok && placement.openingId) {
        previewOpening(context, { floor: placement.result.floor, openingId: placement.openingId }, pointer);
      } else {
        context.showPreview(null);
      }
    },
    onRelease: () => placement && commitPlacement(context, placement),
  };
}

/** A tap on a wall adds the chosen style there; a drag from a wall previews it until release. */
export function pressOpeningTool(context: PlanToolContext, pointer: CanvasPointer): PressHandler {
  const pick = findWall(context, pointer);
  if (!pick) return {};
  return {
    onTap: () => commitPlacement(context, placeOpening(context, pick, pointer)),
    startDrag: () => startPlacementDrag(context),
  };
}
