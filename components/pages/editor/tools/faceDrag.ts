import { areDirectionsEqual, getDistanceAlong } from '@/domain/geometry/direction';
import { findWallFace, moveWallFace } from '@/domain/plan';

import type { WallFace } from '@/domain/plan/measurementTypes';
import { snapFaceDistance } from '@/domain/plan/snapping/snapDrag';
import { getWallSideLines } from '@/domain/plan/snapping/snapLines';
import type { Floor } from '@/domain/plan/types';
import { annotateFaceHighlight, findAdjoiningFace } from '../canvas/annotations/faceAnnotations';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';
import { createWallPreviewer } from './wallPreview';

type FaceMove = { distance: number; floor: Floor };

/**
 * Returns a function that moves `face` towards a distance as far as the plan allows. It bisects down to
 * `step` once, and remembers the refused distance, so a finger that stays past the limit costs nothing.
 */
function createLimitedMover(floor: Floor, face: WallFace, step: number): (distance: number) => FaceMove {
  let move: FaceMove = { distance: 0, floor };
  let refusedDistance: number | null = null;

  function tryDistance(distance: number): boolean {
    const result = moveWallFace(floor, { faceId: face.id, distance }, { isPreview: true });
    if (result.ok) move = { distance, floor: result.floor };
    else refusedDistance = distance;
    return result.ok;
  }

  function approachLimit(): void {
    while (refusedDistance !== null) {
      const stepCount = Math.trunc(Math.round((refusedDistance - move.distance) / step) / 2);
      if (stepCount === 0) return;
      tryDistance(refusedDistance - stepCount * step);
    }
  }

  return (distance) => {
    const isPastLimit =
      refusedDistance !== null && (distance - refusedDistance) * (refusedDistance - move.distance) >= 0;
    if (distance === move.distance || isPastLimit) return move;
    refusedDistance = null;
    if (!tryDistance(distance)) approachLimit();
    return move;
  };
}

/** Drags the wall behind `face` along its normal, then selects the face `selectedFaceId`. */
export function startFaceDrag(
  context: PlanToolContext,
  { face, selectedFaceId = face.id }: { face: WallFace; selectedFaceId?: string },
  start: CanvasPointer,
): DragHandler {
  const lines = getWallSideLines(context.snapFloors).filter((line) =>
    areDirectionsEqual(line.normal, face.normal),
  );
  const options = createSnapOptions(lines, context);
  const referencePoint = findAdjoiningFace(context.floor, face, 'end')?.end ?? face.start;
  const moveFace = createLimitedMover(context.floor, face, options.resolution.lengthStep);
  const showWallPreview = createWallPreviewer(context);
  let lastMove: FaceMove | null = null;
  return {
    onMove(pointer) {
      const distance = getDistanceAlong(start.plan, face.normal, pointer.plan);
      const snapped = snapFaceDistance(face, { distance, referencePoint }, options);
      const move = moveFace(snapped.distance);
      if (move === lastMove) return;
      lastMove = move;
      const { floor } = move;
      const movedFace = findWallFace(floor, face.id);
      const highlight = movedFace ? annotateFaceHighlight(movedFace, context) : {};
      showWallPreview(
        { floor, highlight, guides: move.distance === snapped.distance ? snapped.guides : [] },
        pointer,
      );
    },
    onRelease() {
      const distance = lastMove?.distance ?? 0;
      if (distance !== 0)
        context.commitEdit(moveWallFace(context.floor, { faceId: face.id, distance }), 'editWall');
      context.select({ kind: 'face', faceId: selectedFaceId });
    },
  };
}
