import { getDistanceAlong } from '../../geometry/direction';
import { createCountNotices } from '../editing/finishEdit';
import { locateDetachedOpenings, placeOpenings } from '../editing/placeOpenings';
import { getPointOnRight } from '../editing/reconcileRooms';
import { replaceRecords, reuseArray, updateRecord } from '../editing/records';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditError, EditResult } from '../editResult';
import { findBoundedFaceAt, getFloorLayout, getSide } from '../graph/floorLayout';
import type { BoundedFace, FloorLayout } from '../graph/floorLayout';
import { getRunEdges } from '../graph/wallGraph';
import { resolveConstraints } from '../queries/constraintSpans';
import { findBoundedFaceOfRoom } from '../queries/roomLayout';
import type { LengthConstraint, Room } from '../types';
import { getCornerNode } from './faceEnd';
import { getLine } from './lineModel';
import type { LineModel } from './lineModel';
import { createMovedFloor } from './movedFloor';
import { moveOpenings } from './moveOpenings';
import { rebuildWalls } from './rebuildWalls';
import type { MovedWalls } from './rebuildWalls';
import type { Requirement } from './requirements';

/** Returns the floor at the model's current values, with broken constraints still in it. */
export function applyModel(model: LineModel): EditResult {
  const { floor } = model;
  const movedWalls = rebuildWalls(model);
  const moved = createMovedFloor(floor, movedWalls, (layout, room, previousFace) =>
    findMovedFace(model, movedWalls, layout, room, previousFace),
  );
  if (!moved.ok) return moved;

  const layout = getFloorLayout(movedWalls);
  const { segmentByOpening, slidCount } = moveOpenings(model);
  const hasSameWalls = movedWalls.walls === floor.walls;
  const detachedOpenings = hasSameWalls ? [] : locateDetachedOpenings(floor, layout);
  const affectedOpenings = hasSameWalls
    ? floor.openings.filter(({ wallId }) => !isWallUntouched(model.roomLayout.layout, layout, wallId))
    : floor.openings;
  const placement = placeOpenings(
    layout,
    affectedOpenings,
    new Map([...detachedOpenings, ...segmentByOpening]),
  );
  if ('squeezedOpening' in placement) return refuseEdit({ code: 'openingSqueezedOut' });

  const openings = replaceRecords(floor.openings, placement.openings);
  const lengthConstraints = hasSameWalls ? floor.lengthConstraints : reconnectConstraints(model, movedWalls);
  return acceptEdit(
    updateRecord(moved.floor, { openings, lengthConstraints }),
    createCountNotices('openingsMoved', Math.max(slidCount, placement.movedCount)),
  );
}

export function getViolationError({ kind }: Requirement): EditError {
  return { code: kind === 'openingSpace' ? 'openingSqueezedOut' : 'roomCollapses' };
}

/** A side keeps its identity while its whole boundary is unchanged. The layouts must share `walls`. */
function isWallUntouched(previousLayout: FloorLayout, layout: FloorLayout, wallId: string): boolean {
  const edge = layout.edgeByWallId.get(wallId)!;
  const previousEdge = previousLayout.edges[edge.wallIndex];
  return (
    getSide(layout, edge) === getSide(previousLayout, previousEdge) &&
    getSide(layout, edge.twin) === getSide(previousLayout, previousEdge.twin)
  );
}

function findMovedFace(
  model: LineModel,
  { walls, getVertex }: MovedWalls,
  layout: FloorLayout,
  room: Room,
  previousFace: BoundedFace,
): BoundedFace | undefined {
  const sameEdgeFace = findBoundedFaceOfRoom(layout, room);
  if (walls === model.floor.walls || sameEdgeFace?.region === previousFace.region) return sameEdgeFace;

  // The walls were laid again, so the room is found beside the longest of its faces that is still straight.
  const [longestFace] = previousFace.cycle
    .filter((edge) => edge.startsRun)
    .map((firstEdge) => {
      const edges = getRunEdges(firstEdge).filter(
        (edge) => getLine(model, edge) === getLine(model, firstEdge),
      );
      const start = getVertex(getCornerNode(model, firstEdge, 'start'));
      const end = getVertex(getCornerNode(model, edges[edges.length - 1], 'end'));
      return { start, end, length: getDistanceAlong(start, firstEdge.direction, end) };
    })
    .sort((a, b) => b.length - a.length);
  return findBoundedFaceAt(layout, getPointOnRight(longestFace));
}

/** A divided or welded vertex changes its id, and the constraints at its corners follow. */
function reconnectConstraints(model: LineModel, { getVertex }: MovedWalls): LengthConstraint[] {
  const reconnected = resolveConstraints(model.floor).map(({ constraint, first, last }) =>
    updateRecord(constraint, {
      startVertexId: getVertex(getCornerNode(model, first.edges[0], 'start')).id,
      endVertexId: getVertex(getCornerNode(model, last.edges[last.edges.length - 1], 'end')).id,
    }),
  );
  return reuseArray(model.floor.lengthConstraints, reconnected);
}
