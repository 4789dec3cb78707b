import { getDistanceAlong } from '../../geometry/direction';
import { isPointInRing } from '../../geometry/polygon';
import { getDistanceToSegment, translateSegment } from '../../geometry/segment';
import { addVectors, arePointsEqual } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { commitDraft } from '../editing/commitDraft';
import { WELD_DISTANCE, insertSegment } from '../editing/insertSegment';
import { mergeStraightWalls } from '../editing/mergeStraightWalls';
import { updateRecord } from '../editing/records';
import { getAlignmentDisplacement } from '../editing/roomAlignment';
import { createRoomEdge } from '../editing/roomEdges';
import { createWallDraft } from '../editing/wallDraft';
import type { DraftWall, WallDraft } from '../editing/wallDraft';
import type { EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import { findRoomMeasurement } from '../queries/rooms';
import { resolveFace } from '../queries/wallFaces';
import type { Floor } from '../types';
import { translateRecord, translateVertices } from './movedFloor';
import { setWallThickness } from './setWallThickness';

/** Covers the gap that a drag leaves where it stops at a wall. */
const DOCKING_MARGIN = 0.02;
/** In square metres. A room that loses more has been overlapped. */
const AREA_TOLERANCE = 0.01;

/**
 * Moves the room by about `displacement`, onto the parallel walls that it reaches there, and shares them.
 * The room keeps its size and the other walls their thickness. Returns null where it cannot.
 */
export function dockRoom(
  floor: Floor,
  roomId: string,
  movingVertexIds: Set<string>,
  displacement: Point,
): EditResult | null {
  const fixedWalls = createWallDraft(floor).walls.filter(({ start }) => !movingVertexIds.has(start.id));
  const room = findRoomMeasurement(floor, roomId)!;
  const edges = room.faces.map((face) => {
    const { thickness } = resolveFace(floor, face.id)!.edges[0].wall;
    return createRoomEdge(fixedWalls, translateSegment(face, displacement), thickness + DOCKING_MARGIN);
  });
  if (edges.every(({ faceOffset }) => faceOffset === null)) return null;

  let resized = floor;
  for (const [index, { faceOffset, thickness }] of edges.entries()) {
    if (faceOffset === null) continue;
    const result = setWallThickness(resized, { faceId: room.faces[index].id, thickness });
    if (!result.ok) return null;
    resized = result.floor;
  }

  const alignedDisplacement = addVectors(displacement, getAlignmentDisplacement(edges));
  const result = joinMovedWalls(movingVertexIds, resized, {
    ...resized,
    vertices: translateVertices(resized.vertices, movingVertexIds, alignedDisplacement),
    furniture: resized.furniture.map((item) =>
      isPointInRing(item, room.outline) ? translateRecord(item, alignedDisplacement) : item,
    ),
  });
  return result.ok && doRoomsKeepTheirArea(floor, result.floor) ? result : null;
}

/** The walls of `moved` overlap, so the moving ones are taken out and inserted again as if they were drawn. */
function joinMovedWalls(movingVertexIds: Set<string>, unmoved: Floor, moved: Floor): EditResult {
  const draft = createWallDraft(moved);
  draft.walls = draft.walls.filter(({ start }) => !movingVertexIds.has(start.id));
  const { boundedFaceByCycle, edges: unmovedEdges } = getFloorLayout(unmoved);
  getFloorLayout(moved).edges.forEach((edge, index) => {
    if (!movingVertexIds.has(edge.start.id)) return;
    insertSegment(draft, edge, edge.wall.thickness);
    const roomSides = [unmovedEdges[index], unmovedEdges[index].twin].filter(({ cycleIndex }) =>
      movingVertexIds.has(boundedFaceByCycle[cycleIndex]?.cycle[0].start.id ?? ''),
    );
    roomSides.forEach(({ side }) => copyMaterial(draft, side === 'inside' ? edge : edge.twin));
  });
  mergeStraightWalls(draft);
  return commitDraft({ ...draft, floor: { ...moved, lengthConstraints: reconnectConstraints(draft) } });
}

/** Paints the side of the walls along `edge` that `edge` itself has. */
function copyMaterial(draft: WallDraft, edge: HalfEdge): void {
  const materialId = edge.side === 'inside' ? edge.wall.materialInside : edge.wall.materialOutside;
  const isAlongEdge = ({ start, end }: DraftWall) =>
    getDistanceToSegment(start, edge) <= WELD_DISTANCE && getDistanceToSegment(end, edge) <= WELD_DISTANCE;
  draft.walls = draft.walls.map((draftWall) => {
    if (!isAlongEdge(draftWall)) return draftWall;
    const hasSameDirection = getDistanceAlong(draftWall.start, edge.direction, draftWall.end) > 0;
    const changes = hasSameDirection ? { materialInside: materialId } : { materialOutside: materialId };
    return { ...draftWall, wall: updateRecord(draftWall.wall, changes) };
  });
}

function reconnectConstraints({ floor, walls }: WallDraft) {
  const usedVertices = walls.flatMap(({ start, end }) => [start, end]);
  const getUsedVertexId = (vertexId: string) => {
    const position = floor.vertices.find(({ id }) => id === vertexId)!;
    return usedVertices.find((vertex) => arePointsEqual(vertex, position))?.id ?? vertexId;
  };
  return floor.lengthConstraints.map((constraint) =>
    updateRecord(constraint, {
      startVertexId: getUsedVertexId(constraint.startVertexId),
      endVertexId: getUsedVertexId(constraint.endVertexId),
    }),
  );
}

function doRoomsKeepTheirArea(previous: Floor, docked: Floor): boolean {
  const areaById = new Map(docked.rooms.map(({ id, area }) => [id, area]));
  return previous.rooms.every(({ id, area }) => (areaById.get(id) ?? 0) > area - AREA_TOLERANCE);
}
