import { areDirectionsEqual, getDistanceAlong } from '@/domain/geometry/direction';
import { getDotProduct, scaleVector } from '@/domain/geometry/vector';
import { findWallFace, moveWallFace } from '@/domain/plan';
import type { WallFace } from '@/domain/plan';
import { snapFaceDistance } from '@/domain/plan/snapping/snapDrag';
import { getWallSideLines } from '@/domain/plan/snapping/snapLines';
import { annotateFaceHighlight, findAdjoiningFace } from '../canvas/annotations/faceAnnotations';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import { createPreviewFloorSelector } from './previewFloor';
import type { CanvasPointer, DragHandler } from './types';
import { startWallDrag } from './wallDrag';
import type { WallDragBehavior } from './wallDrag';

/** Drags the wall behind `face` along its normal. */
export function startFaceDrag(context: PlanToolContext, face: WallFace, start: CanvasPointer): DragHandler {
  const { normal } = face;
  const lines = getWallSideLines(context.snapFloors).filter((line) =>
    areDirectionsEqual(line.normal, normal),
  );
  const options = createSnapOptions(lines, context);
  const referencePoint = findAdjoiningFace(context.floor, face, 'end')?.end ?? face.start;
  const selectPreviewFloor = createPreviewFloorSelector(context, (distance) => {
    const result = moveWallFace(context.floor, { faceId: face.id, distance }, { isPreview: true });
    const movedFace = result.ok && findWallFace(result.floor, face.id);
    return movedFace ? getDistanceAlong(face.start, normal, movedFace.start) : 0;
  });
  const behavior: WallDragBehavior = {
    editKind: 'editWall',
    snapDisplacement(displacement) {
      const drag = { distance: getDotProduct(displacement, normal), referencePoint };
      const { distance, guides } = snapFaceDistance(face, drag, options);
      return { displacement: scaleVector(normal, distance), guides };
    },
    selectPreviewFloor: (displacement) => selectPreviewFloor(getDotProduct(displacement, normal)),
    applyDisplacement: (floor, displacement, editOptions) =>
      moveWallFace(floor, { faceId: face.id, distance: getDotProduct(displacement, normal) }, editOptions),
    locateSubject(floor) {
      const movedFace = findWallFace(floor, face.id);
      if (!movedFace) return null;
      const distance = getDistanceAlong(face.start, normal, movedFace.start);
      return {
        displacement: scaleVector(normal, distance),
        highlight: annotateFaceHighlight(movedFace, context),
      };
    },
  };
  return startWallDrag(context, behavior, start);
}
