import { addVectors, arePointsEqual, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { getWallShapes, moveCorner } from '@/domain/plan';

import { createAxisLines, getWallCentrelines } from '@/domain/plan/snapping/snapLines';
import type { SnapLine } from '@/domain/plan/snapping/snapLines';
import { snapPoint, X_AXIS } from '@/domain/plan/snapping/snapPoint';
import type { Vertex } from '@/domain/plan/types';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';
import { createWallPreviewer } from './wallPreview';

/** The other walls, and the lines on which the walls at `vertex` stay horizontal or vertical. */
function getCornerSnapLines({ floor, snapFloors }: PlanToolContext, vertex: Vertex): SnapLine[] {
  const attachedShapes = getWallShapes(floor).filter(
    ({ wall }) => wall.startVertexId === vertex.id || wall.endVertexId === vertex.id,
  );
  const farEnds = attachedShapes.map(({ wall, start, end }) =>
    wall.startVertexId === vertex.id ? end : start,
  );
  return [
    ...getWallCentrelines(snapFloors).filter(
      ({ wallId }) => !attachedShapes.some(({ wall }) => wall.id === wallId),
    ),
    ...farEnds.flatMap((farEnd) => createAxisLines(farEnd, X_AXIS)),
  ];
}

/** The corner stays at its last valid position while the finger is where the plan refuses it. */
export function startCornerDrag(context: PlanToolContext, vertex: Vertex, start: CanvasPointer): DragHandler {
  const options = createSnapOptions(getCornerSnapLines(context, vertex), context);
  const showWallPreview = createWallPreviewer(context);
  let lastPosition: Point = vertex;
  let validPosition: Point = vertex;
  return {
    onMove(pointer) {
      const target = addVectors(vertex, subtractVectors(pointer.plan, start.plan));
      const { point: position, guides } = snapPoint(target, options, vertex);
      if (arePointsEqual(position, lastPosition)) return;
      lastPosition = position;
      const result = moveCorner(context.floor, { vertexId: vertex.id, position }, { isPreview: true });
      if (!result.ok) return;
      validPosition = position;
      const center = toScreenPoint(position, context.transform);
      showWallPreview(
        { floor: result.floor, guides, highlight: { handles: [{ kind: 'active', center }] } },
        pointer,
      );
    },
    onRelease() {
      if (arePointsEqual(validPosition, vertex)) return;
      context.commitEdit(
        moveCorner(context.floor, { vertexId: vertex.id, position: validPosition }),
        'editWall',
      );
    },
  };
}
