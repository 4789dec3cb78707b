import { addVectors, subtractVectors } from '@/domain/geometry/vector';
import { getWallShapes, moveCorner } from '@/domain/plan';
import { createAxisLines, getWallCenterlines } from '@/domain/plan/snapping/snapLines';
import type { SnapLine } from '@/domain/plan/snapping/snapLines';
import { snapPoint, X_AXIS } from '@/domain/plan/snapping/snapPoint';
import type { Vertex } from '@/domain/plan/types';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import { createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';
import { startWallDrag } from './wallDrag';
import type { WallDragBehavior } from './wallDrag';

/** The other walls, and the lines on which the walls at `vertex` stay horizontal or vertical. */
function getCornerSnapLines({ floor, snapFloors }: PlanToolContext, vertex: Vertex): SnapLine[] {
  const attachedShapes = getWallShapes(floor).filter(
    ({ wall }) => wall.startVertexId === vertex.id || wall.endVertexId === vertex.id,
  );
  const farEnds = attachedShapes.map(({ wall, start, end }) =>
    wall.startVertexId === vertex.id ? end : start,
  );
  return [
    ...getWallCenterlines(snapFloors).filter(
      ({ wallId }) => !attachedShapes.some(({ wall }) => wall.id === wallId),
    ),
    ...farEnds.flatMap((farEnd) => createAxisLines(farEnd, X_AXIS)),
  ];
}

export function startCornerDrag(context: PlanToolContext, vertex: Vertex, start: CanvasPointer): DragHandler {
  const options = createSnapOptions(getCornerSnapLines(context, vertex), context);
  const behavior: WallDragBehavior = {
    editKind: 'editWall',
    snapDisplacement(displacement) {
      const { point, guides } = snapPoint(addVectors(vertex, displacement), options, vertex);
      return { displacement: subtractVectors(point, vertex), guides };
    },
    applyDisplacement: (floor, displacement, editOptions) =>
      moveCorner(floor, { vertexId: vertex.id, position: addVectors(vertex, displacement) }, editOptions),
    locateSubject(floor) {
      const movedVertex = floor.vertices.find(({ id }) => id === vertex.id);
      if (!movedVertex) return null;
      const center = toScreenPoint(movedVertex, context.transform);
      return {
        displacement: subtractVectors(movedVertex, vertex),
        highlight: { handles: [{ kind: 'active', center }] },
      };
    },
  };
  return startWallDrag(context, behavior, start);
}
